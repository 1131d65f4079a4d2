import { useState } from "react";
import { useQuickThenWhole } from "../useStored";

const SCREENFUL = 20;

/** Everyone who matches a search, by name. `people` is undefined until first read. */
export default function usePeople() {
  const [search, setSearch] = useState("");
  const find = async (storage, quick) => ({
    people: await storage.people.list({ search, ...(quick && { limit: SCREENFUL }) }),
    isEveryone: !search.trim(),
  });
  const { data, error } = useQuickThenWhole(find, [search]);
  return { ...data, error, search, setSearch };
}

import { useState } from "react";
import useStored from "../useStored";

/** Everyone who matches a search, by name. `people` is undefined until first read. */
export default function usePeople() {
  const [search, setSearch] = useState("");
  const find = async (storage) => ({ people: await storage.people.list({ search }), isEveryone: !search.trim() });
  const { data, error } = useStored(find, [search], { keepPrevious: true });
  return { ...data, error, search, setSearch };
}

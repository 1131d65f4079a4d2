import { useState } from "react";
import useStored from "../useStored";

/** Everyone who matches a search, by name. `people` is undefined until first read. */
export default function usePeople() {
  const [search, setSearch] = useState("");
  const { data, error } = useStored((storage) => storage.people.list({ search }), [search], { keepPrevious: true });
  return { people: data, error, search, setSearch };
}

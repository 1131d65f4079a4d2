import { useIsFocused } from "@react-navigation/native";
import { useMemo } from "react";
import { progressCharts } from "../../measure/progress/progressCharts";
import useSettings from "../useSettings";
import useStored from "../useStored";

async function readPerson(storage, personId) {
  const [person, contents, visits, entries] = await Promise.all([
    storage.people.get(personId),
    storage.people.contents(personId),
    storage.visits.list({ personId }),
    storage.measurements.withPhotos({ personId }),
  ]);
  return { person, contents, visits, entries };
}

// A long history is not read again for each save of a visit in front of this screen, but once on coming back.
const whileCovered = () => new Promise(() => {});

/** A person with the counts of their records, their visits and charts. `person` is undefined until read. */
export default function usePerson(personId) {
  const focused = useIsFocused();
  const decimals = useSettings((settings) => settings.decimals);
  const read = focused ? (storage) => readPerson(storage, personId) : whileCovered;
  const { data, error } = useStored(read, [personId, focused], { keepPrevious: true });
  const charts = useMemo(() => progressCharts(data?.entries ?? [], decimals), [data, decimals]);
  return { ...data, charts, error };
}

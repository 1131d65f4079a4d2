import { useMemo } from "react";
import { progressCharts } from "../../change/progressCharts";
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

/** A person with the counts of their records, their visits and charts. `person` is undefined until read. */
export default function usePerson(personId) {
  const decimals = useSettings((settings) => settings.decimals);
  const { data, error } = useStored((storage) => readPerson(storage, personId), [personId]);
  const charts = useMemo(() => progressCharts(data?.entries ?? [], decimals), [data, decimals]);
  return { ...data, charts, error };
}

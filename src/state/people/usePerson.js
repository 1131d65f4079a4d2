import { useMemo } from "react";
import { historyOf } from "../../change/history";
import { clipHistory } from "../../movement/results";
import useStored from "../useStored";

async function readPerson(storage, personId) {
  const [person, contents, visits, measured, typed, clips, undated] = await Promise.all([
    storage.people.get(personId),
    storage.people.contents(personId),
    storage.visits.list({ personId }),
    storage.measurements.withPhotos({ personId }),
    storage.typed.list({ personId }),
    storage.tracks.results(personId),
    storage.library.count({ personId, undated: true }),
  ]);
  const { items: videos } = await storage.library.page({ type: "video", personId, limit: contents?.videoCount });
  return { person, contents, visits, videos, measured, typed, clips, undated };
}

/** A person with the counts of their records, their visits, videos and `historyOf`. `person` is undefined until read. */
export default function usePerson(personId) {
  const { data, error } = useStored((storage) => readPerson(storage, personId), [personId]);
  const history = useMemo(
    () => [...historyOf(data?.measured ?? [], data?.typed), ...clipHistory(data?.clips ?? [])],
    [data],
  );
  return { ...data, history, error };
}

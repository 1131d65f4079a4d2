import { useMemo } from "react";
import { historyOf } from "../../change/history";
import { clipHistory } from "../../movement/results";
import useStored from "../useStored";

async function readRecords(storage, personId) {
  const [contents, visits, measured, typed, clips, undated] = await Promise.all([
    storage.people.contents(personId),
    storage.visits.list({ personId, uris: false }),
    storage.measurements.withPhotos({ personId, uris: false }),
    storage.typed.list({ personId }),
    storage.tracks.results(personId),
    storage.library.count({ personId, undated: true }),
  ]);
  const { items: videos } = await storage.library.page({ type: "video", personId, limit: contents?.videoCount });
  return { contents, visits, videos, measured, typed, clips, undated };
}

/** A person with the counts of their records, their visits, videos and `historyOf`. `person` is undefined until read. */
export default function usePerson(personId) {
  // Read apart, so that a pin or a note shows at once and the history is not worked out again for it.
  const own = useStored((storage) => storage.people.get(personId), [personId]);
  const { data, error } = useStored((storage) => readRecords(storage, personId), [personId]);
  const history = useMemo(
    () => [...historyOf(data?.measured ?? [], data?.typed), ...clipHistory(data?.clips ?? [])],
    [data],
  );
  return { ...data, history, person: data?.contents && own.data, error: error ?? own.error };
}

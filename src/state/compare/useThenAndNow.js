import { useMemo, useState } from "react";
import { countedValues } from "../../change/values";
import { changesBetween, outlineViews, standingOutline } from "../../compare/outlines";
import { formatTaken } from "../../utils/dates";
import useSettings from "../useSettings";
import useStored from "../useStored";
import useDetections from "./useDetections";

function problemOf({ cause, rough }, { photo }) {
  if (cause || rough) return { text: cause ?? "Detection ran out of time.", canRetry: true };
  return { text: `The photo of ${formatTaken(photo)} does not show them standing straight, from head to feet.` };
}

/** The two shots that are asked for by their occasions, or else the first and the latest. Then comes before now. */
function pairAmong(shots, { then, now }) {
  const later = shots.slice(1).find(({ occasion }) => occasion === now) ?? shots.at(-1);
  const before = shots.slice(0, shots.indexOf(later));
  return {
    pair: [before.find(({ occasion }) => occasion === then) ?? shots[0], later],
    options: [before, shots.slice(1)],
  };
}

/**
 * A `person`'s `pair` of shots in one of their `views`, the later at first that of `visitId`, with the `options` for
 * each. Once both are traced it has their `outlines`, or else a `problem`. Outlines are never stored.
 */
export default function useThenAndNow({ personId, visitId }) {
  const decimals = useSettings((settings) => settings.decimals);
  const { data, error } = useStored(
    async (storage) => ({
      person: await storage.people.get(personId),
      measured: await storage.measurements.withPhotos({ personId }),
    }),
    [personId],
  );
  const [chosen, setChosen] = useState({ now: visitId });
  const views = useMemo(() => data && outlineViews(countedValues(data.measured)), [data]);
  const { view, pair, options } = useMemo(() => {
    const hasVisit = ({ shots }) => shots.slice(1).some(({ occasion }) => occasion === chosen.now);
    const shown = views?.find((one) => one.view === chosen.view) ?? views?.find(hasVisit) ?? views?.[0];
    return shown ? { view: shown.view, ...pairAmong(shown.shots, chosen) } : { pair: [] };
  }, [views, chosen]);

  const wanted = pair.map(({ photo, centre }) => ({ uri: photo.uri, near: centre }));
  const { detections, detecting, retry } = useDetections(wanted, { outlined: true });
  const traced = useMemo(() => {
    if (detecting || pair.length === 0) return {};
    const outlines = pair.map(({ photo }) => standingOutline(detections[photo.uri], photo, view));
    const failed = pair[outlines.indexOf(null)];
    return failed ? { problem: problemOf(detections[failed.photo.uri], failed) } : { outlines };
  }, [detections, detecting, pair, view]);

  return {
    ...{ person: data?.person, error, views, view, pair, options, retry, ...traced },
    rows: pair.length > 0 ? changesBetween(...pair, decimals) : [],
    choose: (choice) => setChosen({ ...chosen, view, ...choice }),
  };
}

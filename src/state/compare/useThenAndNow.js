import { useMemo, useState } from "react";
import { countedValues } from "../../change/values";
import { changesBetween, outlineViews, standingOutline } from "../../compare/outlines";
import { formatTaken } from "../../utils/dates";
import useSettings from "../useSettings";
import useStored, { useWithFiles } from "../useStored";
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
  // Every file is looked for only once one turns out to be lost, so that the lost ones are no longer offered.
  const [hasLost, setHasLost] = useState(false);
  const { data, error } = useStored(
    async (storage) => ({
      person: await storage.people.get(personId),
      measured: await storage.measurements.withPhotos({ personId, uris: hasLost }),
    }),
    [personId, hasLost],
  );
  const [chosen, setChosen] = useState({ now: visitId });
  const views = useMemo(() => data && outlineViews(countedValues(data.measured)), [data]);
  const { view, pair, options } = useMemo(() => {
    const hasVisit = ({ shots }) => shots.slice(1).some(({ occasion }) => occasion === chosen.now);
    const shown = views?.find((one) => one.view === chosen.view) ?? views?.find(hasVisit) ?? views?.[0];
    return shown ? { view: shown.view, ...pairAmong(shown.shots, chosen) } : { pair: [] };
  }, [views, chosen]);

  const photos = useWithFiles(pair.map(({ photo }) => photo)) ?? [];
  if (!hasLost && photos.some(({ uri }) => !uri)) setHasLost(true);
  const wanted = photos.map(({ uri }, index) => ({ uri, near: pair[index].centre }));
  const { detections, retry } = useDetections(wanted, { outlined: true });
  const [earlier, later] = photos.map(({ uri }) => detections[uri]);
  const traced = useMemo(() => {
    if (!earlier || !later) return {};
    const found = [earlier, later];
    const outlines = pair.map(({ photo }, index) => standingOutline(found[index], photo, view));
    const failed = outlines.indexOf(null);
    return failed < 0 ? { outlines } : { problem: problemOf(found[failed], pair[failed]) };
  }, [earlier, later, pair, view]);

  return {
    ...{ person: data?.person, error, views, view, pair, options, retry, ...traced },
    rows: pair.length > 0 ? changesBetween(...pair, decimals) : [],
    choose: (choice) => setChosen({ ...chosen, view, ...choice }),
  };
}

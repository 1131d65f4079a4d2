import { useEffect, useMemo, useState } from "react";
import { curvesFor, momentOf, openingNaming, shifted } from "../../movement/twoClips";
import { uprightVideo } from "../../video/turn";
import { useTrackOn } from "../movement/useMovement";
import useStored from "../useStored";
import { follow } from "./createPlayback";
import usePlayback from "./usePlayback";

/** One slot's `video` with its `playback` and `track`. Each is absent while it loads, or where there is none. */
function useSlot(id, key) {
  const stored = useStored(
    async ({ media, tracks }) => (id ? { record: await media.get(id), track: await tracks.get(id) } : {}),
    [id],
  );
  const { record, track } = stored.data ?? {};
  const video = record && uprightVideo(record);
  const { playback, error = stored.error } = usePlayback(video?.uri, video?.turnDeg);
  const clip = useTrackOn(video ?? {}, playback?.clip ?? {}, playback && track);
  const loading = stored.loading || Boolean(video?.uri && !playback && !error);
  return { id, key, video, playback, clip, error, loading };
}

/**
 * Two videos on the left one's clock. Once both are analyzed there are their `curves` of one angle, and the `moments`
 * at which they are lined up, with both curves `together` on that clock. Until then they start at once.
 */
export default function useTwoVideos(leftId, rightId) {
  // Opened in an order that a swap leaves alone, so that both stay open.
  const [first, second] = [leftId, rightId].sort();
  const opened = [useSlot(first, "first"), useSlot(second, "second")];
  const slots = first === leftId ? opened : [opened[1], opened[0]];
  const [{ clip: left, playback: leader }, { clip: right, playback: follower }] = slots;
  const [chosen, chooseAngle] = useState(null);
  const [repetitions, setRepetitions] = useState({});

  const clips = useMemo(() => (left.track && right.track ? [left, right] : null), [left, right]);
  const curves = useMemo(() => clips && curvesFor(clips, openingNaming(clips, chosen)), [clips, chosen]);
  // One video may fill both slots, to set its first repetition beside its last.
  const keys = leftId === rightId ? ["left", "right"] : [leftId, rightId];
  const wanted = { left: 0, right: curves?.[1].repetitions.length - 1, ...repetitions };
  const moments = curves?.map((curve, index) => momentOf(curve, wanted[keys[index]]));
  const isLinedUp = Boolean(moments?.every(Boolean));
  const [frame, offsetMs] = isLinedUp ? [moments[0].frame, moments[1].timeMs - moments[0].timeMs] : [0, 0];

  useEffect(() => {
    if (!leader || !follower) return undefined;
    leader.goTo(frame);
    return follow(follower, leader, offsetMs);
  }, [leader, follower, frame, offsetMs]);

  const together = useMemo(
    () => curves && [curves[0], shifted(curves[1], offsetMs, left.track)],
    [curves, offsetMs, left],
  );
  const chooseRepetition = (slot, index) => setRepetitions({ ...repetitions, [keys[slot]]: index });
  return { slots, clips, curves, together, moments, chooseAngle, chooseRepetition };
}

import { useEffect, useMemo, useRef, useState } from "react";
import { useStore } from "zustand";
import { turnedTrack } from "../../movement/joints";
import { mainNaming, sameAngleIn } from "../../movement/namings";
import { curvesOf, furthestOf } from "../../movement/summary";
import { useApp } from "../AppContext";
import useAndroidBack from "../useAndroidBack";
import useDialogs from "../useDialogs";
import createMovementStore from "./createMovementStore";

/** A stored `track` as it lies on the upright video, with the `source` that its curves are read from. */
export function useTrackOn({ width, height, turnDeg, levelDeg, levelSource, pitchDeg }, { timeline }, stored) {
  return useMemo(() => {
    const source = { video: { width, height, levelDeg, levelSource, pitchDeg }, timeline };
    if (!stored) return { source, track: null };
    const track = turnedTrack(stored, turnDeg);
    // The first release also followed angles that the view cannot give.
    return { source, track: { ...track, naming: sameAngleIn(track, track.naming) ?? mainNaming(track, source) } };
  }, [stored, width, height, turnDeg, levelDeg, levelSource, pitchDeg, timeline]);
}

/** The movement store's state and actions, with the `curves` on show, if any. Leaving the screen cancels. */
export default function useMovement(video, playback, storedTrack) {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const [store] = useState(() =>
    createMovementStore({ device, storage, dialogs }, playback, { id: video.id, track: storedTrack }),
  );
  const state = useStore(store);
  const { mode, cancel, rechart } = state;
  useEffect(() => cancel, [cancel]);
  useAndroidBack(mode === "setup" || mode === "running" ? cancel : null);

  const { track, source } = useTrackOn(video, playback.clip, state.track);
  const curves = useMemo(() => track && curvesOf(track, track.naming, source), [track, source]);
  const charted = useRef(source);
  useEffect(() => {
    if (charted.current !== source) rechart(video);
    charted.current = source;
  }, [source, video, rechart]);
  const [opening] = useState(() => curves && furthestOf(curves[0]));
  useEffect(() => void (opening && playback.goTo(opening.frame)), [opening, playback]);
  return {
    ...{ ...state, track, source },
    start: () => state.start(video),
    curves: mode === "shown" || mode === "running" ? curves : null,
  };
}

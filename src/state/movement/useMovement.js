import { useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { turnedTrack } from "../../movement/joints";
import { curvesOf } from "../../movement/summary";
import { useApp } from "../AppContext";
import useAndroidBack from "../useAndroidBack";
import useDialogs from "../useDialogs";
import createMovementStore from "./createMovementStore";

/** The movement store's state and actions, with the `curves` on show, if any. Leaving the screen cancels. */
export default function useMovement(video, playback, storedTrack) {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const [store] = useState(() => createMovementStore({ device, storage, dialogs }, playback, storedTrack));
  const state = useStore(store);
  const { mode, naming, cancel } = state;
  useEffect(() => cancel, [cancel]);
  useAndroidBack(mode === "setup" || mode === "running" ? cancel : null);

  const { width, height, turnDeg } = video;
  const track = useMemo(() => state.track && turnedTrack(state.track, turnDeg), [state.track, turnDeg]);
  const { timeline } = playback.clip;
  const curves = useMemo(
    () => track && curvesOf(track, naming, { video: { width, height }, timeline }),
    [track, naming, width, height, timeline],
  );
  return {
    ...state,
    track,
    start: () => state.start(video),
    curves: mode === "shown" || mode === "running" ? curves : null,
  };
}

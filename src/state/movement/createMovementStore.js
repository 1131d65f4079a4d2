import { createStore } from "zustand";
import { turnedTrack } from "../../movement/joints";
import { mainNaming, SAMPLES_TO_JUDGE_BY } from "../../movement/namings";
import curveOf from "../../movement/curve";
import { endingAt, longestStretch, startingAt } from "../../movement/stretch";
import trackMovement from "../../movement/trackMovement";

// Working the curve out again costs more as it grows, so a long analysis redraws it no more often than a short one.
const REDRAW_STEP = 0.025;

/**
 * The analysis of the open video. `mode` is "off", "setup" (choosing the stretch and the person), "running" or "shown".
 * While it runs, `track` is what has been followed so far. Like the stored one, it lies on the unturned file.
 */
export default function createMovementStore({ device, storage, dialogs }, playback, storedTrack) {
  const { clip } = playback;
  const { timeline } = clip;
  const now = () => timeline.startOf(playback.store.getState().frame);
  let kept = storedTrack;
  let controller = null;
  const atRest = () => ({ mode: kept ? "shown" : "off", track: kept, naming: kept?.naming });

  return createStore((set, get) => {
    function showProgress(video, progress, trackSoFar) {
      if (progress - get().progress < REDRAW_STEP) return;
      const track = trackSoFar();
      const decided = get().track?.samples.length > SAMPLES_TO_JUDGE_BY;
      const naming = decided ? get().naming : track && mainNaming(track, video);
      set({ progress, track: track && turnedTrack(track, -video.turnDeg), naming });
    }

    async function analyze(video, signal) {
      const { stretch, near } = get();
      const onProgress = (progress, trackSoFar) => showProgress(video, progress, trackSoFar);
      const track = await trackMovement(device, clip, video, { ...stretch, near, signal, onProgress });
      // It stays on screen even if it cannot be stored.
      kept = turnedTrack(track, -video.turnDeg);
      const { sign, minimum, maximum } = curveOf(track, track.naming, { video, timeline });
      if (maximum && !playback.store.getState().motion) playback.goTo((sign < 0 ? minimum : maximum).frame);
      await dialogs.run({ failure: "Could not save the analysis" }, () => storage.tracks.save(video.id, kept));
    }

    return {
      ...atRest(),
      choose: (naming) => set({ naming }),
      hide: () => set({ mode: "off" }),
      show: () => set({ mode: "shown" }),
      setUp: () => set({ mode: "setup", near: undefined, stretch: longestStretch(now(), timeline.durationMs) }),
      startHere: () => set({ stretch: startingAt(get().stretch, now(), timeline.durationMs) }),
      endHere: () => set({ stretch: endingAt(get().stretch, now(), timeline.durationMs) }),
      pickPerson: (near) => set({ near }),

      async start(video) {
        if (get().mode !== "setup") return;
        controller = new AbortController();
        const { signal } = controller;
        const letSleep = device.screen.keepAwake();
        playback.pause();
        set({ mode: "running", progress: 0, track: null });
        await dialogs.run({ failure: "Could not analyze" }, () => analyze(video, signal));
        letSleep();
        if (!signal.aborted) set(atRest());
      },

      cancel() {
        controller?.abort();
        set(atRest());
      },
    };
  });
}

import isEqual from "lodash/isEqual";
import { createStore } from "zustand";
import { landmarksByName } from "../../body/landmarks";
import curveOf from "../../movement/curve";
import { jointsNear, toLandmarks, turnedTrack } from "../../movement/joints";
import { mainNaming, SAMPLES_TO_JUDGE_BY, sameAngleIn } from "../../movement/namings";
import { resultOf, testsIn } from "../../movement/results";
import { endingAt, longestStretch, startingAt } from "../../movement/stretch";
import { furthestOf } from "../../movement/summary";
import trackMovement from "../../movement/trackMovement";

// Working the curve out again costs more as it grows, so a long analysis redraws it no more often than a short one.
const REDRAW_STEP = 0.025;

/** Where a track's person is at a time within it, so that another analysis follows the same one. */
function personAt(track, timeMs) {
  if (timeMs < track.fromMs || timeMs > track.toMs) return undefined;
  const { x, y } = landmarksByName(toLandmarks(jointsNear(track, timeMs))).mid_hip;
  return { x, y };
}

/**
 * The analysis of the open video. `mode` is "off", "setup" (choosing the stretch and the person), "running" or "shown".
 * While it runs, `track` is what has been followed so far. Like the stored one, it lies on the unturned file. An
 * analysis that storage refused stays on screen as `unsaved`.
 */
export default function createMovementStore({ device, storage, dialogs }, playback, { id, track: storedTrack }) {
  const { clip } = playback;
  const { timeline } = clip;
  const now = () => timeline.startOf(playback.store.getState().frame);
  let kept = storedTrack;
  let controller = null;
  const atRest = () => ({ mode: kept ? "shown" : "off", track: kept });

  return createStore((set, get) => {
    async function store(track) {
      await storage.tracks.save(id, track);
      set({ unsaved: false });
      return true;
    }

    const save = () => dialogs.run({ failure: "Could not save the analysis" }, () => store(kept));

    /** What a clip that is on the charts has there with this upright `track`, or null. */
    function chartedFrom(track, source) {
      const test = kept?.result?.test;
      if (!test) return null;
      const result = testsIn(track).includes(test) ? resultOf(track, test, source) : null;
      if (result?.sides.length > 0) return result;
      dialogs.toast("Taken off the charts: no repetitions seen");
      return null;
    }

    async function analyze(video, signal) {
      const { stretch } = get();
      const near = get().near ?? (kept ? personAt(turnedTrack(kept, video.turnDeg), stretch.fromMs) : undefined);
      const source = { video, timeline };
      const chosenIn = (track) => kept?.namingChosen && sameAngleIn(track, kept.naming);
      const chooseAngle = (track) => chosenIn(track) || mainNaming(track, source);

      function onProgress(progress, trackSoFar) {
        if (progress - get().progress < REDRAW_STEP) return;
        const [before, track] = [get().track, trackSoFar()];
        const naming = before?.samples.length > SAMPLES_TO_JUDGE_BY ? before.naming : track && chooseAngle(track);
        set({ progress, track: track && turnedTrack({ ...track, naming }, -video.turnDeg) });
      }

      const track = await trackMovement(device, clip, video, { ...stretch, near, signal, onProgress, chooseAngle });
      const remembered = { namingChosen: Boolean(chosenIn(track)), result: chartedFrom(track, source) };
      kept = turnedTrack({ ...track, ...remembered }, -video.turnDeg);
      set({ unsaved: true });
      const furthest = furthestOf(curveOf(track, track.naming, source));
      if (furthest && !playback.store.getState().motion) playback.goTo(furthest.frame);
      await save();
    }

    function setUp() {
      const { fromMs, toMs } = get().stretch ?? kept ?? longestStretch(now(), timeline.durationMs);
      set({ mode: "setup", near: undefined, stretch: { fromMs, toMs } });
    }

    return {
      ...atRest(),
      unsaved: false,
      save,
      setUp,
      hide: () => set({ mode: "off" }),
      show: () => set({ mode: "shown" }),
      startHere: () => set({ stretch: startingAt(get().stretch, now(), timeline.durationMs) }),
      endHere: () => set({ stretch: endingAt(get().stretch, now(), timeline.durationMs) }),

      /** The person is looked for in the stretch's first frame, so the mark is shown on that one. */
      pickPerson(near) {
        set({ near });
        playback.goTo(timeline.frameAt(get().stretch.fromMs));
      },

      async choose(naming) {
        kept = { ...kept, naming, namingChosen: true };
        set({ track: kept });
        // Where nothing may be written, the choice lasts as long as the screen.
        await store(kept).catch(() => {});
      },

      /** Puts the clip's range and repetitions on its person's charts, or with null takes them off. */
      async chart(result) {
        const done = await dialogs.run({ failure: "Could not change the charts" }, () => store({ ...kept, result }));
        if (done) set({ track: (kept = { ...kept, result }) });
        return done;
      },

      /** Another level or turn of the video changes its curves, and the charts follow them. */
      async rechart(video) {
        if (!kept?.result) return;
        const result = chartedFrom(turnedTrack(kept, video.turnDeg), { video, timeline });
        if (!isEqual(result, kept.result)) await get().chart(result);
      },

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

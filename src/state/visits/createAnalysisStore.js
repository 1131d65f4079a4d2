import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { detectInFull } from "../../pose/detect";
import { awaitsAnalysis } from "../../visits/doubts";
import analyzePhoto from "./analyzePhoto";
import createReadAhead from "./createReadAhead";

/** Measures visit photos while the user carries on. `pending` has a key for each photo that waits or is being measured. */
export default function createAnalysisStore({ device, storage }) {
  // One at a time, or waiting for the model would use up each photo's time limit.
  const turn = new Mutex();
  const readAhead = createReadAhead(storage);
  let headStart = null;

  /** What was found on a photo while it was being stored, once. */
  function takeHeadStart({ id }) {
    if (headStart?.id !== id) return undefined;
    const { detection } = headStart;
    headStart = null;
    return detection;
  }

  return createStore((set, get) => {
    function count(id, step) {
      const { [id]: jobs = 0, ...others } = get().pending;
      set({ pending: jobs + step > 0 ? { ...others, [id]: jobs + step } : others });
    }

    function inTurn({ id }, job) {
      count(id, 1);
      return turn.runExclusive(job).finally(() => count(id, -1));
    }

    const analyze = (photo, { place, detection = takeHeadStart(photo) } = {}) =>
      analyzePhoto({ storage, pose: device.pose, readAhead }, photo.id, { place, detection });

    async function isDue({ id }) {
      const photo = await storage.media.get(id);
      if (!photo?.uri) return false;
      return photo.analysis ? awaitsAnalysis(photo) : (await storage.measurements.forMedia(id)).length === 0;
    }

    return {
      pending: {},
      readAhead,

      /** As `analyzePhoto`. */
      analyze: (photo, options) => inTurn(photo, () => analyze(photo, options)),

      /** Stores one of the answers of `questionAbout` that need no other screen. */
      answer: (photo, { action, codes, place }) =>
        action === "accept" ? storage.visits.acceptDoubts(photo.id, codes) : get().analyze(photo, { place }),

      /** Only detects, for a photo that is not in its visit yet. */
      detect: (photo) => inTurn(photo, () => takeHeadStart(photo) ?? detectInFull(device.pose, photo.uri)),

      /**
       * Detects on the camera's own file while that is stored. The file goes soon, so it cannot wait for a turn, and
       * whatever fails is left to the stored photo.
       */
      async startOnShot({ id, path }) {
        if (turn.isLocked()) return;
        await turn.runExclusive(async () => {
          const detection = await detectInFull(device.pose, await device.files.uriOf(path));
          if (!detection.cause && !detection.rough) headStart = { id, detection };
        });
      },

      /** Measures those of a visit's photos that a restart or a change of place left unmeasured. */
      catchUp: ({ photos }) =>
        Promise.all(
          photos.map(async (photo) => {
            if (await isDue(photo)) await inTurn(photo, async () => (await isDue(photo)) && analyze(photo));
          }),
        ),
    };
  });
}

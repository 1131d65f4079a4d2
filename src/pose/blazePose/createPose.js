import { createModels } from "./createModels";
import { findFaces } from "./findFaces";
import { locate } from "./locate";
import { finish, refine } from "./refine";
import { toLandmarks } from "./sighting";
import { withTimeLimit } from "../detect";
import { traceOutline } from "../markOutline";
import { track } from "./track";

// The models see 256 pixels, so a person a quarter of the photo high loses nothing at this size.
const WORKING_SIDE = 1024;
const QUICK_MODELS = ["detector", "full"];

/** The pose service, from a pixel reader and `loadModel(name)`, which gives `{ run(input) }`. Loads nothing yet. */
export function createPose({ pixels, loadModel }) {
  const models = createModels(loadModel);

  async function inScene(source, { longSide, signal }, work) {
    QUICK_MODELS.forEach(models.startLoading);
    const photo = await pixels.open(source, { longSide });
    const session = models.openSession(signal);
    try {
      return await work({ photo, run: session.run, signal });
    } finally {
      session.close();
      photo.close();
    }
  }

  const detect = (uri, { near, everyLook = false, onFirst, onBetter, onOutline, signal }) =>
    inScene(uri, { longSide: WORKING_SIDE, signal }, async (scene) => {
      const offer = (sighting) =>
        sighting.isPerson ? toLandmarks(sighting, scene.photo).filter(({ confidence }) => confidence > 0) : [];

      const first = await locate(scene, near);
      if (!first) return [];
      if (first.isPerson) onFirst(offer(first));
      const onProgress = (soFar) => onBetter(() => offer(soFar()));
      const refined = await refine(scene, first.region, { onProgress, everyLook });
      const finished = finish(scene, refined);
      if (finished.coverAt) onOutline?.(traceOutline(finished.points, finished.coverAt, scene.photo));
      return offer(finished);
    });

  return {
    detectPose: withTimeLimit(detect),
    trackPose: (frame, { signal, ...options } = {}) => inScene(frame, { signal }, (scene) => track(scene, options)),
    detectFaces: (uri, { signal } = {}) => inScene(uri, { longSide: WORKING_SIDE, signal }, findFaces),
  };
}

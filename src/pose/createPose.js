import { createModels } from "./createModels";
import { findFaces } from "./findFaces";
import { locate } from "./locate";
import { refine } from "./refine";
import { clarityOf, toLandmarks } from "./sighting";
import { withTimeLimit } from "./timeLimit";
import { track } from "./track";

// The models see 256 pixels, so a person a quarter of the photo high loses nothing at this size.
const WORKING_SIDE = 1024;

/** The pose service, from a pixel reader and `loadModel(name)`, which gives `{ run(input) }`. Loads nothing yet. */
export function createPose({ pixels, loadModel }) {
  const models = createModels(loadModel);

  async function inScene(source, { longSide, signal }, work) {
    ["detector", "full"].forEach(models.startLoading);
    const photo = await pixels.open(source, { longSide });
    try {
      return await work({ models, photo, signal });
    } finally {
      photo.close();
    }
  }

  const detect = (uri, { near, onProgress, signal }) =>
    inScene(uri, { longSide: WORKING_SIDE, signal }, async (scene) => {
      const offer = (sighting) => toLandmarks(sighting, scene.photo).filter(({ confidence }) => confidence > 0);
      const first = await locate(scene, near);
      if (!first) return [];
      onProgress(offer(first));
      const final = await refine(scene, first.region);
      return clarityOf(final, scene.photo) >= 0.62 ? offer(final) : [];
    });

  const trackPose = (frame, { signal, ...options } = {}) =>
    inScene(frame, { signal }, (scene) => track(scene, options));

  const detectFaces = (uri, { signal } = {}) => inScene(uri, { longSide: WORKING_SIDE, signal }, findFaces);

  return { detectPose: withTimeLimit(detect), trackPose, detectFaces };
}

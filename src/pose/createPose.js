import { createModels } from "./createModels";
import { locate } from "./locate";
import { lookAt } from "./lookAt";
import { refine } from "./refine";
import { clarityOf, toLandmarks } from "./sighting";
import { withTimeLimit } from "./timeLimit";

// The models see 256 pixels, so a person a quarter of the photo high loses nothing at this size.
const WORKING_SIDE = 1024;

/** The pose service, from a pixel reader and `loadModel(name)`, which gives `{ run(input) }`. Loads nothing yet. */
export function createPose({ pixels, loadModel }) {
  const models = createModels(loadModel);

  async function inScene(source, { longSide, signal }, work) {
    ["detector", "full"].forEach(models.load);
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
      models.load("heavy");
      const first = await locate(scene, near);
      if (!first) return [];
      onProgress(offer(first));
      const final = await refine(scene, first);
      return clarityOf(final, scene.photo) >= 0.5 ? offer(final) : [];
    });

  /** One quick look at a video frame. Given the result for a nearby frame as `previous`, it stays on that person. */
  const trackPose = (frame, { previous, near, signal } = {}) =>
    inScene(frame, { signal }, async (scene) => {
      const sighting = previous ? await lookAt(scene, "full", previous.region) : await locate(scene, near);
      if (!sighting || clarityOf(sighting, scene.photo) < 0.3) return null;
      return { landmarks: toLandmarks(sighting, scene.photo), region: sighting.region };
    });

  return { detectPose: withTimeLimit(detect), trackPose };
}

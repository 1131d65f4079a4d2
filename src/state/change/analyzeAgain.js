import { mean } from "d3-array";
import { STANDING_POSTURE } from "../../bodyTests/table";
import { curvesToAdd, detectAgain } from "../../change/detectAgain";
import { methodKey, methodsOf } from "../../measure/method";
import { analyzePosture } from "../../measure/named/proposals";
import { detectInFull, PIPELINE } from "../../pose/detect";

const NOT_FOUND = "The same joints were not found again, or the body is not whole in the photo.";
const TOO_SLOW = "Detection ran out of time.";

const methodText = (measurement) => methodsOf(measurement).map(methodKey).join(" ");

/** Gives why some of the photo's measurements stay as they were, or null. */
async function analyzeOne({ pose, storage }, { photo, measurements }, signal) {
  const points = measurements.flatMap((measurement) => measurement.points);
  const near = { x: mean(points, ({ x }) => x), y: mean(points, ({ y }) => y) };
  const { landmarks, rough, cause } = await detectInFull(pose, photo.uri, { near, signal });
  if (rough || cause) return cause ?? TOO_SLOW;

  const ids = measurements.map(({ id }) => id);
  const all = await storage.measurements.forMedia(photo.id);
  const stored = all.filter(({ id }) => ids.includes(id));
  const renewed = stored.flatMap((measurement) => {
    const again = detectAgain(measurement, analyzePosture(landmarks, photo, { view: measurement.view }), photo);
    return again && methodText(again) !== methodText(measurement) ? again : [];
  });
  // Only joints that were found again show that this is the same person.
  const view = renewed.find(({ name }) => name)?.view;
  const standing =
    view && photo.test === STANDING_POSTURE && analyzePosture(landmarks, photo, { view, standing: true });
  const added = standing ? curvesToAdd(all, standing, photo).map((one) => ({ ...one, mediaId: photo.id })) : [];
  if (renewed.length > 0) await storage.measurements.save([...renewed, ...added]);
  if (renewed.length === stored.length) return null;
  // Another try would end the same, so the photo is not offered again.
  await storage.media.update(photo.id, { retriedBy: PIPELINE });
  return NOT_FOUND;
}

/** Those of `outdatedPhotos` whose file is there, with its URI. */
export async function withFiles(storage, outdated) {
  if (outdated.length === 0) return [];
  const ids = outdated.map(({ measurements }) => measurements[0].id);
  const uris = new Map((await storage.measurements.withPhotos({ ids })).map(({ photo }) => [photo.id, photo.uri]));
  return outdated
    .map(({ photo, measurements }) => ({ photo: { ...photo, uri: uris.get(photo.id) }, measurements }))
    .filter(({ photo }) => photo.uri);
}

/**
 * Analyzes `outdatedPhotos` again and saves each as it is done, so that a cancel keeps what was finished. Gives the
 * cause for each photo that was left behind.
 */
export default async function analyzeAgain(services, outdated, { signal, onProgress } = {}) {
  const causes = [];
  for (const [index, one] of outdated.entries()) {
    onProgress?.(index / outdated.length, `Photo ${index + 1} of ${outdated.length}`);
    causes.push(await analyzeOne(services, one, signal));
  }
  return causes.filter(Boolean);
}

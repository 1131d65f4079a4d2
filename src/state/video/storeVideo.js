import { least } from "d3-array";
import isEqual from "lodash/isEqual";
import isMatch from "lodash/isMatch";
import { trialOf } from "../../bodyTests/catalog";
import { guessTrial, trialFields } from "../../bodyTests/guess";
import { RANGES, TESTS } from "../../bodyTests/table";
import { HAND, placedBy } from "../../measure/method";
import { identityOf } from "../../measure/named/catalog";
import { jointsNear, toLandmarks } from "../../movement/joints";
import { WOBBLE_DEG } from "../../movement/repetitions";
import { clamp } from "../../utils/clamp";
import { openFile } from "../../utils/binaryFile";
import { UserError } from "../../utils/errors";
import blankingsOf from "../../video/blankings";
import openClip from "../../video/openClip";

const CANNOT_CLEAN =
  "Stanceline cannot take the location out of this kind of video file. Convert it to an H.264 MP4 and try again.";

async function probe(device, uri) {
  const clip = await openClip(device, uri);
  try {
    // A file that was cut short still opens, and fails only at its end.
    (await clip.grab(clip.timeline.last)).release();
    return {
      poster: await clip.poster(),
      durationMs: Math.round(clip.timeline.durationMs),
      takenAt: clip.recordedAt,
    };
  } finally {
    await clip.close();
  }
}

/** Moves `{ uri, shot }` into the records and gives its record. The pictures in it never pass through JavaScript. */
export async function addVideoFile({ device, storage }, file, fields) {
  const { poster, ...facts } = await probe(device, file.uri);
  // A recording has no other copy, and the camera is given no location.
  if (!file.shot && !(await blankingsOf(await openFile(device.files, file.uri)))) {
    poster.release();
    throw new UserError(CANNOT_CLEAN, { code: "unplayable" });
  }
  // The size that players report ignores the file's own rotation; an extracted frame has it.
  const video = { ...file, ...facts, posterUri: poster.uri, width: poster.width, height: poster.height };
  return storage.media.addVideo(video, fields).finally(poster.release);
}

/** Stores a picked copy. One that cannot be played or stored is deleted, and the error names the cause. */
export default async function storeVideo(app, uri, fields) {
  try {
    return await addVideoFile(app, { uri }, fields);
  } catch (error) {
    await app.device.files.remove(uri);
    throw error;
  }
}

/** Keeps an extracted frame as a photo of its own, which outlives the video. One that is kept already is given back. */
export function storeFrame(storage, video, { picture, timeMs }, more) {
  const { id, capturedAt, undated, label, personId, camera, pitchDeg, levelDeg, levelSource } = video;
  const source = { sourceVideoId: id, sourceTimeMs: Math.round(timeMs) };
  const fields = { ...source, capturedAt, undated, label, personId, camera, pitchDeg, levelDeg, levelSource, ...more };
  return storage.media.addPhoto({ uri: picture.uri }, fields, { once: true });
}

/** Whether a curve has by then gone the way that a test goes, as far as that repetition takes it. */
function isAtEndOf(test, { at, sign, minimum, maximum, repetitions }, timeMs) {
  const straightens = Object.values(RANGES).some(({ from, opposed }) => from === test && !opposed);
  const way = TESTS[test].filmed ? sign : straightens ? -1 : 1;
  const repetition = way === sign && least(repetitions, (one) => Math.abs(one.timeMs - timeMs));
  const end = repetition || (way > 0 ? maximum : minimum);
  return way * (end.value - at(timeMs).value) < WOBBLE_DEG;
}

/** A moment of a movement is never a posture that was held, and one on the way is not a test's result. */
function trialAt(track, curve, timeMs, video) {
  const { name, side, view } = curve.at(timeMs).measurement;
  const shows = (test) =>
    test && !TESTS[test].posture && (name !== TESTS[test].measures[0] || isAtEndOf(test, curve, timeMs));
  if (shows(track.result?.test)) return trialFields(trialOf(track.result.test, side), "user");
  const guess = guessTrial(toLandmarks(jointsNear(track, timeMs)), video, view);
  return trialFields(shows(guess.test) ? guess : { position: "other" }, "pose");
}

/**
 * Keeps a frame with the curve's own points on it, so that the saved value is the one that was shown. Gives the `photo`,
 * its `measurement`, and the `outcome`: "saved", "repeated", or "corrected" where points placed by hand stay as they are.
 */
export async function storeAngle(storage, video, still, { track, curves: [curve] }) {
  const { measurement: shown } = curve.at(still.timeMs);
  const { levelDeg = null, levelSource = null } = video;
  const trial = trialAt(track, curve, still.timeMs, video);
  const photo = await storeFrame(storage, video, still, { view: shown.view, ...trial });
  const before = (await storage.measurements.forMedia(photo.id)).find((one) => identityOf(one) === identityOf(shown));
  if (before?.points.some((point) => placedBy(point) === HAND))
    return { photo, measurement: before, outcome: "corrected" };

  const pipeline = [track.pipeline, "tracked"].filter(Boolean).join("+");
  const points = shown.points.map((point) => ({
    ...point,
    x: clamp(point.x, 0, 1),
    y: clamp(point.y, 0, 1),
    pipeline,
  }));
  const fields = {
    view: shown.view,
    // A frame follows its video's line, so one that differs was marked on the frame itself.
    ...(photo.levelSource !== "line" && { levelDeg, levelSource }),
    ...(photo.testBy !== "user" && trial),
  };
  if (isEqual(before?.points, points) && before.estimate?.value === shown.estimate?.value && isMatch(photo, fields))
    return { photo, measurement: before, outcome: "repeated" };
  await storage.media.update(photo.id, fields);
  const [measurement] = await storage.measurements.save([{ ...shown, points, id: before?.id, mediaId: photo.id }]);
  return { photo, measurement, outcome: "saved" };
}

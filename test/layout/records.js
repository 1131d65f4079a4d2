// Records for the stops. Their words are long, since short ones fit anywhere.
import { drawFigure } from "../../dev/figure";
import { THREE_SQUATS } from "../../dev/video/exercise";
import { analyzePosture } from "../../src/measure/named/proposals";
import trackMovement from "../../src/movement/trackMovement";
import storeVideo from "../../src/state/video/storeVideo";
import { plainJpeg, rightAngleOn } from "../createTestStorage";
import figureClip from "../figureClip";
import { film } from "../phone/expoVideo";

export const NAME = "Maximiliana Featherstone-Oyelaran de la Cruz";
export const LABEL = "Standing barefoot before the morning class";
const NOTE = "Works at a desk. Neck and right shoulder are stiff by the afternoon, and more so after a drive.";
const SIZE = { width: 450, height: 600 };
const SQUATS = { ...THREE_SQUATS, frameRate: 4 };

const VISITS = [
  { day: "2025-09-22", pose: { forwardHead: 34, shoulderLevel: 6, trunkLean: 9 } },
  { day: "2025-11-24", pose: { forwardHead: 4, shoulderLevel: 1 } },
];

export const pictureUri = async ({ files }) => files.writeTemporary("picture.jpg", await plainJpeg(SIZE));

export const addPhoto = async ({ device, storage }, fields = { label: LABEL }) =>
  storage.media.addPhoto({ uri: await pictureUri(device) }, fields);

/** A saved measurement image, of a new photo with one angle. */
export async function addImage(app) {
  const photo = await addPhoto(app);
  const [measurement] = await app.storage.measurements.save([rightAngleOn(photo)]);
  return app.storage.images.add({ renderUri: await pictureUri(app.device), photo, measurement });
}

/** Gives the id of a video of three squats. */
export async function addAnalyzedVideo(app, fields) {
  const { device, clip, video } = figureClip(SQUATS);
  const track = await trackMovement(device, clip, video, { fromMs: 0, toMs: SQUATS.seconds * 1000 });
  const { id } = await storeVideo(app, film(Array(4 * SQUATS.seconds).fill(250)), { label: LABEL, ...fields });
  await app.storage.tracks.save(id, track);
  return id;
}

/** A person with two analyzed visits, each `{ id, photos }` with a front and a right view. */
export async function addPerson(app, { outlined, heights } = {}) {
  const { people, visits, measurements } = app.storage;
  const person = { ...(await people.add({ name: NAME, note: NOTE, heights })), visits: [] };
  for (const { day, pose } of VISITS) {
    const at = new Date(`${day}T12:00`).toISOString();
    const { id } = await visits.add({ personId: person.id, note: NOTE, startedAt: at, finishedAt: at });
    const photos = [];
    for (const view of ["front", "right"]) {
      const photo = await addPhoto(app, { view, visitId: id, personId: person.id, capturedAt: at });
      const { landmarks, ends } = drawFigure({ ...SIZE, view, pose });
      const proposed = analyzePosture([...landmarks, ...(outlined ? ends : [])], photo, { view }).measurements;
      await measurements.save(proposed.map((measurement) => ({ ...measurement, mediaId: photo.id })));
      photos.push(photo);
    }
    person.visits.push({ id, photos });
  }
  return person;
}

/** Two photos of a bent elbow, which may be a test of it or only folded arms. */
export async function addUnclearPhotos(app, personId) {
  const { landmarks } = drawFigure({ ...SIZE, view: "left", pose: { elbowFlexion: 90 } });
  for (const { day } of VISITS) {
    const photo = await addPhoto(app, { personId, capturedAt: new Date(`${day}T15:00`).toISOString() });
    const { measurements } = analyzePosture(landmarks, photo);
    await app.storage.measurements.save(measurements.map((measurement) => ({ ...measurement, mediaId: photo.id })));
  }
}

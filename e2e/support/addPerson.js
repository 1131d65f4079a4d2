import trialScene, { kneeBend } from "../../dev/figure/trialScene";
import { trialOf } from "../../src/bodyTests/catalog";
import { trialFields } from "../../src/bodyTests/guess";
import { analyzePosture } from "../../src/measure/named/proposals";
import { figurePhoto } from "./measuring";

async function shoot({ date, view, pose, uncorrected, outlined, trial }) {
  const scene = trial ? trialScene({ ...trial, view }, pose) : { view, pose };
  const figure = await figurePhoto({ width: 450, height: 600, ...scene });
  const landmarks = [...figure.landmarks, ...(outlined ? figure.ends : [])];
  const { measurements } = analyzePosture(landmarks, figure, trial && { view, trial });
  return {
    bytes: new Uint8Array(figure.file.buffer),
    fields: { view, capturedAt: new Date(`${date}T12:00`).toISOString(), ...(trial && trialFields(trial, "user")) },
    measurements: measurements.map((measurement) => (uncorrected ? { ...measurement, viewpoint: null } : measurement)),
  };
}

/** Two photos outside any visit, of the right knee as straight and as bent as it goes. */
export const kneePhotos = (date, straightest, furthest) =>
  Object.entries({ knee_extension: straightest, knee_flexion: furthest }).map(([test, degrees]) => ({
    ...{ date, view: "right", pose: kneeBend(degrees), uncorrected: true },
    trial: trialOf(test, "right"),
  }));

async function store({ person, visits, photos }) {
  const { storage } = window.stanceline;
  const { id: personId } = await storage.people.add(person);
  async function addPhoto({ bytes, fields, measurements }, visitId) {
    const uri = URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
    const photo = await storage.media.addPhoto({ uri }, { ...fields, personId, visitId });
    await storage.measurements.save(measurements.map((measurement) => ({ ...measurement, mediaId: photo.id })));
  }
  for (const { shots, note, unfinished } of visits) {
    const startedAt = shots[0].fields.capturedAt;
    const visit = await storage.visits.add({ personId, note, startedAt, finishedAt: unfinished ? null : startedAt });
    for (const shot of shots) await addPhoto(shot, visit.id);
  }
  for (const shot of photos) await addPhoto(shot);
  return personId;
}

/**
 * Stores a person with measured photos of the drawn figure, and gives their id.
 * A visit is `{ date, views, pose, note?, unfinished? }`, and a photo outside any visit `{ date, view, pose }`.
 * Either may be `uncorrected` for its viewpoint, and then reads exactly as the flat figure was posed.
 * An `outlined` one knows how tall the figure stands, and so can have lengths.
 */
export default async function addPerson(page, { visits = [], photos = [], ...person }) {
  const shootAll = (shots) => Promise.all(shots.map(shoot));
  const withShots = async (visit) => ({
    ...visit,
    shots: await shootAll(visit.views.map((view) => ({ ...visit, view }))),
  });
  return page.evaluate(store, {
    person,
    visits: await Promise.all(visits.map(withShots)),
    photos: await shootAll(photos),
  });
}

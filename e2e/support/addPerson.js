import { analyzePosture } from "../../src/measure/named/proposals";
import { figurePhoto } from "./measuring";

async function shoot({ date, view, pose, uncorrected }) {
  const figure = await figurePhoto({ view, pose, width: 450, height: 600 });
  const { measurements } = analyzePosture(figure.landmarks, figure);
  return {
    bytes: new Uint8Array(figure.file.buffer),
    fields: { view, capturedAt: new Date(`${date}T12:00`).toISOString() },
    measurements: measurements.map((measurement) => (uncorrected ? { ...measurement, viewpoint: null } : measurement)),
  };
}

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

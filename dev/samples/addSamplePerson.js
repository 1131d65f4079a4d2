import { VIEWS } from "../../src/measure/named/views";
import analyzePhoto from "../../src/state/visits/analyzePhoto";
import { addShot, detectedOn, morningOf, onStickers, sideStickers } from "./addShot";

const PERSON = { name: "Maya Lindqvist", note: "Works at a desk. Neck and right shoulder are stiff by the afternoon." };
// `progress` runs from the first posture, 0, to the last, 1. A `hidden` point is left for the review to ask for.
const VISITS = [
  { weeksAgo: 12, progress: 0, note: "First visit. Chin tucks and wall slides every day." },
  { weeksAgo: 10, progress: 0.18 },
  { weeksAgo: 8, progress: 0.46, note: "Screen raised to eye level. Added band rows." },
  { weeksAgo: 6, progress: 0.62 },
  { weeksAgo: 4, progress: 0.52, note: "Travelled for ten days and missed the exercises.", hidden: "left_knee" },
  { weeksAgo: 2, progress: 0.86 },
  { weeksAgo: 0, progress: 1, note: "Comfortable through the working day. Continue three times a week." },
];
const STICKERED = ["craniovertebral_angle", "thoracic_curve", "pelvic_tilt"].map(onStickers);

function sceneOf(view, progress, shotNumber) {
  // Nobody stands, or holds a phone, the same way twice. This varies between ±size and repeats on every run.
  let draws = 0;
  const sway = (size) => size * Math.sin(shotNumber * 12.9 * ++draws + draws);
  const change = (first, last, size) => first + (last - first) * progress + sway(size);
  const pose = {
    forwardHead: change(22, 7, 0.9),
    thoracicCurve: change(42, 31, 0.9),
    pelvicTilt: change(17, 11, 0.6),
    trunkLean: change(-3, -0.5, 0.4),
    kneeFlexion: change(-5, -1, 0.7),
    shoulderFlexion: change(-2, -3, 1),
    elbowFlexion: change(7, 6, 1.5),
    headTilt: change(-3.5, -0.8, 0.4),
    shoulderLevel: change(4.2, 1, 0.3),
    hipLevel: change(-1.6, -1.2, 0.3),
    sideLean: change(1.6, 0.4, 0.25),
    kneeValgus: { left: change(2.5, 2, 0.5), right: change(6.5, 3.5, 0.5) },
  };
  return { view, pose, x: 0.5 + sway(0.02), scale: 0.77 + sway(0.02), rollDeg: sway(1.5) };
}

/** A person with a four-view visit every fortnight for twelve weeks. */
export default async function addSamplePerson({ storage }) {
  const person = await storage.people.add(PERSON);
  let shotNumber = 0;
  for (const { weeksAgo, progress, note, hidden } of VISITS) {
    const atMinute = (minute) => morningOf(weeksAgo * 7 + 1, minute);
    const visit = await storage.visits.add({
      personId: person.id,
      note,
      startedAt: atMinute(0),
      finishedAt: atMinute(5),
    });
    for (const [minute, view] of Object.keys(VIEWS).entries()) {
      const fromSide = VIEWS[view].plane === "sagittal";
      const { figure, photo } = await addShot(storage, {
        scene: { ...sceneOf(view, progress, ++shotNumber), stickers: fromSide ? sideStickers(view) : [] },
        measures: fromSide ? STICKERED : [],
        visitId: visit.id,
        capturedAt: atMinute(minute),
      });
      const isHidden = ({ landmark }) => fromSide && landmark === hidden;
      const landmarks = detectedOn(figure).map((point) => (isHidden(point) ? { ...point, confidence: 0.3 } : point));
      await analyzePhoto({ storage }, photo.id, {
        detection: { outcome: "found", landmarks: [...landmarks, ...figure.ends] },
      });
    }
  }
  return person;
}

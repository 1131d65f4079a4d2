import analyzePhoto from "../../src/state/visits/analyzePhoto";
import { PLACES } from "../../src/visits/places";
import trialScene, { kneeBend } from "../figure/trialScene";
import { addShot, detectedOn, morningOf } from "./addShot";

const PERSON = {
  name: "Ines Okafor",
  note: "Right knee replaced seven weeks ago.",
  pins: [
    { key: "knee_flexion.right:knee_angle:right:sagittal:0", title: "Right knee flexion", goal: 120, rising: true },
  ],
};
const PLAN = [
  "knee_flexion.right:right",
  "knee_extension.right:right",
  "knee_flexion.left:left",
  "knee_extension.left:left",
];
// `knees` are the degrees of flexion in each place. The sound knee is taken once, to compare with.
const VISITS = [
  { weeksAgo: 5, knees: [62, 14, 134, 0], note: "Two weeks after surgery. Heel slides five times a day." },
  { weeksAgo: 4, knees: [76, 11] },
  { weeksAgo: 3, knees: [79, 10], note: "Swollen after a long walk." },
  { weeksAgo: 2, knees: [91, 7] },
  { weeksAgo: 1, knees: [99, 5], note: "Started on the exercise bike." },
];

/** A person whose knee was checked every week, and is due again. */
export default async function addSampleKnee({ storage }) {
  const person = await storage.people.add(PERSON);
  for (const { weeksAgo, knees, note } of VISITS) {
    const plan = PLAN.slice(0, knees.length);
    const visit = await storage.visits.add({ personId: person.id, note, plan, startedAt: morningOf(weeksAgo * 7) });
    for (const [index, place] of plan.entries()) {
      const { figure, photo } = await addShot(storage, {
        scene: { ...trialScene(PLACES[place], kneeBend(knees[index])), rollDeg: Math.sin(7 * weeksAgo + index) },
        capturedAt: morningOf(weeksAgo * 7, index),
      });
      await storage.visits.place(visit, photo.id, place);
      await analyzePhoto({ storage }, photo.id, { detection: { outcome: "found", landmarks: detectedOn(figure) } });
    }
  }
  return person;
}

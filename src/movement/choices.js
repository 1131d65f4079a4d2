import { greatest, max, mean, quantile } from "d3-array";
import { namingsFor, isDetectable, isFarLimb, namedTitle } from "../measure/named/catalog";
import { landmarkNamesOf } from "../measure/named/proposals";
import { signWordsOf } from "../measure/named/signed";
import { NAMED } from "../measure/named/table";
import { sightingsOf } from "./trace";

const ENOUGH_COVERAGE = 0.5;
const NEARLY_AS_MUCH = 0.5;
const WOBBLE_DEG = 10;
export const SAMPLES_TO_JUDGE_BY = 60;

/** Every angle that detection can follow in a view: the joints first, and each link of a chain by itself. */
const choicesFrom = (view) =>
  namingsFor(view)
    .filter(({ name }) => isDetectable(name))
    .sort((a, b) => Boolean(b.side) - Boolean(a.side))
    .flatMap((choice) => (NAMED[choice.name].parts ?? [choice]).map((_, index) => ({ ...choice, index })));

/** The angles of both planes, the likelier first: someone filmed at a slant is usually showing a bend. */
export function choicesIn({ view, square, facing: { sagittal, frontal } }) {
  return (square && view === frontal ? [frontal, sagittal] : [sagittal, frontal]).flatMap(choicesFrom);
}

export const isSameChoice = (a, b) => ["name", "side", "index"].every((key) => a[key] === b[key]);

export function choiceTitle(choice) {
  const part = NAMED[choice.name].parts?.[choice.index];
  return part ? `${namedTitle(choice)}: ${part.label.toLowerCase()}` : namedTitle(choice);
}

/** What a curve's positive values mean: "Knee flexion". */
export const axisTitle = ({ name, index }) => signWordsOf(name, index).positive;

export const otherSideOf = (choice) => choice.side && { ...choice, side: choice.side === "left" ? "right" : "left" };

/** Of a joint's left and right, the one that the model saw more surely. The near limb wins a close call. */
export function betterSeen(track, choice) {
  if (!choice.side) return choice;
  return greatest([choice, otherSideOf(choice)], (limb) => {
    const names = landmarkNamesOf(limb);
    const sureness = mean(track.samples, ({ body }) => (body ? Math.min(...names.map((name) => body[name][2])) : 0));
    return sureness * (isFarLimb(limb) ? 0.9 : 1);
  });
}

/** The angle that a clip is about: the first that moves nearly as much as any, so the knee in a squat. */
export function mainChoice(track, video) {
  const stride = Math.ceil(track.samples.length / SAMPLES_TO_JUDGE_BY);
  const samples = track.samples.filter(({ body }) => body).filter((_, index) => index % stride === 0);
  const choices = track.square ? choicesFrom(track.view) : choicesIn(track);
  const swings = choices.map((choice) => {
    const values = sightingsOf(samples, choice, video).flatMap((sighting) => sighting?.value ?? []);
    if (values.length <= ENOUGH_COVERAGE * samples.length) return 0;
    return Math.max(WOBBLE_DEG, quantile(values, 0.95) - quantile(values, 0.05));
  });
  const lively = choices.filter((_, index) => swings[index] >= NEARLY_AS_MUCH * max(swings));
  const bothSides = lively[1]?.name === lively[0].name;
  return bothSides ? betterSeen(track, lively[0]) : lively[0];
}

export const isWellSeen = ({ coverage }) => coverage > ENOUGH_COVERAGE;

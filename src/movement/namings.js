import { greatest, max, mean, quantile } from "d3-array";
import { isOnOutline } from "../body/landmarks";
import { isDetectable, isFarLimb, namingsFor, valueTitle } from "../measure/named/catalog";
import { signWordsOf } from "../measure/named/signed";
import { NAMED } from "../measure/named/table";
import curveOf from "./curve";
import { isFaceOn, stintAt, stintsOf } from "./joints";
import { LEAST_SWING_DEG } from "./repetitions";
import { jointNamesOf, namingIn, sightingsIn } from "./trace";

const ENOUGH_COVERAGE = 0.5;
// A far leg shows only while it is away from the near one.
const ENOUGH_TO_LEAD = 0.25;
const NEARLY_AS_MUCH = 0.5;
const FAR_LIMB_WORTH = 0.8;
// The other measurements of single tests need the eyes, or a pose that a video does not vouch for.
const ALSO_FOLLOWED = ["shoulder_abduction", "shin_lean", "leg_raise"];
export const SAMPLES_TO_JUDGE_BY = 60;

export const isSameNaming = (a, b) =>
  a.name === b.name && a.index === b.index && (a.nearer || b.nearer ? a.nearer === b.nearer : a.side === b.side);

/** Every angle that detection can follow in a view: the joints first, and each link of a chain by itself. */
const namingsFrom = (view) =>
  namingsFor(view, { testOnly: true })
    .filter(({ name }) => isDetectable(name, view) && (!NAMED[name].testOnly || ALSO_FOLLOWED.includes(name)))
    .filter((naming) => !jointNamesOf(naming).some(isOnOutline))
    .sort((a, b) => Boolean(b.side) - Boolean(a.side))
    .flatMap((naming) => (NAMED[naming.name].parts ?? [naming]).map((_, index) => ({ ...naming, index })));

export const turnsRound = (track) =>
  new Set(stintsOf(track).flatMap((stint) => (isFaceOn(stint) ? [] : stint.facing.sagittal))).size > 1;

/** The angles that a track can give, the likelier first. Someone who turns round has a `nearer` limb throughout. */
export function namingsIn(track) {
  const { frontal, sagittal } = track.facing;
  const all = (isFaceOn(track) ? [frontal, sagittal] : [sagittal, frontal])
    .flatMap(namingsFrom)
    .filter((naming) => stintsOf(track).some((stint) => namingIn(stint, naming)));
  if (!turnsRound(track)) return all;
  const withNearer = (naming) =>
    naming.side === sagittal && naming.view === sagittal ? [{ ...naming, nearer: true }, naming] : naming;
  return all.flatMap(withNearer);
}

/** The same angle as that track gives it, if it does. */
export const sameAngleIn = (track, naming) => namingsIn(track).find((one) => isSameNaming(one, naming));

export const curveTitle = (naming) => (naming.nearer ? `${NAMED[naming.name].title}, nearer side` : valueTitle(naming));

/** What a curve's positive values mean: "Knee flexion". */
export const axisTitle = ({ name, index }) => signWordsOf(name, index).positive;

export const otherSideOf = (naming) =>
  naming.side && !naming.nearer ? { ...naming, side: naming.side === "left" ? "right" : "left" } : null;

export const isWellSeen = ({ coverage }) => coverage > ENOUGH_COVERAGE;

/** Those of the namings that are seen in enough of the clip, and move nearly as much as any. */
export function liveliest(track, namings, video) {
  const seen = track.samples.filter(({ joints }) => joints);
  // Steps of the golden ratio fall on every phase of any rhythm.
  const samples = seen.filter((_, index) => (index * 0.618034) % 1 < SAMPLES_TO_JUDGE_BY / seen.length);
  const swings = namings.map((naming) => {
    const values = samples.map(sightingsIn(track, naming, video)).flatMap((sighting) => sighting?.value ?? []);
    if (values.length <= ENOUGH_TO_LEAD * samples.length) return values.length / samples.length;
    return Math.max(LEAST_SWING_DEG, quantile(values, 0.95) - quantile(values, 0.05));
  });
  return namings.filter((_, index) => swings[index] >= NEARLY_AS_MUCH * max(swings));
}

/** Of a joint's sides, the one that moves, and of two that do, the one that the model saw more surely. */
export function leadingSide(track, name, video) {
  const sides = namingsIn(track).filter((naming) => naming.name === name);
  const lively = liveliest(track, sides, video);
  if (!lively[0].side || lively[0].nearer) return lively[0];
  return greatest(lively, (limb) => {
    const names = jointNamesOf(limb);
    const read = sightingsIn(track, limb, video);
    return mean(track.samples, ({ timeMs, joints }) => {
      const worth = isFarLimb(namingIn(stintAt(track, timeMs), limb) ?? limb) ? FAR_LIMB_WORTH : 1;
      return read({ timeMs, joints }) ? worth * Math.min(...names.map((joint) => joints[joint][2])) : 0;
    });
  });
}

/**
 * The angle that a clip is about. For squats and step-downs seen face on, it is the standing knee's alignment.
 * Otherwise it is the first that moves nearly as much as any, so the knee in a squat.
 */
export function mainNaming(track, source) {
  const namings = namingsIn(track);
  const isAlignment = ({ name }) => name === "knee_alignment";
  const readBottoms = (naming) =>
    curveOf(track, naming, source).repetitions.filter(({ standing, value }) => standing && value !== null).length;
  const knee = isFaceOn(track) && greatest(namings.filter(isAlignment), readBottoms);
  if (knee && readBottoms(knee) > 0) return knee;
  const [first] = liveliest(
    track,
    namings.filter((naming) => !isAlignment(naming)),
    source.video,
  );
  return first.side ? leadingSide(track, first.name, source.video) : first;
}

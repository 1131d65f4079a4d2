import { cross, sort } from "d3-array";
import { identityOf } from "../measure/named/catalog";
import { bodyGapBetween } from "./bodyGap";

// An item is `{ photo, measurements, landmarks }`; `landmarks` may be absent. A pair is `{ left, right }` measurements,
// `reversed` where the right one runs the other way, and `doubtful` where they seem to be on different body parts.

// In torso lengths: less than from one knee to the other, more than a slip of the finger.
export const SAME_PART_GAP = 0.3;

export const canMatch = (a, b) =>
  a.kind === b.kind &&
  (a.reference ?? null) === (b.reference ?? null) &&
  a.points.length === b.points.length &&
  identityOf(a) === identityOf(b);

function pairOf(left, right, gapBetween, order) {
  // A name fixes the body part and the order of the points.
  if (left.name) return { left, right, reversed: false, doubtful: false, gap: gapBetween(left.points, right.points) };
  const forward = gapBetween(left.points, right.points);
  const backward = gapBetween(left.points, [...right.points].reverse());
  const reversed = order ?? backward < forward;
  const gap = reversed ? backward : forward;
  return { left, right, reversed, doubtful: gap > SAME_PART_GAP, gap };
}

/** Every pair that the rule allows, the likeliest first. */
export function possiblePairs(left, right, pairings = {}) {
  const gapBetween = bodyGapBetween(left, right);
  const orderOf = (a, b) => (pairings[a.id]?.rightId === b.id ? pairings[a.id].reversed : undefined);
  const allowed = cross(left.measurements, right.measurements).filter(([a, b]) => canMatch(a, b));
  return sort(
    allowed.map(([a, b]) => pairOf(a, b, gapBetween, orderOf(a, b))),
    ({ gap }) => gap,
  );
}

/**
 * Pairs measurements one to one, in the left item's order. `unpaired` are the left ones that could have a partner but
 * have none. `pairings` holds the user's own, by left id: `{ rightId, reversed }`, with a null `rightId` for no partner.
 */
export function matchItems(left, right, pairings = {}) {
  const possible = possiblePairs(left, right, pairings);
  const pairs = [];
  const take = (wanted) => {
    for (const pair of possible.filter(wanted)) {
      if (!pairs.some((taken) => taken.left === pair.left || taken.right === pair.right)) pairs.push(pair);
    }
  };
  const isOpen = (pair) => [pair.left, pair.right].every(({ id }) => pairings[id]?.rightId !== null);
  const hasSureRival = (pair) => possible.some((other) => !other.doubtful && canMatch(other.left, pair.left));

  take((pair) => pairings[pair.left.id]?.rightId === pair.right.id);
  take((pair) => isOpen(pair) && !pair.doubtful);
  // Where nothing of a kind lines up, the body may have been misjudged, so the closest pairs are shown with a caution.
  take((pair) => isOpen(pair) && !hasSureRival(pair));

  const pairFor = (measurement, among) => among.find((pair) => pair.left === measurement);
  return {
    pairs: left.measurements.map((measurement) => pairFor(measurement, pairs)).filter(Boolean),
    unpaired: left.measurements.filter((measurement) => pairFor(measurement, possible) && !pairFor(measurement, pairs)),
  };
}

/** The pairings after the user picks a partner, who leaves any other pair that the user had put it in. */
export function withPairing(pairings, leftId, pairing) {
  const others = Object.entries(pairings).filter(([, { rightId }]) => rightId === null || rightId !== pairing.rightId);
  return { ...Object.fromEntries(others), [leftId]: pairing };
}

/** The same pairings for the two items the other way round. */
export const swappedPairings = (pairings) =>
  Object.fromEntries(
    Object.entries(pairings).map(([leftId, pairing]) =>
      pairing.rightId === null ? [leftId, pairing] : [pairing.rightId, { ...pairing, rightId: leftId }],
    ),
  );

import { cross, descending, sort } from "d3-array";
import memoize from "lodash/memoize";
import { identityOf } from "../measure/named/catalog";
import { bodyGapBetween, bodySideOf, jointNear, SAME_PART_GAP } from "./bodyPlace";

// A pair is `{ left, right }` measurements, `reversed` where the right one runs the other way. Its `place` is
// "samePart", "otherSide" or "otherPart" of the body, or "samePlace" in the picture where there is no body to go by.
// The two others make it `doubtful`.

export const canMatch = (a, b) =>
  a.kind === b.kind &&
  (a.reference ?? null) === (b.reference ?? null) &&
  a.points.length === b.points.length &&
  identityOf(a) === identityOf(b);

/** Gives a function that pairs a measurement of one item with one of the other, `reversed` or not if that is given. */
function pairMaker(...items) {
  const gapBetween = bodyGapBetween(...items);
  const [sideOnLeft, sideOnRight] = items.map((item) => memoize(({ points }) => bodySideOf(item, points)));
  const isLocated = ({ points }, index) =>
    items[index].landmarks?.length > 0 || points.every(({ landmark }) => landmark);

  function placeOf(left, right, gap) {
    const sides = [sideOnLeft(left), sideOnRight(right)];
    if (sides.every(Boolean) && sides[0] !== sides[1]) {
      const joints = [left, right].map(({ points }, index) => jointNear(items[index], points[1]));
      return joints[0] === joints[1] ? "otherSide" : "otherPart";
    }
    if (gap > SAME_PART_GAP) return "otherPart";
    return [left, right].every(isLocated) ? "samePart" : "samePlace";
  }

  return function pairOf(left, right, order) {
    // A name fixes the body part and the order of the points.
    if (left.name) return { left, right, reversed: false, place: "samePart", doubtful: false, gap: 0 };
    const forward = gapBetween(left.points, right.points);
    const backward = gapBetween(left.points, [...right.points].reverse());
    const reversed = order ?? backward < forward;
    const gap = reversed ? backward : forward;
    const place = left.ownName ? "samePart" : placeOf(left, right, gap);
    return { left, right, reversed, place, doubtful: place === "otherSide" || place === "otherPart", gap };
  };
}

/** Of two with one name on a photo, the one saved last counts, as in a visit's review. */
const lastSavedFirst = ({ measurements }) => sort(measurements, (a, b) => descending(a.updatedAt, b.updatedAt) || 0);

/** Every pair that the rule allows, the likeliest first. */
export function possiblePairs(left, right, pairings = {}) {
  const pairOf = pairMaker(left, right);
  const orderOf = (a, b) => (pairings[a.id]?.rightId === b.id ? pairings[a.id].reversed : undefined);
  const allowed = cross(lastSavedFirst(left), lastSavedFirst(right)).filter(([a, b]) => canMatch(a, b));
  return sort(
    allowed.map(([a, b]) => pairOf(a, b, orderOf(a, b))),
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

import { descending, group, least, sort } from "d3-array";
import once from "lodash/once";
import { identityOf } from "../measure/named/catalog";
import { bodyLocators, bodySideOf, gapBetween, jointNear, SAME_PART_GAP } from "./bodyPlace";

// A pair is `{ left, right }` measurements, `reversed` where the right one runs the other way. Its `place` is
// "samePart", "otherSide" or "otherPart" of the body, or "samePlace" in the picture where there is no body to go by.
// The two others make it `doubtful`.

const shapeOf = (one) => JSON.stringify([one.kind, one.reference ?? null, one.points.length, identityOf(one)]);

export const canMatch = (a, b) => shapeOf(a) === shapeOf(b);

/** Of two with one name on a photo, the one saved last counts, as in a visit's review. */
const lastSavedFirst = ({ measurements }) => sort(measurements, (a, b) => descending(a.updatedAt, b.updatedAt) || 0);

/** Each item's measurements as candidates, with all that can be told of one without its partner. */
function candidatesOf(...items) {
  const locators = bodyLocators(...items);
  return items.map((item, slot) =>
    lastSavedFirst(item).map((measurement) => {
      const { name, points } = measurement;
      const forward = name ? null : points.map(locators[slot]);
      return {
        measurement,
        forward,
        backward: forward && [...forward].reverse(),
        shape: shapeOf(measurement),
        isLocated: item.landmarks?.length > 0 || points.every(({ landmark }) => landmark),
        side: once(() => bodySideOf(item, points)),
        joint: once(() => jointNear(item, points[1])),
      };
    }),
  );
}

// A name fixes the body part and the order of the points.
const gapOf = (a, b, reversed) => (a.forward ? gapBetween(a.forward, reversed ? b.backward : b.forward) : 0);
const leastGapOf = (a, b) => Math.min(gapOf(a, b, false), gapOf(a, b, true));

const onOppositeSides = (a, b) => a.side() && b.side() && a.side() !== b.side();

function placeOf(a, b, gap) {
  if (identityOf(a.measurement)) return "samePart";
  if (onOppositeSides(a, b)) return a.joint() === b.joint() ? "otherSide" : "otherPart";
  if (gap > SAME_PART_GAP) return "otherPart";
  return a.isLocated && b.isLocated ? "samePart" : "samePlace";
}

function pairOf(a, b, order) {
  const reversed = Boolean(a.forward) && (order ?? gapOf(a, b, true) < gapOf(a, b, false));
  const gap = gapOf(a, b, reversed);
  const place = placeOf(a, b, gap);
  const doubtful = place === "otherSide" || place === "otherPart";
  return { left: a.measurement, right: b.measurement, reversed, place, doubtful, gap };
}

/** Every pair that the rule allows a measurement of the left item, the likeliest first. */
export function possiblePairs(left, right, measurement) {
  const [lefts, rights] = candidatesOf(left, right);
  const own = lefts.find((one) => one.measurement === measurement);
  const pairs = rights.filter(({ shape }) => shape === own.shape).map((other) => pairOf(own, other));
  return sort(pairs, ({ gap }) => gap);
}

/**
 * Pairs the closest two, then the closest of the rest, and so on; none whose `gap` is infinite. Going from each to its
 * nearest until two choose each other gives those same pairs, without listing and sorting every possible one.
 */
function closestFirst(lefts, rights, gap) {
  const free = [new Set(lefts), new Set(rights)];
  const [chain, pairs] = [[], []];
  while (free[0].size > 0 && free[1].size > 0) {
    if (chain.length === 0) chain.push(free[0].values().next().value);
    const [last, slot] = [chain.at(-1), (chain.length - 1) % 2];
    const gapTo = (other) => (slot === 0 ? gap(last, other) : gap(other, last));
    const nearest = least(free[1 - slot], gapTo);
    if (gapTo(nearest) === Infinity) free[slot].delete(chain.pop());
    else if (nearest !== chain.at(-2)) chain.push(nearest);
    else {
      pairs.push(slot === 0 ? pairOf(last, nearest) : pairOf(nearest, last));
      free[slot].delete(chain.pop());
      free[1 - slot].delete(chain.pop());
    }
  }
  return pairs;
}

/** The pairs among candidates of one shape. */
function matchAlike(lefts, rights, pairings) {
  const isNamed = Boolean(identityOf(lefts[0].measurement));
  function sureGap(a, b) {
    const gap = leastGapOf(a, b);
    return isNamed || (gap <= SAME_PART_GAP && !onOppositeSides(a, b)) ? gap : Infinity;
  }

  const chosen = lefts.flatMap((a) => {
    const pairing = pairings[a.measurement.id];
    const b = pairing && rights.find(({ measurement }) => measurement.id === pairing.rightId);
    return b ? pairOf(a, b, pairing.reversed) : [];
  });
  const open = (candidates, slot) =>
    candidates.filter(
      ({ measurement }) =>
        pairings[measurement.id]?.rightId !== null && !chosen.some((pair) => pair[slot] === measurement),
    );
  const pairsBy = (gap) => closestFirst(open(lefts, "left"), open(rights, "right"), gap);

  const sure = pairsBy(sureGap);
  const linesUp = sure.length > 0 || lefts.some((a) => rights.some((b) => sureGap(a, b) < Infinity));
  // Where nothing of a kind lines up, the body may have been misjudged, so the closest pairs are shown with a caution.
  return [...chosen, ...(linesUp ? sure : pairsBy(leastGapOf))];
}

/**
 * Pairs measurements one to one, in the left item's order. `unpaired` are the left ones that could have a partner but
 * have none. `pairings` holds the user's own, by left id: `{ rightId, reversed }`, with a null `rightId` for no partner.
 */
export function matchItems(left, right, pairings = {}) {
  const [lefts, rights] = candidatesOf(left, right).map((all) => group(all, ({ shape }) => shape));
  const found = [...lefts].flatMap(([shape, alike]) => matchAlike(alike, rights.get(shape) ?? [], pairings));
  const byLeft = new Map(found.map((pair) => [pair.left, pair]));
  return {
    pairs: left.measurements.flatMap((one) => byLeft.get(one) ?? []),
    unpaired: left.measurements.filter((one) => !byLeft.has(one) && rights.has(shapeOf(one))),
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

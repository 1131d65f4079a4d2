import { isSameDay } from "date-fns/isSameDay";
import { needsReference, spansOf } from "../measure/kinds";
import { isLevelled } from "../measure/level";
import { VIEWS } from "../measure/named/views";
import { knownViewOf } from "./bodyPlace";

const notComparable = (detail) => ({ verdict: "unrelated", verdictText: "Not comparable", detail });

const PLACE_GAPS = {
  otherPart: "These points seem to lie on different parts of the body",
  otherSide: "These points seem to lie on opposite sides of the body",
};

function viewGap(pair, items) {
  const [left, right] = [pair.left, pair.right].map(({ view }, index) => VIEWS[view ?? knownViewOf(items[index])]);
  if (!left || !right || left === right) return null;
  const seen = `Seen ${left.phrase} and ${right.phrase}`;
  // From the opposite side an angle is the same and a name allows for it, but a plain tilt changes its sign.
  if (left.plane !== right.plane || (!pair.left.name && needsReference(pair.left.kind))) return seen;
  const [a, b] = items.map(({ photo }) => photo);
  if (a.undated || b.undated) return `${seen}, perhaps on one day`;
  return isSameDay(a.capturedAt, b.capturedAt) || (a.visitId && a.visitId === b.visitId) ? `${seen} on one day` : null;
}

/** Why a pair's differences cannot be a change in the person, in the shape of a verdict; or null. */
export function obstacleOf(pair, left, right) {
  const owners = [left, right].map(({ photo }) => photo.personId);
  if (owners.every(Boolean) && owners[0] !== owners[1]) return notComparable("These are photos of two people");
  if (pair.left.name && (left.viewInDoubt || right.viewInDoubt)) {
    return notComparable("A view is not confirmed in its visit, so left and right may be swapped");
  }
  const detail = PLACE_GAPS[pair.place] ?? viewGap(pair, [left, right]);
  return detail ? notComparable(detail) : null;
}

/** What else a reader must know before trusting the differences of a pair on two items, as sentences. */
export function cautionsOf(pair, ...items) {
  const [left, right] = items.map(({ photo }) => isLevelled(photo));
  return [
    pair.reversed &&
      spansOf(pair.left).length > 1 &&
      "Tapped in opposite orders, so the right photo’s is read backward.",
    needsReference(pair.left.kind) &&
      left !== right &&
      (left ? "Only the left photo is levelled." : "Only the right photo is levelled."),
  ].filter(Boolean);
}

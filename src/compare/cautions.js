import { spansOf, needsReference } from "../measure/kinds";
import { isLevelled } from "../measure/level";
import { isSquare, viewOf } from "../measure/named/orientation";
import { VIEWS } from "../measure/named/views";

/** The side from which an item's body is seen, where that is beyond doubt. */
function clearViewOf({ landmarks, photo }) {
  const view = landmarks?.length ? viewOf(landmarks, photo) : null;
  return view && isSquare(landmarks, photo, view) ? VIEWS[view] : null;
}

// From the opposite side an angle is the same, but a plain tilt changes its sign.
function viewCaution(isTilt, items) {
  const [left, right] = items.map(clearViewOf);
  const differs = left && right && (isTilt ? left !== right : left.plane !== right.plane);
  return differs && `The body is seen ${left.phrase} in one photo and ${right.phrase} in the other.`;
}

function levelCaution(isTilt, items) {
  const [left, right] = items.map(({ photo }) => isLevelled(photo));
  return isTilt && left !== right && `Only the ${left ? "left" : "right"} photo is levelled.`;
}

/** What a reader must know before trusting the differences of a pair on two items, as sentences. */
export function cautionsOf(pair, left, right) {
  const isTilt = needsReference(pair.left.kind);
  return [
    pair.doubtful && "These points seem to lie on different parts of the body.",
    pair.reversed && spansOf(pair.left).length > 1 && "Tapped in opposite orders, so the right one is read backward.",
    // A named measurement allows for the view, and takes in the level, by itself.
    (pair.left.name ? levelCaution : viewCaution)(isTilt, [left, right]),
  ].filter(Boolean);
}

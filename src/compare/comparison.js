import { isSameDay } from "date-fns/isSameDay";
import { PARTS } from "../body/parts";
import { trialKey, trialTitle } from "../bodyTests/catalog";
import { trialOn } from "../bodyTests/guess";
import { needsReference, spansOf } from "../measure/kinds";
import { isLevelled } from "../measure/level";
import { VIEWS } from "../measure/named/views";
import { titleOf } from "../measure/readings";
import { annotationsOf } from "../overlay/annotations";
import { bodySideOf, jointNear, knownViewOf } from "./bodyPlace";
import { differencesOf } from "./differences";
import { matchItems } from "./pairs";

// An item is what fills a slot: `{ photo, measurements }`, and where they are known its `landmarks`, the `cause` of a
// failed detection, the values that its measurements have `counted` toward, and whether it has its `viewInDoubt`.
// A photo and the measurement images that were made from it share a `sourceId`.

export const SLOTS = ["left", "right"];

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

function trialGap(items) {
  const [left, right] = items.map(({ photo, measurements }) => trialOn(photo, measurements));
  // A test of both limbs at once is a test of each.
  const sideless = !left.testSide || !right.testSide ? { testSide: null } : {};
  const differ = trialKey({ ...left, ...sideless }) !== trialKey({ ...right, ...sideless });
  return left.position && right.position && differ
    ? `Different tests: ${trialTitle(left)} and ${trialTitle(right)}`
    : null;
}

/** Why a pair's differences cannot be a change in the person, in the shape of a verdict; or null. */
function obstacleOf(pair, left, right) {
  const owners = [left, right].map(({ photo }) => photo.personId);
  if (owners.every(Boolean) && owners[0] !== owners[1]) return notComparable("These are photos of two people");
  if (left.sourceId && left.sourceId === right.sourceId) return notComparable("Both sides show the same photo");
  if (pair.left.name && (left.viewInDoubt || right.viewInDoubt)) {
    return notComparable("A view is not confirmed in its visit, so left and right may be swapped");
  }
  const detail = PLACE_GAPS[pair.place] ?? viewGap(pair, [left, right]) ?? (pair.left.name && trialGap([left, right]));
  return detail ? notComparable(detail) : null;
}

/** What else a reader must know before trusting the differences of a pair on two items, as sentences. */
function cautionsOf(pair, ...items) {
  const [left, right] = items.map(({ photo }) => isLevelled(photo));
  const tests = !pair.left.name && trialGap(items);
  return [
    tests && `${tests}.`,
    pair.reversed &&
      spansOf(pair.left).length > 1 &&
      "Tapped in opposite orders, so the right photo’s is read backward.",
    needsReference(pair.left.kind) &&
      left !== right &&
      (left ? "Only the left photo is levelled." : "Only the right photo is levelled."),
  ].filter(Boolean);
}

/** A measurement's title. Plain Angles all have the same one, so the joint nearest the vertex is added. */
export function titleOn(item, measurement) {
  const joint = !measurement.name && measurement.kind === "angle" && jointNear(item, measurement.points[1]);
  if (!joint) return titleOf(measurement);
  const { noun } = PARTS[joint];
  const sided = { left: `Angle near the left ${noun}`, right: `Angle near the right ${noun}` };
  return sided[bodySideOf(item, measurement.points)] ?? `Angle near the ${noun}`;
}

/**
 * Two items' measurements as the lines of one table, which the screen and the exported image both show. A line has a
 * `left` measurement, a `right` one or both (then also their `pair`), one number and colour for the two photos, and
 * `rows` as `differencesOf` gives them. An `obstacle` takes the place of their verdicts. `pairable` marks a left one
 * that has no partner but could have.
 */
export function comparisonOf(items, pairings, decimals) {
  const { left, right } = items;
  const { pairs, unpaired } = matchItems(left, right, pairings);

  const alone = (side, measurement) => ({
    [side]: measurement,
    title: titleOn(items[side], measurement),
    rows: differencesOf({ [side]: measurement }, items, decimals),
    cautions: [],
    pairable: side === "left" && unpaired.includes(measurement),
  });

  function together(pair) {
    const obstacle = obstacleOf(pair, left, right);
    return {
      ...{ pair, left: pair.left, right: pair.right, obstacle },
      title: pair.doubtful ? titleOf(pair.left) : titleOn(left, pair.left),
      rows: differencesOf(pair, items, decimals).map((row) => (obstacle ? { ...row, verdict: null } : row)),
      cautions: cautionsOf(pair, left, right),
    };
  }

  const [byLeft, byRight] = SLOTS.map((side) => new Map(pairs.map((pair) => [pair[side], pair])));
  const lines = [
    ...left.measurements.map((one) => (byLeft.has(one) ? together(byLeft.get(one)) : alone("left", one))),
    ...right.measurements.filter((one) => !byRight.has(one)).map((one) => alone("right", one)),
  ];
  const marks = annotationsOf(lines.map((line) => line.left ?? line.right));
  return lines.map((line, index) => ({ ...line, number: marks[index].number, color: marks[index].color }));
}

export const lineHolds = (line, measurementIds) => SLOTS.some((side) => measurementIds?.includes(line[side]?.id));

/** The pairs that hold one of those measurements, or all the lines where none does. */
export function linesAbout(lines, measurementIds) {
  const asked = lines.filter((line) => line.pair && lineHolds(line, measurementIds));
  return asked.length > 0 ? asked : lines;
}

/** The annotations of one side of those lines. */
export const annotationsOn = (side, lines) =>
  lines
    .filter((line) => line[side])
    .map(({ number, color, ...line }) => ({ measurement: line[side], number, color, quiet: false }));

import { least } from "d3-array";
import { distance, toPixels } from "../measure/geometry";
import { bodyOf, torsoLength } from "../body/landmarks";
import { annotationsOf } from "../overlay/annotations";
import { shownReadings, titleOf } from "../measure/readings";
import { cautionsOf } from "./cautions";
import { differencesOf } from "./differences";
import { matchItems, SAME_PART_GAP } from "./pairs";

export const SLOTS = ["left", "right"];

const MAIN_JOINT = /_(ear|shoulder|elbow|wrist|hip|knee|ankle)$/;

/** A measurement's title. Plain Angles all have the same one, so the joint nearest the vertex is added. */
export function titleOn({ photo, landmarks = [] }, measurement) {
  if (measurement.name || measurement.kind !== "angle") return titleOf(measurement);
  const vertex = measurement.points[1];
  const joints = [vertex, ...landmarks].filter(({ landmark }) => MAIN_JOINT.test(landmark));
  const away = (joint) => distance(toPixels(joint, photo), toPixels(vertex, photo));
  const nearest = least(joints, away);
  const isNear = nearest && away(nearest) <= SAME_PART_GAP * torsoLength(bodyOf(landmarks, photo));
  return isNear ? `Angle near the ${nearest.landmark.match(MAIN_JOINT)[1]}` : titleOf(measurement);
}

/**
 * Two items' measurements as the lines of one table, which the screen and the exported image both show. A line has a
 * `left` measurement, a `right` one or both (then also their `pair`), one number and colour for the two photos, and
 * `rows` as `differencesOf` gives them. `pairable` marks a left one that has no partner but could have.
 */
export function comparisonOf(items, pairings, decimals) {
  const { left, right } = items;
  const { pairs, unpaired } = matchItems(left, right, pairings);

  function alone(side, measurement) {
    const rows = shownReadings(measurement, items[side].photo, decimals).map((reading) => ({ [side]: reading }));
    const pairable = side === "left" && unpaired.includes(measurement);
    return { [side]: measurement, title: titleOn(items[side], measurement), rows, cautions: [], pairable };
  }

  const together = (pair) => ({
    pair,
    left: pair.left,
    right: pair.right,
    title: pair.doubtful ? titleOf(pair.left) : titleOn(left, pair.left),
    rows: differencesOf(pair, left.photo, right.photo, decimals),
    cautions: cautionsOf(pair, left, right),
  });

  const lines = [
    ...left.measurements.map((measurement) => {
      const pair = pairs.find((one) => one.left === measurement);
      return pair ? together(pair) : alone("left", measurement);
    }),
    ...right.measurements.filter((one) => !pairs.some((pair) => pair.right === one)).map((one) => alone("right", one)),
  ];
  const marks = annotationsOf(lines.map((line) => line.left ?? line.right));
  return lines.map((line, index) => ({ ...line, number: marks[index].number, color: marks[index].color }));
}

/** The overlay entries of one side of those lines. */
export const entriesOn = (side, lines) =>
  lines
    .filter((line) => line[side])
    .map(({ number, color, ...line }) => ({ measurement: line[side], number, color, quiet: false }));

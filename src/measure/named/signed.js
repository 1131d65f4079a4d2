import { capitalise } from "../../utils/capitalise";
import { formatAngle, shownValue } from "../format";
import { AXES, turnBetween, vector, wrap } from "../geometry";
import { KINDS } from "../kinds";
import { namedTitle } from "./catalog";
import { NAMED } from "./table";
import { VIEWS } from "./views";

const TURNS = {
  tilt: ([a, b], row, photo) => turnBetween(AXES[row.reference], vector(a, b)) + (photo.levelDeg ?? 0),
  vertex: ([a, b, c]) => turnBetween(vector(a, b), vector(b, c)),
  between: ([a, b, c, d]) => turnBetween(vector(a, b), vector(c, d)),
};

// A level line reads the same from either end. A lean runs upward, so that a trunk bent past 90° still leans forward.
const periodOf = (row) => (row.reference === "horizontal" ? 180 : 360);

function signedValue({ name, side, view }, pixels, photo) {
  const row = NAMED[name];
  const { mirror, plane } = VIEWS[view];
  const limbMirror = plane === "frontal" && side === "left" ? -1 : 1;
  const turn = TURNS[KINDS[row.kind].form](pixels, row, photo) * mirror * limbMirror;
  const period = periodOf(row);
  const centre = row.from === undefined ? 0 : row.from + period / 2;
  const value = centre + wrap(row.positive * (turn - (row.zero ?? 0)) - centre, period);
  return row.hingeLimit && value < -row.hingeLimit ? -value : value;
}

const wordsOf = (name, index) => (NAMED[name].parts?.[index] ?? NAMED[name]).words;

/** What the two signs of an angle mean, for the ends of an axis: "Knee flexion" and "Hyperextension". */
export function signWordsOf(name, index = 0) {
  const [positive, negative] = wordsOf(name, index).map((words) => capitalise(words.replace("#", "").trim()));
  return { positive, negative };
}

/** A signed value in words: "Knee flexion 118.0°", "Left shoulder lower 2.1°". */
function namedText(name, value, decimals, index) {
  const [positive, negative, zero] = wordsOf(name, index);
  const shown = shownValue(value, decimals);
  const words = shown === 0 ? zero : shown > 0 ? positive : negative;
  return words.replace("#", formatAngle(Math.abs(shown), decimals));
}

/** What a name adds to the reading of the angle at `index`, which `pixels` make. */
export function namedReading(measurement, index, pixels, photo, decimals) {
  const row = NAMED[measurement.name];
  const value = signedValue(measurement, pixels, photo);
  const wraps = periodOf(row) === 180 && row.from === undefined;
  const shown = shownValue(value, decimals, wraps);
  return {
    label: row.parts?.[index].label ?? namedTitle(measurement),
    value,
    valueText: formatAngle(shown, decimals),
    text: namedText(measurement.name, shown, decimals, index),
    wraps,
  };
}

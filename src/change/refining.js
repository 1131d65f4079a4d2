import { HAND, isEstimated, methodGapOf, placedBy } from "../measure/method";
import { torsoPxOf } from "../measure/precision";
import { readingsOf } from "../measure/readings";
import { regionAround } from "../overlay/framing";
import { wasGiven } from "../visits/analyzeView";
import { changeBetween } from "./changeBetween";
import { countedValues, photoPairs, viewsBehind } from "./values";

// Refining places the points of a change by hand, zoomed in, on a pair of photos at a time: one view at two dates.
// `placed` holds what has been placed so far, as `{ [measurementId]: { [pointIndex]: point } }`.

// In torsos: enough of the body around a point to tell where it belongs.
const CLOSE_UP = 0.45;

/** The pairs of a change that would be measured alike once a hand has placed their points. No point moves an estimate. */
export const refinablePairs = ({ earlier, later }) =>
  photoPairs(earlier, later).filter(
    ([then, now]) =>
      then.photo.uri !== null &&
      now.photo.uri !== null &&
      ![then.reading, now.reading].some(isEstimated) &&
      ["corrected", "scale"].every((key) => then.reading.method[key] === now.reading.method[key]),
  );

/**
 * Where points that were placed by hand only on the later photo keep two values apart: the earlier
 * `{ photo, measurement }`, whose point at `askIndex` is the next to place. Someone who passed over all of a detected
 * measurement has chosen another method, and is asked for nothing.
 */
export function unmatchedPoints({ verdict, earlier, later }) {
  const gap = verdict === "otherMethod" && methodGapOf(earlier.method, later.method);
  if (gap !== "points" && gap !== "hand") return [];
  return refinablePairs({ earlier, later }).flatMap(([then, now]) => {
    if (gap === "hand" && wasGiven(now.measurement, now.photo)) return [];
    const askIndex = then.reading.span.find((index) => isPlaced(now, index, {}) && !isPlaced(then, index, {}));
    return askIndex === undefined ? [] : { photo: then.photo, measurement: { ...then.measurement, askIndex } };
  });
}

/** For each pair, a step for each of the value's points, and then one for its result, whose `index` is null. */
export const stepsOf = (change) =>
  refinablePairs(change).flatMap((pair) => [...pair[0].reading.span, null].map((index) => ({ pair, index })));

export const withPlaced = ({ measurement }, placed) => ({
  ...measurement,
  points: measurement.points.map((point, index) => placed[measurement.id]?.[index] ?? point),
});

export const isPlaced = (source, index, placed) => placedBy(withPlaced(source, placed).points[index]) === HAND;

const isFinished = (pair, placed) =>
  pair.every((source) => source.reading.span.every((index) => isPlaced(source, index, placed)));

/** What to save: only whole pairs, since a pair left halfway would have two methods in it. */
export const finishedMeasurements = (change, placed) =>
  refinablePairs(change)
    .filter((pair) => isFinished(pair, placed))
    .flat()
    .filter(({ measurement }) => placed[measurement.id])
    .map((source) => withPlaced(source, placed));

/** The change as every screen will show it once the finished pairs are saved. */
export function refinedChange(change, placed, decimals) {
  const finished = finishedMeasurements(change, placed);
  const [earlier, later] = [change.earlier, change.later].map((value) => {
    const measured = viewsBehind(value).map(({ measurement, photo }) => ({
      measurement: finished.find(({ id }) => id === measurement.id) ?? measurement,
      photo,
    }));
    return countedValues(measured).find(({ key }) => key === value.key);
  });
  return changeBetween(earlier, later, decimals);
}

/** The ± of a change between a pair's two photos alone, with the points as they stand. */
export const plusMinusOn = (pair, placed) =>
  Math.hypot(...pair.map((source) => readingsOf(withPlaced(source, placed), source.photo)[source.reading.index].noise));

/** Points from close by, as a stage's `focus`. Its size does not depend on how they lie, so two photos are shown alike. */
export function focusOn(points, photo, torsoPx = torsoPxOf(points[0], photo)) {
  const region = regionAround(points);
  const side = Math.hypot(region.width * photo.width, region.height * photo.height) + CLOSE_UP * torsoPx;
  return { ...region, width: side / photo.width, height: side / photo.height };
}

/** What a stage shows of a source at a step: one point, or all of them for the result. */
export function focusOf({ measurement, photo, reading }, index) {
  const points = (index === null ? reading.span : [index]).map((one) => measurement.points[one]);
  return focusOn(points, photo, torsoPxOf(measurement.points.find(({ torsoPx }) => torsoPx) ?? {}, photo));
}

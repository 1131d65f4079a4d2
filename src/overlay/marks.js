import { bySpan, contextOf, formOf } from "../measure/kinds";

/**
 * What is drawn at each of a measurement's values. Its badge belongs to the point at its `tip`. A mark that has a side
 * from there `toward` a point is a wedge, with an arc to its other side, which runs `along` two points or on an `axis`.
 * Where no line of the measurement shows that side, the wedge is `guided` by a dashed one.
 */
export const marksOf = (measurement, photo, points) =>
  bySpan(measurement, points).map((own) => formOf(measurement).markOf(own, contextOf(measurement, photo)));

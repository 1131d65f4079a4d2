import { formOf } from "../measure/kinds";
import { ANGLE_COLORS, LINE_COLORS } from "./palette";

const ANGLE_CYCLE = [...ANGLE_COLORS, ...[...LINE_COLORS].reverse()];
const LINE_CYCLE = [...LINE_COLORS, ...[...ANGLE_COLORS].reverse()];

/**
 * Gives each of a photo's measurements the number and colour that tie its lines, badge and legend row together.
 * All but `selectedId` are quiet; leave it out to have them all bright.
 */
export function annotationsOf(measurements, selectedId) {
  let lines = 0;
  let angles = 0;
  return measurements.map((measurement, index) => ({
    measurement,
    number: index + 1,
    color: formOf(measurement).onLine
      ? LINE_CYCLE[lines++ % LINE_CYCLE.length]
      : ANGLE_CYCLE[angles++ % ANGLE_CYCLE.length],
    quiet: selectedId !== undefined && measurement.id !== selectedId,
  }));
}

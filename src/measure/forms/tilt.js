import { AXES, lineTilt, toRadians, turnBetween, vector } from "../geometry";
import { ANGULAR, lineLeverage } from "./angular";

/** The clockwise turn of a line from horizontal or vertical. */
export default {
  ...ANGULAR,
  kinds: {
    tilt: {
      title: "Tilt",
      titles: { horizontal: "Tilt from horizontal", vertical: "Tilt from vertical" },
      minPoints: 3,
      maxPoints: 5,
    },
    line: {
      title: "Line",
      titles: { horizontal: "Line from horizontal", vertical: "Line from vertical" },
      minPoints: 2,
      maxPoints: 2,
    },
  },
  pointsPerValue: 2,
  needsReference: true,
  onLine: true,
  listedAt: 0,
  labelOf: ([from, to]) => `Points ${from}–${to}`,
  plainOf: ([a, b], { measurement }) => lineTilt(a, b, measurement.reference),
  signedOf: ([a, b], { row }) => turnBetween(AXES[row.reference], vector(a, b)),
  // A line reads the same from either end, but a lean runs upward, so that a trunk bent past 90° still leans forward.
  periodOf: ({ row }) => (row?.reference === "vertical" ? 360 : 180),
  leverageOf: ([a, b]) => lineLeverage(a, b),
  markOf([a, b], { measurement, photo, row }) {
    const level = row ? toRadians(photo.levelDeg ?? 0) : 0;
    return { tip: a, toward: b, axis: (measurement.reference === "vertical" ? Math.PI / 2 : 0) - level, guided: true };
  },
};

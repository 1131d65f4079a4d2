import { distance, turnBetween, vector, vertexAngle } from "../geometry";
import { ANGULAR, armLength } from "./angular";

/** The angle at the middle one of three points. */
export default {
  ...ANGULAR,
  kinds: {
    angle: { title: "Angle", minPoints: 3, maxPoints: 3 },
    consecutive: { title: "Consecutive", minPoints: 4, maxPoints: 5 },
  },
  pointsPerValue: 3,
  listedAt: 1,
  labelOf: ([, vertex]) => `At point ${vertex}`,
  plainOf: ([a, b, c]) => vertexAngle(a, b, c),
  signedOf: ([a, b, c]) => turnBetween(vector(a, b), vector(b, c)),
  leverageOf: ([a, b, c]) => [
    1 / armLength(a, b),
    distance(a, c) / (armLength(a, b) * armLength(b, c)),
    1 / armLength(b, c),
  ],
  markOf([a, b, c], { row }) {
    // A joint that reads 0° when straight is measured from where the limb would continue.
    const guided = Boolean(row) && !row.zero;
    return { tip: b, toward: c, along: guided ? [a, b] : [b, a], guided };
  },
};

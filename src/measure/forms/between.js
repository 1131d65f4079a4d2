import { turnBetween, vector } from "../geometry";
import { ANGULAR, lineLeverage } from "./angular";

const turnOf = ([a, b, c, d]) => turnBetween(vector(a, b), vector(c, d));

/** The angle between two lines that need not meet. */
export default {
  ...ANGULAR,
  kinds: { twoLines: { title: "Two lines", minPoints: 4, maxPoints: 4 } },
  pointsPerValue: 4,
  separateLines: true,
  listedAt: 0,
  labelOf: () => "Between the lines",
  plainOf: (pixels) => Math.abs(turnOf(pixels)),
  signedOf: turnOf,
  leverageOf: ([a, b, c, d]) => [...lineLeverage(a, b), ...lineLeverage(c, d)],
  markOf: ([a, b, c, d]) => ({ tip: c, toward: d, along: [a, b], guided: true }),
};

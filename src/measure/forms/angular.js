import { DEGREES } from "../format";
import { distance, toDegrees } from "../geometry";

/** What the forms that give an angle share. Their leverage is in radians a pixel. */
export const ANGULAR = {
  unit: DEGREES,
  periodOf: () => 360,
  plusMinusOf: (radians) => toDegrees(Math.atan(radians)),
};

export const armLength = (a, b) => Math.max(distance(a, b), 1);

export const lineLeverage = (a, b) => [1 / armLength(a, b), 1 / armLength(a, b)];

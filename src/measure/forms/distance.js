import { distance, midpoint } from "../geometry";
import { castOntoPlane, lengthUnitOf, scaleOf } from "../scale";

// A photo does not say how deep the two ends lie. In statures, both may stand out as far as a shoulder does in profile,
// and one may be as much nearer than the other as that shoulder is than the ear.
const DEPTHS = [
  [0.105, 0.105],
  [0.04, -0.04],
];
// Where the camera's pitch is not allowed for, the scale may vary by this share from one end of the photo to the other.
const KEYSTONE = 0.28;

const fractionsOf = (pixels, { width, height }) => pixels.map(({ x, y }) => ({ x: x / width, y: y / height }));

function lengthOf(pixels, { measurement: { viewpoint }, photo }, depths = []) {
  const cast = castOntoPlane(photo, viewpoint);
  const ends = fractionsOf(pixels, photo).map((point, index) => cast(point, depths[index]));
  return (distance(...ends) * scaleOf(photo, viewpoint).cm) / lengthUnitOf(photo).cm;
}

/** How far apart two points are, in the plane that faces the camera. */
export default {
  kinds: { distance: { title: "Distance", minPoints: 2, maxPoints: 2 } },
  pointsPerValue: 2,
  onLine: true,
  listedAt: 0,
  labelOf: ([from, to]) => `Points ${from}–${to}`,
  plainOf: (pixels) => distance(...pixels),
  lengthOf,
  leverageOf: (pixels, context) => pixels.map(() => lengthOf(pixels, context) / Math.max(distance(...pixels), 1)),
  plusMinusOf(fromPlacing, pixels, context) {
    const { measurement, photo } = context;
    const { share, at } = scaleOf(photo, measurement.viewpoint);
    const length = lengthOf(pixels, context);
    const fromDepths = DEPTHS.map((depths) => lengthOf(pixels, context, depths) - length);
    const knowsPitch = measurement.viewpoint && !measurement.viewpoint.assumed;
    const keystone = knowsPitch ? 0 : KEYSTONE * distance(at, midpoint(...fractionsOf(pixels, photo)));
    return Math.hypot(fromPlacing, ...fromDepths, share * length, keystone * length);
  },
  markOf: ([tip]) => ({ tip }),
};

import vertex from "./vertex";

/** The bend of an outline at the middle one of three points, which is 0° where it is straight. */
export default {
  ...vertex,
  kinds: { curve: { title: "Curve", minPoints: 3, maxPoints: 3 } },
  smooth: true,
  plainOf: (pixels) => 180 - vertex.plainOf(pixels),
  markOf: ([, middle]) => ({ tip: middle }),
};

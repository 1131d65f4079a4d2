import { extent, mean, min } from "d3-array";
import mapValues from "lodash/mapValues";
import { TESTS } from "../../src/bodyTests/table";
import { drawFigure } from ".";

const STRAIGHT = { hipFlexion: 0, kneeFlexion: 0, ankleFlexion: 0 };

/** As the camera's outline frames it. */
function framing(position, scene) {
  if (position === "lying")
    return { turnDeg: scene.view === "left" ? 90 : -90, scale: 0.66, y: 0.48, furniture: "couch" };
  const { landmarks } = drawFigure({ ...scene, room: false });
  const reachesUp = min(landmarks, ({ y }) => y) < 0.13;
  return {
    x: 1 - mean(extent(landmarks, ({ x }) => x)),
    ...(reachesUp && { scale: 0.72, y: 0.555 }),
    ...(position === "sitting" && { furniture: "desk" }),
  };
}

/** `drawFigure`'s options for a test of the body as it is taught, or with some of its pose's `angles` changed. */
export default function trialScene({ test, testSide, view }, angles = {}) {
  const taught = { ...TESTS[test].pose, ...angles };
  const { other, trunkLean = 0, neckFlexion = 0, neckSideFlexion = 0, ...limb } = taught;
  const limbOn = (side) => ({ ...STRAIGHT, ...(other && side !== testSide ? other : limb) });
  const pose = {
    ...mapValues({ ...STRAIGHT, ...limb }, (_, name) => ({ left: limbOn("left")[name], right: limbOn("right")[name] })),
    ...{ trunkLean, neckFlexion, forwardHead: trunkLean + 0.55 * neckFlexion },
    headTilt: testSide === "left" ? -neckSideFlexion : neckSideFlexion,
  };
  return { view, pose, ...framing(TESTS[test].position, { view, pose }) };
}

/** A lying knee's angles. The foot is held clear, as the model is unsure of a drawn ankle that lies over the other leg. */
export const kneeBend = (kneeFlexion) => ({ kneeFlexion, hipFlexion: 0.62 * kneeFlexion, ankleFlexion: 0 });

import { drawFigure, squatPose } from "../../dev/figure";
import { bodyOf, landmarksByName } from "../body/landmarks";
import { distance, distanceToSegment, lineTilt, vertexAngle } from "../measure/geometry";
import { clamp } from "../utils/clamp";
import fitToOutline from "./fitToOutline";

function landmarksOf(options) {
  const figure = drawFigure(options);
  return Object.values(bodyOf(figure.landmarks, figure)).filter(({ landmark }) => !landmark.startsWith("mid_"));
}

/** An outline of rounded rods, each given as two landmarks and its radius in torsos. */
function outlineOf(landmarks, rods) {
  const body = landmarksByName(landmarks);
  const torso = distance(body.mid_hip, body.mid_shoulder);
  const depthIn = (point, [a, b, radius]) => radius * torso - distanceToSegment(point, [body[a], body[b]]);
  return (point) => clamp(0.5 + Math.max(...rods.map((rod) => depthIn(point, rod))) / 20, 0, 1);
}

const LEG = [
  ["mid_shoulder", "mid_hip", 0.2],
  ["mid_hip", "mid_knee", 0.13],
  ["mid_knee", "mid_ankle", 0.13],
];
const shifted = (landmarks, pattern, dx, dy = 0) =>
  landmarks.map((point) => (pattern.test(point.landmark) ? { ...point, x: point.x + dx, y: point.y + dy } : point));

test("a knee ends up in one place, on whichever side of the leg's middle the model put it", () => {
  const truth = landmarksOf({ view: "right", pose: { kneeFlexion: 10 } });
  const kneeFrom = (dx) => landmarksByName(fitToOutline(shifted(truth, /knee/, dx), outlineOf(truth, LEG))).mid_knee;
  expect(distance(kneeFrom(-10), kneeFrom(10))).toBeLessThan(1);
});

test("a lying knee bends a quarter further near straight, and the same as it was from 60° on", () => {
  function bendFrom(kneeFlexion) {
    const body = landmarksByName(
      fitToOutline(landmarksOf({ view: "right", turnDeg: -90, pose: { kneeFlexion } }), () => 1),
    );
    return 180 - vertexAngle(body.right_hip, body.right_knee, body.right_ankle);
  }
  const bends = [0, 12, 24, 36, 48, 54, 60, 110].map(bendFrom);
  expect([0, 1, 6, 7].map((index) => Math.round(bends[index]))).toEqual([0, 15, 60, 110]);
  expect([...bends].sort((a, b) => a - b)).toEqual(bends);
});

test("shoulders that the model levelled tip a little further than their outline", () => {
  const truth = landmarksOf({ view: "front", pose: { shoulderLevel: 4 } });
  const levelled = landmarksOf({ view: "front" });
  const fitted = landmarksByName(fitToOutline(levelled, outlineOf(truth, [["left_shoulder", "right_shoulder", 0.12]])));
  expect(-lineTilt(fitted.left_shoulder, fitted.right_shoulder, "horizontal")).toBeCloseTo(1.15 * 4, 0);
});

test.each([
  ["a skirt hides the knees", {}, () => () => 1],
  ["the points lie outside it", {}, () => () => 0],
  [
    "a bag pulls it far aside",
    {},
    (truth) => outlineOf(shifted(truth, /./, 60), [["mid_shoulder", "mid_ankle", 0.25]]),
  ],
  ["the person squats", squatPose(90), (truth) => outlineOf(shifted(truth, /./, 10), LEG)],
])("the outline is ignored where %s", (_, pose, outlineFor) => {
  const truth = landmarksOf({ view: "right", pose });
  const fitted = fitToOutline(truth, outlineFor(truth));
  // The hips still go a few pixels toward each other's place.
  expect(Math.max(...fitted.map((point, index) => distance(point, truth[index])))).toBeLessThan(3);
});

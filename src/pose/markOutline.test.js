import { extent } from "d3-array";
import { scaleLinear } from "d3-scale";
import { drawFigure, squatPose } from "../../dev/figure";
import { bodyOf } from "../body/landmarks";
import { distance } from "../measure/geometry";
import { analyzePosture } from "../measure/named/proposals";
import { readingsOf } from "../measure/readings";
import { clamp } from "../utils/clamp";
import markOutline, { traceOutline } from "./markOutline";

// How far behind the spine the outline lies, by the way from the shoulders to the hips. Both are in torsos.
const BARE = {
  "-0.62": 0.15,
  "-0.25": 0.07,
  "-0.08": 0.16,
  0.1: 0.23,
  0.25: 0.25,
  0.4: 0.24,
  0.65: 0.19,
  0.95: 0.26,
  1.4: 0.15,
};
const HOODED = { ...BARE, "-0.25": 0.25, "-0.08": 0.28, 0.1: 0.24 };
const LONG_HAIRED = { ...BARE, "-0.25": 0.24, "-0.08": 0.27, 0.1: 0.3, 0.25: 0.31, 0.3: 0.25 };

function silhouette(profile, options) {
  const figure = drawFigure({ view: "right", ...options });
  const body = bodyOf(figure.landmarks, figure);
  const { mid_shoulder: shoulder, mid_hip: hip, mid_heel: heel } = body;
  const torso = distance(shoulder, hip);
  const rows = Object.keys(profile)
    .map(Number)
    .sort((a, b) => a - b);
  const reachAt = scaleLinear(
    rows,
    rows.map((row) => profile[row]),
  ).clamp(true);
  const backward = options?.view === "left" ? 1 : -1;
  const [top, floor] = [shoulder.y + rows[0] * torso, heel.y + 10];
  function coverAt({ x, y }) {
    const behind = backward * (x - hip.x);
    const inside = Math.min(
      torso * reachAt((y - shoulder.y) / torso) - behind,
      behind + 0.25 * torso,
      y - top,
      floor - y,
    );
    return clamp(0.5 + inside / (options?.blurPx ?? 12), 0, 1);
  }
  return {
    figure,
    coverAt,
    top,
    floor,
    joints: Object.values(body).filter(({ landmark }) => !landmark.startsWith("mid_")),
  };
}

function analyzed(profile, options) {
  const { figure, coverAt, joints } = silhouette(profile, options);
  const view = options?.view ?? "right";
  const marks = markOutline(joints, coverAt, view).map((mark) => ({
    ...mark,
    x: mark.x / figure.width,
    y: mark.y / figure.height,
  }));
  const posture = analyzePosture([...figure.landmarks, ...marks], figure, { view, standing: true });
  const curves = posture.measurements.filter(({ kind }) => kind === "curve");
  return { ...posture, curves: Object.fromEntries(curves.map((one) => [one.name, readingsOf(one, figure)[0].value])) };
}

test.each(["right", "left"])("a bare back gives both curves from the %s", (view) => {
  const { curves, warnings } = analyzed(BARE, { view });
  // From the profile's means around the four rows: 0.158, 0.247, 0.197 and 0.252.
  expect(Math.abs(curves.upper_back_curve - 22.1)).toBeLessThan(1.5);
  expect(Math.abs(curves.lower_back_curve - 17.4)).toBeLessThan(1.5);
  expect(warnings).toEqual([]);
});

test.each([
  ["a hood", HOODED, {}, ["lower_back_curve"], "take the hood off"],
  ["long hair", LONG_HAIRED, {}, [], "Put the hair up"],
  ["an arm", BARE, { pose: { shoulderFlexion: -18 } }, [], "An arm hides"],
  ["a chair", BARE, { pose: squatPose(90) }, [], "A chair may hide"],
  ["a background of the same colour", BARE, { blurPx: 60 }, [], "plain wall"],
])(
  "%s gives no number for what it hides, asks for no point, and says what to change",
  (_, profile, options, given, advice) => {
    const { curves, incomplete, warnings } = analyzed(profile, options);
    expect(Object.keys(curves)).toEqual(given);
    expect(incomplete).toEqual([]);
    expect(warnings).toEqual([expect.stringContaining(advice)]);
  },
);

test("the crown, the soles and the traced outline lie on the silhouette's ends", () => {
  const { figure, coverAt, joints, top, floor } = silhouette(BARE);
  const ends = markOutline(joints, coverAt, "right").filter(({ landmark }) => /crown|right_sole/.test(landmark));
  const expected = [top, floor].map((y) => expect.closeTo(y, -0.3));
  expect(ends.map(({ y }) => y)).toEqual(expected);
  expect(extent(traceOutline(joints, coverAt, figure).flat(), ({ y }) => y * figure.height)).toEqual(expected);
});

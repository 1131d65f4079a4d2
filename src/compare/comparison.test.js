import { drawFigure } from "../../dev/figure";
import { head, knee, shoulders } from "../../test/measuredFigure";
import { PHOTO } from "../../test/measurements";
import { trialOf } from "../bodyTests/catalog";
import { visitChanges } from "../change/history";
import { countedValues } from "../change/values";
import { proposeMeasurement } from "../measure/named/proposals";
import { comparisonOf, annotationsOn } from "./comparison";
import { countedOn } from "./differences";
import { swappedPairings } from "./pairs";
import { cellsOf, headingsOf } from "./table";

const plain = (joints, fields) => (figure) => ({
  kind: "angle",
  points: joints.map((joint) => figure.points[`right_${joint}`]).map(({ x, y }) => ({ x, y, source: "manual" })),
  ...fields,
});
const KNEE = plain(["hip", "knee", "ankle"]);
const ELBOW = plain(["shoulder", "elbow", "wrist"]);
const CHAIN = ["shoulder", "hip", "knee", "ankle"];
const TILT = plain(CHAIN, { kind: "tilt", reference: "vertical" });
const named = (name, side) => (figure, view) => proposeMeasurement({ name, side, view }, figure.landmarks, PHOTO);

function item(makers, { view = "right", levelDeg = null, pose } = {}) {
  const figure = drawFigure({ view, pose });
  const measurements = Object.entries(makers).map(([id, make]) => ({ id, ...make(figure, view) }));
  return { photo: { ...PHOTO, levelDeg }, landmarks: figure.landmarks, measurements };
}

const compare = (left, right, pairings = {}) => comparisonOf({ left, right }, pairings, 1);
const cautions = (left, right) => compare(left, right)[0].cautions;

test("a pair has one number and colour on both photos, and what has no partner is still listed", () => {
  const lines = compare(item({ elbow: ELBOW, knee: KNEE }), item({ knee: KNEE, tilt: TILT }));
  expect(lines.map(({ title }) => title)).toEqual([
    "Angle near the right elbow",
    "Angle near the right knee",
    "Tilt from vertical",
  ]);
  const { number, color } = annotationsOn("left", lines)[1];
  expect(annotationsOn("right", lines)[0]).toMatchObject({ number, color });
  expect(cellsOf(lines[0].rows[0]).slice(1)).toEqual([{ text: "–" }, { text: "–" }]);
});

const itemOf = ({ photo, measurement }, ...more) => ({
  photo,
  measurements: [measurement, ...more.map((one) => one.measurement)],
});
const lineOf = (left, right) => compare(itemOf(left), itemOf(right))[0];

test("named values keep their sign and words, seen from either side", () => {
  expect(cellsOf(lineOf(shoulders(1, "front", 12), shoulders(9, "back", -10)).rows[0])).toEqual([
    { text: "12.0°", note: "Right shoulder lower" },
    { text: "-10.0°", note: "Left shoulder lower" },
    { text: "-22.0°" },
  ]);
});

test("the difference is right − left, while the verdict runs forward in time", () => {
  const [before, after] = [shoulders(1, "front", 12), shoulders(9, "front", -2)];
  const verdict = { verdictText: "Changed", moveText: "14.0° lower on the left" };
  expect(lineOf(before, after).rows).toMatchObject([{ difference: "-14.0°", verdict }]);
  expect(lineOf(after, before).rows).toMatchObject([{ difference: "+14.0°", verdict }]);
});

test("photos of two tests have a difference but no verdict", () => {
  const bent = knee(1, "right", 72.1, trialOf("knee_flexion", "right"));
  expect(lineOf(bent, knee(9, "right", 3.3, trialOf("knee_extension", "right")))).toMatchObject({
    obstacle: { detail: "Different tests: Right knee flexion and Right knee extension" },
    rows: [{ difference: "-68.8°", verdict: null }],
  });
  expect(lineOf(bent, knee(9, "right", 112, trialOf("knee_flexion", "right"))).obstacle).toBeNull();
});

test("columns are headed by dates and views, and by times within a day", () => {
  const headings = (left, right) =>
    headingsOf({ left: itemOf(left), right: itemOf(right) }).map(({ text, note }) => `${text}, ${note}`);
  expect(headings(head(1, "left", 0), head(9, "right", 0, { undated: true }))).toEqual([
    "1 Mar 2026, Left side",
    "No date, Right side",
    "Difference, 2nd − 1st",
  ]);
  const inTheMorning = head(1, "left", 0, { capturedAt: new Date(2026, 2, 1, 9, 30).toISOString() });
  // Noon stands for a time that is not known.
  expect(headings(inTheMorning, head(1, "left", 0)).slice(0, 2)).toEqual([
    "1 Mar 2026, Left side · 09:30",
    "1 Mar 2026, Left side",
  ]);
});

test("of two with one name, the one saved last is paired", () => {
  const twice = itemOf(shoulders(9, "front", 12), shoulders(9, "front", 3, { savedAt: 2 }));
  expect(compare(itemOf(shoulders(1, "front", 12)), twice)[0].rows[0].difference).toBe("-9.0°");
});

test("photos of two visits have the verdict of the review, which takes in both views", () => {
  const measured = [
    shoulders(1, "front", 12),
    shoulders(9, "front", 0),
    shoulders(1, "back", 10),
    shoulders(9, "back", 2),
  ];
  const [left, right] = measured.map((one) => ({
    ...itemOf(one),
    counted: countedOn(one.photo, countedValues(measured)),
  }));
  const [
    {
      sincePrevious: { verdict, plusMinus },
    },
  ] = visitChanges(measured, "visit 9", 1);
  expect(compare(left, right)[0].rows).toMatchObject([
    { difference: "-12.0°", verdict: null },
    { label: "Front and back together", difference: "-10.0°", verdict: { verdict, plusMinus } },
  ]);
});

describe("a difference is shown, but never as a change in the person", () => {
  const before = shoulders(1, "front", 12);

  test("between two methods", () => {
    expect(lineOf(before, shoulders(9, "front", -8, { by: "model" })).rows).toMatchObject([
      { difference: "-20.0°", verdict: { verdictText: "Measured differently", moveText: null } },
    ]);
  });

  test.each([
    [/from the front and from the back on one day/, itemOf(shoulders(1, "back", -8))],
    [/perhaps on one day/, itemOf(shoulders(9, "back", -8, { undated: true }))],
    [/two people/, itemOf(shoulders(9, "front", -8, { personId: "bo" }))],
    [/not confirmed/, { ...itemOf(shoulders(9, "front", -8)), viewInDoubt: true }],
    [/same photo/, { ...itemOf(shoulders(1, "front", -8)), sourceId: "before" }],
  ])("%s", (words, other) => {
    expect(compare({ ...itemOf(before), sourceId: "before" }, other)).toMatchObject([
      { obstacle: { detail: expect.stringMatching(words) }, rows: [{ difference: "-20.0°", verdict: null }] },
    ]);
  });

  test("for different body parts, or a plain tilt seen from opposite sides", () => {
    const detail = (left, right) => compare(left, right)[0].obstacle.detail;
    expect(detail(item({ a: KNEE }), item({ b: ELBOW }))).toMatch(/different parts/);
    expect(detail(item({ a: TILT }, { view: "front" }), item({ b: TILT }, { view: "back" }))).toBe(
      "Seen from the front and from the back",
    );
  });
});

test("swapping keeps the pairs that the user chose", () => {
  const [left, right] = [item({ a: KNEE }), item({ b: KNEE, c: ELBOW })];
  const [pair] = compare(right, left, swappedPairings({ a: { rightId: "c" } })).filter((line) => line.pair);
  expect([pair.left.id, pair.right.id]).toEqual(["c", "a"]);
});

describe("a caution is given", () => {
  test("for a reversed line, unless it has only one angle", () => {
    const [forward, backward] = [CHAIN, [...CHAIN].reverse()].map((joints) => plain(joints, { kind: "consecutive" }));
    expect(cautions(item({ forward }), item({ backward }))).toEqual([expect.stringMatching(/opposite orders/)]);
    expect(cautions(item({ a: KNEE }), item({ b: plain(["ankle", "knee", "hip"]) }))).toEqual([]);
  });

  test("for a named tilt of which only one photo is levelled", () => {
    const levelled = (levelDeg) => item({ a: named("shoulder_level") }, { view: "front", levelDeg });
    expect(cautions(levelled(null), levelled(2))).toEqual(["Only the right photo is levelled."]);
    expect(cautions(levelled(0), levelled(2))).toEqual([]);
  });
});

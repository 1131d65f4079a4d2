import { drawFigure } from "../../dev/figure";
import { PHOTO } from "../../test/measurements";
import { proposeMeasurement } from "../measure/named/proposals";
import { comparisonOf, entriesOn } from "./comparison";
import { swappedPairings } from "./pairs";
import { tableRowsOf } from "./table";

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
    "Angle near the elbow",
    "Angle near the knee",
    "Tilt from vertical",
  ]);
  const { number, color } = entriesOn("left", lines)[1];
  expect(entriesOn("right", lines)[0]).toMatchObject({ number, color });
  expect(tableRowsOf(lines[0])[0].cells.slice(1)).toEqual([{ text: "–" }, { text: "–" }]);
});

test("named values keep their sign and words, seen from either side", () => {
  const shoulders = { shoulders: named("shoulder_level") };
  const [line] = compare(
    item(shoulders, { view: "front", pose: { shoulderLevel: 1 } }),
    item(shoulders, { view: "back", pose: { shoulderLevel: -0.5 } }),
  );
  expect(tableRowsOf(line)[0].cells).toEqual([
    { text: expect.stringMatching(/^\+?1\.0°$/), note: "No clear shoulder drop" },
    { text: "-0.5°", note: "No clear shoulder drop" },
    { text: "-1.5°", note: expect.stringMatching(/^within ±\d/) },
  ]);
});

test("each plain tilt has its levelled value under it", () => {
  const [line] = compare(item({ tilt: TILT }, { levelDeg: 1 }), item({ tilt: TILT }, { levelDeg: -2 }));
  const rows = tableRowsOf(line).map(({ label, cells }) => `${label} ${cells[2].text}`);
  expect(rows.slice(0, 3)).toEqual(["Points 1–2 0.0°", "Levelled -3.0°", "Points 2–3 0.0°"]);
});

test("swapping keeps the pairs that the user chose", () => {
  const [left, right] = [item({ a: KNEE }), item({ b: KNEE, c: ELBOW })];
  const [pair] = compare(right, left, swappedPairings({ a: { rightId: "c" } })).filter((line) => line.pair);
  expect([pair.left.id, pair.right.id]).toEqual(["c", "a"]);
});

describe("a caution is given", () => {
  test("for different body parts", () => {
    expect(cautions(item({ a: KNEE }), item({ b: ELBOW }))).toEqual([expect.stringMatching(/different parts/)]);
  });

  test("for a reversed line, unless it has only one angle", () => {
    const [forward, backward] = [CHAIN, [...CHAIN].reverse()].map((joints) => plain(joints, { kind: "consecutive" }));
    expect(cautions(item({ forward }), item({ backward }))).toEqual([expect.stringMatching(/opposite orders/)]);
    expect(cautions(item({ a: KNEE }), item({ b: plain(["ankle", "knee", "hip"]) }))).toEqual([]);
  });

  test("for a plain tilt seen from opposite sides, but not for an angle", () => {
    const fromBothSides = (make) => cautions(item({ a: make }), item({ b: make }, { view: "left" }));
    expect(fromBothSides(TILT)).toEqual([
      "The body is seen from the right in one photo and from the left in the other.",
    ]);
    expect(fromBothSides(KNEE)).toEqual([]);
  });

  test("for a named tilt of which only one photo is levelled", () => {
    const shoulders = (levelDeg) => item({ a: named("shoulder_level") }, { view: "front", levelDeg });
    expect(cautions(shoulders(null), shoulders(2))).toEqual(["Only the right photo is levelled."]);
    expect(cautions(shoulders(0), shoulders(2))).toEqual([]);
  });
});

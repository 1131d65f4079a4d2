import { measurementAt, PHOTO } from "../../../test/measurements";
import { changeBetween } from "../../change/changeBetween";
import { shownChange } from "../../change/phrases";
import { chartShapes } from "../../charts/chartShapes";
import { annotationsOf } from "../../overlay/annotations";
import { overlayShapes } from "../../overlay/shapes";
import { checkedFields } from "../../storage/measurements";
import { saveProblem } from "../angles";
import { readingsOf, shownReadings, titleOf } from "../readings";

// A form that the app does not have, as its one file would define it.
jest.mock("./index", () => {
  const { distance } = jest.requireActual("../geometry");
  const length = {
    kinds: { span: { title: "Span", minPoints: 2, maxPoints: 2 } },
    unit: { id: "cm", suffix: " cm", leastRange: 2 },
    pointsPerValue: 2,
    onLine: true,
    listedAt: 0,
    labelOf: ([from, to]) => `From ${from} to ${to}`,
    plainOf: ([a, b], { photo }) => distance(a, b) * photo.cmPerPixel,
    leverageOf: (_, { photo }) => [photo.cmPerPixel, photo.cmPerPixel],
    plusMinusOf: (centimetres) => centimetres,
    markOf: ([tip]) => ({ tip }),
  };
  return [...jest.requireActual("./index").default, length];
});

const photo = { ...PHOTO, cmPerPixel: 0.1, levelDeg: 3 };
const across = (pixels) =>
  measurementAt(
    [
      [100, 800],
      [100 + pixels, 800],
    ],
    { kind: "span" },
  );

describe("a new form takes one file", () => {
  test("to be checked and stored", () => {
    expect(saveProblem({ kind: "span", points: [] }, photo)).toBe("Place 2 more points");
    expect(checkedFields(across(320), photo)).toMatchObject({ kind: "span", angles: [expect.closeTo(32)] });
  });

  test("to be read in its unit", () => {
    expect(titleOf(across(320))).toBe("Span");
    expect(shownReadings(across(320), photo, 1)).toMatchObject([
      { label: "From 1 to 2", text: "32.0 cm", plusMinusText: "±1.4 cm", levelled: null },
    ]);
  });

  test("to be drawn", () => {
    const [{ strokes, labels }] = overlayShapes(annotationsOf([across(320)]), photo, { box: PHOTO });
    expect(strokes.map(({ role }) => role)).toEqual(["outerHalo", "innerHalo", "line", "dot"]);
    expect(labels[0].texts.map(({ text }) => text)).toEqual(["1", "32.0 cm"]);
  });

  test("to be compared and charted", () => {
    const [[earlier], [later]] = [320, 1000].map((pixels) => readingsOf(across(pixels), photo));
    expect(shownChange(changeBetween(earlier, later, 0), 0)).toMatchObject({
      verdict: "changed",
      fromTo: "32.0 cm → 100.0 cm",
      differenceText: "+68.0 cm",
    });
    const series = [{ color: "#000000", points: [earlier, later].map(({ value }, x) => ({ x, value })) }];
    const { marks } = chartShapes({ series, unit: later.unit, width: 300, height: 200 });
    expect(marks.map(({ text }) => text)).toContain("60 cm");
  });
});

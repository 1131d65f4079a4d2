import fc from "fast-check";
import { drawFigure, squatPose } from "../../dev/figure";
import { between, measurementAt, PHOTO, separatePixels } from "../../test/measurements";
import { canMatch, matchItems, possiblePairs, withPairing } from "./pairs";

const KNEE = ["right_hip", "right_knee", "right_ankle"];
const OTHER_KNEE = ["left_hip", "left_knee", "left_ankle"];
const ELBOW = ["right_shoulder", "right_elbow", "right_wrist"];
const HIP = ["right_shoulder", "right_hip", "right_knee"];

/** The figure with hand-placed angles on the named joints. */
function item(parts, options, { detected = true } = {}) {
  const { points, landmarks } = drawFigure({ view: "right", ...options });
  const measurements = Object.entries(parts).map(([id, names]) => ({
    id,
    kind: "angle",
    reference: null,
    points: names.map((name) => ({ x: points[name].x, y: points[name].y, source: "manual" })),
  }));
  return { photo: PHOTO, measurements, landmarks: detected ? landmarks : undefined };
}

const summary = ({ pairs }) =>
  pairs.map(({ left, right, reversed, doubtful }) =>
    [`${left.id}=${right.id}`, reversed && "reversed", doubtful && "doubtful"].filter(Boolean).join(" "),
  );

describe("the rule", () => {
  const tilt = { kind: "tilt", reference: "vertical", points: [{}, {}, {}] };
  const knee = { kind: "angle", points: [{}, {}, {}], name: "knee_alignment", side: "left", view: "front" };

  test("wants the same kind, reference and point count", () => {
    expect(canMatch(tilt, { ...tilt })).toBe(true);
    expect(canMatch(tilt, { ...tilt, kind: "angle", reference: null })).toBe(false);
    expect(canMatch(tilt, { ...tilt, reference: "horizontal" })).toBe(false);
    expect(canMatch(tilt, { ...tilt, points: [{}, {}, {}, {}] })).toBe(false);
  });

  test("wants the same name, side and plane of a named measurement", () => {
    expect(canMatch(knee, { ...knee, view: "back" })).toBe(true);
    expect(canMatch(knee, { ...knee, side: "right" })).toBe(false);
    expect(canMatch(knee, { ...knee, view: "left" })).toBe(false);
    expect(canMatch(knee, { ...knee, name: "q_angle" })).toBe(false);
    expect(canMatch(knee, { ...knee, name: null, side: null })).toBe(false);
  });
});

describe.each([true, false])("with a detected pose: %s", (detected) => {
  const match = (left, right, pairings) =>
    matchItems(item(left, {}, { detected }), item(right, { x: 0.54 }, { detected }), pairings);

  test("pairs by body part, not by the order of saving", () => {
    const found = match({ knee: KNEE, elbow: ELBOW, hip: HIP }, { hip: HIP, knee: KNEE, elbow: ELBOW });
    expect(summary(found)).toEqual(["knee=knee", "elbow=elbow", "hip=hip"]);
  });

  test("leaves a knee and an elbow apart once something else lines up", () => {
    const found = match({ knee: KNEE, hip: HIP }, { elbow: ELBOW, hip: HIP });
    expect(summary(found)).toEqual(["hip=hip"]);
    expect(found.unpaired.map(({ id }) => id)).toEqual(["knee"]);
  });

  test("shows a lone knee and elbow, but not silently", () => {
    expect(match({ knee: KNEE }, { elbow: ELBOW }).pairs).toMatchObject([{ doubtful: true }]);
  });

  test("notices a line that was tapped from the other end", () => {
    expect(summary(match({ knee: KNEE }, { knee: [...KNEE].reverse() }))).toEqual(["knee=knee reversed"]);
  });

  test("follows the user's pairings", () => {
    const both = { knee: KNEE, elbow: ELBOW };
    let pairings = withPairing({}, "knee", { rightId: "elbow", reversed: false });
    expect(summary(match(both, both, pairings))).toEqual(["knee=elbow doubtful"]);
    pairings = withPairing(pairings, "elbow", { rightId: "elbow", reversed: true });
    expect(summary(match(both, both, pairings))).toEqual(["knee=knee", "elbow=elbow reversed doubtful"]);
    pairings = withPairing(pairings, "elbow", { rightId: null });
    expect(summary(match(both, both, pairings))).toEqual(["knee=knee"]);
  });
});

test("a pose finds the same joints on someone who stands elsewhere, further off and squatting", () => {
  const parts = { knee: KNEE, elbow: ELBOW, hip: HIP };
  const moved = item(parts, { x: 0.25, scale: 0.6, pose: squatPose(100) });
  expect(summary(matchItems(item(parts), moved))).toEqual(["knee=knee", "elbow=elbow", "hip=hip"]);
});

test("a pose tells one knee from the other after a step sideways", () => {
  const parts = { right: KNEE, left: OTHER_KNEE };
  const found = matchItems(item(parts, { view: "front" }), item(parts, { view: "front", x: 0.62 }));
  expect(summary(found)).toEqual(["right=right", "left=left"]);
  const crossed = matchItems(item({ right: KNEE }, { view: "front" }), item({ left: OTHER_KNEE }, { view: "front" }));
  expect(summary(crossed)).toEqual(["right=left doubtful"]);
});

test("one knee is not the other, however close the feet stand, by hand or detected", () => {
  function legs(parts, view, narrowing, withNames) {
    const { landmarks, measurements } = item(parts, { view });
    const narrowed = (point) => ({ ...point, x: 0.5 + narrowing * (point.x - 0.5) });
    const isLowerLeg = ({ landmark }) => /knee|ankle|heel|foot/.test(landmark);
    const placed = (id) => (point, index) => ({
      ...(index > 0 ? narrowed(point) : point),
      landmark: withNames ? parts[id][index] : undefined,
    });
    return {
      photo: PHOTO,
      landmarks: landmarks.map((point) => (isLowerLeg(point) ? narrowed(point) : point)),
      measurements: measurements.map((one) => ({ ...one, points: one.points.map(placed(one.id)) })),
    };
  }
  fc.assert(
    fc.property(fc.constantFrom("front", "back"), between(0.2, 1), fc.boolean(), (view, narrowing, withNames) => {
      const left = legs({ right: KNEE }, view, narrowing, withNames);
      const placesAmong = (parts) =>
        matchItems(left, legs(parts, view, narrowing)).pairs.map((pair) => `${pair.right.id} ${pair.place}`);
      expect(placesAmong({ left: OTHER_KNEE })).toEqual(["left otherSide"]);
      expect(placesAmong({ left: OTHER_KNEE, right: KNEE })).toEqual(["right samePart"]);
    }),
    { numRuns: 20 },
  );
});

test("the near knee from the right is not the near knee from the left", () => {
  const { pairs } = matchItems(item({ a: KNEE }), item({ b: OTHER_KNEE }, { view: "left" }));
  expect(pairs).toMatchObject([{ place: "otherSide" }]);
});

test("without a body, nothing is called the same part of it", () => {
  const { pairs } = matchItems(item({ a: KNEE }), item({ b: KNEE }, {}, { detected: false }));
  expect(pairs).toMatchObject([{ place: "samePlace" }]);
});

test("pairs obey the rule, use no measurement twice, are the closest, and exist whenever the rule allows one", () => {
  const shapes = [
    { kind: "angle", count: 3 },
    { kind: "consecutive", count: 4 },
    { kind: "tilt", reference: "vertical", count: 3 },
    { kind: "tilt", reference: "horizontal", count: 3 },
  ];
  const measurement = fc
    .constantFrom(...shapes)
    .chain(({ count, ...fields }) => separatePixels(count).map((pixels) => measurementAt(pixels, fields)));
  const anyItem = fc
    .array(measurement, { maxLength: 6 })
    .map((list) => ({ photo: PHOTO, measurements: list.map((one, id) => ({ ...one, id: `m${id}` })) }));

  fc.assert(
    fc.property(anyItem, anyItem, (left, right) => {
      const { pairs } = matchItems(left, right);
      expect(pairs.every((pair) => canMatch(pair.left, pair.right))).toBe(true);
      expect(new Set(pairs.map((pair) => pair.right)).size).toBe(pairs.length);
      expect(pairs.length > 0).toBe(left.measurements.some((a) => right.measurements.some((b) => canMatch(a, b))));

      // No two that line up are nearer to each other than both are to their partners.
      const gapOf = (slot, one) => pairs.find((pair) => pair[slot] === one)?.gap ?? Infinity;
      const passedOver = left.measurements
        .flatMap((one) => possiblePairs(left, right, one))
        .filter((pair) => !pair.doubtful && pair.gap < Math.min(gapOf("left", pair.left), gapOf("right", pair.right)));
      expect(passedOver).toEqual([]);
    }),
  );
});

import { groups, sort } from "d3-array";
import { withSide } from "../bodyTests/catalog";
import { TESTS } from "../bodyTests/table";
import { COUNT, DEGREES } from "../measure/format";
import { ESTIMATED_METHOD } from "../measure/method";
import { readingsOf } from "../measure/readings";
import curveOf from "./curve";
import { leadingSide, namingsIn } from "./namings";
import { curvesOf, rangeOf } from "./summary";

// What a clip adds to its person's progress: the range and the repetitions of a test's first measurement.

const STORED_DECIMALS = 2;

/** The tests that a track can show, those of its chosen angle first. */
export function testsIn(track) {
  const names = namingsIn(track).map(({ name }) => name);
  const shown = Object.keys(TESTS).filter((test) => !TESTS[test].posture && names.includes(TESTS[test].measures[0]));
  return sort(
    shown,
    (test) => !TESTS[test].measures.includes(track.naming.name),
    (test) => !TESTS[test].filmed,
  );
}

/** A track's `result` (model/track.js) for a test. It lists the sides that repeat the movement. */
export function resultOf(track, test, source) {
  const leading = leadingSide(track, TESTS[test].measures[0], source.video);
  const curves = curvesOf(track, { ...leading, nearer: false }, source);
  const whole = !TESTS[test].sided && curveOf(track, leading, source);
  const widest = Math.max(...curves.map((curve) => rangeOf(curve, 0).value));
  const moving = curves.filter((curve) => curve.repetitions.length > 0 && 2 * rangeOf(curve, 0).value > widest);
  const sides = moving.map((curve) => {
    const { value, partial, plusMinus } = rangeOf(curve, STORED_DECIMALS);
    const noiseAt = ({ timeMs }) => readingsOf(curve.at(timeMs).measurement, source.video)[0].noise;
    return {
      side: curve.naming.side,
      range: partial ? null : value,
      noise: plusMinus || Math.hypot(...[curve.minimum, curve.maximum].map(noiseAt)),
      estimated: Boolean(plusMinus),
      repetitions: (whole || curve).repetitions.length,
    };
  });
  return { test, sides };
}

const wordsFor = (noun, rise, fall) => ({ positive: noun, negative: noun, zero: noun, unclear: noun, rise, fall });

function valuesOf({ video, result: { test, sides } }) {
  const { title, phrase, position, sided } = TESTS[test];
  const valueOf = (what, side, fields) => ({
    key: `${test}:${what}:${side ?? ""}`,
    title: withSide({ title: `${title} ${what}`, phrase: `${phrase} ${what}` }, side),
    chart: { key: `${test}:${what}`, title: `${title} ${what}` },
    ...{ kind: "angle", name: null, index: 0, side, test, testSide: sided ? side : null, position, plane: "video" },
    ...{ at: Date.parse(video.capturedAt), occasion: video.id, visitId: null, videoId: video.id },
    ...{
      wraps: false,
      span: [],
      levelled: null,
      method: { placedBy: ["video"], corrected: false },
      sources: [],
      setAside: [],
    },
    ...{ plusMinus: fields.noise, ...fields },
  });
  const ranges = sides
    .filter(({ range }) => range !== null)
    .map(({ side, range, noise, estimated }) =>
      valueOf(estimated ? "range, estimated" : "range", side, {
        value: range,
        noise,
        unit: DEGREES,
        ...(estimated && { method: ESTIMATED_METHOD }),
        words: wordsFor("Range", "larger", "smaller"),
      }),
    );
  const counted = sided ? sides : sides.slice(0, 1).map((first) => ({ ...first, side: null }));
  const counts = counted.map(({ side, repetitions }) =>
    valueOf("repetitions", side, {
      value: repetitions,
      noise: 0,
      unit: COUNT,
      words: wordsFor("Repetitions", "more", "fewer"),
    }),
  );
  return [...ranges, ...counts];
}

/** A person's `[{ video, result }]` as lists of values like those of `historyOf`. Of one day's clips, the last counts. */
export function clipHistory(clips) {
  const values = sort(clips.filter(({ video }) => !video.undated).flatMap(valuesOf), ({ at }) => at);
  return groups(
    values,
    ({ key }) => key,
    ({ at }) => new Date(at).toDateString(),
  ).map(([, days]) => days.map(([, own]) => own.at(-1)));
}

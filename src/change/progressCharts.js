import { greatest, groups, least, sort } from "d3-array";
import { eitherSideOf, photoTitle, trialKey } from "../bodyTests/catalog";
import { isSameMethod, methodKey } from "../measure/method";
import { LINE_COLORS } from "../overlay/palette";
import { signWordsFor } from "./phrases";
import { goalNumber, hasGoal, pinOf } from "./pins";

const LOOKS = {
  left: { color: LINE_COLORS[0], symbol: "circle" },
  right: { color: LINE_COLORS[2], symbol: "diamond" },
  neither: { color: LINE_COLORS[1], symbol: "circle" },
};

/** No line joins two methods. Those other than the latest are `dashed`, which also makes their points hollow. */
const seriesOf = ({ values, ...look }) =>
  groups(values, ({ method }) => methodKey(method)).map(([, alike]) => ({
    ...look,
    dashed: !isSameMethod(alike[0], values.at(-1)),
    points: alike.map((value) => ({ x: value.at, value: value.value, plusMinus: value.noise, counted: value })),
  }));

function goalOf({ color, values: [value] }, pins) {
  const pin = pinOf(pins, value);
  return hasGoal(pin) ? { color, value: pin.goal, text: `Goal ${goalNumber(pin.goal, value.unit)}` } : [];
}

const chartOf = (value) => value.chart ?? eitherSideOf(value);

/**
 * A `historyOf` as charts in its order, with left and right on one. A chart has `lines`, each with its look and its
 * `values`; the `series` that draw them, whose points keep their value as `counted`; and the `goals` among the pins.
 */
export function progressCharts(history, pins = []) {
  return groups(history, ([value]) => chartOf(value).key).map(([key, sides]) => {
    const value = sides[0].at(-1);
    const lines = sort(sides, ([{ side }]) => side).map((values) => ({
      ...LOOKS[values[0].side ?? "neither"],
      values,
    }));
    return {
      ...{ key, lines, unit: value.unit },
      title: chartOf(value).title,
      signWords: signWordsFor(value),
      series: lines.flatMap(seriesOf),
      goals: lines.flatMap((line) => goalOf(line, pins)),
    };
  });
}

/** The charts of a `summaryOf`, in its order. Those that draw one of its lines are `leading`. */
export function summaryCharts({ entries, lines }) {
  const pins = entries.flatMap(({ pin }) => pin ?? []);
  const leading = new Set(lines.map(({ value }) => chartOf(value).key));
  const history = entries.map(({ values }) => values);
  return progressCharts(history, pins).map((chart) => ({ ...chart, leading: leading.has(chart.key) }));
}

/**
 * For each trial and view in the charts, in their order: its `title`, and the `first` and `latest` of what is measured
 * on it. The two are the same where there is only one photo.
 */
export function thenAndNow(charts) {
  const values = charts.flatMap(({ lines }) => lines.flatMap((line) => line.values));
  const sources = values.flatMap((value) => value.sources.map((source) => ({ ...source, value })));
  // The user's own measurement has no view or test, and its name stands for both.
  const keyOf = ({ measurement, photo, value }) =>
    measurement.name ? `${trialKey(photo)} ${measurement.view}` : `${value.key} ${value.method.setting}`;
  const pairs = groups(sources, keyOf).map(([, own]) => {
    const [first, latest] = [least, greatest].map((pick) => pick(own, ({ photo }) => photo.capturedAt));
    const { measurement, photo, value } = latest;
    const title = measurement.name ? photoTitle(photo, measurement.view) : value.title;
    return { key: `${first.photo.id} ${photo.id}`, title, first, latest };
  });
  return groups(pairs, ({ key }) => key).map(([, [pair]]) => pair);
}

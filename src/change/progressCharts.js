import { greatest, groups, least, sort } from "d3-array";
import { eitherSideOf, trialKey } from "../bodyTests/catalog";
import { isSameMethod, methodKey } from "../measure/method";
import { signWordsOf } from "../measure/named/signed";
import { VIEWS } from "../measure/named/views";
import { LINE_COLORS } from "../overlay/palette";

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

/**
 * A `historyOf` as charts, with left and right on one. A chart has `lines`, each with its look and its `values`, and
 * the `series` that draw them, whose points keep their value as `counted`.
 */
export function progressCharts(history) {
  return groups(history, ([value]) => eitherSideOf(value).key).map(([key, sides]) => {
    const [[{ name, index, plane, unit }]] = sides;
    const lines = sides.map((values) => ({ ...LOOKS[values[0].side ?? "neither"], values }));
    return {
      ...{ key, plane, unit, lines },
      title: eitherSideOf(sides[0][0]).title,
      signWords: name && signWordsOf(name, index),
      series: lines.flatMap(seriesOf),
    };
  });
}

/** For each trial and view that the charts hold two or more photos of, the `first` and the `latest` of them. */
export function thenAndNow(charts) {
  const sources = charts.flatMap(({ lines }) => lines.flatMap(({ values }) => values.flatMap((one) => one.sources)));
  const inOrder = sort(
    sources.filter(({ measurement }) => measurement.name),
    ({ measurement }) => Object.keys(VIEWS).indexOf(measurement.view),
  );
  return groups(inOrder, ({ measurement, photo }) => `${trialKey(photo)} ${measurement.view}`)
    .map(([key, own]) => {
      const [first, latest] = [least, greatest].map((pick) => pick(own, ({ photo }) => photo.capturedAt).photo);
      return { key, view: own[0].measurement.view, first, latest };
    })
    .filter(({ first, latest }) => first.id !== latest.id);
}

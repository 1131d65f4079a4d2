import { greatest, groups, least } from "d3-array";
import { isSameMethod, methodKey } from "../measure/method";
import { valueTitle } from "../measure/named/catalog";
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
  return groups(history, ([{ name, index }]) => `${name} ${index}`).map(([key, sides]) => {
    const [[{ name, index, plane, unit }]] = sides;
    const lines = sides.map((values) => ({ ...LOOKS[values[0].side ?? "neither"], values }));
    return {
      ...{ key, plane, unit, lines },
      title: valueTitle({ name, index }),
      signWords: signWordsOf(name, index),
      series: lines.flatMap(seriesOf),
    };
  });
}

/** For each view that the charts hold two or more photos of, the `first` and the `latest` of them. */
export function thenAndNow(charts) {
  const sources = charts.flatMap(({ lines }) => lines.flatMap(({ values }) => values.flatMap((one) => one.sources)));
  return Object.keys(VIEWS)
    .map((view) => {
      const photos = sources.filter(({ measurement }) => measurement.view === view).map(({ photo }) => photo);
      const [first, latest] = [least, greatest].map((pick) => pick(photos, ({ capturedAt }) => capturedAt));
      return { view, first, latest };
    })
    .filter(({ first, latest }) => first?.id !== latest?.id);
}

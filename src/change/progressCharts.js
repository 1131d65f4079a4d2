import { groups, sort } from "d3-array";
import { capitalise } from "../utils/capitalise";
import { identityOf, isFarLimb } from "../measure/named/catalog";
import { signWordsOf } from "../measure/named/signed";
import { NAMED } from "../measure/named/table";
import { planeOf, SIDES, VIEWS } from "../measure/named/views";
import { LINE_COLORS } from "../overlay/palette";
import { shownReadings } from "../measure/readings";

const LOOKS = {
  left: { color: LINE_COLORS[0], symbol: "circle" },
  right: { color: LINE_COLORS[2], symbol: "diamond" },
  neither: { color: LINE_COLORS[1], symbol: "circle" },
};
const VIEW_ORDER = ["front", "back", "left", "right"];

// Two views on one day are two looks at the same posture, and not a change, so each view then gets its own line.
function needsLinePerView(points) {
  const occasionOf = ({ x, photo, measurement }) =>
    `${measurement.side} ${photo.visitId ?? new Date(x).toDateString()}`;
  return groups(points, occasionOf).some(
    ([, same]) => new Set(same.map(({ measurement }) => measurement.view)).size > 1,
  );
}

function seriesOf(points) {
  const perView = needsLinePerView(points);
  const lines = groups(points, ({ measurement: { side, view } }) => `${side} ${perView && VIEW_ORDER.indexOf(view)}`);
  return sort(lines, ([key]) => key).map(([key, own]) => {
    const { side, view } = own[0].measurement;
    return {
      key,
      label: capitalise([SIDES[side], perView && VIEWS[view].phrase].filter(Boolean).join(", ")),
      ...(LOOKS[side ?? (perView && view)] ?? LOOKS.neither),
      dashed: perView && (view === "back" || isFarLimb({ side, view })),
      points: own,
    };
  });
}

function chartsOf(name, entries, decimals) {
  const { title, parts = [{}] } = NAMED[name];
  const readings = entries.map(({ measurement, photo }) => shownReadings(measurement, photo, decimals));
  return parts.map(({ label = null }, index) => ({
    key: `${name} ${index}`,
    name,
    title,
    part: label,
    fullTitle: label ? `${title}, ${label.toLowerCase()}` : title,
    plane: planeOf(entries[0].measurement),
    signWords: signWordsOf(name, index),
    series: seriesOf(entries.map((entry, at) => ({ ...entry, ...readings[at][index] }))),
  }));
}

/**
 * One chart for each named angle among `[{ measurement, photo }]`, in the table's order. A point of a series is a
 * reading with its `measurement`, `photo` and time `x`; they run oldest first.
 */
export function progressCharts(entries, decimals) {
  const named = entries
    .filter(({ measurement }) => measurement.name)
    .map((entry) => ({ ...entry, x: Date.parse(entry.photo.capturedAt) }));
  const inOrder = sort(
    named,
    ({ x }) => x,
    ({ measurement }) => measurement.updatedAt,
  );
  // Where a photo holds the same measurement twice, the one saved last stands.
  const standing = new Map(inOrder.map((entry) => [`${entry.photo.id} ${identityOf(entry.measurement)}`, entry]));
  const byName = new Map(groups(standing.values(), ({ measurement }) => measurement.name));
  return Object.keys(NAMED).flatMap((name) => (byName.has(name) ? chartsOf(name, byName.get(name), decimals) : []));
}

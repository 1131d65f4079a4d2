import { max, sort } from "d3-array";
import { VIEWS } from "../../measure/named/views";
import { annotationsOf } from "../../overlay/annotations";
import { combinedPlusMinus } from "../../measure/precision";
import { changesAt } from "../../change/changes";
import { progressCharts } from "../../change/progressCharts";
import { shownReadings, titleOf } from "../../measure/readings";
import changesOf from "../../visits/changesOf";
import readReview from "../../visits/readReview";

// A visit has more than four photos only where a view was corrected afterwards.
const MOST_VIEWS = 6;

function viewOf(slot, decimals) {
  const { view, photo, measurements, earlier } = slot;
  const entries = annotationsOf(measurements);
  const rows = entries.flatMap(({ measurement, number, color }) => {
    const changes = changesOf(measurement, slot, decimals);
    return shownReadings(measurement, photo, decimals).map((reading, index) => ({
      ...(index === 0 && { number, color, title: titleOf(measurement) }),
      named: Boolean(measurement.name),
      reading,
      before: changes[index]?.left,
      change: changes[index]?.difference,
    }));
  });
  const since = rows.some(({ change }) => change) ? earlier.photo.capturedAt : null;
  return { view, photo, entries, rows, since };
}

/** The trends that lead up to these views and no further, first those whose change is largest against its ±. */
function trendsOf(history, views, decimals) {
  const own = new Set(views.map(({ photo }) => photo.id));
  const upToVisit = (series) => ({
    ...series,
    points: series.points.slice(0, series.points.findLastIndex(({ photo }) => own.has(photo.id)) + 1),
  });
  const hasPast = ({ points }) => points.some(({ photo }) => !own.has(photo.id));
  const charts = progressCharts(history, decimals)
    .map((chart) => ({ ...chart, series: chart.series.map(upToVisit).filter(hasPast) }))
    .filter(({ series }) => series.length > 0);
  const clarityOf = (series) => {
    const { difference, from, to } = changesAt(series, series.points.length - 1, decimals).sinceFirst;
    return Math.abs(difference) / combinedPlusMinus(from, to);
  };
  // The links of a chain come last, as two of them repeat other measurements.
  return sort(
    charts,
    ({ part }) => Boolean(part),
    ({ series }) => -max(series, clarityOf),
  );
}

/** What a visit's report holds: `{ visit, person, views, trends }`, with the changes that its review shows. */
export function contentsOf({ visit, person, slots }, history, decimals) {
  const taken = slots.filter(({ photo }) => photo);
  const rankOf = (slot) => taken.filter(({ view }) => view === slot.view).indexOf(slot);
  const kept = sort(taken, rankOf).slice(0, MOST_VIEWS);
  const views = taken.map((slot) => ({
    ...viewOf(slot, decimals),
    title: VIEWS[slot.view].title + (rankOf(slot) > 0 ? ` ${rankOf(slot) + 1}` : ""),
    pictured: kept.includes(slot),
  }));
  return { visit, person, views, trends: trendsOf(history, views, decimals) };
}

/** Null once the visit is deleted. */
export default async function readContents(storage, visitId, decimals) {
  const review = await readReview(storage, visitId);
  if (!review) return null;
  const history = review.person ? await storage.measurements.withPhotos({ personId: review.person.id }) : [];
  return contentsOf(review, history, decimals);
}

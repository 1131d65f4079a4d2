import { sort } from "d3-array";
import { overlayEntries } from "../../measure/overlay/entries";
import { largestChanges } from "../../measure/progress/changes";
import { progressCharts } from "../../measure/progress/progressCharts";
import { readingsOf, titleOf } from "../../measure/readings";
import changesOf from "../../visits/changesOf";
import readReview from "../../visits/readReview";

// A visit has more than four photos only where a view was corrected afterwards.
const MOST_VIEWS = 6;

function viewOf({ view, photo, measurements, earlier }, decimals) {
  const entries = overlayEntries(measurements);
  const rows = entries.flatMap(({ measurement, number, color }) => {
    const changes = changesOf(measurement, photo, earlier, decimals);
    return readingsOf(measurement, photo, decimals).map((reading, index) => ({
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

/** The trends that lead up to these photos, the largest changes first. What came later is no part of their report. */
function trendsOf(history, photos, decimals) {
  const own = new Set(photos.map(({ id }) => id));
  const upToVisit = (series) => ({
    ...series,
    points: series.points.slice(0, series.points.findLastIndex(({ photo }) => own.has(photo.id)) + 1),
  });
  const charts = progressCharts(history, decimals)
    .map((chart) => ({ ...chart, series: chart.series.map(upToVisit).filter(({ points }) => points.length > 1) }))
    .filter(({ series }) => series.length > 0);
  const leading = largestChanges(charts, decimals).map(({ chart }) => chart);
  return [...new Set([...leading, ...sort(charts, ({ part }) => Boolean(part))])];
}

/** What a visit's report holds: `{ visit, person, views, trends }`, with the changes that its review shows. */
export default async function readContents(storage, visitId, decimals) {
  const review = await readReview(storage, visitId);
  if (!review) return null;
  const { visit, person, slots } = review;
  const taken = slots.filter(({ photo }) => photo);
  const kept = sort(taken, (slot) => taken.filter(({ view }) => view === slot.view).indexOf(slot)).slice(0, MOST_VIEWS);
  const history = person ? await storage.measurements.withPhotos({ personId: person.id }) : [];
  return {
    visit,
    person,
    views: taken.map((slot) => ({ ...viewOf(slot, decimals), pictured: kept.includes(slot) })),
    trends: trendsOf(history, visit.photos, decimals),
  };
}

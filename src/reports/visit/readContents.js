import { groups, max, sort } from "d3-array";
import { answerOf, clarityOf } from "../../change/answer";
import { historyOf, historyUpTo, latestChanges } from "../../change/history";
import { progressCharts } from "../../change/progressCharts";
import { identityOf } from "../../measure/named/catalog";
import { PLANES, VIEWS } from "../../measure/named/views";
import { readingsOf, titleOf } from "../../measure/readings";
import { annotationsOf } from "../../overlay/annotations";
import { doubtFinding, isViewInDoubt, problemsOf } from "../../visits/doubts";
import { earlierViews, plainChanges } from "../../visits/followUp";

const SECTIONS = { ...PLANES, plain: "Other angles" };

// An item is what has one number on the photos and in the tables: its `section`, its `measurements` on one or two
// photos, and for each of its values a row, `{ title, value, change }`.

const namedItems = (latest) =>
  groups(latest, ({ value }) => identityOf(value.sources[0].measurement)).map(([, own]) => ({
    section: own[0].value.plane,
    measurements: [...new Set(own.flatMap(({ value }) => value.sources.map(({ measurement }) => measurement)))],
    rows: own.map(({ value, sincePrevious }) => ({ title: value.title, value, change: sincePrevious })),
  }));

function plainItems(current, before, decimals) {
  const dated = (change) =>
    change && { ...change, earlier: { ...change.earlier, at: Date.parse(before.photo.capturedAt) } };
  function itemOf(measurement) {
    const changes = plainChanges(measurement, current, before, decimals);
    const rowOf = (value, index) => ({
      title: index === 0 ? titleOf(measurement) : "",
      value,
      change: dated(changes[index]),
    });
    return { section: "plain", measurements: [measurement], rows: readingsOf(measurement, current.photo).map(rowOf) };
  }
  return current.measurements.filter(({ name }) => !name).map(itemOf);
}

/** What a reader must know before trusting a view, as one line, or null. */
function cautionOf({ title, photo, measurements }) {
  const sentences = [
    ...problemsOf({ photo, measurements }).map(doubtFinding),
    photo.undated && "The photo has no date.",
    (photo.undated || isViewInDoubt(photo)) && "Its named measurements are left out.",
  ].filter(Boolean);
  return sentences.length > 0 ? `${title}: ${sentences.join(" ")}` : null;
}

/** The charts of what has a past, first those whose change is largest against its ±. */
function trendsOf(history, decimals) {
  const charts = progressCharts(history.filter((values) => values.length > 1));
  return sort(
    charts,
    ({ lines }) => -max(lines, ({ values }) => clarityOf(latestChanges(values, decimals).sinceFirst)),
  );
}

/**
 * What a visit's report holds, with the changes that its review shows. `measured` is all that its person has.
 * `answers` are since the previous values and, where that is another date, since the first.
 */
export function contentsOf({ visit, person }, measured, decimals) {
  const history = historyUpTo(historyOf(measured), visit.id);
  const latest = history.map((values) => latestChanges(values, decimals));
  const earlier = earlierViews(measured, visit);
  const views = Object.entries(VIEWS).flatMap(([view, { title }]) => {
    const photo = visit.photos.find((one) => one.view === view);
    const own = measured.filter((one) => one.photo.id === photo?.id);
    return photo ? { title, photo, measurements: own.map(({ measurement }) => measurement) } : [];
  });

  const items = sort(
    [...namedItems(latest), ...views.flatMap((view) => plainItems(view, earlier[view.photo.view], decimals))],
    ({ section }) => Object.keys(SECTIONS).indexOf(section),
  );
  const looks = annotationsOf(items.map(({ measurements }) => measurements[0]));
  const annotations = items.flatMap(({ measurements, rows }, index) =>
    measurements.map((measurement) => ({ ...looks[index], measurement, valueCount: rows.length })),
  );
  const rows = items.flatMap(({ section, rows: own }, index) =>
    own.map((row, nth) => ({ ...row, section, disc: nth === 0 && looks[index] })),
  );
  const [recent, overall] = ["sincePrevious", "sinceFirst"].map((since) => answerOf(latest.map((one) => one[since])));

  return {
    visit,
    person,
    views: views.map((view) => ({
      ...view,
      annotations: annotations.filter(({ measurement }) => view.measurements.includes(measurement)),
    })),
    sections: groups(rows, ({ section }) => section).map(([section, own]) => ({ title: SECTIONS[section], rows: own })),
    answers: [recent, overall?.since !== recent?.since && overall].filter(Boolean),
    cautions: views.map(cautionOf).filter(Boolean),
    trends: trendsOf(history, decimals),
  };
}

/** Null once the visit is deleted. */
export default async function readContents(storage, visitId, decimals) {
  const visit = await storage.visits.get(visitId);
  if (!visit) return null;
  const { personId } = visit;
  const person = personId && (await storage.people.get(personId));
  const measured = await storage.measurements.withPhotos({ ...(personId ? { personId } : { visitId }), uris: false });
  return contentsOf({ visit, person }, measured, decimals);
}

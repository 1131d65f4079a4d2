import { groups, sort } from "d3-array";
import { answerOf } from "../../change/answer";
import { changesAt, historyOf, historyUpTo, latestChanges } from "../../change/history";
import { summaryCharts } from "../../change/progressCharts";
import { NOT_LEVELLED, summaryOf } from "../../change/summary";
import { identityOf } from "../../measure/named/catalog";
import { PLANES } from "../../measure/named/views";
import { readingsOf, titleOf } from "../../measure/readings";
import { annotationsOf } from "../../overlay/annotations";
import { doubtFinding, isViewInDoubt, problemsOf } from "../../visits/doubts";
import { earlierViews, plainChanges } from "../../visits/followUp";
import { placeOf, placeTitle } from "../../visits/places";
import { photoOf, placesOf } from "../../visits/plan";
import { sharedHistory } from "../identity";

const SECTIONS = { results: "Range of motion", ...PLANES, plain: "Other measurements" };

// An item is what has one number on the photos and in the tables: its `section`, its `measurements` on one or two
// photos, and for each of its values a row, `{ title, value, change }`.

const sectionOf = ({ isResult, ownName, plane }) => (isResult ? "results" : ownName ? "plain" : plane);

const countedItems = (latest) =>
  groups(latest, ({ value }) => value.sources[0]?.measurement ?? value.key).map(([, own]) => ({
    section: sectionOf(own[0].value),
    measurements: [...new Set(own.flatMap(({ value }) => value.sources.map(({ measurement }) => measurement)))],
    rows: own.map(({ value, sincePrevious }) => ({ title: value.title, value, change: sincePrevious })),
  }));

function plainItems(current, before, decimals) {
  const dated = (change) =>
    change && { ...change, earlier: { ...change.earlier, at: Date.parse(before.photo.capturedAt) } };
  const changesOf = plainChanges(current, before, decimals);
  function itemOf(measurement) {
    const changes = changesOf(measurement);
    const rowOf = (value, index) => ({
      title: index === 0 ? titleOf(measurement) : "",
      value,
      change: dated(changes[index]),
    });
    return { section: "plain", measurements: [measurement], rows: readingsOf(measurement, current.photo).map(rowOf) };
  }
  return current.measurements.filter((measurement) => !identityOf(measurement)).map(itemOf);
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

/**
 * What a visit's report holds, with the changes that its review shows. `measured` and `typed` are all that its person
 * has. Its `summary` is since the previous values and, where that is another date, the `overall` answer since the first.
 */
export function contentsOf({ visit, person, typed }, measured, decimals) {
  const history = sharedHistory(historyUpTo(historyOf(measured, typed), visit.id), person);
  const latest = history.map((values) => latestChanges(values, decimals));
  const earlier = earlierViews(measured, visit);
  const views = placesOf(visit).flatMap((place) => {
    const [photo, title] = [photoOf(visit, place), placeTitle(place)];
    const own = measured.filter((one) => one.photo.id === photo?.id);
    return photo ? { title, photo, measurements: own.map(({ measurement }) => measurement) } : [];
  });

  // A test that was both photographed and read with a goniometer has a row for each.
  const ofVisit = history.flatMap((values) =>
    values.flatMap(({ visitId }, index) => (visitId === visit.id ? changesAt(values, index, decimals) : [])),
  );
  const items = sort(
    [...countedItems(ofVisit), ...views.flatMap((view) => plainItems(view, earlier[placeOf(view.photo)], decimals))],
    ({ section }) => Object.keys(SECTIONS).indexOf(section),
  );
  const drawn = items.filter(({ measurements }) => measurements.length > 0);
  const looks = annotationsOf(drawn.map(({ measurements }) => measurements[0]));
  const annotations = drawn.flatMap(({ measurements, rows }, index) =>
    measurements.map((measurement) => ({ ...looks[index], measurement, valueCount: rows.length })),
  );
  const rows = items.flatMap((item) =>
    item.rows.map((row, nth) => ({ ...row, section: item.section, disc: nth === 0 && looks[drawn.indexOf(item)] })),
  );
  const [summary, sinceFirst] = ["sincePrevious", "sinceFirst"].map((since) =>
    summaryOf(history, { pins: person?.pins, since, decimals }),
  );
  const mayBeRoll = summary?.everyLine.some(({ cautions }) => cautions.includes(NOT_LEVELLED));
  const charts = sinceFirst ? summaryCharts(sinceFirst) : [];

  return {
    visit,
    person,
    views: views.map((view) => ({
      ...view,
      annotations: annotations.filter(({ measurement }) => view.measurements.includes(measurement)),
    })),
    sections: groups(rows, ({ section }) => section).map(([section, own]) => ({ title: SECTIONS[section], rows: own })),
    summary,
    overall: summary?.hasChoice && answerOf(latest.map((one) => one.sinceFirst)),
    cautions: [...views.map(cautionOf), mayBeRoll && NOT_LEVELLED].filter(Boolean),
    trends: charts.filter(({ lines }) => lines.some(({ values }) => values.length > 1)),
  };
}

/** Null once the visit is deleted. */
export default async function readContents(storage, visitId, decimals) {
  const visit = await storage.visits.get(visitId);
  if (!visit) return null;
  const { personId } = visit;
  const person = personId && (await storage.people.get(personId));
  const owner = personId ? { personId } : { visitId };
  const measured = await storage.measurements.withPhotos({ ...owner, uris: false });
  return contentsOf({ visit, person, typed: await storage.typed.list(owner) }, measured, decimals);
}

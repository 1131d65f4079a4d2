import { group } from "d3-array";
import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { fieldsMarked } from "../../model/fields";
import { withEdit } from "../../model/history";
import mergeRecords from "../../model/mergeRecords";
import { FILE_FIELDS, LISTED } from "../../model/records";
import { withOwnLabel } from "../images";
import { fileColumns } from "../paths";
import { imageIdOf, rebuiltIdsOf } from "../rebuildStorage";
import { SEARCH_COLUMNS } from "../search";
import { among, anyOf, where } from "../sql";
import {
  dropEmptiedVisits,
  dropRebuiltImages,
  dropRebuiltProposals,
  followVisitDates,
  keepRemeasured,
  keepRetyped,
  settleViews,
} from "./places";

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const valuesIn = (records, ...keys) => keys.flatMap((key) => records.flatMap((record) => record[key] ?? []));

/** The records here that the backup also has, points to, or shares a visit, video or photo with. */
async function readOurs(sql, incoming) {
  const select = (table, ...conditions) => {
    const { clause, params } = where([anyOf([among("id", valuesIn(incoming[table], "id")), ...conditions])]);
    return sql.all(`SELECT ${Object.keys(LISTED[table]).map((key) => `"${key}"`)} FROM ${table} ${clause}`, params);
  };
  const named = await select(
    "media",
    among("id", [...valuesIn(incoming.media, "sourceVideoId"), ...valuesIn(incoming.images, "sourceMediaId")]),
    among(
      "id",
      incoming.images.flatMap(({ id }) => Object.values(rebuiltIdsOf(id))),
    ),
    among("sourceVideoId", valuesIn(incoming.media, "id")),
  );
  const visits = await select("visits", among("id", valuesIn([...incoming.media, ...named], "visitId")));
  const beside = await sql.select("media", [
    among("visitId", valuesIn(visits, "id")),
    among("id NOT", valuesIn(named, "id")),
  ]);
  const media = [...named, ...beside];
  const mediaIds = valuesIn(media, "id");
  return {
    people: await sql.select("people"),
    visits,
    media,
    measurements: await select(
      "measurements",
      among("mediaId", mediaIds),
      among("id", valuesIn(incoming.images, "sourceMeasurementId")),
    ),
    images: await select(
      "images",
      among("sourceMediaId", mediaIds),
      among("id", valuesIn(incoming.media, "id").map(imageIdOf)),
    ),
    typed: await select(
      "typed",
      among("visitId", valuesIn(visits, "id")),
      among("personId", valuesIn(incoming.typed, "personId")),
    ),
    tracks: await select("tracks"),
    settings: await select("settings"),
  };
}

/** Adds the backup's records to `next`, joined with those that are here. Counts the conflicts. */
function joinRecords({ ours, theirs, next }) {
  const conflicts = { joined: 0, overruled: 0 };
  for (const [table, fields] of Object.entries(LISTED)) {
    for (const [id, arriving] of theirs[table]) {
      const here = ours[table].get(id);
      if (!here) {
        // File names are made here from the id, never taken from the backup.
        const paths = arriving.fileUri && fileColumns(id, arriving.type ?? "image", arriving.fileUri);
        next[table].set(id, { ...arriving, ...paths });
      } else if (fields.history) {
        const { record, joined, overruled } = mergeRecords(fields, here, arriving);
        next[table].set(id, record);
        if (joined) conflicts.joined += 1;
        if (overruled) conflicts.overruled += 1;
      }
    }
  }
  return conflicts;
}

// A backup of one person, or without videos, can point at records that are neither in it nor here.
function cutDeadLinks({ ours, next }) {
  for (const [table, fields] of Object.entries(LISTED)) {
    for (const [key, { link, required }] of Object.entries(fieldsMarked(fields, "link"))) {
      for (const [id, record] of next[table]) {
        const target = record[key];
        const isUnread = ours[table].get(id)?.[key] === target && !ours[link].has(target);
        if (target === null || next[link].has(target) || isUnread) continue;
        if (required) next[table].delete(id);
        else next[table].set(id, { ...record, [key]: null });
      }
    }
  }
}

/** A record that only one phone has follows what the other corrected on its parent, as it would have there. */
function followParents({ ours, theirs, next }, table, link, keys) {
  const parents = LISTED[table][link].link;
  for (const [id, record] of next[table]) {
    const holders = [ours, theirs].filter((side) => side[table].has(id));
    const [before, after] = [holders[0], next].map((side) => side[parents].get(record[link]));
    const followsVisit = link !== "visitId" && record.visitId;
    if (holders.length > 1 || followsVisit || !before || !after) continue;
    const inherited = keys.filter((key) => record[key] === before[key] && before[key] !== after[key]);
    if (inherited.length > 0) next[table].set(id, withEdit(record, pick(after, inherited)));
  }
}

/** The names that the backup gives to a second person here. */
function namesakesIn({ ours, theirs, next }) {
  const isNewName = ({ id, name }) => ours.people.get(id)?.name !== name;
  return [...group(next.people.values(), SEARCH_COLUMNS.searchName).values()]
    .filter((people) => people.some(({ id }) => !theirs.people.has(id)))
    .flatMap((people) => people.find(isNewName)?.name ?? []);
}

function filesIn({ ours, theirs, next }, missing) {
  return ["media", "images"].flatMap((table) =>
    [...theirs[table].values()]
      .filter(({ id }) => next[table].has(id))
      .flatMap(({ id, ...record }) =>
        FILE_FIELDS.filter((key) => record[key] && !missing.has(record[key])).map((key) => ({
          from: record[key],
          to: next[table].get(id)[key],
          known: ours[table].has(id),
        })),
      ),
  );
}

const looksChanged = (fields, row, before) =>
  Object.keys(fields).some((key) => !fields[key].fixed && !isEqual(row[key], before[key]));

/**
 * What merging `incoming` (records by table) would do: the `rows` to write and the ids `replaced`, both by table, the
 * `changes` to tell the user, and where each of its `files` belongs, as `{ from, to, known }` (`known` when its record
 * is already here).
 */
export default async function planMerge(sql, incoming) {
  const ours = mapValues(await readOurs(sql, incoming), byId);
  const theirs = mapValues(ours, (_, table) => byId(incoming[table]));
  const next = mapValues(ours, (records) => new Map(records));
  const sides = { ours, theirs, next };
  const missing = new Set(incoming.missing);

  const conflicts = joinRecords(sides);
  followVisitDates(sides);
  followParents(sides, "media", "visitId", ["personId"]);
  followParents(sides, "media", "sourceVideoId", ["personId", "capturedAt", "undated"]);
  dropRebuiltProposals(sides);
  const leftOut = [...keepRemeasured(sides), ...keepRetyped(sides), ...settleViews(sides)].length;
  dropEmptiedVisits(sides);
  followParents(sides, "images", "sourceMediaId", ["personId"]);
  dropRebuiltImages(sides, missing);
  cutDeadLinks(sides);
  for (const [id, image] of next.images) next.images.set(id, withOwnLabel(image));

  const changes = { added: 0, updated: 0, replaced: 0, leftOut, ...conflicts, namesakes: namesakesIn(sides) };
  const plan = { rows: {}, replaced: {}, files: filesIn(sides, missing), changes };
  for (const [table, here] of Object.entries(ours)) {
    const rows = [...next[table].values()].filter((row) => !isEqual(row, here.get(row.id)));
    plan.rows[table] = rows;
    plan.replaced[table] = [...here.keys()].filter((id) => !next[table].has(id));
    changes.added += rows.filter(({ id }) => !here.has(id)).length;
    changes.updated += rows.filter(
      (row) => here.has(row.id) && looksChanged(LISTED[table], row, here.get(row.id)),
    ).length;
    changes.replaced += plan.replaced[table].length;
  }
  return plan;
}

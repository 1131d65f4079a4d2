import { groups } from "d3-array";
import isEmpty from "lodash/isEmpty";
import isEqual from "lodash/isEqual";
import memoize from "lodash/memoize";
import pick from "lodash/pick";
import union from "lodash/union";
import { versionsOf } from "./history";

/** The keys that are merged, in the sets that only make sense together. Each set starts with its main field. */
const setsOf = memoize((fields) =>
  groups(
    Object.keys(fields).filter((key) => !fields[key].fixed),
    (key) => fields[key].with ?? key,
  ).map(([main, keys]) => union([main], keys)),
);

const isNeverEdited = (record) => record.updatedAt === record.createdAt && isEmpty(record.history);

/** Whether the values of `later` were set knowing those of `earlier`. */
function follows(later, earlier, keys) {
  const [mine, other] = [later, earlier].map((record) => keys.flatMap((key) => versionsOf(record, key)));
  return mine.length > other.length && other.every((version) => mine.includes(version));
}

/** The copy whose values for these keys are the later, or null if each was set without knowing of the other. */
function laterOf(pair, keys, field) {
  const bothWays = [pair, [...pair].reverse()];
  const first = (test) => bothWays.find(([one, other]) => test(one, other))?.[0];
  const isBlank = (record) => record[keys[0]] === null;
  return (
    // Deleting what a record links to is no edit of that record, so the link returns with its target.
    first((one, other) => isNeverEdited(other) && !one.rebuilt && !(field.link && isBlank(one))) ??
    first((one, other) => follows(one, other, keys)) ??
    first((_, other) => isBlank(other)) ??
    // A person, date or view that was set after Rebuild is a guess at the lost one.
    first((one, other) => other.rebuilt && !one.rebuilt && !field.separator) ??
    null
  );
}

function bothTexts(ours, theirs, separator) {
  const pieces = union(ours.split(separator), theirs.split(separator));
  return pieces.filter((piece) => !pieces.some((other) => other !== piece && other.includes(piece))).join(separator);
}

// Database 1 did not mark a rebuilt record. It is the only way for two copies to differ in when they were made.
function withRebuiltMarked(pair) {
  const [ours, theirs] = pair;
  if (ours.createdAt === theirs.createdAt || ours.rebuilt !== false || theirs.rebuilt) return pair;
  const rebuilt = ours.createdAt > theirs.createdAt ? ours : theirs;
  return pair.map((record) => (record === rebuilt ? { ...record, rebuilt: true } : record));
}

/**
 * Joins this phone's copy of a record with a backup's, field by field (docs/dev/data.md). `fields` is its table in the
 * model. `overruled` says that both set something other than a text, and that ours was kept.
 */
export default function mergeRecords(fields, here, arriving) {
  if (isEqual(here, arriving)) return { record: here };
  const pair = withRebuiltMarked([here, arriving]);
  const [ours, theirs] = pair;
  const record = { ...ours };
  const outcome = { record };
  const merged = [];

  for (const keys of setsOf(fields)) {
    const [main] = keys;
    const isSame = (one, other) => keys.every((key) => isEqual(one?.[key], other?.[key]));
    if (!isSame(ours, theirs) || !isSame(ours.history, theirs.history)) merged.push(...keys);
    if (isSame(ours, theirs)) continue;

    const later = laterOf(pair, keys, fields[main]);
    if (later) {
      Object.assign(record, pick(later, keys));
    } else if (fields[main].separator) {
      record[main] = bothTexts(ours[main], theirs[main], fields[main].separator);
      outcome.joined ||= !pair.some((one) => one[main] === record[main]);
    } else if (!theirs.history && keys.every((key) => !ours.history?.[key])) {
      // Database 1 kept no history, but stamped each edit later than the version that it changed.
      if (theirs.updatedAt > ours.updatedAt) Object.assign(record, pick(theirs, keys));
    } else {
      outcome.overruled = true;
    }
  }

  for (const key of merged) {
    const versions = union(versionsOf(ours, key), versionsOf(theirs, key)).sort();
    if (!isEqual(versions, versionsOf(record, key))) record.history = { ...record.history, [key]: versions };
  }
  if (theirs.former) record.former = { ...theirs.former, ...ours.former };
  if (fields.updatedAt.fixed && theirs.updatedAt > ours.updatedAt) record.updatedAt = theirs.updatedAt;
  return outcome;
}

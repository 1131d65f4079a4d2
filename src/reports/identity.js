import mapValues from "lodash/mapValues";
import pick from "lodash/pick";
import { fold } from "../utils/fold";

// How a file that leaves the phone says whose it is. For a person who goes `byNumber`, it never has their name.

const WORD = /[^\s -@[-`{-~‘’“”–—…]+/g;
// These scripts put no space around a name.
const UNSPACED = /[\u0E00-\u0EFF\u2E80-\uD7FF]/;
const MARK = "\0";

/** What stands for a person in a file's name or a CSV cell. */
export const sharedName = (person) => (person?.byNumber ? person.recordNumber : person?.name);

/** The same under a report's title: "Ada King · Record 1042", "Record 1042". */
export const subjectOf = (person) =>
  [!person?.byNumber && person?.name, person?.recordNumber && `Record ${person.recordNumber}`]
    .filter(Boolean)
    .join(" · ");

/** What the user wrote, with the record number in place of each word of the name. */
export function sharedText(text, person) {
  if (!text || !person?.byNumber) return text;
  const words = person.name.match(WORD) ?? [];
  const folded = words.filter(({ length }) => length > 1).map(fold);
  return words
    .filter((word) => UNSPACED.test(word))
    .reduce((marked, word) => marked.replaceAll(word, MARK), text)
    .replace(WORD, (word) => (folded.includes(fold(word)) ? MARK : word))
    .replace(/\0([ -]?\0)*/g, () => person.recordNumber ?? "…");
}

/** A record, snapshot or value with what the user wrote on it as it may be shared. */
export function asShared(record, person) {
  if (!person?.byNumber) return record;
  const written = pick(record, ["label", "note", ...(record.ownName ? ["ownName", "title"] : [])]);
  return { ...record, ...mapValues(written, (text) => sharedText(text, person)) };
}

/** The same for a `historyOf`. Its keys stay, so pins still find their values. */
export const sharedHistory = (history, person) =>
  history.map((values) => values.map((value) => (value.ownName ? asShared(value, person) : value)));

/** For a file's name that would not name the person otherwise: their number, unless its `label` has it already. */
export const numberBeside = (label, person) =>
  person?.byNumber && !label?.includes(person.recordNumber) ? person.recordNumber : null;

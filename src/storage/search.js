import { cross } from "d3-array";
import once from "lodash/once";
import { captionOf } from "../bodyTests/catalog";
import { TESTS } from "../bodyTests/table";
import { SIDES, VIEWS } from "../measure/named/views";
import { fold, TYPESET_MARKS } from "../utils/fold";

/** The folded copies of a row's text that searches run on. */
export const SEARCH_COLUMNS = {
  searchName: ({ name }) => fold(name),
  searchText: ({ name, recordNumber, label, note }) =>
    fold([name, recordNumber, label, note].filter(Boolean).join("\n")),
};

/** Database 1 kept typeset marks in its folded copies. Writing a row folds it again. */
export async function foldMarksAgain(sql) {
  const hasMark = ["searchText GLOB ?", `*[${Object.values(TYPESET_MARKS).join("")}]*`];
  for (const table of ["people", "visits", "media", "images"]) await sql.put(table, await sql.select(table, [hasMark]));
}

const MAX_WORDS = 20;

/** A record matches when each of these words is found somewhere in its text. */
export const searchWords = (search) =>
  fold(search ?? "")
    .split(/\s+/)
    .filter(Boolean)
    .slice(0, MAX_WORDS);

const HAS_WORD = "instr(searchText, ?) OR personId IN (SELECT id FROM people WHERE instr(searchName, ?))";
const VISIT_HAS_WORD = "visitId IN (SELECT id FROM visits WHERE instr(searchText, ?))";

/** Conditions on a measurement image: its label, its note or its person's name has each word. */
export const imageSearch = (search) => searchWords(search).map((word) => [HAS_WORD, word, word]);

// Captions are not stored, so every one that a photo could have is listed with what makes it.
const captions = once(() =>
  cross([null, ...Object.keys(TESTS)], [null, ...Object.keys(SIDES)], Object.keys(VIEWS)).map(
    ([test, testSide, view]) => ({
      key: JSON.stringify([test, testSide, view]),
      words: fold(captionOf({ test, testSide, view })).split(/[\s,-]+/),
    }),
  ),
);

/** The same for a photo or video in `table`, for which its visit's note and the starts of its caption's words count too. */
export const recordSearch = (search, table = "media") =>
  searchWords(search).map((word) => {
    const inText = `${HAS_WORD} OR ${VISIT_HAS_WORD}`;
    const keys = captions().flatMap(({ key, words }) => (words.some((one) => one.startsWith(word)) ? key : []));
    if (keys.length === 0) return [inText, word, word, word];
    const inCaption = `json_array(test, testSide, ${table}.view) IN (SELECT value FROM json_each(?))`;
    return [`${inText} OR ${inCaption}`, word, word, word, JSON.stringify(keys)];
  });

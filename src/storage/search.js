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

/** The same for a photo or video, for which the note of its visit counts too. */
export const recordSearch = (search) =>
  searchWords(search).map((word) => [`${HAS_WORD} OR ${VISIT_HAS_WORD}`, word, word, word]);

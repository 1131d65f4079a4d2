import deburr from "lodash/deburr";

// Upper case, because it also folds ß, the dotless i and the final sigma.
const fold = (text) => deburr(text.normalize("NFKD")).toUpperCase();

/** The folded copies of a row's text that searches run on. */
export const SEARCH_COLUMNS = {
  searchName: ({ name }) => fold(name),
  searchText: ({ name, label, note }) => fold([name, label, note].filter(Boolean).join("\n")),
};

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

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

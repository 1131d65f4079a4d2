import deburr from "lodash/deburr";

// Keyboards put these in place of the plain mark as one types.
export const TYPESET_MARKS = { "'": "‘’ʼ`", '"': "“”„", "-": "‐–—−" };
const MARK_PATTERNS = Object.entries(TYPESET_MARKS).map(([plain, marks]) => [new RegExp(`[${marks}]`, "g"), plain]);

const withPlainMarks = (text) => MARK_PATTERNS.reduce((plainer, swap) => plainer.replace(...swap), text);

/**
 * A text without its case and accents. Upper case, because it also folds ß, the dotless i and the final sigma. Stored
 * text is folded too, so a change here needs a migration.
 */
export const fold = (text) => withPlainMarks(deburr(text.normalize("NFKD"))).toUpperCase();

import escape from "lodash/escape";

// Pieces are joined only once, as a report holds megabytes of photos.
class Markup {
  constructor(pieces) {
    this.pieces = pieces;
  }

  toString() {
    return this.pieces.flat(Infinity).join("");
  }
}

/** Marks a string as markup. Never for anything that a user wrote. */
export const trusted = (text) => new Markup([text]);

function piecesOf(value) {
  if (value instanceof Markup) return value.pieces;
  if (Array.isArray(value)) return value.map(piecesOf);
  return value === false ? "" : escape(value);
}

/** A template tag in which every value is text unless it is itself markup. Lists are joined; null and false vanish. */
export const html = (parts, ...values) => new Markup(parts.map((part, index) => [part, piecesOf(values[index])]));

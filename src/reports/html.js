import escape from "lodash/escape";

class Markup {
  constructor(text) {
    this.text = text;
  }
}

/** Marks a string as markup. Never for anything that a user wrote. */
export const trusted = (text) => new Markup(text);

function markupOf(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(markupOf).join("");
  return value === false ? "" : escape(value);
}

/** A template tag in which every value is text unless it is itself markup. Lists are joined; null and false vanish. */
export const html = (parts, ...values) => trusted(parts.map((part, index) => part + markupOf(values[index])).join(""));

import { sum } from "d3-array";

const LINE_HEIGHT = 1.4;

// A report runs no script and cannot measure its text, so widths are estimated, in ems and on the wide side.
const WIDTHS = [
  [/[ .,:;'!|ijlI]/, 0.3],
  [/[frt()/-]/, 0.38],
  [/[mw]/, 0.88],
  [/[MW@%]/, 1.02],
  [/[a-z\d\u00DF-\u00FF]/, 0.59],
  [/[\u0020-\u052F]/, 0.78],
  [/[\u2E80-\uD7FF\uFF00-\uFFEF]/, 1.02],
];
const WIDEST = 1.4;
const widthOf = (character) => WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? WIDEST;

// A line may break after a space, and at any Chinese or Japanese character.
const WORDS = /\n|[\u2E80-\u9FFF]|[^ \n\u2E80-\u9FFF]+ ?| /g;

/** How many `lines` the text takes, up to `mostLines`, and the `length` of it that they hold. */
function wrap(text, ems, mostLines) {
  let [lines, used, length] = [1, 0, 0];
  for (const word of text.match(WORDS) ?? []) {
    const wordWidth = sum(word, widthOf);
    const pieces = wordWidth > ems ? [...word] : [word];
    for (const [index, piece] of pieces.entries()) {
      const width = piece === word ? wordWidth : widthOf(piece);
      if (piece === "\n" || (used > 0 && used + (index === 0 ? wordWidth : width) > ems)) {
        if (lines === mostLines) return { lines, length };
        [lines, used] = [lines + 1, 0];
      }
      if (piece !== "\n") used += width;
      length += piece.length;
    }
  }
  return { lines, length };
}

/**
 * Sets text in a box at the first of `sizes` that holds it. Failing that its lines are run together, and as a last
 * resort it is `shortened`. Gives `{ text, size, lines, height, shortened }`.
 */
export default function fitText(original, { width, height, sizes }) {
  const asTyped = original.replace(/\r\n?/g, "\n").replace(/[^\S\n]+/g, " ");
  const tries = [...sizes.map((size) => [asTyped, size]), [asTyped.replace(/ ?\n\s*/g, " ¶ "), sizes.at(-1)]];
  let fitted;
  for (const [text, size] of tries) {
    const { lines, length } = wrap(text, width / size, Math.max(1, Math.floor(height / (size * LINE_HEIGHT))));
    const shortened = length < text.length;
    fitted = { text: text.slice(0, length), size, lines, height: lines * size * LINE_HEIGHT, shortened };
    if (!shortened) return fitted;
  }
  return { ...fitted, text: `${[...fitted.text].slice(0, -4).join("")}…` };
}

import { max } from "d3-array";
import memoize from "lodash/memoize";
import path from "node:path";
import { projectRoot } from "../runExpo";

const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf";
// Yoga hands a width back in single precision.
const SLACK = 0.01;

const fontOf = memoize((family = "Inter_400Regular") => {
  const [name, weight] = family.split("_");
  const file = name === "Inter" ? `@expo-google-fonts/inter/${weight}/${family}.ttf` : ICONS;
  return globalThis.fontkit.openSync(path.join(projectRoot, "node_modules", file));
});

const emsOf = memoize(
  (words, family, tabular) =>
    fontOf(family).layout(words, tabular ? ["tnum"] : []).advanceWidth / fontOf(family).unitsPerEm,
  (...key) => key.join(),
);

const widthOf = (words, { fontFamily, fontSize = 14, fontVariant, letterSpacing = 0 }) =>
  emsOf(words, fontFamily, fontVariant?.includes("tabular-nums")) * fontSize + letterSpacing * words.length;

function lineHeightOf({ lineHeight, fontFamily, fontSize = 14 }) {
  const { ascent, descent, unitsPerEm } = fontOf(fontFamily);
  return lineHeight ?? (fontSize * (ascent - descent)) / unitsPerEm;
}

/** The pieces between which a line may break: words, or the letters of a word that is wider than the `room`. */
const piecesOf = (runs, room) =>
  runs.flatMap(({ words, style }) =>
    words
      .split(/(?<=[ \n-])/)
      .flatMap((word) => (widthOf(word.trimEnd(), style) > room + SLACK ? [...word] : word))
      .map((piece) => ({
        ink: widthOf(piece.trimEnd(), style),
        advance: widthOf(piece, style),
        endsLine: piece.endsWith("\n"),
      })),
  );

function linesOf(runs, room) {
  const lines = { count: 1, width: 0 };
  let used = 0;
  for (const { ink, advance, endsLine } of piecesOf(runs, room)) {
    const wraps = used > 0 && used + ink > room + SLACK;
    lines.width = Math.max(lines.width, used + ink);
    lines.count += wraps + endsLine;
    used = endsLine ? 0 : (wraps ? 0 : used) + advance;
  }
  return lines;
}

const knownLines = memoize(linesOf, (...key) => JSON.stringify(key));

/** The size of a view's words in `room` points, from the bundled fonts. As on both phones, wrapped words fill the room. */
export default function measureText({ runs, mostLines }, room, scale) {
  const toPixel = (points) => Math.ceil(points * scale) / scale;
  const { count, width } = knownLines(runs, room);
  const lineHeight = max(runs, ({ style }) => lineHeightOf(style)) ?? 0;
  return {
    width: Math.min(room, toPixel(width)),
    height: toPixel(lineHeight) * Math.min(count, mostLines || Infinity),
  };
}

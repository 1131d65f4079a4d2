import { BLACK, WHITE } from "./palette";

// A label is { width, height, plates, texts }, laid out from its own top left corner. Texts are centred on `x`.

// Widths of Inter Bold in ems, so that labels can be laid out where no text can be measured.
const NARROW = { ".": 0.3, "°": 0.46, " ": 0.26 };
const textWidth = (text, fontSize) => [...text].reduce((sum, char) => sum + (NARROW[char] ?? 0.66), 0) * fontSize;
const HALF_CAP_HEIGHT = 0.364;

const text = (content, x, height, fontSize, fill) => ({
  text: content,
  x,
  y: height / 2 + HALF_CAP_HEIGHT * fontSize,
  fontSize,
  fill,
});

function disc(size, stroke, strokeWidth) {
  const [edge, side] = [strokeWidth / 2, size - strokeWidth];
  return { x: edge, y: edge, width: side, height: side, rx: side / 2, fill: BLACK, stroke, strokeWidth };
}

/** A measurement's number alone, for a quiet measurement. */
export function numberLabel(number, color, scale, size = 21 * scale) {
  const texts = [text(String(number), size / 2, size, 12 * scale, WHITE)];
  return { role: "number", width: size, height: size, plates: [disc(size, color, 1.5 * scale)], texts };
}

/** The number disc over a chip with the value. Black text passes AA on every colour of the palette. */
export function badgeLabel(number, value, color, scale) {
  const { height, plates, texts } = numberLabel(number, color, scale, 24 * scale);
  const valueWidth = textWidth(value, 13 * scale);
  const valueStart = height + 4 * scale;
  const width = valueStart + valueWidth + 6 * scale;
  const chip = { x: height / 2, y: scale, width: width - height / 2, height: 22 * scale, rx: 6 * scale, fill: color };
  return {
    role: "badge",
    width,
    height,
    plates: [chip, ...plates],
    texts: [...texts, text(value, valueStart + valueWidth / 2, height, 13 * scale, BLACK)],
  };
}

/** A point's place in the order: light and square, so that it is not taken for a measurement's number. */
export function pointLabel(index, scale) {
  const [width, height] = [13 * scale, 15 * scale];
  const plates = [{ x: 0, y: 0, width, height, rx: 4 * scale, fill: WHITE, fillOpacity: 0.85 }];
  return {
    role: "point",
    width,
    height,
    plates,
    texts: [text(String(index + 1), width / 2, height, 12 * scale, BLACK)],
  };
}

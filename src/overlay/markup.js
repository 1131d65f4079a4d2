const kebab = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

export const attributes = (values) =>
  Object.entries(values)
    .map(([name, value]) => `${kebab(name)}="${value}"`)
    .join(" ");

function labelMarkup({ x, y, plates, texts }) {
  const parts = [
    ...plates.map((plate) => `<rect ${attributes(plate)}/>`),
    ...texts.map(({ text, ...rest }) => `<text ${attributes(rest)}>${text}</text>`),
  ];
  return `<g transform="translate(${x} ${y})" text-anchor="middle" font-weight="700">${parts.join("")}</g>`;
}

/** `overlayShapes` as the inside of an <svg>, for reports. Labels hold only numbers, never a user's text. */
export function overlayMarkup(shapes) {
  const paths = shapes.flatMap(({ strokes }) =>
    strokes.map(({ d, paint }) => `<path ${attributes({ d, ...paint })}/>`),
  );
  return [...paths, ...shapes.flatMap(({ labels }) => labels.map(labelMarkup))].join("");
}

import { drawFigure } from "./index";

/** Paints the figure over a whole canvas, and returns what `drawFigure` does. */
export async function paintFigure(canvas, options) {
  const figure = drawFigure({ ...options, width: canvas.width, height: canvas.height });
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(figure.svg)}`;
  await image.decode();
  canvas.getContext("2d").drawImage(image, 0, 0);
  return figure;
}

/** What `drawFigure` returns, with the `uri` of a JPEG. */
export async function photographFigure({ width = 1200, height = 1600, ...options } = {}) {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const figure = await paintFigure(canvas, options);
  return { ...figure, uri: canvas.toDataURL("image/jpeg", 0.92) };
}

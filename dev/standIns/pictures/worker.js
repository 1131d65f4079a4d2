/** The picture at most `longSide` long: as a `jpeg` if a `quality` is given, and else as RGBA `data`. */
async function shrink({ blob, longSide = Infinity, quality, background, turnDeg = 0, mirrored }) {
  const bitmap = await createImageBitmap(blob);
  const scale = Math.min(1, longSide / Math.max(bitmap.width, bitmap.height));
  const [across, down] = [bitmap.width, bitmap.height].map((side) => Math.max(1, Math.round(side * scale)));
  const [width, height] = turnDeg % 180 ? [down, across] : [across, down];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { alpha: !background, willReadFrequently: true });
  context.fillStyle = background ?? "transparent";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "medium";
  context.translate(width / 2, height / 2);
  context.scale(mirrored ? -1 : 1, 1);
  context.rotate((turnDeg * Math.PI) / 180);
  context.drawImage(bitmap, -across / 2, -down / 2, across, down);
  bitmap.close();
  return quality
    ? { width, height, jpeg: await canvas.convertToBlob({ type: "image/jpeg", quality }) }
    : { width, height, data: context.getImageData(0, 0, width, height).data };
}

self.onmessage = async ({ data }) => self.postMessage(await shrink(data).catch((error) => ({ error: String(error) })));

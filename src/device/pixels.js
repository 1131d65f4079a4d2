/**
 * Reads photo pixels through Skia, which phones, browsers and Node all run.
 * - `loadSkia()` gives the library's exports, and is called at each use so that nothing loads at start-up.
 * - `readPhoto(uri, longSide)` gives the file's bytes or `{ width, height, data }` in RGBA, at most `longSide` long.
 *   Skia decodes on the JavaScript thread, so a large photo is shrunk elsewhere first.
 */
export function createPixels({ loadSkia, readPhoto }) {
  /** `source` is a URI or `{ width, height, data }`. The caller must `close()` the photo. */
  async function open(source, { longSide } = {}) {
    const [skia, content] = await Promise.all([
      loadSkia(),
      typeof source === "string" ? readPhoto(source, longSide) : source,
    ]);
    const image = content.data ? imageFromPixels(skia, content) : imageFromFile(skia, content);

    /**
     * RGBA of the photo drawn through a row-major 3×3 `matrix`. Around the photo is black, and the `backdrop`:
     * rounded boxes `{ rect, rx, ry, color }` drawn through a matrix of their own.
     */
    const read = ({ width, height, matrix, backdrop }) =>
      withSurface(skia, width, height, (canvas) => {
        canvas.concat(matrix);
        if (backdrop) drawBackdrop(skia, canvas, backdrop);
        // The only draw call that uses mipmaps; without them, aliasing moves angles by degrees.
        canvas.drawImageOptions(image, 0, 0, skia.FilterMode.Linear, skia.MipmapMode.Nearest);
        return canvas.readPixels(0, 0, rgbaInfo(skia, width, height));
      });

    return {
      width: image.width(),
      height: image.height(),
      read,
      readRect: ({ x, y, width, height }) => read({ width, height, matrix: [1, 0, -x, 0, 1, -y, 0, 0, 1] }),
      close: () => image.dispose(),
    };
  }

  return { open };
}

/** A picture file's bytes as a JPEG's, with the `background` colour behind whatever is transparent. */
export const jpegOver = (skia, bytes, { background, quality }) =>
  using(imageFromFile(skia, bytes, background), (image) => image.encodeToBytes(skia.ImageFormat.JPEG, quality * 100));

const rgbaInfo = ({ ColorType, AlphaType }, width, height) => ({
  width,
  height,
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
});

function using(resource, work) {
  try {
    return work(resource);
  } finally {
    resource?.dispose();
  }
}

const withSurface = ({ Skia }, width, height, draw) =>
  using(Skia.Surface.Make(width, height), (surface) => {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color("black"));
    return draw(canvas, surface);
  });

function drawBackdrop({ Skia }, canvas, { matrix, boxes }) {
  canvas.save();
  canvas.concat(matrix);
  using(Skia.Paint(), (paint) => {
    for (const { color, ...box } of boxes) {
      paint.setColor(Skia.Color(color));
      canvas.drawRRect(box, paint);
    }
  });
  canvas.restore();
}

const imageFromPixels = (skia, { width, height, data }) =>
  using(skia.Skia.Data.fromBytes(data), (pixels) =>
    skia.Skia.Image.MakeImage(rgbaInfo(skia, width, height), pixels, width * 4),
  );

// Skia decodes lazily, and may do so again for every crop, so the photo is drawn once and kept as pixels.
const imageFromFile = (skia, bytes, background) =>
  using(skia.Skia.Data.fromBytes(bytes), (data) =>
    using(skia.Skia.Image.MakeImageFromEncoded(data), (encoded) => {
      if (!encoded) throw new Error("The photo could not be decoded.");
      return withSurface(skia, encoded.width(), encoded.height(), (canvas, surface) => {
        if (background) canvas.clear(skia.Skia.Color(background));
        canvas.drawImage(encoded, 0, 0);
        return surface.makeImageSnapshot();
      });
    }),
  );

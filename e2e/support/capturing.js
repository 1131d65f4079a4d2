import sharp from "sharp";

/** The camera screens, and what they stored. */
export function capturing(app) {
  const { page } = app;
  return {
    guide: page.getByTestId("guide"),
    viewfinder: page.getByTestId("viewfinder"),
    simulated: (key) => page.evaluate((name) => window.stanceline.simulation.getState()[name], key),

    /** Whole media records of a type, newest first. */
    stored: (type = "photo") =>
      page.evaluate(async (wanted) => {
        const { library, media } = window.stanceline.storage;
        const { items } = await library.page({ type: wanted, limit: 100 });
        return Promise.all(items.map(({ id }) => media.get(id)));
      }, type),

    /** A stored photo's decoded bytes, and its `[red, green, blue]` at a pixel. */
    async pixelsOf({ uri }) {
      const base64 = await page.evaluate((file) => window.stanceline.device.files.readBase64(file), uri);
      const { data, info } = await sharp(Buffer.from(base64, "base64")).raw().toBuffer({ resolveWithObject: true });
      const offsetOf = (x, y) => 3 * (Math.round(y) * info.width + Math.round(x));
      return { data, at: (x, y) => [...data.subarray(offsetOf(x, y), offsetOf(x, y) + 3)] };
    },
  };
}

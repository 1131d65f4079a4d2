/** Stores a photo `file` with its fields and measurements, without going through the screens. */
export const addMeasuredPhoto = (page, file, fields, measurements = []) =>
  page.evaluate(
    async ({ uri, fields, measurements }) => {
      const { storage } = window.stanceline;
      const photo = await storage.media.addPhoto({ uri }, fields);
      for (const one of measurements) await storage.measurements.save([{ ...one, mediaId: photo.id }]);
      return photo;
    },
    { uri: `data:${file.mimeType};base64,${file.buffer.toString("base64")}`, fields, measurements },
  );

/** A hand-placed measurement on places given in fractions. */
export const byHand = (places, fields) => ({
  kind: "angle",
  reference: null,
  points: places.map(({ x, y }) => ({ x, y, source: "manual" })),
  ...fields,
});

/** From the Library, fills Compare's slots with the photos that bear those labels. */
export async function openCompare(app, labels) {
  await app.tap("Compare");
  for (const [side, label] of Object.entries(labels)) {
    await app.tap(`Choose ${side} photo`);
    await app.tap(new RegExp(`^Photo, ${label},`));
  }
}

/** The cells of one column of the Match table: "left", "right" or "difference". */
export const matchColumn = (page, column) => page.getByTestId("match").getByTestId(column);

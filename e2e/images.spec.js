import sharp from "sharp";
import { addMeasuredPhoto, byHand } from "./support/comparing";
import { expect, test } from "./support/fixtures";
import { measuring, RIGHT_ANGLE } from "./support/measuring";
import {
  exportedPhoto,
  near,
  photoLibrary,
  pixelsOf,
  plainPhoto,
  savedImages,
  saveImage,
  sharedFile,
} from "./support/pictures";

const SAND = [200, 170, 120];
const LINE = [16, 185, 129];

async function openMeasure(app, file, fields) {
  await addMeasuredPhoto(app.page, file, { capturedAt: "2026-03-02T12:00:00Z", ...fields }, [byHand(RIGHT_ANGLE)]);
  await app.tap(/^Photo,/);
}

async function openViewer(app) {
  await app.tap("Back");
  await app.tap("Measurement images");
  await app.tap(/^Measurement image,/);
}

for (const [deviceScaleFactor, size] of [
  [3, { width: 450, height: 600 }],
  [1, { width: 3000, height: 2000 }],
]) {
  test.describe(`a ${size.width} × ${size.height} photo on a ${deviceScaleFactor}× screen`, () => {
    test.use({ deviceScaleFactor });

    test("is saved whole, about 2,000 px long, with its lines in place, whatever the zoom", async ({ app }) => {
      await openMeasure(app, await plainPhoto(SAND, size));
      await measuring(app).pinch({ x: 0.55, y: 0.4 }, 3);
      const { width, height, at } = await pixelsOf((await saveImage(app)).bytes);
      const photoHeight = (width * size.height) / size.width;

      expect(Math.abs(Math.max(width, height) - 2000)).toBeLessThan(100);
      expect([at(4, 4), at(width - 5, photoHeight - 20)].every(near(SAND))).toBe(true);
      expect(near([0, 0, 0])(at(4, photoHeight + 20))).toBe(true);
      expect([at(0.25 * width, 0.4 * photoHeight), at(0.6 * width, 0.6 * photoHeight)].every(near(LINE, 40))).toBe(
        true,
      );
    });
  });
}

test("the viewer shows, renames, shares, exports and deletes an image, which carries no metadata", async ({
  app,
  page,
}) => {
  const file = await plainPhoto(SAND);
  const exif = { IFD0: { Make: "Telltale" }, IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
  await openMeasure(app, { ...file, buffer: await sharp(file.buffer).withExif(exif).toBuffer() });
  const { bytes } = await saveImage(app);
  await openViewer(app);
  await expect(page.getByRole("group", { name: "Details" })).toContainText(/Angle · 2 Mar 2026.*90\.0°/);

  for (const [button, field, text] of [
    ["Rename", "Label", "../Zoë: knee?"],
    ["Add note", "Note", "<b>After warm-up</b>"],
  ]) {
    await app.tap("Label and note");
    await app.tap(button);
    await page.getByRole("textbox", { name: field }).fill(text);
    await app.tap("Save");
    await expect(app.text(text)).toBeVisible();
  }

  for (const file of [await sharedFile(app), await exportedPhoto(app)]) {
    expect([file.name, file.bytes.equals(bytes)]).toEqual(["Stanceline Zoë knee Angle 2026-03-02.jpg", true]);
  }
  expect((await sharp(bytes).metadata()).exif).toBeUndefined();

  await app.tap("Delete");
  await app
    .dialog(/^Delete/)
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(app.text("No records yet")).toBeVisible();
  expect(await savedImages(page)).toEqual([]);
});

test("full storage, a refused permission and unavailable sharing are each explained", async ({ app, page }) => {
  await openMeasure(app, await plainPhoto(SAND));
  await app.simulate({ storageFull: true });
  await app.tap("Save image");
  await expect(app.dialog("Could not save the image")).toContainText("Storage is full");
  await app.tap("OK");
  expect(await savedImages(page)).toEqual([]);

  await app.simulate({ storageFull: false, addPhotosPermission: "denied" });
  const { bytes } = await saveImage(app);
  await openViewer(app);
  await app.tap("Export to Photos");
  await expect(app.dialog("No permission to add photos")).toBeVisible();
  expect((await sharedFile(app)).bytes.equals(bytes)).toBe(true);
  expect(await photoLibrary(page)).toEqual([]);

  await app.simulate({ storageFull: true });
  await app.tap("Share");
  await expect(app.dialog("Could not share")).toContainText("Storage is full");
  await app.tap("OK");

  await app.simulate({ storageFull: false, sharingUnavailable: true });
  await app.tap("Share");
  await expect(app.dialog("Could not share")).toContainText("Sharing is not available on this device.");
});

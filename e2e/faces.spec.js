import { addMeasuredPhoto, byHand, openCompare } from "./support/comparing";
import { expect, test } from "./support/fixtures";
import { figurePhoto, measuring, RIGHT_ANGLE } from "./support/measuring";
import { exportedPhoto, near, pixelsOf, savedImages, saveImage, sharedFile } from "./support/pictures";

const isCover = near([99, 99, 102], 4);
const coverSwitch = (page) => page.getByRole("switch", { name: "Cover faces" });

/** How many pixels around a figure's eyes, nose and mouth still differ from the cover, with its photo at `box`. */
function facePixels({ count }, { points }, box) {
  const [left, right] = [points.right_eye_outer.x, points.left_eye_outer.x].map((x) => box.x + x * box.width);
  const [top, bottom] = [points.left_eye.y - 0.01, points.mouth_left.y + 0.01].map((y) => y * box.height);
  return count((pixel) => !isCover(pixel), { x: left, y: top, width: right - left, height: bottom - top });
}

test("a found face is gone from the shared image, and stays in the saved one", async ({ app, page }) => {
  await app.simulate({ detector: "fixed" });
  const figure = await figurePhoto({ view: "front" });
  await addMeasuredPhoto(page, figure.file, {}, [byHand(RIGHT_ANGLE)]);
  await app.tap(/^Photo,/);
  const saved = await saveImage(app);
  for (const button of ["Back", "Measurement images", /^Measurement image,/]) await app.tap(button);

  await coverSwitch(page).click();
  await expect(page.getByTestId("cover")).toHaveCount(1);
  await app.tap("Back");
  await expect(coverSwitch(page)).not.toBeChecked();

  await coverSwitch(page).click();
  await app.tap("Done");
  await expect(coverSwitch(page)).toBeChecked();
  const shared = await pixelsOf((await sharedFile(app)).bytes);
  const box = { x: 0, width: shared.width, height: (shared.width * 4) / 3 };
  expect(facePixels(await pixelsOf(saved.bytes), figure, box)).toBeGreaterThan(2000);
  expect(facePixels(shared, figure, box)).toBe(0);
  expect((await savedImages(page))[0].bytes.equals(saved.bytes)).toBe(true);
});

test("where no face is found, a cover is placed, moved and sized by hand", async ({ app, page }) => {
  await app.simulate({ detector: "empty" });
  const figure = await figurePhoto({ view: "front" });
  const { nose } = figure.points;
  for (const label of ["Before", "After"]) await addMeasuredPhoto(page, figure.file, { label });
  await openCompare(app, { left: "Before", right: "After" });
  await app.tap("Export");
  await coverSwitch(page).click();

  const stage = measuring(app);
  await expect(app.text("No face found. Tap a face to cover it.")).toBeVisible();
  await stage.tapAt(nose);
  await app.tap("Done");
  await expect(app.dialog("No cover on 1 photo")).toBeVisible();
  await app.tap("Place a cover");
  await expect(app.text("Photo 2 of 2")).toBeVisible();

  const elsewhere = { x: nose.x, y: nose.y + 0.3 };
  await stage.tapAt(elsewhere);
  await app.tap("Larger");
  await stage.drag(elsewhere, 0, -0.3 * (await stage.box()).height);
  await app.tap("Done");
  await expect(coverSwitch(page)).toBeChecked();

  for (const button of ["Back", "Export", "Photos only"]) await app.tap(button);
  const exported = await pixelsOf((await exportedPhoto(app)).bytes);
  const size = { width: (exported.height * 3) / 4, height: exported.height };
  for (const x of [0, exported.width - size.width]) expect(facePixels(exported, figure, { x, ...size })).toBe(0);
  expect(isCover(exported.at(exported.width - size.width / 2, elsewhere.y * size.height))).toBe(false);
});

test("without a touch, a cover is added, moved onto the face and removed", async ({ app, page }) => {
  await app.simulate({ detector: "empty" });
  const figure = await figurePhoto({ view: "front", x: 0.35 });
  await addMeasuredPhoto(page, figure.file, {}, [byHand(RIGHT_ANGLE)]);
  await app.tap(/^Photo,/);
  await saveImage(app);
  for (const button of ["Back", "Measurement images", /^Measurement image,/]) await app.tap(button);
  await coverSwitch(page).click();

  for (const name of ["Add a cover", "Add a cover", /^Cover 1/, "Remove"]) await app.button(name).press("Enter");
  const keys = ["Shift+ArrowLeft", "ArrowLeft", ...Array(4).fill("ArrowDown")];
  for (const key of keys) await app.button(/^Cover 1/).press(key);
  await expect(page.getByTestId("cover")).toHaveCount(1);
  await app.button("Done").press("Enter");
  const exported = await pixelsOf((await exportedPhoto(app)).bytes);
  expect(facePixels(exported, figure, { x: 0, width: exported.width, height: (exported.width * 4) / 3 })).toBe(0);
});

test("a cover that is removed without Done stays on a comparison that was approved", async ({ app, page }) => {
  await app.simulate({ detector: "failing" });
  const figure = await figurePhoto({ view: "front" });
  for (const label of ["Before", "After", "Third"]) await addMeasuredPhoto(page, figure.file, { label });
  await openCompare(app, { left: "Before", right: "After" });
  await app.tap("Export");
  await coverSwitch(page).click();
  await expect(page.getByText(/^Detection could not run/)).toBeVisible();
  await app.simulate({ detector: "fixed" });
  for (const button of ["Try again", "Done", "Try again", "Done"]) await app.tap(button);
  await expect(coverSwitch(page)).toBeChecked();

  for (const button of ["Back", "Change right photo", /^Photo, Third/, "Export"]) await app.tap(button);
  await expect(app.text("No cover on 1 of the 2 photos.")).toBeVisible();
  await coverSwitch(page).click();
  for (const button of ["Remove", "Back", "Back", "Change right photo", /^Photo, After/, "Export", "Photos only"])
    await app.tap(button);
  await expect(coverSwitch(page)).toBeChecked();
  const shared = await pixelsOf((await sharedFile(app)).bytes);
  expect(facePixels(shared, figure, { x: 0, width: (shared.height * 3) / 4, height: shared.height })).toBe(0);

  for (const button of ["Back", "Overlay", "Export", "Photos only"]) await app.tap(button);
  const overlaid = await pixelsOf((await sharedFile(app)).bytes);
  expect(facePixels(overlaid, figure, { x: 0, width: overlaid.width, height: overlaid.height })).toBe(0);
});

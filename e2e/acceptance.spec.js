import { addMeasuredPhoto, byHand, matchColumn, openCompare } from "./support/comparing";
import { expect, test } from "./support/fixtures";
import { figurePhoto, measuring, RIGHT_ANGLE } from "./support/measuring";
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
import { csvRows, printed } from "./support/reports";

test("1. a fresh install shows the empty Library and asks for no sign-in", async ({ app, page }) => {
  await expect(app.text("No records yet")).toBeVisible();
  await expect(page.getByText(/sign in|log in|password/i)).toHaveCount(0);
});

test("2. three taps at a right angle on a photo just taken read 90.0° ±0.5", async ({ app }) => {
  const { tapAt, readings } = measuring(app);
  await app.tap("Capture");
  await app.tap("Take photo");
  await app.tap("Angle");
  await tapAt(...RIGHT_ANGLE);
  expect(Math.abs(parseFloat(await readings.textContent()) - 90)).toBeLessThanOrEqual(0.5);
});

test("3. Consecutive lists two angles for four points, and can be saved only after the fourth", async ({ app }) => {
  const measure = measuring(app);
  await measure.openFigure();
  await app.tap("Consecutive");
  await measure.tapAt(...RIGHT_ANGLE);
  await expect(measure.readings).toHaveCount(1);
  await expect(app.button("Save measurement")).toBeDisabled();
  await measure.tapAt({ x: 0.9, y: 0.75 });
  await expect(measure.readings).toHaveText(["90.0°", "135.0°"]);
  await expect(app.button("Save measurement")).toBeEnabled();
});

test("4. the guide is green at 2° and amber at 5°, and reads the same", async ({ app, page }) => {
  const guide = page.getByTestId("guide");
  await app.tap("Capture");
  await app.simulate({ rollDeg: 2 });
  await expect(guide).toContainText("+2.0°");
  await expect(guide).toHaveCSS("background-color", "rgb(52, 199, 89)");
  await app.simulate({ rollDeg: 5 });
  await expect(guide).toContainText("+5.0°");
  await expect(guide).toHaveCSS("background-color", "rgb(255, 149, 0)");
});

test("5. a measurement image stays as it is when its source is edited", async ({ app, page }) => {
  const stage = measuring(app);
  await stage.importPhoto((await figurePhoto()).file);
  await stage.measureAngle();
  const saved = await saveImage(app);

  await stage.drag(RIGHT_ANGLE[2], 0, -80);
  await stage.save();
  await expect.poll(async () => (await stage.stored())[0].angles[0]).toBeLessThan(80);

  await app.reload();
  const [kept] = await savedImages(page);
  expect(kept.bytes.equals(saved.bytes)).toBe(true);
  expect(kept.snapshot).toEqual(saved.snapshot);
  expect(kept.snapshot.angles[0]).toBeCloseTo(90, 0);
});

test("6. Save image puts nothing in the photo library", async ({ app, page }) => {
  const stage = measuring(app);
  await stage.importPhoto((await figurePhoto()).file);
  await stage.measureAngle();
  const saved = await saveImage(app);
  expect(await photoLibrary(page)).toEqual([]);

  for (const button of ["Back", "Measurement images", /^Measurement image,/]) await app.tap(button);
  expect((await exportedPhoto(app)).bytes.equals(saved.bytes)).toBe(true);
  expect(await photoLibrary(page)).toHaveLength(1);
});

const PLAIN_COLORS = { Before: [200, 60, 60], After: [60, 60, 200] };

/** Compare, on two plain square photos with angles of 90° and 45°. */
async function compareTwoAngles(app) {
  await app.simulate({ detector: "empty" });
  const [first, vertex, last] = RIGHT_ANGLE;
  for (const [label, end] of Object.entries({ Before: last, After: { x: vertex.x + 0.3, y: vertex.y - 0.3 } })) {
    const file = await plainPhoto(PLAIN_COLORS[label], { width: 1000, height: 1000 });
    await addMeasuredPhoto(app.page, file, { label }, [byHand([first, vertex, end])]);
  }
  await openCompare(app, { left: "Before", right: "After" });
}

test("7. Match gives right minus left, and each pane zooms alone", async ({ app, page }) => {
  await compareTwoAngles(app);
  await app.tap("Match");
  for (const [column, value] of Object.entries({ left: "90.0°", right: "45.0°", difference: "-45.0°" })) {
    await expect(matchColumn(page, column)).toHaveText([value]);
  }

  const [left, right] = [0, 1].map((pane) => measuring(app, pane));
  const before = { left: await left.box(), right: await right.box(), pixels: await right.photo.screenshot() };
  await left.pinch({ x: 0.5, y: 0.5 }, 3);
  expect((await left.box()).width).toBeGreaterThan(2 * before.left.width);
  expect(await right.box()).toEqual(before.right);
  expect((await right.photo.screenshot()).equals(before.pixels)).toBe(true);
});

test("8. Photos only exports no text and no angle table", async ({ app }) => {
  await compareTwoAngles(app);
  await app.tap("Export");
  const detailed = await pixelsOf((await exportedPhoto(app)).bytes);
  await app.tap("Photos only");
  const { width, height, count } = await pixelsOf((await exportedPhoto(app)).bytes);

  expect(detailed.count(near([255, 255, 255]))).toBeGreaterThan(1000);
  expect(width / height).toBeCloseTo(2, 1);
  const half = width / 2 - 24;
  expect(count(near(PLAIN_COLORS.Before), { width: half })).toBe(half * height);
  expect(count(near(PLAIN_COLORS.After), { x: width - half })).toBe(half * height);
});

test("9. a CSV of two measurements has a header and rows for both, and reaches the share sheet", async ({ app }) => {
  const stage = measuring(app);
  await stage.importPhoto((await figurePhoto()).file);
  await stage.measureAngle();
  const [tapped] = await stage.stored();
  const straight = [0.2, 0.5, 0.8].map((y) => ({ x: 0.5, y }));
  await addMeasuredPhoto(app.page, await plainPhoto(PLAIN_COLORS.After), { label: "After" }, [byHand(straight)]);

  for (const button of ["Back", "Export", "Select all", "CSV"]) await app.tap(button);
  const { name, bytes } = await sharedFile(app, "Share CSV");
  expect(name).toMatch(/^Stanceline .*\.csv$/);
  expect(bytes.toString().split("\r\n")[0]).toBe(
    "\uFEFFrecord_id,label,captured_at,kind,reference,point_index,x,y,angle_index,angle_deg",
  );
  const rows = csvRows(bytes);
  expect(rows.map((row) => row.point_index).join("")).toBe("123123");
  expect(rows[1]).toMatchObject({ label: "After", angle_deg: "180.0" });
  expect(rows[4]).toMatchObject({ record_id: tapped.id, angle_deg: tapped.angles[0].toFixed(1) });
});

test("10. with the camera denied, Capture explains, offers Open Settings and still imports", async ({ app, page }) => {
  await app.simulate({ cameraPermission: "denied" });
  await app.tap("Capture");
  await expect(page.getByText("needs your permission to use the camera")).toBeVisible();
  await expect(app.button("Open Settings")).toBeVisible();
  await app.importFile((await figurePhoto()).file);
  await expect(measuring(app).photo).toBeVisible();
});

test("11. on a photo of nobody, Detect pose says so and points can still be placed", async ({ app }) => {
  const measure = measuring(app);
  await measure.openFigure({ person: false });
  await app.tap("Detect pose");
  await expect(app.text("No pose found — place points manually")).toBeVisible();
  await measure.tapAt(...RIGHT_ANGLE);
  await expect(measure.readings).toHaveText("90.0°");
});

test("12. capture, measure, save and export all work offline", async ({ app, page, context }) => {
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  for (const button of ["Capture", "Take photo"]) await app.tap(button);
  await measuring(app).measureAngle();
  const { snapshot } = await saveImage(app);
  for (const button of ["Back", "Export", "Select all", "Preview PDF"]) await app.tap(button);
  const report = await printed(page, (await sharedFile(app, "Share PDF")).bytes);
  for (const button of ["Back", "CSV"]) await app.tap(button);
  const rows = csvRows((await sharedFile(app, "Share CSV")).bytes);

  const angle = snapshot.angles[0].toFixed(1);
  expect([report.pageCount, report.pictures.length, rows[1].angle_deg]).toEqual([1, 1, angle]);
  expect(report.texts[0]).toContain(`${angle}°`);
});

import { readFileSync } from "node:fs";
import addPerson from "./support/addPerson";
import { addMeasuredPhoto, byHand, matchColumn, openCompare } from "./support/comparing";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { DETECTING, figurePhoto, measuring, RIGHT_ANGLE } from "./support/measuring";
import { bytesAt, near, pixelsOf, plainPhoto, saveImage, sharedFile } from "./support/pictures";

const RED = [200, 60, 60];
const BLUE = [60, 60, 200];
const SLOTS = { left: "Before", right: "After" };
const BEFORE = { label: "Before", capturedAt: "2026-03-02T12:00:00Z" };
const AFTER = { label: "After", capturedAt: "2026-04-15T12:00:00Z" };

async function addPlainPhotos({ page }, before = [], after = []) {
  await addMeasuredPhoto(page, await plainPhoto(RED), BEFORE, before);
  await addMeasuredPhoto(page, await plainPhoto(BLUE), AFTER, after);
}

const badges = (page, side) => page.getByTestId(`${side}-pane`).getByTestId("label-badge");

test.beforeEach(({ app }) => app.simulate({ detector: "empty" }));

test("Match pairs by body part, lights a pair on both photos, and follows a change and a swap", async ({
  app,
  page,
}) => {
  const [knee, elbow] = [
    ["hip", "knee", "ankle"],
    ["shoulder", "elbow", "wrist"],
  ];
  for (const [fields, pose, parts] of [
    [BEFORE, { kneeFlexion: 10, elbowFlexion: 20 }, [knee, elbow]],
    [AFTER, { kneeFlexion: 25, elbowFlexion: 21 }, [elbow, knee]],
  ]) {
    const { file, points } = await figurePhoto({ view: "right", pose });
    const measurements = parts.map((joints) => byHand(joints.map((joint) => points[`right_${joint}`])));
    await addMeasuredPhoto(page, file, fields, measurements);
  }
  await openCompare(app, SLOTS);
  await expect(app.text("6 weeks 2 days later")).toBeVisible();
  await expect(app.button("Change left photo")).toContainText("2 Mar 2026");

  await app.tap("Match");
  await expect(matchColumn(page, "difference")).toHaveText(["-15.0°", "-1.0°"]);
  await expect(page.getByTestId("match").getByTestId("verdict")).toHaveText([
    /Changed$/,
    "Too small to tell from these photos",
  ]);
  await expect(page.getByTestId("heading")).toContainText(["2 Mar 2026", "15 Apr 2026", "Difference"]);
  await app.tap(/^2\. Angle/);
  await expect(badges(page, "left")).toHaveText([/160\.0°/]);
  await expect(badges(page, "right")).toHaveText([/159\.0°/]);

  await app.tap("Change pair 1");
  await app.tap("Angle: 159.0°");
  await expect(matchColumn(page, "difference")).toHaveText(["-11.0°", "–"]);
  await expect(page.getByText("different parts of the body")).toBeVisible();

  await app.tap("Swap");
  await expect(app.text("6 weeks 2 days earlier")).toBeVisible();
  await expect(matchColumn(page, "difference")).toHaveText(["+11.0°", "–"]);

  await app.tap("Change pair 1");
  await app.tap("Do not pair");
  await expect(matchColumn(page, "difference")).toHaveText(["–", "+15.0°"]);
});

test("tilts against different references do not match, and a tapped line shows its values", async ({ app, page }) => {
  const tilt = (reference) => [byHand(RIGHT_ANGLE, { kind: "tilt", reference })];
  await addPlainPhotos(
    app,
    [...tilt("horizontal"), byHand(RIGHT_ANGLE.map(({ x, y }) => ({ x: 1 - x, y: y + 0.3 })))],
    tilt("vertical"),
  );
  await openCompare(app, SLOTS);
  await app.tap("Match");
  await expect(app.text("No matching measurements")).toBeVisible();

  await expect(badges(page, "left")).toHaveCount(3);
  await measuring(app).tapAt({ x: 0.4, y: 0.9 });
  await expect(badges(page, "left")).toHaveText([/90\.0°/]);
});

test("with nothing to match, a photo is measured from Compare and its pair is there on return", async ({
  app,
  page,
}) => {
  await addPlainPhotos(app, [byHand(RIGHT_ANGLE)]);
  await openCompare(app, SLOTS);
  for (const button of ["Match", "Measure right photo"]) await app.tap(button);
  await expect(app.button("Save measurement")).toBeVisible();
  await measuring(app).tapAt(...RIGHT_ANGLE);
  await measuring(app).save();
  await app.tap("Back");
  await expect(matchColumn(page, "difference")).toHaveText([/^[+-]?0\.\d°/]);
});

test("a measurement image compares after its source has gone, and is clean in Photos only", async ({ app, page }) => {
  await addPlainPhotos(app, [byHand(RIGHT_ANGLE)], [byHand(RIGHT_ANGLE)]);
  await app.tap(/^Photo, Before/);
  const { sourceMediaId } = await saveImage(app);
  await app.tap("Back");
  await page.evaluate((id) => window.stanceline.storage.media.remove(id), sourceMediaId);

  await openCompare(app, { right: "After" });
  await app.tap("Choose left photo");
  await app.tap("Measurement images");
  await app.tap(/^Measurement image, Before/);
  await app.tap("Match");
  await expect(matchColumn(page, "difference")).toHaveText(["0.0°"]);
  await expect(app.text("6 weeks 2 days later")).toBeVisible();

  await app.tap("Export");
  await app.tap("Photos only");
  const { count, width } = await pixelsOf((await sharedFile(app)).bytes);
  expect(count((pixel) => !near(RED)(pixel), { width: width / 2 - 24 })).toBe(0);
});

test("the preview is the shared file, and can keep a pane's zoom", async ({ app, page }) => {
  await addPlainPhotos(app);
  await openCompare(app, SLOTS);
  await measuring(app, 0).pinch({ x: 0.5, y: 0.5 }, 3);
  await app.tap("Export");
  await app.tap("Photos only");
  const whole = await sharedFile(app);
  const shown = await page.getByRole("img", { name: "Comparison image" }).locator("img").getAttribute("src");
  expect(whole.name).toBe("Stanceline comparison 2026-03-02 to 2026-04-15.jpg");
  expect(whole.bytes.equals(await bytesAt(page, shown))).toBe(true);

  await app.tap("As zoomed");
  const redShare = ({ count, width }) => count(near(RED), { height: 1 }) / width;
  expect(redShare(await pixelsOf(whole.bytes))).toBeCloseTo(0.5, 1);
  expect(redShare(await pixelsOf((await sharedFile(app)).bytes))).toBeLessThan(0.4);
});

test("the overlay fades and wipes, and is exported as it is set", async ({ app, page }) => {
  await addPlainPhotos(app);
  await openCompare(app, SLOTS);
  await app.tap("Overlay");
  await expect(page.getByText("lined up by their edges")).toBeVisible();

  async function exportedColors() {
    await app.tap("Export");
    await app.tap("Photos only");
    const { at, width } = await pixelsOf((await sharedFile(app)).bytes);
    await app.tap("Back");
    return [0.6, 0.9].map((x) => at(x * width, 500));
  }
  expect((await exportedColors()).every(near([130, 60, 130], 8))).toBe(true);

  await app.tap("Wipe");
  const { x, y, width, height } = await page.getByRole("slider", { name: "Wipe position" }).boundingBox();
  await measuring(app).stroke((t) => [{ x: x + width * (0.5 + t / 4), y: y + height / 2 }]);
  const [beforeEdge, afterEdge] = await exportedColors();
  expect([near(RED)(beforeEdge), near(BLUE)(afterEdge)]).toEqual([true, true]);
});

test("the overlay puts one body on the other, and can be resized by keys", async ({ app, page }) => {
  const figures = [await figurePhoto({ view: "front" }), await figurePhoto({ view: "front", x: 0.38, scale: 0.75 })];
  const poses = {};
  for (const [index, fields] of [BEFORE, AFTER].entries()) {
    poses[(await addMeasuredPhoto(page, figures[index].file, fields)).uri] = figures[index].landmarks;
  }
  await page.evaluate((known) => {
    window.stanceline.device.pose.detectPose = async (uri) => known[uri];
  }, poses);
  await openCompare(app, SLOTS);
  await app.tap("Overlay");
  await expect(app.text("Moved and sized to fit, never rotated.")).toBeVisible(DETECTING);

  const leftNose = await measuring(app).onPage(figures[0].points.nose);
  const right = await page.getByTestId("aligned-photo").boundingBox();
  const { x, y } = figures[1].points.nose;
  expect(Math.hypot(right.x + x * right.width - leftNose.x, right.y + y * right.height - leftNose.y)).toBeLessThan(1);

  const growth = async () => (await page.getByTestId("aligned-photo").boundingBox()).height / right.height;
  for (let step = 0; step < 5; step++)
    await page.getByRole("slider", { name: "Size of the right photo" }).press("ArrowRight");
  await expect.poll(growth).toBeCloseTo(1.05, 2);
  await app.tap("Reset size");
  await expect.poll(growth).toBeCloseTo(1, 2);
});

test("a real squat keeps its size over a standing photo from the same camera", async ({ app, page }) => {
  needsSharedData();
  for (const [name, fields] of [
    ["standing.jpg", BEFORE],
    ["squat.jpg", AFTER],
  ]) {
    await addMeasuredPhoto(page, { mimeType: "image/jpeg", buffer: readFileSync(sharedData("people", name)) }, fields);
  }
  await app.simulate({ detector: "real" });
  await openCompare(app, SLOTS);
  await app.tap("Overlay");
  await expect(app.text("Moved and sized to fit, never rotated.")).toBeVisible(DETECTING);
  const scale = async () =>
    (await page.getByTestId("aligned-photo").boundingBox()).height / (await measuring(app).box()).height;
  await expect.poll(async () => Math.abs((await scale()) - 1)).toBeLessThan(0.03);
});

test("a failed detection is named until it works, and Do not pair holds for these two photos only", async ({
  app,
  page,
}) => {
  await addPlainPhotos(app, [byHand(RIGHT_ANGLE)], [byHand(RIGHT_ANGLE)]);
  await addMeasuredPhoto(page, await plainPhoto(BLUE), { label: "Third" }, [byHand(RIGHT_ANGLE)]);
  await app.simulate({ detector: "failing" });
  await openCompare(app, SLOTS);
  const cause = page.getByText(/^Detection could not run/);
  for (const mode of ["Overlay", "Match"]) {
    await app.tap(mode);
    await expect(cause).toBeVisible();
  }
  await app.simulate({ detector: "empty" });
  await app.tap("Try again");
  await expect(cause).toBeHidden();

  for (const button of ["Change pair 1", "Do not pair"]) await app.tap(button);
  await expect(matchColumn(page, "difference")).toHaveText(["–"]);
  for (const button of ["Change right photo", /^Photo, Third/]) await app.tap(button);
  await expect(matchColumn(page, "difference")).toHaveText(["0.0°"]);
});

test("a change opens Compare on its measurement alone, with its verdict and its person", async ({ app, page }) => {
  const visit = (date, shoulderLevel) => ({ date, views: ["front", "back"], pose: { shoulderLevel } });
  await addPerson(page, { name: "Ada", visits: [visit("2026-10-01", 12), visit("2026-11-05", 0)] });
  for (const button of ["People", /^Ada/]) await app.tap(button);
  const row = app.button(/^Shoulder level, since/);
  const said = await row.getByTestId("change").textContent();
  await row.getByTestId("values").click();

  await expect(page.getByTestId("match").getByTestId("change")).toHaveText([said]);
  for (const side of ["left", "right"]) {
    await expect(badges(page, side)).toHaveCount(1);
    await expect(page.getByTestId(`${side}-slot`)).toContainText("Front");
  }
  await expect(page.getByRole("heading", { name: "Ada" })).toBeVisible();
  await app.tap(/^Show all/);
  await expect(page.getByTestId("match").filter({ hasText: "Head tilt" })).toHaveCount(1);
});

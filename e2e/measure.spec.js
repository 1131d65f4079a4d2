import { covers, overlaps } from "../src/overlay/placement";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { measuring, RIGHT_ANGLE } from "./support/measuring";

const [, CORNER] = RIGHT_ANGLE;
const near = ({ x, y }, digits = 2) => ({ x: expect.closeTo(x, digits), y: expect.closeTo(y, digits) });

test("a real photo: detect, pick a leg, drag under the loupe, save, reload, and find the same angle", async ({
  app,
  page,
}) => {
  needsSharedData();
  const measure = measuring(app);
  await measure.importPhoto(sharedData("people/standing.jpg"));
  await measure.detectPose();
  await app.tap("Landmark list");
  for (const name of ["Left hip", "Left knee", "Left ankle"]) await app.tap(name);
  await expect(measure.readings).toHaveText(/^1[67]\d\.\d°$/);

  await measure.drag(await measure.placeOf("Point 2, Left knee"), 20, 0, {
    async beforeLifting() {
      await expect(page.getByTestId("loupe")).toHaveCSS("opacity", "1");
      await expect(measure.readings).toHaveText(/^1[2-5]\d\.\d°$/);
    },
  });
  await measure.save();
  const angle = await measure.readings.textContent();
  await app.reload();
  await measure.reopen();
  await expect(measure.readings).toHaveText(angle);
  const [{ points }] = await measure.stored();
  expect(points.map(({ source }) => source)).toEqual(["pose", "manual", "pose"]);
});

test.describe("on a small phone", () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test("the photo opens whole and large, holds still, and keeps its footer with the panel hidden", async ({
    app,
    page,
  }) => {
    const measure = measuring(app);
    await measure.openFigure();
    const box = await measure.box();
    expect(box.height).toBeGreaterThan(370);
    expect(box.width / box.height).toBeCloseTo(0.75, 3);
    expect(box.y + box.height).toBeLessThan((await app.button("Angle").boundingBox()).y - 10);

    await app.tap("Tilt");
    await measure.tapAt(...RIGHT_ANGLE);
    await expect(measure.readings).toHaveText(["0.0°", "+90.0°"]);
    await app.tap("Horizontal");
    await expect(measure.readings).toHaveText(["+90.0°", "0.0°"]);
    await measure.save();
    expect(await measure.box()).toEqual(box);

    const labels = await page
      .getByTestId(/^label-/)
      .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
    const corners = labels.flatMap(({ left, top, right, bottom }) => [
      { x: left, y: top },
      { x: right, y: bottom },
    ]);
    expect(labels).toHaveLength(5);
    expect(corners.filter((corner) => !covers(box, corner))).toEqual([]);
    expect(labels.filter((a) => labels.some((b) => a !== b && overlaps(a, b)))).toEqual([]);

    await app.tap("Hide panel");
    await expect(page.getByText(/not a diagnosis/)).toBeInViewport({ ratio: 1 });
  });
});

test.describe("at 320 points", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("every kind, Stickers, Redo and the person's name are in view", async ({ app, page }) => {
    const measure = measuring(app);
    await measure.openFigure();
    await measure.measureAngle();
    await page.evaluate(async () => {
      const { people, media, measurements } = window.stanceline.storage;
      const [{ photo }] = await measurements.withPhotos();
      await media.update(photo.id, { personId: (await people.add({ name: "Ada Obi" })).id });
    });
    await measure.drag(CORNER, 20, 0);
    await app.tap("Undo");
    const stickers = page.getByRole("switch", { name: "Stickers" });
    for (const part of [app.button("Named measurement"), app.button("Redo"), app.text("Ada Obi"), stickers]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
  });
});

test("pinch, pan, double tap and wheel zoom; a tap lands under the finger and dots keep their size", async ({
  app,
  page,
}) => {
  const measure = measuring(app);
  await measure.openFigure();
  const fit = await measure.box();
  const zoom = async () => (await measure.box()).width / fit.width;
  const centre = { x: 0.5, y: 0.5 };
  const dot = page.getByTestId("overlay").locator("path").last();

  await measure.doubleTap(centre);
  await expect.poll(zoom).toBeCloseTo(3);
  await expect(app.text("No points yet")).toBeVisible();
  await expect(app.button("Undo")).toBeDisabled();

  await measure.tapAt(centre);
  await measure.pinch(centre, 4, {
    async beforeLifting() {
      await expect.poll(zoom).toBeCloseTo(12, 1);
      expect(await dot.evaluate((path) => path.getBBox().width)).toBeCloseTo(8, 1);
    },
  });
  const zoomed = await measure.box();
  await measure.drag({ x: 0.48, y: 0.51 }, 40, -30);
  await expect.poll(measure.box).toMatchObject(near({ x: zoomed.x + 40, y: zoomed.y - 30 }, 0));
  expect(await measure.placeOf("Point 1")).toEqual(near(centre, 3));

  const rest = [
    { x: 0.5, y: 0.52 },
    { x: 0.47, y: 0.52 },
  ];
  await measure.tapAt(...rest);
  await measure.save();
  expect((await measure.stored())[0].points).toMatchObject([centre, ...rest].map((place) => near(place, 3)));

  await measure.doubleTap({ x: 0.48, y: 0.49 });
  await expect.poll(zoom).toBeCloseTo(1);
  await page.mouse.move(fit.x + 100, fit.y + 100);
  await page.mouse.wheel(0, -1000);
  await expect.poll(zoom).toBeGreaterThan(10);
});

test("a point grabbed off centre does not jump, with a finger or a mouse, and each step can be undone", async ({
  app,
  page,
}) => {
  const measure = measuring(app);
  await measure.openFigure();
  const { width } = await measure.box();
  await measure.tapAt(...RIGHT_ANGLE);
  await measure.drag({ x: CORNER.x + 15 / width, y: CORNER.y }, 0.1 * width, 0);
  await expect.poll(() => measure.placeOf("Point 2")).toEqual(near({ x: 0.35, y: 0.6 }));

  const { x, y } = await measure.onPage({ x: 0.35, y: 0.6 });
  await page.mouse.move(x, y + 12);
  await page.mouse.down();
  await page.mouse.move(x + 0.1 * width, y + 12, { steps: 4 });
  await page.mouse.up();
  await expect.poll(() => measure.placeOf("Point 2")).toEqual(near({ x: 0.45, y: 0.6 }));
  await expect(page.getByTestId("loupe")).toHaveCSS("opacity", "0");

  await app.tap("Undo");
  await app.tap("Undo");
  await expect(measure.readings).toHaveText("90.0°");
  await app.tap("Undo");
  await expect(app.text("2 points placed")).toBeVisible();
  await app.tap("Redo");
  await expect(measure.readings).toHaveText("90.0°");
});

test("overlapping points block saving until one is nudged clear, a pixel at a time", async ({ app, page }) => {
  const measure = measuring(app);
  const figure = await measure.openFigure();
  await measure.tapAt(RIGHT_ANGLE[0], CORNER, RIGHT_ANGLE[0]);
  await expect(app.text("Points overlap")).toBeVisible();
  await expect(app.button("Save measurement")).toBeDisabled();

  await app.button("Point 3").press("Enter");
  for (let tap = 0; tap < 3; tap += 1) await app.tap("Move right");
  await expect(page.getByTestId("announcement")).toHaveText(/^Angle, 0\.3° ±/);
  await measure.save();
  const [{ points }] = await measure.stored();
  expect((points[2].x - points[0].x) * figure.width).toBeCloseTo(3);
});

test("one photo holds several measurements, chosen by their lines and deleted after asking", async ({ app }) => {
  const measure = measuring(app);
  await measure.openFigure();
  await measure.measureAngle();
  await measure.tapAt({ x: 0.2, y: 0.8 }, { x: 0.5, y: 0.8 }, { x: 0.8, y: 0.8 });
  await expect(measure.readings).toHaveText("180.0°");
  await measure.save();

  await measure.tapAt({ x: 0.25, y: 0.4 });
  await expect(measure.readings).toHaveText("90.0°");
  await app.tap("Delete measurement");
  await app.tap("Delete");
  await expect(measure.readings).toHaveText("180.0°");
  expect(await measure.stored()).toMatchObject([{ angles: [180] }]);
});

test("leaving asks first, and a failed save loses nothing", async ({ app }) => {
  const measure = measuring(app);
  await measure.openFigure();
  await measure.tapAt(...RIGHT_ANGLE);
  await app.tap("Back");
  await app.tap("Keep editing");

  await app.simulate({ storageFull: true });
  await app.tap("Back");
  await app.tap("Save and leave");
  await expect(app.dialog("Could not save the measurement")).toContainText("Storage is full");
  await app.simulate({ storageFull: false });
  await app.tap("OK");
  await expect(measure.readings).toHaveText("90.0°");

  await app.tap("Back");
  await app.tap("Save and leave");
  await measure.reopen();
  await measure.drag(CORNER, 40, 0);
  await expect(measure.readings).not.toHaveText("90.0°");
  await app.tap("Back");
  await app.tap("Discard");
  await measure.reopen();
  await expect(measure.readings).toHaveText("90.0°");
});

test("landmarks are picked on the photo or from the list, marked when unsure, and mix with taps", async ({ app }) => {
  const measure = measuring(app);
  const { points } = await measure.openFigure();
  await app.simulate({ detector: "fixed" });
  await measure.detectPose();
  await measure.tapAt({ x: points.left_shoulder.x + 0.02, y: points.left_shoulder.y });
  await app.tap("Landmark list");
  await expect(app.button("Left shoulder")).toHaveAttribute("aria-pressed", "true");
  await app.tap("Left elbow, unsure");
  await app.tap("Done");
  await measure.tapAt({ x: 0.9, y: 0.4 });
  await measure.save();
  expect((await measure.stored())[0].points).toMatchObject([
    { source: "pose", landmark: "left_shoulder", x: points.left_shoulder.x },
    { source: "pose", landmark: "left_elbow" },
    { source: "manual" },
  ]);
});

test("points can be placed while a slow detector runs out its time", async ({ app }) => {
  const measure = measuring(app);
  await measure.openFigure();
  await app.simulate({ detector: "slow" });
  await app.tap("Detect pose");
  await measure.tapAt(CORNER);
  await expect(app.text("No pose found — place points manually")).toBeVisible();
  await expect(app.page.getByText("Detection took longer than 10 seconds.")).toBeVisible();
  await expect(app.text("1 point placed")).toBeVisible();
});

test("Save does not wait for a detector that has found nothing yet", async ({ app, page }) => {
  const measure = measuring(app);
  await measure.openFigure();
  await page.evaluate(() => void (window.stanceline.device.pose.detectPose = () => new Promise(() => {})));
  await app.tap("Detect pose");
  await measure.measureAngle();
  expect(await measure.stored()).toHaveLength(1);
  await expect(app.button("Save measurement")).toContainText("Save measurement");
});

test("with no decimals, no angle in Measure has any", async ({ app, page }) => {
  await app.simulate({ rollDeg: 2.4 });
  for (const button of ["Settings", "0 decimals", "Back", "Capture"]) await app.tap(button);
  await app.text("+2°").waitFor();
  await app.tap("Take photo");
  await measuring(app).measureAngle();
  await app.tap("Level +2°");
  await expect(app.dialog("True level")).toContainText("corrected by +2°");
  await expect(page.locator("#root")).not.toContainText(/\.\d°/);
});

test("a photo whose file is gone says so and still lists its angles", async ({ app, page }) => {
  const measure = measuring(app);
  await measure.openFigure();
  await measure.measureAngle();
  await page.evaluate(async () => {
    const [{ photo }] = await window.stanceline.storage.measurements.withPhotos();
    await window.stanceline.device.files.remove(photo.fileUri);
  });
  await app.reload();
  await page.getByRole("button", { name: /^Photo, / }).click();
  await expect(app.text("Photo file missing")).toBeVisible();
  await expect(measure.readings).toHaveText("90.0°");
});

import sharp from "sharp";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { figurePhoto, measuring, RIGHT_ANGLE } from "./support/measuring";

async function analyzeFigure(app) {
  const measure = measuring(app);
  await measure.openFigure();
  await app.simulate({ detector: "fixed" });
  await app.tap("Analyze posture");
  return measure;
}

test("Analyze proposes a view's measurements, takes a correction, and saves all in one tap", async ({ app, page }) => {
  const measure = await analyzeFigure(app);
  await app.tapTwice("Cancel");
  await expect(app.text("No points yet")).toBeVisible();
  await expect(page.getByTestId("landmarks")).toBeHidden();

  await app.tapTwice("Analyze posture");
  await expect(app.button("Front view")).toHaveAttribute("aria-pressed", "true");
  await expect(page.getByTestId("label-badge")).toHaveCount(1);
  await expect(page.getByTestId("label-number")).toHaveCount(4);

  await app.tap("Right side view");
  await expect(page.getByText(/not square to the camera/)).toBeVisible();
  await app.tap("Back view");
  await app.tap("Save all 4 measurements");
  await expect(page.getByText(/± covers point placement/)).toBeVisible();
  const names = ["shoulder_level", "trunk_side_lean", "knee_alignment", "knee_alignment"];
  expect(await measure.stored()).toMatchObject(names.map((name) => ({ name, view: "back" })));

  await measure.measureAngle();
  await expect(app.text("Saved. Tap the photo to start another.")).toBeVisible();
});

test("the chip shows the test that Analyze guessed, until the user's choice replaces it", async ({ app, page }) => {
  const measure = await analyzeFigure(app);
  await expect(page.getByText(/place Pelvic level by hand/)).toBeVisible();
  await app.tap("All measurements");
  await expect(page.getByTestId("label-number")).toHaveCount(0);

  await app.tap("Test: Standing posture");
  await app.tap("Right shoulder abduction");
  await measure.save();
  await app.reload();
  await app.simulate({ detector: "fixed" });
  await measure.reopen();
  await app.tap("Analyze posture");
  await expect(app.text("Nothing more to propose for this photo")).toBeVisible();
  await expect(app.button("Test: Right shoulder abduction")).toBeVisible();
  expect(await measure.stored()).toMatchObject([{ name: "shoulder_abduction", side: "right" }]);
});

test("where detection cannot run, it says why, and the chosen test is placed by hand", async ({ app, page }) => {
  const measure = measuring(app);
  await measure.openFigure({ view: "right" });
  await app.simulate({ detector: "failing" });
  await app.tap("Which test?");
  await app.tap("Right ankle lunge");
  await expect(app.text("Right ankle lunge: tap Analyze, or Named to place it")).toBeVisible();
  await app.tap("Analyze posture");
  await expect(app.text("No pose found — place points manually")).toBeVisible();
  await expect(page.getByText("Detection could not run (the model did not load).")).toBeVisible();

  await app.tap("Named measurement");
  await app.tap("Right side view");
  await app.tap(/^Right shin/);
  await measure.tapAt({ x: 0.4, y: 0.9 }, { x: 0.8, y: 0.6 });
  await measure.save();
  await expect(measure.readings).toHaveText(/45\.0°/);
  await expect(app.button("Test: Right ankle lunge")).toBeVisible();
});

test("a tap moves the real detector from the most prominent person to another", async ({ app }) => {
  const half = async (scale) => (await figurePhoto({ width: 800, height: 1200, scale })).file;
  const [large, small] = [await half(1), await half(0.75)];
  const buffer = await sharp([large.buffer, small.buffer], { join: { across: 2 } })
    .jpeg()
    .toBuffer();
  const measure = measuring(app);
  await measure.importPhoto({ ...large, buffer });

  async function pickHip(name) {
    await app.tap("Landmark list");
    await app.tap(name);
    await app.tap("Done");
  }
  await measure.detectPose();
  await pickHip("Left hip");
  expect((await measure.placeOf("Point 1, Left hip")).x).toBeLessThan(0.4);

  await app.tap("Choose another person");
  await measure.tapAt({ x: 0.75, y: 0.5 });
  await expect.poll(async () => (await measure.placeOf("Point 1, Left hip")).x).toBeGreaterThan(0.6);
});

test("Analyze asks for the hip that an armchair hides, and then has the trunk's lean", async ({ app, page }) => {
  needsSharedData();
  const measure = measuring(app);
  await measure.importPhoto(sharedData("cases/armchair-right.jpg"));
  await measure.detectPose();
  await app.tap("Analyze posture");
  await expect(page.getByText("Right hip not seen clearly")).toBeVisible();
  await measure.tapAt({ x: 0.3, y: 0.65 });
  await measure.save();
  const lean = (await measure.stored()).find(({ name }) => name === "trunk_lean");
  expect(lean.points).toMatchObject([{ source: "manual" }, { landmark: "right_shoulder" }]);
});

test("a named measurement is placed by hand, with a prompt and a diagram for each point", async ({ app, page }) => {
  const measure = measuring(app);
  const { points } = await measure.openFigure({ view: "left", pose: { kneeFlexion: -6 } });
  // With nobody found, the angle is the drawing's own and not corrected for a camera.
  await app.simulate({ detector: "empty" });
  await app.tap("Named measurement");
  await app.tap("Left side view");
  await app.tap("Left knee angle");
  for (const part of ["hip", "knee", "ankle"]) {
    await expect(page.getByText(`Tap the left ${part}:`)).toBeVisible();
    await expect(page.getByRole("img", { name: `Left ${part}, from the left` })).toBeVisible();
    await measure.tapAt(points[`left_${part}`]);
  }
  await expect(measure.readings).toHaveText("Knee hyperextension 6.0°");
  await measure.save();
  expect(await measure.stored()).toMatchObject([
    { name: "knee_angle", side: "left", angles: [expect.closeTo(174, 1)] },
  ]);
});

test("two taps on a door frame level the photo's tilts, and the chip removes the correction", async ({ app, page }) => {
  const measure = measuring(app);
  const { points, doorFrame } = await measure.openFigure({ rollDeg: 3 });
  await app.simulate({ detector: "empty" });
  await app.tap("Named measurement");
  await app.tap("Front view");
  await app.tap("Shoulder level");
  await measure.tapAt(points.right_shoulder, points.left_shoulder);
  await measure.save();
  await expect(measure.readings).toHaveText("No clear shoulder drop +3.0°");

  await app.tap("Set level");
  await expect(app.button("Done")).toBeDisabled();
  await measure.tapAt(...doorFrame);
  await expect(measure.readings).toHaveText("Shoulders level 0.0°");
  await app.tap("Done");
  await app.tap("Tilt");
  await measure.tapAt(...RIGHT_ANGLE.slice(0, 2));
  await expect(measure.readings).toHaveText("0.0° (levelled +3.0°)");

  await app.tap("Level +3.0°");
  await app.tap("Remove correction");
  await app.tap("All measurements");
  await expect(measure.readings).toHaveText(["No clear shoulder drop +3.0°", "0.0°"]);
  await expect(page.getByRole("button", { name: "Set level" })).toBeVisible();
});

test("without a touch, a level line is added, moved, heard and removed", async ({ app, page }) => {
  const press = (name, key = "Enter") => app.button(name).press(key);
  await measuring(app).openFigure({ width: 750, height: 1000 });
  await press("Set level");
  await press("Add the line");
  await press("Remove the line");
  await expect(app.button("End 1 of the line")).toBeHidden();

  await press("Add the line");
  await press("End 1 of the line", "Shift+ArrowLeft");
  await expect(app.button("Done")).toBeDisabled();
  await press("Next after end 1");
  await press("Move right");
  // 20 pixels one way and 1 the other, over 500.
  await expect(page.getByTestId("announcement")).toHaveText("Corrected by +2.4°");
  await press("Done");
  await expect(app.button("Analyze posture")).toBeVisible();
  await expect(app.button("Level +2.4°")).toBeVisible();
});

test("with Stickers on, a point snaps to a sticker, one undo takes that back, and the switch is kept", async ({
  app,
  page,
}) => {
  const { file, width, height, points } = await figurePhoto({});
  const centre = { x: points.left_knee.x, y: points.left_knee.y - 0.03 };
  const sticker = `<circle cx="${centre.x * width}" cy="${centre.y * height}" r="12" fill="#22C55E"/>`;
  const input = Buffer.from(`<svg width="${width}" height="${height}">${sticker}</svg>`);
  const beside = { x: centre.x + 16 / width, y: centre.y };
  const measure = measuring(app);
  const pixelsOff = async () => Math.abs((await measure.placeOf("Point 1")).x - centre.x) * width;
  await measure.importPhoto({ ...file, buffer: await sharp(file.buffer).composite([{ input }]).toBuffer() });

  await expect(page.getByRole("switch", { name: "Stickers" })).not.toBeChecked();
  await page.getByRole("switch", { name: "Stickers" }).click();
  await measure.tapAt(beside);
  await expect(app.text("Moved to the sticker’s centre")).toBeVisible();
  await expect.poll(pixelsOff).toBeLessThan(1);
  await app.tap("Undo");
  await expect.poll(pixelsOff).toBeCloseTo(16, 0);
  await measure.drag(beside, -10, 0);
  await expect.poll(pixelsOff).toBeLessThan(1);
  expect(await page.evaluate(() => window.stanceline.storage.settings.all())).toMatchObject({ stickers: true });
});

import { THREE_SQUATS } from "../dev/video/exercise";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { sharedFile } from "./support/pictures";
import { csvRows, printed } from "./support/reports";

// These run the real models.
const ANALYZED = { timeout: 150000 };
test.slow();

const degreesIn = async (button) => Number((await button.getAttribute("aria-label")).match(/([\d.]+)°/)[1]);
const frameShown = async (page) => Number(await page.getByRole("slider").getAttribute("aria-valuenow")) - 1;

const measured = (page) => page.evaluate(() => window.stanceline.storage.measurements.withPhotos({}));

async function openSample(app) {
  await app.tap("Videos");
  await app.tap(/^Video, Squats/);
}

async function filmAndOpen(app, exercise) {
  await app.page.evaluate((given) => window.stanceline.videoTools.addSampleVideo(window.stanceline, given), exercise);
  await openSample(app);
}

test("four taps save the deepest knee angle; the curve then reopens, changes angle and exports", async ({
  app,
  page,
}) => {
  await filmAndOpen(app, THREE_SQUATS);
  await app.tap("Analyze movement");
  await app.tap("Analyze");
  await expect(app.button(/^Repetition/)).toHaveCount(3, ANALYZED);
  await app.tap(/^Repetition 2/);
  const deepest = await degreesIn(app.button(/^Repetition 2/));
  const frame = await frameShown(page);
  expect(Math.abs(deepest - 115)).toBeLessThan(5);
  expect(Math.abs(frame - 91)).toBeLessThanOrEqual(2);
  await expect(page.getByTestId("video")).toContainText(`${deepest.toFixed(1)}°`);

  await app.tap("Save this angle");
  await expect(app.text(new RegExp(`^Knee flexion ${deepest.toFixed(1)}°`))).toBeVisible();
  await app.tap("Back");
  await app.tap("Save this angle");
  await expect(app.text("This angle was already saved")).toBeVisible();
  const [{ measurement, photo }, ...duplicates] = await measured(page);
  expect(duplicates).toEqual([]);
  expect(measurement).toMatchObject({ name: "knee_angle", side: "right", view: "right" });
  expect(photo.sourceTimeMs).toBe(Math.round(frame / 0.03));

  await app.reload();
  await page.evaluate(() => (window.stanceline.device.pose.trackPose = null));
  await openSample(app);
  expect(await degreesIn(app.button(/^Repetition 2/))).toBe(deepest);

  await app.tap("More");
  await app.tap("Rotate");
  await expect(page.getByRole("img", { name: /^Frame/ })).toHaveJSProperty("naturalWidth", 960);
  expect(await degreesIn(app.button(/^Repetition 2/))).toBeCloseTo(deepest, 0);

  await app.tap("Export curve");
  const extremes = csvRows((await sharedFile(app, "CSV")).bytes).filter((row) => row.repetition === "2");
  expect(extremes[0]).toMatchObject({
    measurement: "Right knee angle",
    frame: `${frame + 1}`,
    angle_deg: deepest.toFixed(1),
  });

  await app.tap(/^Choose angle/);
  await app.tap("Right hip angle");
  const hip = await degreesIn(app.button(/^Repetition 2/));
  expect(Math.abs(hip - 123)).toBeLessThan(10);
  await app.tap("Export curve");
  await app.tap("PDF");
  const report = await printed(page, (await sharedFile(app, "Share PDF")).bytes);
  expect(report).toMatchObject({ pageCount: 1, clipped: [] });
  expect(report.texts[0]).toMatch(new RegExp(`Right hip angle.*${hip.toFixed(1)}°`));

  await app.reload();
  await openSample(app);
  await expect(app.button(/^Choose angle/)).toHaveAccessibleName(/Right hip angle/);
});

test("a chosen stretch is the only part analyzed, and a cancel keeps the curve from before", async ({ app, page }) => {
  await filmAndOpen(app, { ...THREE_SQUATS, frameRate: 10, loops: 11, width: 270, height: 480 });
  await app.tap("Analyze movement");
  await expect(page.getByText("From 0:00.00 to 1:00.00")).toBeVisible();
  for (let step = 0; step < 21; step++) await page.getByRole("slider").press("ArrowRight");
  await app.tap("End here");
  await expect(page.getByText("From 0:00.00 to 0:02.10")).toBeVisible();
  await app.tap("Analyze");
  await expect(app.button(/^Repetition/)).toHaveCount(1, ANALYZED);

  await app.tap("More");
  await app.tap("Analyze again");
  await expect(page.getByText("From 0:00.00 to 0:02.10")).toBeVisible();
  await page.getByRole("slider").click();
  await app.tap("End here");
  await app.tap("Analyze");
  await expect(page.getByRole("img", { name: /over time$/ })).toBeVisible(ANALYZED);
  await expect(page.getByRole("progressbar", { name: "Analyzing movement" })).toBeVisible();
  await app.tap("Cancel");
  await expect(app.button(/^Repetition/)).toHaveCount(1);
});

test("a clip with nobody in it says so", async ({ app }) => {
  await filmAndOpen(app, { ...THREE_SQUATS, seconds: 0.6, person: false });
  await app.tap("Analyze movement");
  await app.tap("Analyze");
  await expect(app.dialog("Could not analyze")).toContainText("Nobody was found", ANALYZED);
  await app.tap("OK");
  await expect(app.button("Analyze movement")).toBeVisible();
});

test("the real squats are three, each at its deepest frame, and are saved as estimates", async ({ app, page }) => {
  needsSharedData();
  await app.importFile(sharedData("video", "squats-portrait.mp4"));
  await app.tap("Analyze movement");
  await app.tap("Analyze");
  await expect(app.button(/^Repetition/)).toHaveCount(3, ANALYZED);
  await expect(app.button(/^Choose angle/)).toHaveAccessibleName(
    /knee angle.*Repetitions 3.*knee angle.*Repetitions 3/,
  );
  await expect(page.getByText(/^Estimated to ±15°/)).toBeVisible();
  for (const [index, frame] of [10, 34, 59].entries()) {
    await app
      .button(/^Repetition/)
      .nth(index)
      .click();
    expect(Math.abs((await frameShown(page)) - frame)).toBeLessThanOrEqual(1);
  }

  const estimate = await degreesIn(app.button(/^Repetition 3/));
  await app.tap(/^Choose angle/);
  await expect(app.dialog("Choose angle")).not.toContainText("alignment");
  await app.tap("Right knee angle");
  await app.tap("Save this angle");
  await expect(app.text(new RegExp(`^Knee flexion ≈ ${estimate}° \\(estimate\\)`))).toBeVisible();
  expect((await measured(page))[0].measurement.estimate.plusMinus).toBe(15);
});

const ONE_SQUAT = { ...THREE_SQUATS, seconds: 2.1, frameRate: 10, width: 270, height: 480 };

test("an analysis that storage refused says so until it is saved, and a level holds for the video and its frames", async ({
  app,
  page,
}) => {
  await filmAndOpen(app, ONE_SQUAT);
  await page.evaluate(() => {
    const { tracks } = window.stanceline.storage;
    const { save } = tracks;
    tracks.save = () => ((tracks.save = save), Promise.reject(new Error("Disk error")));
  });
  await app.tap("Analyze movement");
  await app.tap("Analyze");
  await expect(app.dialog("Could not save the analysis")).toBeVisible(ANALYZED);
  await app.tap("OK");
  await app.tap("Not saved. Try again");
  await expect(app.button("Not saved. Try again")).toBeHidden();

  await app.tap(/^Choose angle/);
  await app.tap("Trunk lean");
  const unlevelled = await degreesIn(app.button(/^Repetition 1/));
  await app.tap("More");
  await app.tap("Level");
  const { x, y, width, height } = await page.getByRole("img", { name: "Frame to level by" }).boundingBox();
  await page.mouse.click(x + width / 2 + 20, y + height / 2 - 100);
  await page.mouse.click(x + width / 2, y + height / 2 + 100);
  const level = Number((await page.getByText(/^Tilts will be corrected/).textContent()).match(/-[\d.]+(?=°)/));
  expect(Math.abs(level + 5.7)).toBeLessThan(1.5);
  await app.tap("Done");
  await expect.poll(() => degreesIn(app.button(/^Repetition 1/))).toBeCloseTo(unlevelled + level, 0);
  await app.tap("Use this frame");
  await expect(app.button(`Level ${level.toFixed(1)}°`)).toBeVisible();
});

test("two videos are lined up at a repetition each, and move together", async ({ app, page }) => {
  const later = { ...ONE_SQUAT, seconds: 3, repetitions: [{ at: 1.6, out: 1.2, back: 1.2, degrees: 110 }] };
  for (const exercise of [{ ...ONE_SQUAT, seconds: 4 }, later]) {
    await page.evaluate((given) => window.stanceline.videoTools.addSampleVideo(window.stanceline, given), exercise);
  }
  await app.tap("Compare");
  await app.tap("Choose left photo");
  await app.tap("Videos");
  await app
    .button(/^Video, Squats/)
    .last()
    .click();
  await app.tap("Choose right video");
  await app
    .button(/^Video, Squats/)
    .first()
    .click();
  for (const side of ["left", "right"]) {
    await app.tap(`Analyze ${side} video`);
    await app.tap("Analyze movement");
    await app.tap("Analyze");
    await expect(app.button(/^Repetition 1/)).toBeVisible(ANALYZED);
    await app.tap("Back");
  }

  const frameIn = async (side) =>
    Number(
      (
        await page
          .getByTestId(`${side}-pane`)
          .getByRole("img", { name: /^Frame/ })
          .last()
          .getAttribute("alt")
      ).slice(6),
    ) - 1;
  const gap = async () => (await frameIn("right")) - (await frameIn("left"));
  await expect.poll(gap).toBeLessThan(-11);
  await app.tap(/^Line up the left video at/);
  await app.tap("Repetition 1");
  await expect.poll(async () => Math.abs((await gap()) - 5)).toBeLessThanOrEqual(1);
  await expect(app.button(/^Choose angle/)).toHaveAccessibleName(
    /Difference: Extreme \+2\d\.\d°, Range \+2\d\.\d°, Duration \+0\.[4-8] s, Repetitions -1/,
  );

  const [before, apart] = [await frameIn("right"), await gap()];
  await app.tap("Next frame");
  await expect.poll(() => frameIn("right")).toBe(before + 1);
  await app.tap("Play");
  await expect.poll(() => frameShown(page), { intervals: [50] }).toBeGreaterThan(before - apart + 2);
  await app.tap("Pause");
  await expect.poll(() => frameIn("right")).toBe(Math.min(29, (await frameShown(page)) + apart));

  // Both stay open, so nothing flashes.
  await page.evaluate(() => (window.stanceline.device.frames.open = null));
  await app.tap("Swap");
  await expect(app.button(/^Choose angle/)).toHaveAccessibleName(/Difference: Extreme -2\d\.\d°/);
  await expect.poll(gap).toBe(-apart);
  await app.tap("Overlay");
  await expect(page.getByTestId("overlaid")).toHaveCSS("opacity", "0.5");
});

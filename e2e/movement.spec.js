import { THREE_SQUATS } from "../dev/video/exercise";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { sharedFile } from "./support/pictures";
import { csvRows, printed } from "./support/reports";

// These run the real models.
const ANALYZED = { timeout: 150000 };
test.slow();

const degreesIn = async (button) => Number((await button.getAttribute("aria-label")).match(/([\d.]+)°/)[1]);
const frameShown = async (page) => Number(await page.getByRole("slider").getAttribute("aria-valuenow")) - 1;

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
  await expect(app.text(/^Knee flexion 1\d\d\.\d°/)).toBeVisible();
  const [{ measurement, photo }] = await page.evaluate(() => window.stanceline.storage.measurements.withPhotos({}));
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
});

test("a chosen stretch is the only part analyzed, and a cancel keeps the curve from before", async ({ app, page }) => {
  await filmAndOpen(app, { ...THREE_SQUATS, frameRate: 10, loops: 12 });
  await app.tap("Analyze movement");
  await expect(page.getByText("From 0:00.00 to 1:00.00")).toBeVisible();
  for (let step = 0; step < 21; step++) await page.getByRole("slider").press("ArrowRight");
  await app.tap("End here");
  await expect(page.getByText("From 0:00.00 to 0:02.10")).toBeVisible();
  await app.tap("Analyze");
  await expect(app.button(/^Repetition/)).toHaveCount(1, ANALYZED);

  await app.tap("More");
  await app.tap("Analyze again");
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

test("the real squats are three, each at its deepest frame", async ({ app, page }) => {
  needsSharedData();
  await app.importFile(sharedData("video", "squats-portrait.mp4"));
  await app.tap("Analyze movement");
  await app.tap("Analyze");
  await expect(app.button(/^Repetition/)).toHaveCount(3, ANALYZED);
  await expect(app.button(/^Choose angle/)).toHaveAccessibleName(
    /knee angle.*Repetitions 3.*knee angle.*Repetitions 3/,
  );
  await expect(page.getByText(/not square to the camera/)).toBeVisible();
  for (const [index, frame] of [10, 34, 59].entries()) {
    await app
      .button(/^Repetition/)
      .nth(index)
      .click();
    expect(Math.abs((await frameShown(page)) - frame)).toBeLessThanOrEqual(1);
  }
});

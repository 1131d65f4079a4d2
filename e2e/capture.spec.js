import { median, range } from "d3-array";
import sharp from "sharp";
import { vector } from "../src/measure/geometry";
import { capturing } from "./support/capturing";
import { expect, test } from "./support/fixtures";
import { measuring } from "./support/measuring";
import { pixelsOf } from "./support/pictures";

async function shoot(app) {
  await app.tap("Take photo");
  await measuring(app).photo.waitFor();
  await app.tap("Back");
  return (await capturing(app).stored())[0];
}

async function startRecording(app) {
  await app.tap("Capture");
  await app.tap("Video");
  await app.tapTwice("Record video");
  await expect(app.page.getByRole("timer")).toHaveText(/0:(?!00)\d\d/);
}

/** The clockwise tilt of the door's upright edge, from the pixels alone. */
function doorTilt({ at }) {
  const isWood = ([red, , blue]) => red - blue > 25;
  function edgeAt(y) {
    let x = 420;
    while (!isWood(at(x, y))) x -= 1;
    return x;
  }
  return (Math.atan2(edgeAt(300) - edgeAt(1100), 800) * 180) / Math.PI;
}

test("the guide buzzes once, hints at a lean and asks to be held upright", async ({ app, page }) => {
  const { guide, simulated } = capturing(app);
  await app.simulate({ rollDeg: -8 });
  await app.tap("Capture");
  await expect(guide).toContainText("-8.0°");
  expect([await simulated("keptAwake"), await simulated("portraitLocked")]).toEqual([true, true]);

  await app.simulate({ rollDeg: 1, pitchDeg: 7 });
  await expect(guide).toContainText("+1.0°");
  await expect(page.getByText("Leaning forward")).toBeVisible();
  expect((await simulated("buzzes")).filter((kind) => kind === "success")).toHaveLength(1);

  await app.simulate({ pitchDeg: 88 });
  await expect(guide).toContainText("Hold upright");
  expect(await shoot(app)).toMatchObject({ deviceRollDeg: null, levelDeg: null });
  expect([await simulated("keptAwake"), await simulated("portraitLocked")]).toEqual([false, false]);

  await app.simulate({ rollDeg: 88, pitchDeg: 0 });
  await app.tap("Capture");
  await expect(guide).toContainText("Hold upright");
  expect(await shoot(app)).toMatchObject({ width: 1600, height: 1200, levelDeg: expect.closeTo(-2) });
});

for (const camera of ["back", "front"]) {
  test(`shot at −3°, 0° and +3° with the ${camera} camera, the door is upright once levelled`, async ({ app }) => {
    const { guide, bytesOf } = capturing(app);
    for (const rollDeg of [-3, 0, 3]) {
      await app.simulate({ rollDeg });
      await app.tap("Capture");
      if (camera === "front" && rollDeg === -3) await app.tap("Switch to front camera");
      await expect(guide).toContainText("Level");
      const photo = await shoot(app);

      expect(photo).toMatchObject({ camera, deviceRollDeg: expect.closeTo(rollDeg), levelSource: "sensor" });
      expect(Math.abs(doorTilt(await pixelsOf(await bytesOf(photo))) + photo.levelDeg)).toBeLessThan(0.2);
    }
  });
}

test("only the overlays marked save are drawn into the photo", async ({ app, page }) => {
  const { bytesOf, viewfinder, guide } = capturing(app);
  await app.simulate({ rollDeg: 2 });
  await app.tap("Capture");
  await expect(viewfinder.getByTestId("lines-grid")).toBeVisible();
  await expect(guide).toBeVisible();
  const preview = await viewfinder.boundingBox();
  const plain = await shoot(app);

  await app.tap("Capture");
  await app.tap("Capture settings");
  for (const name of ["Show grid", "Show guide", "Save grid into photo", "Save guide into photo"]) {
    const control = page.getByRole("switch", { name });
    await expect(control).toBeChecked({ checked: name.startsWith("Show") });
    await control.click();
  }
  await app.tap("Back");
  await expect(viewfinder.locator("svg")).toHaveCount(0);
  const lined = await shoot(app);

  expect(plain.overlaysBaked).toEqual({ grid: false, guide: false });
  expect(lined).toMatchObject({ overlaysBaked: { grid: true, guide: true }, width: plain.width, height: plain.height });
  expect(preview.width / preview.height).toBeCloseTo(plain.width / plain.height, 2);

  const [before, after] = [await pixelsOf(await bytesOf(plain)), await pixelsOf(await bytesOf(lined))];
  const onShirt = [540, 1600 / 3];
  expect(after.at(...onShirt)[0] - before.at(...onShirt)[0]).toBeGreaterThan(40);
  const greenness = ([red, green]) => green - red;
  const onHorizon = [50, 800 + 550 * Math.tan((2 * Math.PI) / 180)];
  expect(greenness(before.at(...onHorizon))).toBeLessThan(10);
  expect(greenness(after.at(...onHorizon))).toBeGreaterThan(60);
});

test("the timer shows digits and beeps, and a double tap makes one record", async ({ app, page }) => {
  const { stored, simulated } = capturing(app);
  await app.tap("Capture");
  await app.tap("Timer: off");
  await app.tapTwice("Take photo");
  await expect(page.getByRole("timer")).toHaveText(/^[123]$/);
  await measuring(app).photo.waitFor();
  expect(await simulated("played")).toEqual(["tick", "tick", "tick", "go"]);
  expect(await stored()).toHaveLength(1);
});

test("a recording shows its time, opens in the Video Viewer and is listed on the way back", async ({ app }) => {
  await startRecording(app);
  await app.tap("Stop recording");
  await expect(app.button("Use this frame")).toBeVisible();
  expect(await capturing(app).stored("video")).toMatchObject([{ camera: "back", width: 540, height: 960 }]);
  await app.tap("Back");
  await expect(app.button(/^Video, /)).toBeVisible();
  await app.tap("Capture");
  await expect(app.button("Record video")).toBeVisible();
});

test("a landscape recording is upright in the player, its frames and the Library, and Rotate turns them all", async ({
  app,
  page,
}) => {
  const { guide, stored, bytesOf } = capturing(app);
  /** Where the figure's shorts are, seen from her shirt. */
  async function down(picture) {
    const { data, info } = await sharp(picture).resize(200).removeAlpha().raw().toBuffer({ resolveWithObject: true });
    function centreOf(color) {
      const like = range(info.width * info.height).filter(
        (at) => Math.hypot(...color.map((level, channel) => level - data[3 * at + channel])) < 12,
      );
      return { x: median(like, (at) => at % info.width), y: median(like, (at) => at / info.width) };
    }
    const { x, y } = vector(centreOf([111, 147, 174]), centreOf([48, 55, 68]));
    return Math.abs(y) > Math.abs(x) ? (y > 0 ? "below" : "above") : x > 0 ? "right" : x < 0 && "left";
  }
  const onScreen = (locator) => expect.poll(async () => down(await locator.screenshot()));

  await app.simulate({ rollDeg: 90 });
  await startRecording(app);
  await expect(guide).toContainText("Hold upright");
  await app.tap("Stop recording");
  const stage = page.getByTestId("video");

  for (const [direction, width] of [
    ["below", 960],
    ["left", 540],
  ]) {
    if (direction === "left") await app.tap("Rotate");
    await onScreen(stage).toBe(direction);
    // The extracted frame covers the player.
    expect(await down(await stage.screenshot({ style: "img { visibility: hidden }" }))).toBe(direction);
    await app.tap("Use this frame");
    await measuring(app).photo.waitFor();
    const [frame] = await stored();
    expect([frame.width, await down(await bytesOf(frame))]).toEqual([width, direction]);
    await app.tap("Back");
  }
  await app.reload();
  await app.tap("Videos");
  await onScreen(app.button(/^Video, /)).toBe("left");
});

test("a recording is kept when the screen is left, and when the app is", async ({ app }) => {
  const { stored, sendApp } = capturing(app);
  await startRecording(app);
  await app.tap("Back");
  await expect(app.button("Settings")).toBeVisible();
  expect(await stored("video")).toHaveLength(1);

  await startRecording(app);
  await sendApp("hidden");
  await expect.poll(() => app.page.evaluate(() => window.stanceline.device.files.list("shots"))).toHaveLength(2);
  await app.reload();
  await expect.poll(() => stored("video")).toHaveLength(2);
});

test("full storage gives a message and no record, and the photo is saved once there is room", async ({ app }) => {
  const { stored, guide } = capturing(app);
  await app.simulate({ storageFull: true, rollDeg: 2, pitchDeg: 8 });
  await app.tap("Capture");
  await expect(guide).toContainText("+2.0°");
  await app.tap("Take photo");
  await expect(app.dialog("Could not save the photo")).toContainText(/Storage is full.*The photo is kept/);
  await app.tap("OK");
  await app.tap("Back");
  expect(await stored()).toEqual([]);

  await app.simulate({ storageFull: false, rollDeg: 0 });
  await app.tap("Photo not saved yet");
  await app.tap("Try again");
  await expect(app.button("Photo not saved yet")).toBeHidden();
  const atShutter = { levelDeg: expect.closeTo(2), pitchDeg: expect.closeTo(-8), fovDeg: expect.closeTo(67.3, 1) };
  await expect.poll(() => stored()).toMatchObject([atShutter]);
});

test("the camera comes back once it is allowed in Settings", async ({ app }) => {
  await app.simulate({ cameraPermission: "denied" });
  await app.tap("Capture");
  await app.tap("Open Settings");
  await app.simulate({ cameraPermission: "granted" });
  await app.tap("Close drawer");
  await expect(app.button("Take photo")).toBeEnabled();
});

test("Settings keeps the decimals, and leads to the help, About and the licences", async ({ app, page }) => {
  await app.tap("Settings");
  await app.tap("0 decimals");
  await app.tap("Help");
  await app.tap("Repeat it");
  await expect(page.getByText("On another day")).toBeVisible();
  await app.tap("Done");
  await app.tap("About");
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await expect(page.getByText("They are not a diagnosis")).toBeVisible();
  await app.tap("Licences");
  await app.tap("zustand");
  await expect(app.dialog("zustand")).toContainText("Permission is hereby granted");

  await app.reload();
  await app.simulate({ rollDeg: 2.2 });
  await app.tap("Capture");
  await expect(capturing(app).guide).toContainText("+2°");
});

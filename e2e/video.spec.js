import { integer, sample } from "fast-check";
import sharp from "sharp";
import blankMp4 from "../test/blankMp4";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { storedFiles } from "./support/stored";

const COUNTERS = ["counter-30fps.mp4", "counter-rotated.mp4", "counter-variable-rate.mp4"];

/** A counter frame shows its number as eight bars under a grey band. Null if the band is not on top. */
async function numberIn(picture) {
  const grey = await sharp(picture).resize(320, 480, { fit: "cover" }).greyscale().raw().toBuffer();
  const at = (x, y) => grey[y * 320 + x];
  const bars = [0, 1, 2, 3, 4, 5, 6, 7].map((bar) => bar * 40 + 20);
  if (bars.some((x) => Math.abs(at(x, 12) - 128) > 40)) return null;
  return bars.reduce((number, x) => number * 2 + (at(x, 300) > 128 ? 1 : 0), 0);
}

const scrubber = (app) => app.page.getByRole("slider", { name: "Video position" });
const currentFrame = async (app) => Number(await scrubber(app).getAttribute("aria-valuenow")) - 1;
const count = (app, type) => app.page.evaluate((type) => window.stanceline.storage.library.count({ type }), type);

async function expectOnScreen(app, frame) {
  await expect(app.page.getByRole("img", { name: `Frame ${frame + 1}`, exact: true }).last()).toBeVisible();
  await expect.poll(async () => numberIn(await app.page.getByTestId("video").screenshot())).toBe(frame);
}

async function scrubTo(app, share) {
  const { x, y, width, height } = await scrubber(app).boundingBox();
  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width * share, y + height / 2, { steps: 3 });
  await app.page.mouse.up();
  return currentFrame(app);
}

async function saveFrame(app) {
  const before = await count(app, "photo");
  await app.tap("Use this frame");
  await expect(app.page.getByTestId("photo")).toBeVisible();
  expect(await count(app, "photo")).toBe(before + 1);
  const { base64, ...photo } = await app.page.evaluate(async () => {
    const { storage, device } = window.stanceline;
    const { items } = await storage.library.page({ type: "photo" });
    const photos = await Promise.all(items.map(({ id }) => storage.media.get(id)));
    const newest = photos.sort((a, b) => a.createdAt.localeCompare(b.createdAt)).at(-1);
    return { ...newest, base64: await device.files.readBase64(newest.uri) };
  });
  await app.tap("Back");
  return { ...photo, number: await numberIn(Buffer.from(base64, "base64")) };
}

test.describe("numbered clips", () => {
  needsSharedData();

  for (const [seed, name] of COUNTERS.entries()) {
    test(`${name}: the saved frame is the one on screen, and a step is one frame`, async ({ app }) => {
      await app.importFile(sharedData("video", name));
      await expectOnScreen(app, 0);
      await expect(app.button("Previous frame")).toBeDisabled();
      const first = { number: 0, width: 320, height: 480, sourceTimeMs: 0, sourceVideoId: expect.any(String) };
      expect(await saveFrame(app)).toMatchObject(first);

      const random = sample(integer({ min: 10, max: 90 }), { seed, numRuns: 2, unbiased: true });
      // A quarter of the way in, the variable clip drops from 60 to 20 frames a second.
      for (const share of [0.275, ...random.map((percent) => percent / 100)]) {
        const frame = await scrubTo(app, share);
        await expectOnScreen(app, frame);
        await app.tap("Next frame");
        await expectOnScreen(app, frame + 1);
        await app.tap("Previous frame");
        await app.tap("Previous frame");
        await expectOnScreen(app, frame - 1);
        expect((await saveFrame(app)).number).toBe(frame - 1);
      }

      await scrubTo(app, 1);
      await expectOnScreen(app, 119);
      await expect(app.button("Next frame")).toBeDisabled();
      expect(await saveFrame(app)).toMatchObject({ number: 119, sourceTimeMs: /variable/.test(name) ? 3950 : 3967 });
    });
  }

  test("plays slowly, pauses on an exact frame and stops at the end", async ({ app, page }) => {
    await app.importFile(sharedData("video", COUNTERS[0]));
    await app.tap("¼× speed");
    await app.tap("Play");
    await expect.poll(() => currentFrame(app)).toBeGreaterThan(2);
    expect(await page.locator("video").evaluate((video) => video.playbackRate)).toBe(0.25);
    const { number } = await saveFrame(app);
    await expectOnScreen(app, number);

    await app.tap("1× speed");
    await scrubTo(app, 0.85);
    await app.tap("Play");
    await expectOnScreen(app, 119);
    await expect(app.button("Play")).toBeVisible();
  });

  test("deleting a video keeps the photos taken from it", async ({ app, page }) => {
    await app.importFile(sharedData("video", COUNTERS[0]));
    const photo = await saveFrame(app);
    await app.tap("Back");
    const kept = await page.evaluate(async ({ id, sourceVideoId }) => {
      await window.stanceline.storage.media.remove(sourceVideoId);
      return window.stanceline.storage.media.get(id);
    }, photo);
    expect(kept).toMatchObject({ sourceVideoId: null, missing: false });
    expect(await count(app, "video")).toBe(0);
  });
});

test("an unplayable file is refused with the cause, and leaves nothing", async ({ app, page }) => {
  const causes = [
    [/partly copied/, blankMp4([40, 40]).bytes.subarray(0, 200)],
    [/sound but no picture/, blankMp4([40, 40], { type: "mp4a", hdlr: "soun" }).bytes],
    [/stored as HEVC/, blankMp4([40, 40], { type: "hvc1" }).bytes],
    [/not in a video format/, "These are only words."],
  ];
  for (const [cause, bytes] of causes) {
    await app.importFile({ name: "clip.mp4", mimeType: "video/mp4", buffer: Buffer.from(bytes) });
    await expect(page.getByRole("dialog").getByText(cause)).toBeVisible();
    await app.tap("OK");
  }
  expect(await count(app, "video")).toBe(0);
  expect(await storedFiles(app)).toEqual([]);
});

test("a full phone refuses to record before it counts down", async ({ app, page }) => {
  for (const name of ["Capture", "Video", "Timer: off", "Timer: 3 s"]) await app.tap(name);
  await app.simulate({ storageFull: true });
  const beeps = await page.evaluateHandle(() => {
    const played = [];
    window.stanceline.device.sounds.play = (sound) => played.push(sound);
    return played;
  });
  await app.tap("Record video");
  await expect(page.getByRole("dialog")).toContainText("Free some space to record a video");
  expect(await beeps.jsonValue()).toEqual([]);
});

import routes from "../src/screens/routes";
import { clippedWords, contrasts, seriousViolations, smallTargets } from "./support/audits";
import { addMeasuredPhoto, byHand, openCompare } from "./support/comparing";
import { expect, test } from "./support/fixtures";
import { measuring, RIGHT_ANGLE } from "./support/measuring";
import { plainPhoto } from "./support/pictures";
import tour, { LEGS, routesOf, settled } from "./support/tour";
import { OWN_TEXTS } from "./support/tour/seed";

const AA = 4.5;

test("every route has a chapter in the tour", () => {
  expect([...new Set(routesOf(Object.values(LEGS).flat()))].sort()).toEqual(Object.keys(routes).sort());
});

test.describe("on a small phone", () => {
  // Without fades, a stop is ready sooner.
  test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: "reduce" } });

  for (const [leg, chapters] of Object.entries(LEGS)) {
    test(`${leg}: every stop passes axe, has 44-point targets and clips no word at 200%`, async ({ app, page }) => {
      test.slow();
      const unseen = new Set(routesOf(chapters));
      async function look(name, state) {
        // The navigator names the page after the route in front.
        if ((await page.getByRole("dialog").count()) === 0) unseen.delete(await page.title());
        expect.soft(await seriousViolations(page), name).toEqual([]);
        for (const textSize of ["200%", "100%"]) {
          await app.simulate({ textSize });
          await settled(page, state);
          const faults = [...(await smallTargets(page)), ...(await clippedWords(page, OWN_TEXTS))];
          expect.soft(faults, `${name} at ${textSize}`).toEqual([]);
        }
      }
      await tour(app, look, chapters);
      expect([...unseen], "routes without a stop").toEqual([]);
    });
  }

  test("with 200% text and a keyboard, a first angle is saved and named", async ({ app, page }) => {
    const { openFigure, box, tapAt, save, stored, readings } = measuring(app);
    await page.setViewportSize({ width: 360, height: 640 });
    await app.simulate({ textSize: "200%", keyboard: true });
    await openFigure();
    expect((await box()).height).toBeGreaterThan(240);
    await tapAt(...RIGHT_ANGLE);
    await expect(readings).toHaveCSS("font-size", "32px");
    await expect(app.button("Save measurement")).toBeInViewport({ ratio: 1 });
    await save();
    expect(await stored()).toHaveLength(1);

    await app.tap("More");
    await app.tap("Rename");
    await expect(page.getByRole("textbox")).toBeFocused();
    for (const control of [page.getByRole("textbox"), app.button("Save")]) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
  });

  test("with 200% text and a keyboard, a dialog shows why it refuses", async ({ app, page }) => {
    await page.evaluate(() => window.stanceline.storage.people.add({ name: "Ana" }));
    await app.simulate({ textSize: "200%", keyboard: true });
    for (const name of ["Settings", "Backup and restore", "Back up"]) await app.tap(name);
    await page.getByLabel("Password", { exact: true }).fill("four words or more");
    await app.button("Protect").dispatchEvent("click");
    await expect(page.getByRole("alert")).toHaveText("The two passwords are not the same.");
    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 0.95 });
  });

  test("a page's bars grow further on wider screens, and reach 200% on a tablet", async ({ app, page }) => {
    await app.simulate({ textSize: "200%" });
    for (const [width, size] of Object.entries({ 320: "26px", 400: "32.5px", 820: "40px" })) {
      await page.setViewportSize({ width: Number(width), height: 844 });
      await expect(page.getByRole("heading", { name: "Library" })).toHaveCSS("font-size", size);
    }
  });
});

test.describe("on an upright tablet", () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test("the tools under a photo follow 200% text too, and clip no word", async ({ app, page }) => {
    await measuring(app).openFigure();
    const sizeOfTool = () => app.text("Detect pose").evaluate((words) => parseFloat(getComputedStyle(words).fontSize));
    const usual = await sizeOfTool();
    await app.simulate({ textSize: "200%" });
    await settled(page);
    expect((await sizeOfTool()) / usual).toBeGreaterThan(1.9);
    expect(await clippedWords(page, [])).toEqual([]);
  });
});

for (const [shade, level] of Object.entries({ black: 0, white: 255 })) {
  test(`words pass AA over a ${shade} photo`, async ({ app, page }) => {
    const file = await plainPhoto([level, level, level]);
    // Five of each kind take every colour.
    const measurements = [0.1, 0.26, 0.42, 0.58, 0.74].flatMap((y) => {
      const from = (x) => [0, 0.1, 0.2].map((dx, index) => ({ x: x + dx, y: y + 0.06 * (index % 2) }));
      return [byHand(from(0.15)), byHand(from(0.6), { kind: "tilt", reference: "vertical" })];
    });
    for (const label of ["Before", "After"]) await addMeasuredPhoto(page, file, { label }, measurements);

    async function look(name) {
      const texts = await contrasts(page);
      expect(texts.length, name).toBeGreaterThan(3);
      expect
        .soft(
          texts.filter(({ ratio }) => ratio < AA),
          name,
        )
        .toEqual([]);
    }

    async function overThePhoto({ taps, stop, dialog, text }) {
      const { pinch } = measuring(app);
      await stop("Library", /^Photo, Before/);
      await taps(/^Photo, Before/, "Analyze posture");
      await stop("Measure", text(/unsaved/));
      await pinch({ x: 0.5, y: 0.5 }, 3);
      await stop("Measure, zoomed under its panels", text(/unsaved/));
      await dialog("Menu", "More", "Done");
      await dialog("Leave question", "Back", "Discard");
      await openCompare(app, { left: "Before", right: "After" });
      await taps("Match");
      for (const number of measurements.keys()) {
        await taps(new RegExp(`^${number + 1}\\. `));
        await stop(`Compare, pair ${number + 1}`, "Export");
      }
    }
    await tour(app, look, [overThePhoto]);
  });
}

for (const [reducedMotion, glides] of Object.entries({ "no-preference": true, reduce: false })) {
  test.describe(`with motion set to ${reducedMotion}`, () => {
    test.use({ contextOptions: { reducedMotion } });

    test(`the panel and dialogs ${glides ? "glide" : "jump"} into place`, async ({ app, page }) => {
      await page.clock.install();
      await app.reload();
      await measuring(app).openFigure();
      await page.clock.pauseAt(Date.now() + 3600000);

      /** How many different values `read` gives over the frames of an animation. */
      async function stepsOf(read) {
        const seen = new Set();
        for (let frame = 0; frame < 10; frame += 1) {
          seen.add(await page.evaluate(read));
          await page.clock.runFor(32);
        }
        return seen.size;
      }

      await app.button("Hide panel").press("Enter");
      const places = await stepsOf(() => document.querySelector("[aria-label=Undo]").getBoundingClientRect().x);
      await expect(page.locator("[aria-label=Undo]")).not.toBeInViewport();
      await app.button("More").press("Enter");
      await expect(page.getByRole("dialog")).toBeAttached();
      const shades = await stepsOf(
        () => document.querySelector("[role=dialog]").closest("[style*=opacity]").style.opacity,
      );
      expect([places > 2, shades > 2]).toEqual([glides, glides]);
    });
  });
}

test("without a touch, a point moves a pixel at a time and the new angle is announced", async ({ app, page }) => {
  const { stored, save } = measuring(app);
  const file = await plainPhoto([128, 128, 128], { width: 300, height: 400 });
  await addMeasuredPhoto(page, file, {}, [byHand(RIGHT_ANGLE)]);
  const press = (name) => app.button(name).press("Enter");
  await press(/^Photo,/);
  const announcement = page.locator("[aria-live]").filter({ hasText: "°" });
  await expect(announcement).toContainText("90.0°");

  for (const name of ["Point 1", "Move right", "Move right", "Move right", "Move left", "Move up"]) await press(name);
  // Two pixels aside at the end of an arm of 141.
  await expect(announcement).toContainText("89.2°");
  await save();
  const [{ points }] = await stored();
  expect(points[0].x * 300).toBeCloseTo(77, 5);
  expect(points[0].y * 400).toBeCloseTo(99, 5);
});

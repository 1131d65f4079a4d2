import { readFile } from "node:fs/promises";
import sharp from "sharp";
import addPerson from "./support/addPerson";
import { expect, test } from "./support/fixtures";
import { DETECTING, measuring } from "./support/measuring";
import { printed } from "./support/reports";

const VISITS = [
  { date: "2026-01-05", views: ["front", "right"], pose: { forwardHead: 30, shoulderLevel: 7 } },
  { date: "2026-02-02", views: ["right"], pose: { forwardHead: 20 } },
  { date: "2026-03-02", views: ["front", "right"], pose: { forwardHead: 3 } },
].map((visit) => ({ ...visit, outlined: true }));

async function openAda(app, fields) {
  await addPerson(app.page, { name: "Ada", visits: VISITS, ...fields });
  await app.tap("People");
  await app.tap("Ada");
}

async function shared({ page, tap }, button) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test("a height in feet and inches puts lengths beside the angles, on screen and in the report", async ({
  app,
  page,
}) => {
  await openAda(app);
  await expect(app.text(/^Head position: [\d.]+° further back/)).toBeVisible();
  for (const name of ["More", "Add height", "Inches"]) await app.tap(name);
  await page.getByRole("textbox", { name: "Feet" }).fill("57");
  await app.tap("Save");
  await expect(page.getByRole("alert")).toContainText("It must lie between");
  await page.getByRole("textbox", { name: "Feet" }).fill("5");
  await page.getByRole("textbox", { name: "Inches" }).fill("7");
  await app.tap("Save");
  await expect(app.text(/^Head position: [\d.]+° \([\d.]+\sin\) further back/)).toBeVisible();

  await app.tap("Progress report");
  const { texts, clipped } = await printed(page, (await shared(app, "Share PDF")).bytes);
  expect(texts[0]).toMatch(/\([\d.]+ in\) further back/);
  expect(clipped).toEqual([]);
});

test("a distance asks for a scale, takes it from two taps, and follows the unit", async ({ app, page }) => {
  const measure = measuring(app);
  await app.simulate({ detector: "empty" });
  await measure.openFigure({ view: "front" });
  await app.tap("Named measurement");
  await app.tap("Distance");
  await measure.tapAt({ x: 0.5, y: 0.4 }, { x: 0.5, y: 0.7 });
  await expect(app.text("No scale yet")).toBeVisible();

  await app.tap("Set scale");
  await measure.tapAt({ x: 0.2, y: 0.3 }, { x: 0.2, y: 0.9 });
  await app.tap("Done");
  await page.getByRole("textbox", { name: "Centimetres" }).fill("50,8");
  await app.tap("Save");
  await expect(measure.readings).toHaveText(/^25\.[345]\scm$/);
  await measure.save();

  for (const name of ["Back", "Settings", "Inches", "Back"]) await app.tap(name);
  await app.reload();
  await measure.reopen();
  await expect(measure.readings).toHaveText(/^10\.0\sin$/);
});

test("a standing photo has a plumb line through its ankle, until that is switched off", async ({ app, page }) => {
  const measure = measuring(app);
  await addPerson(page, { name: "Ada", visits: [VISITS[1]] });
  await measure.reopen();
  const line = page.getByTestId("overlay").locator('g[stroke="#FFFFFF"][stroke-dasharray] path');
  const [ankle] = (await measure.stored()).find(({ name }) => name === "plumb_chain").points;
  const { x } = await measure.onPage(ankle);
  const drawn = await line.evaluate((path) => path.getBoundingClientRect().toJSON());
  expect([drawn.left, drawn.right]).toEqual([expect.closeTo(x, 0), expect.closeTo(x, 0)]);

  await app.tap("More");
  await page.getByRole("switch", { name: "Plumb line" }).click();
  await expect(line).toHaveCount(0);
});

test("Then and now traces stored photos, says why it cannot, and shares an image with no photo", async ({
  app,
  page,
}) => {
  await app.simulate({ detector: "failing" });
  await openAda(app, { heights: [{ cm: 170 }] });
  await app.tap("Then and now");
  await expect(app.text(/^Detection could not run/)).toBeVisible();
  await expect(app.button("Share")).toBeDisabled();

  await app.simulate({ detector: "real" });
  const outlines = page.getByRole("img", { name: /^The two outlines/ });
  await app.tap("Try again");
  await expect(outlines).toBeVisible(DETECTING);
  const [then, now] = await Promise.all(
    ["then", "now"].map((time) => outlines.getByTestId(`outline-${time}`).boundingBox()),
  );
  expect(Math.abs(then.y + then.height - now.y - now.height)).toBeLessThan(0.02 * now.height);
  await expect(app.button(/^Head position, since 5 Jan 2026\. Changed/)).toBeVisible();

  const { name, bytes } = await shared(app, "Share");
  expect(name).not.toContain("Ada");
  const { dominant, channels } = await sharp(bytes).stats();
  expect(Math.max(...Object.values(dominant), ...channels.map(({ mean }) => mean))).toBeLessThan(25);
  expect(channels[2].max).toBeGreaterThan(200);

  await app.tap("Then: 5 Jan 2026");
  await app.tap(/^2 Feb 2026/);
  await expect(app.button(/^Head position, since 2 Feb 2026/)).toBeVisible();
});

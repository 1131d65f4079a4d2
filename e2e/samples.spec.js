import { expect, test } from "./support/fixtures";

async function addFromDrawer(app, label) {
  await app.tap("Dev drawer");
  await app.tap(label);
  await expect(app.text("Done")).toBeVisible({ timeout: 120000 });
  await app.tap("Close drawer");
}

test("the sample photos open with their measurements", async ({ app, page }) => {
  await addFromDrawer(app, "Add sample photos");
  await page.getByRole("button", { name: /^Photo, Squat, after,.*1 measurement/ }).click();
  // 112° of flexion leaves 68° between thigh and shank.
  await expect(page.getByText(/68\.0°/).first()).toBeVisible();
});

test("the sample person has twelve weeks of measured four-view visits", async ({ app, page }) => {
  test.slow();
  await addFromDrawer(app, "Add a sample person");
  const visits = await page.evaluate(() => window.stanceline.storage.visits.list());
  const days = (new Date(visits[0].startedAt) - new Date(visits.at(-1).startedAt)) / 86400000;
  expect(Math.round(days)).toBe(12 * 7);
  for (const { photos } of visits) expect(photos.map(({ view }) => view)).toEqual(["front", "right", "back", "left"]);
  await expect(page.getByRole("button", { name: /^Photo, .*Maya Lindqvist.*\d+ measurements/ }).first()).toBeVisible();
});

test("the sample knee is ready to be repeated, over its last photo", async ({ app, page }) => {
  await addFromDrawer(app, "Add a sample knee");
  for (const button of ["People", /^Ines Okafor/, "Repeat"]) await app.tap(button);
  await expect(page.getByRole("heading", { name: "Right knee flexion" })).toBeVisible();
  await expect(page.getByTestId("ghost")).toBeVisible();
});

import { expect, test } from "./support/fixtures";
import { figurePhoto, measuring } from "./support/measuring";

const tiles = ({ page }) => page.getByRole("button", { name: /^Photo,/ });

async function fromMenu(app, tile, action) {
  await tile.hover();
  await app.page.mouse.down();
  await app.button("Rename").waitFor();
  await app.page.mouse.up();
  await app.tap(action);
}

/** Stores one small photo for each set of fields. */
async function addPhotos({ page }, list) {
  const { file } = await figurePhoto({ width: 90, height: 120 });
  await page.evaluate(
    async ([bytes, all]) => {
      const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
      for (const fields of all) await window.stanceline.storage.media.addPhoto({ uri }, fields);
    },
    [[...file.buffer], list],
  );
}

test("a label, a note and a corrected date are kept, and the list follows the date", async ({ app, page }) => {
  await addPhotos(app, [
    { label: "Old", capturedAt: "2024-03-05T12:00:00Z" },
    { label: "New", capturedAt: "2024-06-05T12:00:00Z" },
  ]);
  await expect(tiles(app)).toContainText(["New", "Old"]);

  const label = `O'Neil "<b>"; DROP TABLE media 姿勢`;
  await fromMenu(app, tiles(app).first(), "Rename");
  await page.getByRole("textbox", { name: "Label" }).fill(label);
  await app.tap("Save");
  await fromMenu(app, tiles(app).first(), "Add note");
  await page.getByRole("textbox", { name: "Note" }).fill("Barefoot");
  await app.tap("Save");
  await fromMenu(app, tiles(app).first(), "Change date");
  await page.getByLabel("Month").fill("2");
  await page.getByLabel("Day").fill("30");
  await app.tap("Save");
  await expect(app.text("There is no such date.")).toBeVisible();
  await page.getByLabel("Day").fill("29");
  await app.tap("Save");
  await expect(tiles(app)).toContainText(["Old", "29 Feb 2024"]);

  await app.reload();
  await expect(tiles(app)).toContainText(["Old", label]);
  await fromMenu(app, tiles(app).last(), "Edit note");
  await expect(page.getByRole("textbox", { name: "Note" })).toHaveValue("Barefoot");
});

test("deleting asks first, says what goes and what stays, and works on a full phone", async ({ app }) => {
  const measure = measuring(app);
  await measure.importPhoto((await figurePhoto()).file);
  await measure.measureAngle();
  await app.tap("Back");

  await fromMenu(app, tiles(app), "Delete");
  await expect(app.dialog("Delete this photo?")).toContainText(/its 1 measurement .* measurement images stay/);
  await app.tap("Cancel");
  expect(await measure.stored()).toHaveLength(1);

  await app.simulate({ storageFull: true });
  await fromMenu(app, tiles(app), "Delete");
  await app.tap("Delete");
  await expect(app.text("No records yet")).toBeVisible();
  expect(await measure.stored()).toEqual([]);
});

test("records are assigned together, then found by person or by words without accents", async ({ app, page }) => {
  await addPhotos(app, [{ label: "First" }, { label: "Second", note: "Épaule 100%" }, { label: "Third" }]);
  await app.tap("Select");
  await tiles(app).filter({ hasText: "First" }).click();
  await tiles(app).filter({ hasText: "Third" }).click();
  await app.tap("Assign to person");
  await page.getByRole("dialog").getByRole("textbox").fill("Zoë Müller");
  await app.tap("Add “Zoë Müller”");
  await expect(tiles(app).filter({ hasText: "Zoë Müller" })).toHaveCount(2);

  const search = page.getByRole("textbox", { name: "Search" });
  for (const [words, found] of [
    ["ZOE muller", [/Third/, /First/]],
    ["epaule", [/Second/]],
    ["zoe first", [/First/]],
    ["%", [/Second/]],
  ]) {
    await search.fill(words);
    await expect(tiles(app)).toHaveText(found);
  }
  await search.fill("nothing like it");
  await app.tap("Show all records");
  await expect(tiles(app)).toHaveCount(3);

  await app.tap("Filter by person");
  await app.tap("Zoë Müller");
  await expect(tiles(app)).toHaveText([/Third$/, /First$/]);
  await app.tap("Progress");
  await expect(page.getByRole("heading", { name: "Zoë Müller" })).toBeVisible();
  await app.tap("Back");
  await fromMenu(app, tiles(app).first(), "Progress");
  await expect(page.getByRole("heading", { name: "Zoë Müller" })).toBeVisible();
});

test("a long list scrolls to its oldest record and back, drawing only a part of it", async ({ app, page }) => {
  // Covered, the Library is not drawn again for each photo.
  await app.tap("Settings");
  await addPhotos(
    app,
    Array.from({ length: 70 }, (_, index) => ({ label: `No. ${index + 1}.` })),
  );
  await app.tap("Back");
  const scrollUntil = (top, label) =>
    expect(async () => {
      await page.getByTestId("records").evaluate((list, to) => (list.scrollTop = to), top);
      await expect(tiles(app).filter({ hasText: label })).toBeInViewport({ timeout: 1000 });
    }).toPass();

  await scrollUntil(1e6, "No. 1.");
  expect(await tiles(app).count()).toBeLessThan(55);
  await scrollUntil(0, "No. 70.");
});

test("on a desktop the app is phone-sized, and the dev drawer sets the simulation", async ({ browser }) => {
  const page = await browser.newPage({ viewport: { width: 1440, height: 900 }, hasTouch: false });
  await page.goto("/");
  await page.getByRole("button", { name: "Dev drawer" }).click();
  await page.getByLabel("Roll in degrees").fill("5");
  expect(await page.getByRole("main").boundingBox()).toMatchObject({ width: 390, height: 844 });
  expect(await page.evaluate(() => window.stanceline.simulation.getState().rollDeg)).toBe(5);
  await page.close();
});

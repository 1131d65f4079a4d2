import addPerson, { kneePhotos } from "./support/addPerson";
import { expect, test } from "./support/fixtures";

async function forgetTests() {
  const { library, media } = window.stanceline.storage;
  const ids = (await library.page({ type: "photo" })).items.map(({ id }) => id);
  await media.update(ids, { position: null, test: null, testSide: null, testBy: null });
}

async function openWith(app, photos) {
  await addPerson(app.page, { name: "Ada", photos });
  await app.page.evaluate(forgetTests);
  await app.tap("People");
  await app.tap("Ada");
}

test("photos that store no test are sorted by their points", async ({ app, page }) => {
  await openWith(app, [...kneePhotos("2026-10-01", 12, 72.1), ...kneePhotos("2026-11-01", 3.3, 112.1)]);
  await expect(page.getByText(/3(\.3)?–112(\.1)?°/).first()).toBeVisible();
  await expect(page.getByText(/up 40(\.0)?°/i).first()).toBeVisible();
  await expect(app.text("Which test is this?")).toBeHidden();
});

test("unclear photos stay out of the charts until their test is named", async ({ app, page }) => {
  const elbow = (date, elbowFlexion) => ({ date, view: "left", pose: { elbowFlexion }, uncorrected: true });
  await openWith(app, [elbow("2026-10-01", 70), elbow("2026-11-01", 105), elbow("2026-12-01", 90)]);
  await expect(app.text("3 photos left out of the charts until you say.")).toBeVisible();
  await expect(app.text("Nothing to chart yet")).toBeVisible();

  await app.tap("Another test");
  await app.tap("Standing");
  await page.getByRole("switch", { name: "Answer for 1 more like it" }).click();
  await app.tap("Left elbow flexion");

  await expect(app.text("Which test is this?")).toBeHidden();
  await expect(page.getByText(/up 35(\.0)?°/i).first()).toBeVisible();
});

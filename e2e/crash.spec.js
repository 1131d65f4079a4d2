import { expect, test } from "./support/fixtures";

test("a screen that crashes offers the way back to the Library", async ({ app, page, problems }) => {
  // A backup without a date cannot be drawn.
  await page.evaluate(
    () => void (window.stanceline.storage.backups.status = async () => ({ hasRecords: true, full: {} })),
  );
  await app.tap("Settings");
  await app.tap("Backup and restore");
  await expect(app.text("This screen stopped working")).toBeVisible();

  await app.tap("Back to Library");

  await expect(app.text("No records yet")).toBeVisible();
  expect(problems.splice(0)).not.toEqual([]);
});

import fs from "node:fs";
import { unzipSync } from "fflate";
import sharp from "sharp";
import { ageDecrypt, hasAge } from "../test/ageTool";
import { expect, test } from "./support/fixtures";
import { RIGHT_ANGLE } from "./support/measuring";
import { openProtected, PASSWORD, passwordField, protect } from "./support/protecting";
import { storedFiles } from "./support/stored";

async function addClients(app) {
  const picture = sharp({ create: { width: 600, height: 800, channels: 3, background: "teal" } });
  const uri = `data:image/jpeg;base64,${(await picture.jpeg().toBuffer()).toString("base64")}`;
  await app.page.evaluate(
    async ({ uri, points }) => {
      const { storage } = window.stanceline;
      for (const name of ["Ana", "Ben"]) {
        const person = await storage.people.add({ name });
        const photo = await storage.media.addPhoto({ uri }, { personId: person.id, label: "Knee" });
        await storage.measurements.save([{ mediaId: photo.id, kind: "angle", points }]);
      }
    },
    { uri, points: RIGHT_ANGLE },
  );
}

async function openBackupScreen(app) {
  await app.tap("Settings");
  await app.tap("Backup and restore");
}

async function leaveUnprotected(app) {
  await app.tap("Use no password");
  await app.tap("Leave unprotected");
}

async function sharedZip(app, button, way = "Share", answer = leaveUnprotected) {
  await app.tap(button);
  await answer(app);
  const [download] = await Promise.all([app.page.waitForEvent("download"), app.tap(way)]);
  const buffer = fs.readFileSync(await download.path());
  return { name: download.suggestedFilename(), mimeType: "application/zip", buffer };
}

const measuredTiles = (app) => app.page.getByRole("button", { name: /^Photo, Knee, .*1 measurement/ });

test("one person is backed up, deleted and restored, and a second restore has nothing to do", async ({ app }) => {
  await addClients(app);
  await openBackupScreen(app);
  await app.tap("Whose records");
  await app.tap("Ana");
  await sharedZip(app, "Back up");
  await app.tap("Cancel");
  await expect(app.text("Last partial backup")).toBeHidden();
  const backup = await sharedZip(app, "Back up", "Save to a folder");
  await expect(app.dialog("Backup made")).toContainText("keep a copy somewhere else");
  await app.tap("OK");
  await expect(app.page.getByText(/\d\d:\d\d · one person/)).toBeVisible();
  await expect(app.text("None on record")).toBeVisible();
  expect(backup.name).toMatch(/^Stanceline backup Ana \d{4}-\d\d-\d\d \d\d-\d\d-\d\d\.zip$/);

  await app.page.evaluate(async () => {
    const { people } = window.stanceline.storage;
    for (const { id } of await people.list()) await people.remove(id, { keepRecords: false });
    await people.add({ name: "ana" });
  });
  await app.importFile({ ...backup, buffer: backup.buffer.subarray(0, -100) }, "Restore from a backup");
  await expect(app.dialog("Nothing was restored")).toContainText("cut off");
  await app.tap("OK");
  expect(await storedFiles(app)).toEqual([]);

  await app.importFile(backup, "Restore from a backup");
  await expect(app.dialog("Restore this backup?")).toContainText(/Person\s*Ana\s*Photos\s*1\s*Measurements\s*1/);
  await expect(app.dialog("Restore this backup?")).toContainText("has the same name: Ana");
  await app.tap("Restore");
  await expect(app.text("Backup restored")).toBeVisible();
  await app.importFile(backup, "Restore from a backup");
  await expect(app.dialog("Nothing to restore")).toBeVisible();

  await app.reload();
  await expect(measuredTiles(app)).toHaveAccessibleName(/Ana/);
});

test("a backup is protected by default, and opens only whole and with its password", async ({ app, page }) => {
  await addClients(app);
  await openBackupScreen(app);
  await app.tap("Whose records");
  await app.tap("Ana");
  const backup = await sharedZip(app, "Back up", "Share", async () => {
    await expect(app.dialog("Protect the backup")).toContainText("Nobody can recover this password");
    await passwordField(page).fill("short");
    await app.tap("Protect");
    await expect(page.getByRole("alert")).toContainText("at least 10 characters");
    await passwordField(page).fill(PASSWORD);
    await passwordField(page).press("Enter");
    await page.keyboard.type("another password\n");
    await expect(page.getByRole("alert")).toContainText("not the same");
    await protect(app);
  });
  await app.tap("Yes, it is saved");
  expect(backup.name).toMatch(/^Stanceline backup of one person [\d -]+\.zip\.age$/);
  expect(backup.buffer.includes("manifest.json")).toBe(false);
  if (hasAge) expect(Object.keys(unzipSync(await ageDecrypt(backup.buffer, PASSWORD)))).toContain("manifest.json");

  await page.evaluate(async () => {
    const { people } = window.stanceline.storage;
    for (const { id } of await people.list()) await people.remove(id, { keepRecords: false });
  });
  const changed = Buffer.from(backup.buffer.toString("latin1").replace(/--- .{8}/, "--- AAAAAAAA"), "latin1");
  for (const [cause, buffer] of [
    ["cut off", backup.buffer.subarray(0, -100)],
    ["altered or damaged", changed],
  ]) {
    await app.importFile({ ...backup, buffer }, "Restore from a backup");
    await openProtected(app);
    await expect(app.dialog("Nothing was restored")).toContainText(cause);
    await app.tap("OK");
  }
  await app.importFile(backup, "Restore from a backup");
  await app.dialog("This backup is protected").getByRole("button", { name: "Cancel" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await app.importFile(backup, "Restore from a backup");
  await openProtected(app, "not the password");
  await expect(page.getByRole("alert")).toContainText("Wrong password");
  expect(await storedFiles(app)).toEqual([]);

  await openProtected(app);
  await app.tap("Restore");
  await expect(app.text("Backup restored")).toBeVisible();
  await app.reload();
  await expect(measuredTiles(app)).toHaveAccessibleName(/Ana/);
});

test("without its database the app keeps every file, saves them out, and is made whole by a backup", async ({
  app,
}) => {
  await addClients(app);
  await openBackupScreen(app);
  const backup = await sharedZip(app, "Back up");
  const files = await storedFiles(app);
  await app.page.evaluate(() => window.stanceline.storage.close().then(window.stanceline.device.database.discard));

  await app.reload();
  await expect(app.text("Your records could not be opened")).toBeVisible();
  await app.tap("Try again");
  const saved = unzipSync((await sharedZip(app, "Save my files")).buffer);
  await app.tap("Yes, it is saved");
  expect(Object.keys(saved)).toEqual(files.filter((name) => !name.includes("thumb")).map((name) => `media/${name}`));

  await app.tap("Rebuild the Library");
  await app.tap("Rebuild");
  await expect(app.page.getByRole("button", { name: /^Photo, / })).toHaveCount(2);
  await openBackupScreen(app);
  await app.importFile(backup, "Restore from a backup");
  await app.tap("Restore");
  await expect(app.text("Backup restored")).toBeVisible();
  await app.reload();
  await expect(measuredTiles(app)).toHaveCount(2);
  expect(await storedFiles(app)).toEqual(files);
});

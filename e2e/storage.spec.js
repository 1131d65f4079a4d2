import { exerciseFiles, FILES_CONTRACT } from "../test/storage/filesContract";
import { expect, test } from "./support/fixtures";

test("the browser's files behave as the phone's do", async ({ app }) => {
  const files = await app.page.evaluateHandle(() => window.stanceline.device.files);
  expect(await files.evaluate(exerciseFiles)).toEqual(FILES_CONTRACT);
});

test("the database is compacted after a deletion", async ({ app }) => {
  const settings = await app.page.evaluate(async () => {
    const { storage } = window.stanceline;
    await storage.people.remove((await storage.people.add({ name: "Ana" })).id);
    return storage.settings.all();
  });
  expect(settings).not.toHaveProperty("vacuumDue");
});

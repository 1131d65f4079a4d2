import { PAUSE_MS } from "../src/storage/compaction";
import { exerciseFiles, FILES_CONTRACT } from "../test/storage/filesContract";
import { expect, test } from "./support/fixtures";

test("the browser's files behave as the phone's do", async ({ app }) => {
  const files = await app.page.evaluateHandle(() => window.stanceline.device.files);
  expect(await files.evaluate(exerciseFiles)).toEqual(FILES_CONTRACT);
});

test("the database is compacted soon after a deletion", async ({ app }) => {
  const databaseBytes = () => app.page.evaluate(async () => (await window.stanceline.storage.backups.status()).bytes);
  const empty = await databaseBytes();
  await app.page.evaluate(async () => {
    const { people, visits } = window.stanceline.storage;
    const { id } = await people.add({ name: "Ana" });
    for (const letter of "abcde") await visits.add({ personId: id, note: letter.repeat(10000) });
    await people.remove(id);
  });

  // Until then, the freed pages stay in the file. Asking more often would leave no pause for it.
  expect((await databaseBytes()) - empty).toBeGreaterThan(50000);
  await expect.poll(databaseBytes, { intervals: [PAUSE_MS + 2000], timeout: 60000 }).toBeLessThanOrEqual(empty);
});

test("a reload in the middle of a statement opens the records again", async ({ app }) => {
  await app.page.evaluate(async () => {
    const { storage, device } = window.stanceline;
    await storage.people.add({ name: "Ana" });
    const connection = await device.database.named("busy.db").open();
    connection.exec(
      "WITH RECURSIVE endless AS (SELECT 1 UNION ALL SELECT 1 FROM endless) SELECT count(*) FROM endless",
    );
  });
  await app.page.reload();
  await app.tap("People");
  await expect(app.button("Ana")).toBeVisible();
});

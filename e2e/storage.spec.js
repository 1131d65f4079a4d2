import { exerciseFiles, FILES_CONTRACT } from "../test/storage/filesContract";
import { expect, test } from "./support/fixtures";

test("the browser's files behave as the phone's do", async ({ app }) => {
  const files = await app.page.evaluateHandle(() => window.stanceline.device.files);
  expect(await files.evaluate(exerciseFiles)).toEqual(FILES_CONTRACT);
});

test("the database is compacted after a deletion", async ({ app }) => {
  const [empty, filled, emptied] = await app.page.evaluate(async () => {
    const { people, visits, backups } = window.stanceline.storage;
    const databaseBytes = async () => (await backups.status()).bytes;
    const sizes = [await databaseBytes()];
    const { id } = await people.add({ name: "Ana" });
    for (const letter of "abcde") await visits.add({ personId: id, note: letter.repeat(10000) });
    sizes.push(await databaseBytes());
    await people.remove(id);
    return [...sizes, await databaseBytes()];
  });

  // Without compacting, the freed pages would stay in the file.
  expect(filled - empty).toBeGreaterThan(50000);
  expect(emptied).toBeLessThanOrEqual(empty);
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

import sharp from "sharp";
import { DISCLAIMER } from "../src/measure/disclaimer";
import addPerson from "./support/addPerson";
import { addMeasuredPhoto, byHand } from "./support/comparing";
import { expect, test } from "./support/fixtures";
import { figurePhoto, RIGHT_ANGLE } from "./support/measuring";
import { near, pixelsOf, plainPhoto, sharedFile } from "./support/pictures";
import { csvRows, printed } from "./support/reports";

const GREY = [150, 150, 150];
const box = (page, name) => page.getByRole("checkbox", { name });
const coverSwitch = (page) => page.getByRole("switch", { name: "Cover faces" });
const tapAll = async (app, ...buttons) => {
  for (const button of buttons) await app.tap(button);
};

async function isCovered(picture, { points: { nose } }) {
  const { at, width, height } = await pixelsOf(picture);
  return near([99, 99, 102], 4)(at(nose.x * width, nose.y * height));
}

test("the list starts empty, follows its filters, and exports every tick, also those that a search hides", async ({
  app,
  page,
}) => {
  await app.tap("Export");
  await expect(app.text("No measurements yet")).toBeVisible();

  const tilt = byHand(RIGHT_ANGLE, { kind: "tilt", reference: "vertical" });
  await addMeasuredPhoto(page, await plainPhoto(GREY), { label: "Zoë" }, [byHand(RIGHT_ANGLE), tilt]);
  await addMeasuredPhoto(page, await plainPhoto(GREY), { label: "Other" }, [byHand(RIGHT_ANGLE)]);
  await expect(app.button("Preview PDF")).toBeDisabled();
  await box(page, /^Other,/).click();
  await box(page, /^Zoë,/).click();
  await box(page, /^Tilt from vertical,/).click();
  await expect(box(page, /^Zoë,/)).toHaveAttribute("aria-checked", "mixed");
  await expect(app.text("2 of 3 selected")).toBeVisible();

  await page.getByRole("textbox", { name: "Search" }).fill("nobody");
  await expect(app.text("No measurements found")).toBeVisible();
  await page.getByRole("textbox", { name: "Search" }).fill("zoe");
  await expect(page.getByText(/1 ticked measurement that this list hides/)).toBeVisible();
  await tapAll(app, "CSV", "Row per angle");
  await expect(page.getByRole("switch", { name: "Decimal commas" })).toBeHidden();
  const { name, bytes } = await sharedFile(app, "Share CSV");
  expect(name).toMatch(/^Stanceline angles \d{4}-\d\d-\d\d\.csv$/);
  expect(csvRows(bytes).map(({ label }) => label)).toEqual(["Other", "Zoë"]);

  await app.simulate({ sharingUnavailable: true });
  await app.tap("Share CSV");
  await expect(app.dialog("Could not share")).toContainText("Sharing is not available");
});

test.describe("in Germany", () => {
  test.use({ locale: "de-DE" });

  test("decimal commas are offered, choices are remembered, and a person opens on Row per angle", async ({
    app,
    page,
  }) => {
    await addPerson(page, { name: "Zoë", photos: [{ date: "2026-10-01", view: "front", pose: {} }] });
    async function sharedText(...buttons) {
      await tapAll(app, ...buttons, "Select all");
      return (await sharedFile(app, "Share CSV")).bytes.toString();
    }
    expect(await sharedText("People", /^Zoë/, "Export")).toContain("record_id,person,");
    await page.getByRole("switch", { name: "Decimal commas" }).click();
    expect(await sharedText("Back", "Back", "Back", "Export", "CSV")).toMatch(/record_id;label;.*;0,\d+;0,\d+;/s);
    await tapAll(app, "Row per angle", "Back");
    await app.reload();
    expect(await sharedText("Export", "CSV")).toContain("record_id;person;");
  });

  test("a PDF from Measure is on A4, keeps markup as text and carries no metadata", async ({ app, page }) => {
    const [label, note] = ["<b>Knee</b> & 膝 🦵", '</p><img src="x"><script>document.body.remove()</script>'];
    const file = await plainPhoto(GREY, { width: 1600, height: 1200 });
    file.buffer = await sharp(file.buffer)
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
      .toBuffer();
    const fields = { label, note, capturedAt: "2026-03-04T12:00:00Z" };
    await addMeasuredPhoto(page, file, fields, [
      byHand(RIGHT_ANGLE),
      byHand(RIGHT_ANGLE, { kind: "tilt", reference: "vertical" }),
    ]);

    await tapAll(app, /^Photo,/, "More", "Export", "Preview PDF");
    const report = await printed(page, (await sharedFile(app, "Share PDF")).bytes);
    expect(report).toMatchObject({ pageCount: 2, size: [595, 842], clipped: [] });
    for (const words of [label, note, "90.0°", "4 Mar 2026", DISCLAIMER]) expect(report.texts[0]).toContain(words);
    expect(report.texts[1]).toContain("Tilt from vertical");
    expect(report.pictures).toHaveLength(2);
    expect((await sharp(report.pictures[0]).metadata()).exif).toBeUndefined();
  });
});

test("Cover faces is reviewed first, and leaves no face in the PDF", async ({ app, page }) => {
  await app.simulate({ detector: "fixed" });
  const figure = await figurePhoto({ view: "front" });
  await addMeasuredPhoto(page, figure.file, {}, [byHand(RIGHT_ANGLE)]);
  await tapAll(app, "Export", "Select all", "Preview PDF");
  const bare = await printed(page, (await sharedFile(app, "Share PDF")).bytes);
  expect(await isCovered(bare.pictures[0], figure)).toBe(false);

  await coverSwitch(page).click();
  await expect(page.getByTestId("cover")).toHaveCount(1);
  await app.tap("Done");
  const { pictures } = await printed(page, (await sharedFile(app, "Share PDF")).bytes);
  expect(pictures).toHaveLength(1);
  expect(await isCovered(pictures[0], figure)).toBe(true);

  await tapAll(app, "Back", "Back", "Export", "Select all", "Preview PDF");
  await expect(coverSwitch(page)).toBeChecked();
});

test("a long list scrolls to its end, is refused as a PDF and is whole as a CSV", async ({ app, page }) => {
  const photo = await addMeasuredPhoto(page, await plainPhoto(GREY), {});
  const many = [...Array(299).fill(byHand(RIGHT_ANGLE)), byHand(RIGHT_ANGLE, { kind: "tilt", reference: "vertical" })];
  await page.evaluate(
    (list) => window.stanceline.storage.measurements.save(list),
    many.map((one) => ({ ...one, mediaId: photo.id })),
  );
  await tapAll(app, "Export", "Select all");
  await page.getByTestId("checklist").evaluate((list) => (list.scrollTop = list.scrollHeight));
  await expect(box(page, /^Tilt from vertical/)).toBeChecked();
  expect(await page.getByRole("checkbox").count()).toBeLessThan(80);

  await app.tap("Preview PDF");
  await expect(app.dialog("Too many for one PDF")).toContainText("at most 100 measurements, and 300");
  await tapAll(app, "OK", "CSV");
  const rows = csvRows((await sharedFile(app, "Share CSV")).bytes);
  expect([rows.length, new Set(rows.map((row) => row.record_id)).size]).toEqual([900, 300]);
});

test("a cancelled or failed PDF shares nothing, and the next one works", async ({ app, page }) => {
  const shared = [];
  page.on("download", (download) => shared.push(download));
  await addMeasuredPhoto(page, await plainPhoto(GREY), {}, [byHand(RIGHT_ANGLE)]);
  await page.evaluate(() => {
    const { print } = window.stanceline.device;
    const { toFile } = print;
    print.toFile = () => new Promise(() => Object.assign(print, { toFile }));
  });
  await tapAll(app, "Export", "Select all", "Preview PDF", "Share PDF");
  await expect(app.text("Laying out the pages")).toBeVisible();
  await app.tap("Cancel");

  await app.simulate({ storageFull: true });
  await app.tap("Share PDF");
  await expect(app.dialog("Could not make the PDF")).toContainText(/storage is full/i);
  await app.tap("OK");
  await app.simulate({ storageFull: false });
  await sharedFile(app, "Share PDF");
  expect(shared).toHaveLength(1);
});

test("a visit's report has the changes of its review, nothing from later visits, and covered faces", async ({
  app,
  page,
}) => {
  await app.simulate({ detector: "fixed" });
  const visit = (date, shoulderLevel) => ({ date, views: ["front"], pose: { shoulderLevel }, note: `Seen ${date}` });
  await addPerson(page, {
    name: "Ada",
    visits: [visit("2026-10-01", 10), visit("2026-11-05", 1), visit("2026-12-03", -6)],
  });
  await tapAll(app, "People", /^Ada/, "Visits", /5 Nov 2026/);
  const shownChanges = page.getByTestId("change").filter({ visible: true });
  await app.button("Visit report").waitFor();
  await expect(shownChanges).toHaveCount(1);
  const changes = await shownChanges.allTextContents();

  await app.tap("Visit report");
  await coverSwitch(page).click();
  await app.tap("Done");
  await expect(coverSwitch(page)).toBeChecked();
  const { name, bytes } = await sharedFile(app, "Share PDF");
  const { texts, pictures, clipped } = await printed(page, bytes);
  expect(name).toBe("Stanceline Ada visit 2026-11-05.html");
  expect(clipped).toEqual([]);
  const expected = [...changes, "° lower on the left since 1 Oct 2026", "Seen 2026-11-05", DISCLAIMER];
  for (const words of expected) expect(texts.join()).toContain(words);
  expect(texts.join()).not.toContain("3 Dec");
  expect(await isCovered(pictures[0], await figurePhoto({ view: "front" }))).toBe(true);
});

test("a long list is read as it scrolls, and Select all reaches past what has been read", async ({ app, page }) => {
  for (const label of ["Oldest", "Middle", "Newest"]) {
    const photo = await addMeasuredPhoto(page, await plainPhoto(GREY), { label });
    const many = Array(220).fill({ ...byHand(RIGHT_ANGLE), mediaId: photo.id });
    await page.evaluate((list) => window.stanceline.storage.measurements.save(list), many);
  }
  await tapAll(app, "Export", "CSV", "Select all");
  await expect(app.text("660 of 660 selected")).toBeVisible();
  expect(csvRows((await sharedFile(app, "Share CSV")).bytes)).toHaveLength(3 * 660);

  await tapAll(app, "Back", "Export");
  await expect(app.text("0 of 660 selected")).toBeVisible();
  const scrollToEnd = () => page.getByTestId("checklist").evaluate((list) => (list.scrollTop = list.scrollHeight));
  const twoPhotos = await scrollToEnd();
  await expect.poll(async () => (await scrollToEnd()) / twoPhotos).toBeCloseTo(1.5, 1);
});

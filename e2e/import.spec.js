import fs from "node:fs";
import sharp from "sharp";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";
import { storedFiles } from "./support/stored";

const fileOf = (name, buffer, mimeType = "image/jpeg") => ({ name, mimeType, buffer });
const picture = (width, height) => sharp({ create: { width, height, channels: 3, background: "teal" } });

async function importPhoto(app, file) {
  await app.importFile(file);
  await expect(app.page.getByTestId("photo")).toBeVisible();
  const { record, photo, thumbnail } = await app.page.evaluate(async () => {
    const { storage, device } = window.stanceline;
    const { items } = await storage.library.page({ type: "photo" });
    const [newest] = items.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
    const read = device.files.readBase64;
    return { record: newest, photo: await read(newest.uri), thumbnail: await read(newest.thumbnailUri) };
  });
  await app.tap("Back");
  return { record, photo: sharp(Buffer.from(photo, "base64")), thumbnail: sharp(Buffer.from(thumbnail, "base64")) };
}

test("a large, turned photo is stored upright and bounded, with its date but no metadata, and stays", async ({
  app,
}) => {
  const exif = {
    IFD2: { DateTimeOriginal: "2024:05:06 07:08:09", OffsetTimeOriginal: "+02:00" },
    IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" },
  };
  const turned = await picture(4000, 3000).withMetadata({ orientation: 6 }).withExif(exif).jpeg().toBuffer();

  const { record, photo, thumbnail } = await importPhoto(app, fileOf("turned.jpg", turned));

  expect(record).toMatchObject({ width: 2250, height: 3000, capturedAt: "2024-05-06T05:08:09.000Z" });
  expect(await photo.metadata()).toMatchObject({ format: "jpeg", width: 2250, height: 3000 });
  expect((await photo.metadata()).exif).toBeUndefined();
  expect(await thumbnail.metadata()).toMatchObject({ width: 360, height: 480 });
  await app.reload();
  const tile = app.page.getByRole("button", { name: /^Photo, .*May 2024/ });
  await expect(tile.locator("img").first()).toHaveJSProperty("naturalHeight", 480);
});

test("a bad file or full storage gives its cause and leaves no record or file", async ({ app }) => {
  const whole = await picture(900, 1200).jpeg().toBuffer();
  const huge = Buffer.from(whole);
  huge.writeUInt32BE(0x4e204e20, huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);

  async function expectRefusal(file, cause) {
    await app.importFile(file);
    await expect(app.dialog("Could not import")).toContainText(cause);
    await app.tap("OK");
  }
  await expectRefusal(fileOf("empty.jpg", Buffer.alloc(0)), "empty");
  await expectRefusal(fileOf("half.jpg", whole.subarray(0, whole.length / 2)), "cut off");
  await expectRefusal(fileOf("notes.jpg", Buffer.from("Not a picture at all.")), "not a photo");
  await expectRefusal(fileOf("notes.txt", Buffer.from("Not a picture at all."), "text/plain"), "not a photo");
  await expectRefusal(fileOf("huge.jpg", huge), "400 megapixels, and the limit is 250");
  await app.simulate({ storageFull: true });
  await expectRefusal(fileOf("whole.jpg", whole), "Storage is full");

  await expect(app.text("No records yet")).toBeVisible();
  expect(await storedFiles(app)).toEqual([]);
});

test("refused photo access is explained, and the picker is shown again", async ({ app }) => {
  await app.simulate({ photoAccessDenied: true });
  await app.tap("Import");
  await expect(app.dialog("No access to your photos")).toContainText("limited or denied");

  await app.simulate({ photoAccessDenied: false });
  await app.importFile(fileOf("photo.jpg", await picture(300, 400).jpeg().toBuffer()), "Choose again");

  await expect(app.page.getByTestId("photo")).toBeVisible();
});

test("every format is turned upright, and white where it was transparent", async ({ app }) => {
  const corner = await picture(20, 10)
    .ensureAlpha()
    .extend({ right: 20, bottom: 10, background: "#0000" })
    .png()
    .toBuffer();
  const darkQuarters = async (image) =>
    [...(await image.flatten({ background: "white" }).resize(2, 2, { fit: "fill" }).greyscale().raw().toBuffer())].map(
      (grey) => grey < 180,
    );

  for (const format of ["png", "webp"]) {
    for (let orientation = 1; orientation <= 8; orientation++) {
      const bytes = await sharp(corner).withMetadata({ orientation }).toFormat(format).toBuffer();
      const { stored, ...size } = await app.page.evaluate(
        async (numbers) => {
          const { storage, device } = window.stanceline;
          const uri = await device.files.writeTemporary("photo", Uint8Array.from(numbers));
          const photo = await storage.media.addPhoto({ uri });
          return { width: photo.width, height: photo.height, stored: await device.files.readBase64(photo.uri) };
        },
        [...bytes],
      );

      expect([size, await darkQuarters(sharp(Buffer.from(stored, "base64")))], `${format} ${orientation}`).toEqual([
        (await sharp(bytes).metadata()).autoOrient,
        await darkQuarters(sharp(bytes).autoOrient()),
      ]);
    }
  }
});

test("Import several files photos under a person, lists the bad and the undated, and analyzes all", async ({ app }) => {
  const { page } = app;
  const shot = (width, IFD2 = {}) => picture(width, 1600).withExif({ IFD2 }).jpeg().toBuffer();
  const files = [
    fileOf("dated.jpg", await shot(1200, { DateTimeOriginal: "2024:05:06 07:08:09" })),
    fileOf("notes.txt", Buffer.from("Not a picture at all."), "text/plain"),
    ...(await Promise.all([1, 2, 3].map(async (number) => fileOf(`sent-${number}.jpg`, await shot(1200 + number))))),
  ];
  async function typeDate(digits) {
    await expect(page.getByLabel("Day")).toBeFocused();
    await page.keyboard.type(digits, { delay: 30 });
    await app.tap("Save");
  }
  await app.simulate({ detector: "fixed" });

  await app.tap("Import several");
  await app.tap("Choose a person");
  await page.getByRole("dialog").getByRole("textbox").fill("Anna");
  await app.tap("Add “Anna”");
  await app.importFile(files, "Choose photos");
  await expect(app.text("4 photos imported")).toBeVisible();
  await expect(app.text("notes.txt").locator("..")).toContainText("not a photo");
  await app.tap("Set date of sent-1.jpg");
  await typeDate("07062024");
  await expect(app.text("No date (2)")).toBeVisible();
  await app.tap("Analyze all");
  await expect(app.text("4 of 4 measured")).toBeVisible();
  await expect(app.button("7 Jun 2024 · Front")).toBeVisible();
  await app.tap("See what has changed");
  await expect(page.getByRole("heading", { name: "Anna" })).toBeVisible();
  await app.tap("Back");
  await app.tap("Done");

  await app.tap("2 without a date");
  await expect(app.button(/^Photo, Anna/)).toHaveText([/No date/, /No date/]);
  await app.tap("Select");
  for (const tile of await app.button(/^Photo, Anna, No date/).all()) await tile.click();
  await app.tap("Set date");
  await typeDate("08072024");
  await expect(app.button(/^Photo, Anna/)).toHaveText([/8 Jul 2024/, /8 Jul 2024/, /7 Jun 2024/, /6 May 2024/]);
});

test("Import several goes on without a person who was deleted meanwhile", async ({ app, page }) => {
  const { id } = await page.evaluate(() => window.stanceline.storage.people.add({ name: "Anna" }));
  for (const name of ["Import several", "Choose a person", "Anna"]) await app.tap(name);
  await page.evaluate((personId) => window.stanceline.storage.people.remove(personId, { keepRecords: true }), id);
  await expect(app.button("Choose a person")).toBeVisible();
  await app.importFile(fileOf("one.jpg", await picture(300, 400).jpeg().toBuffer()), "Choose photos");
  await expect(app.text("1 photo imported")).toBeVisible();
});

test.describe("photos as cameras and editors save them", () => {
  needsSharedData();
  test.use({ timezoneId: "Europe/Rome" });

  const sketch = (image) =>
    image.flatten({ background: "white" }).resize(24, 24, { fit: "fill" }).greyscale().raw().toBuffer();

  test("each one imports upright and without metadata", async ({ app }) => {
    const names = fs.readdirSync(sharedData("photo-formats")).filter((name) => /\.(jpg|png|webp)$/.test(name));
    const dates = {};
    for (const name of names) {
      const source = sharp(sharedData("photo-formats", name)).autoOrient();
      const { record, photo } = await importPhoto(app, sharedData("photo-formats", name));
      const { exif, xmp, iptc } = await photo.metadata();
      const [wanted, found] = [await sketch(source), await sketch(photo)];
      const difference = wanted.reduce((sum, grey, index) => sum + Math.abs(grey - found[index]), 0) / wanted.length;

      expect(record, name).toMatchObject((await source.metadata()).autoOrient);
      expect(difference, name).toBeLessThan(12);
      expect(exif ?? xmp ?? iptc, name).toBeUndefined();
      dates[name] = record.capturedAt;
    }
    expect(dates["nikon-gps.jpg"]).toBe("2008-10-22T14:28:39.000Z");
  });

  test("a video whose tag mirrors it is mirrored, and one with an impossible frame count is refused", async ({
    app,
  }) => {
    await app.importFile(sharedData("cases", "wrong-sample-count.mp4"));
    await expect(app.dialog("Could not import")).toContainText("damaged");

    const frame = await app.page.evaluate(
      async (numbers) => {
        const { files, frames } = window.stanceline.device;
        const reader = await frames.open(await files.writeTemporary("clip.mp4", Uint8Array.from(numbers)));
        return files.readBase64((await reader.grab(75).finally(reader.close)).uri);
      },
      [...fs.readFileSync(sharedData("cases", "mirror-tag.mp4"))],
    );
    const [left, right] = await sharp(Buffer.from(frame, "base64"))
      .resize(2, 1, { fit: "fill" })
      .greyscale()
      .raw()
      .toBuffer();
    expect(right).toBeGreaterThan(left + 10);
  });

  test("a browser names HEIC as the cause", async ({ app }) => {
    const heic = fs.readFileSync(sharedData("photo-formats", "iphone-13-pro-max.heic"));
    await app.importFile(fileOf("photo.heic", heic, "image/heic"));
    await expect(app.dialog("Could not import")).toContainText("HEIC");
    await app.tap("OK");
    await app.importFile(sharedData("photo-formats", "iphone-13-pro-max.heic"));
    await expect(app.dialog("Could not import")).toContainText("HEIC");
    expect(await storedFiles(app)).toEqual([]);
  });
});

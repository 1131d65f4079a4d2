import fs from "node:fs";
import fc from "fast-check";
import sharp from "sharp";
import { plainJpeg } from "../../../test/createTestStorage";
import describeWithData from "../../../test/describeWithData";
import { sharedData } from "../../../test/sharedData";
import createMemoryFiles from "../../../test/storage/memoryFiles";
import inspectPhoto from "./inspectPhoto";

async function inspect(bytes, overrides) {
  const files = createMemoryFiles();
  return inspectPhoto({ ...files, ...overrides }, { uri: await files.writeTemporary("photo", bytes) });
}

const expectEveryCutRefused = (bytes, numRuns) =>
  fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), (length) =>
      expect(inspect(bytes.subarray(0, length))).rejects.toMatchObject({ name: "UserError" }),
    ),
    { numRuns },
  );

test.each(["jpeg", "png", "webp", "avif", "gif"])(
  "a whole %s is accepted, and one cut anywhere is refused",
  async (format) => {
    const bytes = await sharp(await plainJpeg({ width: 64, height: 48 }))
      .toFormat(format)
      .toBuffer();
    expect(await inspect(bytes)).toMatchObject({ format, takenAt: null });
    await expectEveryCutRefused(bytes, 60);
  },
);

test("a motion photo, with its clip after the picture, is whole", async () => {
  expect(await inspect(Buffer.concat([await plainJpeg(), Buffer.alloc(200000, 7)]))).toMatchObject({ format: "jpeg" });
});

test("a file past the limit is refused without being read", async () => {
  await expect(inspect("", { sizeOf: async () => 201e6, read: null })).rejects.toThrow("at most 200 MB");
});

test.each([
  [{ DateTimeOriginal: "2024:05:06 07:08:09" }, new Date(2024, 4, 6, 7, 8, 9).toISOString()],
  [{ DateTimeOriginal: "2024:05:06 07:08:09", OffsetTimeOriginal: "-03:30" }, "2024-05-06T10:38:09.000Z"],
  [{ DateTimeOriginal: "0000:00:00 00:00:00" }, null],
  [{ DateTimeOriginal: "    :  :     :  :  " }, null],
])("the date of %j is %s", async (IFD2, takenAt) => {
  expect(
    await inspect(
      await sharp(await plainJpeg())
        .withExif({ IFD2 })
        .toBuffer(),
    ),
  ).toMatchObject({ takenAt });
});

describeWithData("real cameras' files", () => {
  const read = (name) => fs.readFileSync(sharedData("photo-formats", name));

  test("an iPhone's HEIC gives its date", async () => {
    const found = await inspect(read("iphone-13-pro-max.heic"));
    expect(found).toMatchObject({ format: "heic", takenAt: "2022-02-16T11:55:41.000Z" });
  });

  test.each(["iphone-13-pro-max.heic", "nikon-gps.jpg", "progressive-derived.jpg"])(
    "%s cut anywhere is refused",
    (name) => expectEveryCutRefused(read(name), 15),
  );
});

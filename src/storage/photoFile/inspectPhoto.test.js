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
  ["lossy", {}, 26, 0x3fff3fff],
  ["lossless", { lossless: true }, 21, 0x0fffffff],
])("a %s WebP past the megapixel limit is refused", async (_, options, offset, largestSize) => {
  const bytes = await sharp(await plainJpeg())
    .webp(options)
    .toBuffer();
  bytes.writeUInt32LE(largestSize, offset);
  await expect(inspect(bytes)).rejects.toThrow("269 megapixels, and the limit is 250");
});

describeWithData("real cameras' files", () => {
  const read = (name) => fs.readFileSync(sharedData("photo-formats", name));

  test("an iPhone's HEIC gives its date and field of view", async () => {
    const found = await inspect(read("iphone-13-pro-max.heic"));
    expect(found).toMatchObject({
      format: "heic",
      takenAt: "2022-02-16T11:55:41.000Z",
      fovDeg: expect.closeTo(67.3, 1),
    });
  });

  test.each(["iphone-13-pro-max.heic", "../cases/meta-last.heic", "nikon-gps.jpg", "progressive-derived.jpg"])(
    "%s cut anywhere is refused",
    (name) => expectEveryCutRefused(read(name), 15),
  );
});

import sharp from "sharp";
import { createTestDevice, plainJpeg } from "../../test/createTestStorage";
import { CancelledError } from "../utils/errors";
import embedPhotos, { PHOTO_CHARACTERS } from "./embedPhotos";

test("100 pages of pure noise stay within the budget", async () => {
  const device = createTestDevice();
  const noise = { width: 1000, height: 1000, channels: 3, noise: { type: "gaussian", mean: 128, sigma: 90 } };
  const uri = await device.files.writeTemporary("noise.jpg", await sharp({ create: noise }).jpeg().toBuffer());
  const { length } = (await embedPhotos(device, Array(100).fill({ uri }), {})).join("");
  expect(length).toBeLessThan(PHOTO_CHARACTERS * 1.001);
  expect(length).toBeGreaterThan(PHOTO_CHARACTERS / 2);
});

test("a lost or damaged photo leaves a gap, but a cover that cannot be drawn stops the report", async () => {
  const device = createTestDevice();
  const good = { id: "good", uri: await device.files.writeTemporary("good.jpg", await plainJpeg()) };
  const damaged = { uri: await device.files.writeTemporary("damaged.jpg", "no picture") };
  const jpeg = expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//);
  expect(await embedPhotos(device, [{ uri: null }, damaged, good], {})).toEqual([null, null, jpeg]);

  const failing = { covers: { good: [{}] }, flatten: () => Promise.reject(new Error("No memory")) };
  await expect(embedPhotos(device, [good], failing)).rejects.toThrow("No memory");
  await expect(embedPhotos(device, [good], { signal: { aborted: true } })).rejects.toThrow(CancelledError);
});

/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import "@shopify/react-native-skia/jestSetup";
// Loading Skia here keeps its first, slow transform out of the tests' time limit.
import "@shopify/react-native-skia";
import sharp from "sharp";
import { createPhonePixels } from "./phonePixels";

const [RED, BLUE, BLACK] = [
  [255, 0, 0, 255],
  [0, 0, 255, 255],
  [0, 0, 0, 255],
];
const png = (width, height, pixels) =>
  sharp(Buffer.from(pixels.flat()), { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();

function createPhone(stored) {
  const files = { read: async (uri) => new Uint8Array(await stored[uri]), remove: jest.fn() };
  const resizer = { toJpeg: jest.fn(async () => ({ uri: "copy" })) };
  return { files, resizer, pixels: createPhonePixels({ files, resizer }) };
}

test("reads exact pixels, and black beyond the photo", async () => {
  const photo = await createPhone({ photo: png(2, 1, [RED, BLUE]) }).pixels.open("photo");
  expect([...photo.readRect({ x: -1, y: 0, width: 3, height: 1 })]).toEqual([BLACK, RED, BLUE].flat());
  photo.close();
});

test("averages fine detail when it shrinks", async () => {
  const stripes = Array.from({ length: 256 }, (_, index) => (index % 4 === 1 ? RED : BLACK));
  const photo = await createPhone({ photo: png(16, 16, stripes) }).pixels.open("photo");
  const [red] = photo.read({ width: 1, height: 1, matrix: [1 / 16, 0, 0, 0, 1 / 16, 0, 0, 0, 1] });
  expect(Math.abs(red - 255 / 4)).toBeLessThan(3);
  photo.close();
});

test("paints a backdrop beside the photo, never over it", async () => {
  const photo = await createPhone({ photo: png(1, 1, [RED]) }).pixels.open("photo");
  const matrix = [1, 0, 0, 0, 1, 0, 0, 0, 1];
  const boxes = [{ rect: { x: 0, y: 0, width: 2, height: 1 }, rx: 0, ry: 0, color: "blue" }];
  expect([...photo.read({ width: 3, height: 1, matrix, backdrop: { matrix, boxes } })]).toEqual(
    [RED, BLUE, BLACK].flat(),
  );
  photo.close();
});

test("leaves no shrunken copy behind, even one that cannot be decoded", async () => {
  const { files, resizer, pixels } = createPhone({ copy: Buffer.from("not a picture") });
  await expect(pixels.open("photo", { longSide: 100 })).rejects.toThrow("could not be decoded");
  expect(resizer.toJpeg).toHaveBeenCalledWith("photo", expect.objectContaining({ longSide: 100 }));
  expect(files.remove.mock.calls).toEqual([["copy"]]);
});

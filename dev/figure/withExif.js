const ORIENTATION = 0x0112;
const EXIF_POINTER = 0x8769;
const EQUIVALENT_FOCAL_LENGTH = 0xa405;
const [SHORT, LONG] = [3, 4];

/** A JPEG's bytes with the two tags that the app needs from a camera. */
export default function withExif(jpeg, { orientation = 1, equivalentMm = 0 }) {
  const mainTags = [2, ...[ORIENTATION, SHORT, 0, 1, orientation, 0], ...[EXIF_POINTER, LONG, 0, 1, 0, 38], 0, 0];
  const lensTags = [1, ...[EQUIVALENT_FOCAL_LENGTH, SHORT, 0, 1, equivalentMm, 0], 0, 0];
  // "Exif", then a big-endian TIFF, in 16-bit words.
  const tiff = [0x4578, 0x6966, 0, 0x4d4d, 42, 0, 8, ...mainTags, ...lensTags];
  const head = [0xffd8, 0xffe1, 2 * tiff.length + 2, ...tiff].flatMap((word) => [word >> 8, word & 0xff]);
  const tagged = new Uint8Array(head.length + jpeg.length - 2);
  tagged.set(head);
  tagged.set(jpeg.subarray(2), head.length);
  return tagged;
}

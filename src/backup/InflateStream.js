import { Inflate } from "fflate";

export const CANNOT_INFLATE = "The compressed data is not valid";

// Deflate can swell a thousandfold, so it is given little at a time.
const STEP_BYTES = 32768;

/** In place of zip.js's own inflater, which never returns when damage ends a stream before its last byte. */
export default function InflateStream() {
  const inflate = new Inflate();
  function push(bytes, isLast) {
    try {
      inflate.push(bytes, isLast);
    } catch (cause) {
      throw new Error(CANNOT_INFLATE, { cause });
    }
  }
  return new TransformStream({
    start: (controller) => void (inflate.ondata = (bytes) => controller.enqueue(bytes)),
    transform(bytes) {
      for (let at = 0; at < bytes.length; at += STEP_BYTES) push(bytes.subarray(at, at + STEP_BYTES));
    },
    flush: () => push(new Uint8Array(), true),
  });
}

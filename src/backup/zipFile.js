import * as zipJs from "@zip.js/zip.js/index-native.js";
import memoize from "lodash/memoize";
import { explainIfFull } from "../storage/space";
import { throwIfCancelled } from "../utils/errors";
import { createAgeKey, startAgeFile } from "./ageFile";
import InflateStream, { CANNOT_INFLATE } from "./InflateStream";

const { configure, Reader, Uint8ArrayReader, ZipReader, ZipWriter } = zipJs;

// A phone has neither workers nor a native deflate stream, and every platform should run the code that a phone runs.
// Each chunk costs two file calls, and the default is a quarter of this.
configure({
  useWebWorkers: false,
  useCompressionStream: false,
  DecompressionStreamZlib: InflateStream,
  chunkSize: 256 * 1024,
});

const BREATH_MS = 50;

/** Counts bytes toward `total`. File calls on a phone never leave the JavaScript thread, so it also lets taps through. */
export function createMeter(total, { signal, onProgress } = {}) {
  let done = 0;
  let breathedAt = 0;
  return async (bytes) => {
    done += bytes;
    if (Date.now() - breathedAt >= BREATH_MS) {
      onProgress?.(Math.min(1, done / Math.max(1, total)));
      await new Promise((resolve) => setTimeout(resolve));
      breathedAt = Date.now();
    }
    throwIfCancelled(signal);
  };
}

function fileReader({ size, read }, onBytes) {
  async function readUint8Array(offset, length) {
    const bytes = await read(offset, Math.max(0, Math.min(length, size - offset)));
    await onBytes?.(bytes.length);
    return bytes;
  }
  return Object.assign(new Reader(), { size, readUint8Array });
}

/** Gives `fill` a stream to leave open. It is closed here, because the library can miss a failure of the last write. */
export async function streamTo(write, fill) {
  const stream = new WritableStream({ write });
  await fill(stream);
  const writer = stream.getWriter();
  await Promise.all([writer.closed, writer.close()]);
}

/** Gives `fill` the function that appends to a new temporary file, and gives the file's URI. A failure leaves no file. */
export async function fillTemporary(files, name, fill) {
  const file = await files.openTemporary(name);
  try {
    await fill(file.write);
  } catch (error) {
    await files.remove(await file.close());
    throw explainIfFull(error);
  }
  return file.close();
}

const zipTo = (write, files, onBytes, fill) =>
  streamTo(write, async (stream) => {
    const zip = new ZipWriter(stream, { preventClose: true });
    // Nothing is compressed: photos and videos are already, and the rest is small beside them.
    const add = async (entry, reader) => (await zip.add(entry, reader, { level: 0 })).signature;
    await fill({
      addFile: (entry, { uri, size }) =>
        add(entry, fileReader({ size, read: (...range) => files.read(uri, ...range) }, onBytes)),
      addJson: (entry, value) => add(entry, new Uint8ArrayReader(new TextEncoder().encode(JSON.stringify(value)))),
    });
    await zip.close();
  });

/**
 * Gives the function that writes each of so many temporary zips, inside an age file if there is a `password`. Its `fill`
 * gets `addFile` and `addJson`, which each give the entry's checksum.
 */
export function createZipWriter({ files, cipher }, count) {
  const keysFor = memoize(() => []);
  // All are made before the first zip, so that scrypt's memory never comes on top of what copying leaves behind.
  async function takeKey(password) {
    const keys = keysFor(password);
    if (keys.length === 0) while (keys.length < count) keys.push(await createAgeKey(cipher, password));
    return keys.pop();
  }

  return ({ name, password }, onBytes, fill) =>
    fillTemporary(files, name, async (append) => {
      const ageFile = password ? await startAgeFile(cipher, await takeKey(password), append) : null;
      await zipTo(ageFile?.write ?? append, files, onBytes, fill);
      await ageFile?.end();
    });
}

/** The entries that a zip's directory lists. Each checks its checksum when it is read. */
export const readZip = (file) =>
  new ZipReader(fileReader(file), { checkSignature: true, preventClose: true }).getEntries();

/** Whether the zip is at fault, as opposed to the disk or a cancellation. The library exports each of its messages. */
export const isZipError = (error) =>
  error instanceof RangeError || [...Object.values(zipJs), CANNOT_INFLATE].includes(error.message);

import { throwIfCancelled } from "../utils/errors";
import { requireRoomFor } from "./refusals";

const LOOK_EVERY_MS = 200;

/**
 * Gives the URI of a temporary copy of a picked file. Android's original is not read in place, because a handle on it
 * can be closed by the garbage collector in mid-read.
 */
export default async function copyPicked({ documents, files }, picked, { signal, onProgress } = {}) {
  if (picked.isCopy) return picked.uri;
  await requireRoomFor(files, picked.bytes);
  const { uri, finished } = await documents.startCopy(picked.uri);
  const isFinished = finished.then(() => true);
  const aMoment = () => new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  try {
    while (!(await Promise.race([isFinished, aMoment()]))) {
      throwIfCancelled(signal);
      // A file in the cloud may not tell its size.
      if (picked.bytes > 0) onProgress?.(Math.min(1, (await files.sizeOf(uri)) / picked.bytes));
    }
    throwIfCancelled(signal);
    return uri;
  } catch (error) {
    const remove = () => files.remove(uri);
    finished.then(remove, remove).catch(() => {});
    throw error;
  }
}

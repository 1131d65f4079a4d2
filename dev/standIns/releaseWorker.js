// Answers once no other page holds the browser's private files. Only a worker may try their locks.

const PAUSE_MS = 50;
// Another tab never lets go, and the app then says that it could not open its records.
const givesUpAt = performance.now() + 10000;

async function released(entry) {
  if (entry.kind === "directory") {
    for await (const child of entry.values()) await released(child);
    return;
  }
  while (performance.now() < givesUpAt) {
    try {
      return (await entry.createSyncAccessHandle()).close();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
    }
  }
}

navigator.storage
  .getDirectory()
  .then(released)
  .finally(() => self.postMessage(null));

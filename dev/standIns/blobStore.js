const done = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

function openDatabase() {
  const request = indexedDB.open("stanceline-files");
  request.onupgradeneeded = () => {
    request.result.createObjectStore("paths");
    request.result.createObjectStore("blobs", { autoIncrement: true });
  };
  return done(request);
}

/** Blobs by path, in IndexedDB. A path only points at its blob, so a rename copies no bytes. */
export default function createBlobStore() {
  let opening;

  async function transact(mode, work) {
    const transaction = (await (opening ??= openDatabase())).transaction(["paths", "blobs"], mode);
    const committed = new Promise((resolve, reject) => {
      transaction.oncomplete = resolve;
      transaction.onabort = () => reject(transaction.error);
    });
    const working = work(transaction.objectStore("paths"), transaction.objectStore("blobs"));
    return (await Promise.all([working, committed]))[0];
  }

  return {
    get: (path) =>
      transact("readonly", async (paths, blobs) => {
        const key = await done(paths.get(path));
        return key ? done(blobs.get(key)) : null;
      }),

    list: (prefix) =>
      transact("readonly", (paths) => done(paths.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)))),

    add: (path, blob) => transact("readwrite", async (paths, blobs) => paths.add(await done(blobs.add(blob)), path)),

    replace: (path, blob) =>
      transact("readwrite", async (paths, blobs) => blobs.put(blob, await done(paths.get(path)))),

    /** Points many paths at one blob, which outlives them. */
    link: (many, blob) =>
      transact("readwrite", (paths, blobs) => {
        const key = `linked ${many[0]}`;
        blobs.add(blob, key);
        for (const path of many) paths.add(key, path);
      }),

    rename: (from, to) =>
      transact("readwrite", async (paths) => {
        const key = await done(paths.get(from));
        if (!key) throw new Error(`No such file: ${from}`);
        paths.add(key, to);
        paths.delete(from);
      }),

    remove: (path) =>
      transact("readwrite", async (paths, blobs) => {
        const key = await done(paths.get(path));
        if (typeof key === "number") blobs.delete(key);
        paths.delete(path);
      }),
  };
}

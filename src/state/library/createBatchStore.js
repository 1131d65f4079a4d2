import { createStore } from "zustand";
import { CancelledError, messageFor, throwIfCancelled, UserError } from "../../utils/errors";
import analyzeUnmeasured, { isUnmeasured } from "./analyzeUnmeasured";
import { discardCopy, importedFields } from "./createImporter";

const STORAGE_FULL = "Storage is full. What is done so far is kept. Free some space on this device, then go on here.";

/** Why one photo failed. A cancel or full storage would fail all that follow, so those end the run instead. */
function causeOf(error) {
  if (error instanceof CancelledError) throw error;
  if (error.code === "storageFull") throw new UserError(STORAGE_FULL, { cause: error });
  return messageFor(error);
}

/** Of the batch's photos, those that Analyze all would look at. Only a failure is worth another try. */
export const toAnalyze = (photos, findings) =>
  photos.filter((photo) => isUnmeasured(photo) && (findings[photo.id]?.outcome ?? "failed") === "failed");

/** Several photos of one person, imported and analyzed one at a time. It may start with `waiting` files or `mediaIds`. */
export default function createBatchStore({ device, storage, dialogs, importer }, start = {}) {
  let closed = false;

  return createStore((set, get) => {
    async function discardWaiting() {
      const { waiting } = get();
      set({ waiting: [] });
      await Promise.all(waiting.map((asset) => discardCopy(device, asset)));
    }

    const alone = (action) => async () => {
      if (get().phase !== "idle") return;
      const letSleep = device.screen.keepAwake();
      try {
        await action();
      } finally {
        letSleep();
        set({ phase: "idle" });
        if (closed) await discardWaiting();
      }
    };

    function inTurn(words, readList, work) {
      set({ phase: "running" });
      return dialogs.run({ ...words, cancellable: true }, async ({ signal, onProgress }) => {
        const list = await readList();
        for (const [index, one] of list.entries()) {
          if (closed) return;
          throwIfCancelled(signal);
          onProgress(index / list.length, `${index + 1} of ${list.length}`);
          await work(one, signal);
        }
        device.haptics.success();
      });
    }

    async function importOne(asset) {
      const fields = importedFields({ personId: get().personId });
      try {
        const { id, repeated } = await storage.media.addPhoto(asset, fields, { once: true });
        set(({ mediaIds, names, imported, repeats }) => ({
          mediaIds: mediaIds.includes(id) ? mediaIds : [...mediaIds, id],
          names: { [id]: asset.name, ...names },
          ...(repeated ? { repeats: repeats + 1 } : { imported: imported + 1 }),
        }));
      } catch (error) {
        set({ refused: [...get().refused, { name: asset.name, cause: causeOf(error) }] });
      }
      set(({ waiting }) => ({ waiting: waiting.filter((other) => other !== asset) }));
      await discardCopy(device, asset);
    }

    const importWaiting = () =>
      inTurn({ busy: "Importing photos", failure: "Import stopped" }, () => get().waiting, importOne);

    async function unanalyzed() {
      const { mediaIds: ids, findings } = get();
      return toAnalyze((await storage.library.page({ ids, limit: ids.length })).items, findings);
    }

    async function analyzeOne({ id }, signal) {
      const asFinding = (error) => ({ outcome: "failed", cause: causeOf(error) });
      const finding = await analyzeUnmeasured({ device, storage }, id, signal).catch(asFinding);
      set(({ findings }) => ({ findings: { ...findings, [id]: finding } }));
    }

    return {
      personId: start.personId ?? null,
      /** Picked files that are not stored yet. */
      waiting: start.waiting ?? [],
      /** The photos, among them any that the Library already had. */
      mediaIds: start.mediaIds ?? [],
      /** Their file names by id, which help to date them. No record keeps one. */
      names: {},
      imported: 0,
      repeats: 0,
      /** `{ name, cause }` of each file that could not be imported. */
      refused: [],
      /** What analyzeUnmeasured gave, by id. */
      findings: {},
      /** "idle", "picking", or "running" behind a progress dialog. */
      phase: "idle",

      setPerson: (personId) => set({ personId }),

      choose: alone(async () => {
        set({ phase: "picking" });
        const assets = await importer.pickSeveral();
        set(({ waiting }) => ({ waiting: [...waiting, ...assets] }));
        if (assets.length > 0) await importWaiting();
      }),

      importWaiting: alone(importWaiting),

      analyze: alone(() => inTurn({ busy: "Analyzing photos", failure: "Analysis stopped" }, unanalyzed, analyzeOne)),

      /** For leaving the screen. What is stored stays. */
      async close() {
        closed = true;
        if (get().phase === "idle") await discardWaiting();
      },
    };
  });
}

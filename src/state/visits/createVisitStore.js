import { createStore } from "zustand";
import { openViews, photosOf, progressOf } from "../../visits/plan";

/**
 * A visit in front of the camera. `queue` holds the views still to take, the current one first. A new visit has no id
 * until its first photo, so that backing out of the camera leaves nothing behind.
 */
export default function createVisitStore({ storage, stores }) {
  const isUnmeasured = async ({ id }) => (await storage.measurements.forMedia(id)).length === 0;

  async function saveProgress(visit) {
    const finishedAt = visit.finishedAt ?? (openViews(visit).length === 0 ? new Date().toISOString() : null);
    if (visit.id) await storage.visits.update(visit.id, { skipped: visit.skipped, finishedAt });
    return { ...visit, finishedAt };
  }

  return createStore((set, get) => {
    async function startWith(photo) {
      const { personId, skipped } = get().visit;
      // Imported photos date the visit.
      const { id } = await storage.visits.add({ personId, skipped, startedAt: photo.capturedAt });
      await storage.media.update(photo.id, { visitId: id });
      return id;
    }

    // A retake that shows nobody, or the other side, must not cost a photo that has measurements.
    async function retire(old, retaken, { view, usable }) {
      if (view !== old.view || !(usable || (await isUnmeasured(old)))) return;
      await storage.media.update(retaken.id, { label: old.label ?? undefined, note: old.note ?? undefined });
      await storage.media.remove(old.id);
    }

    return {
      visit: null,
      queue: [],

      /** Opens a stored `visit`, or a new one for `personId`. With a `view`, only that one is taken. */
      async open({ personId = null, visit = { personId, photos: [], skipped: [] }, view }) {
        set({ visit, queue: view ? [view] : openViews(visit) });
        if (visit.finishedAt) return;
        // The app may have been closed straight after a shot.
        await saveProgress(visit);
        const { findings, analyze } = stores.analysis.getState();
        for (const photo of visit.photos.filter(({ id, uri }) => uri && !findings[id])) {
          if (await isUnmeasured(photo)) analyze(photo);
        }
      },

      /** Fills the current view with what `storePhoto(fields)` gives, if anything. Its `analysis` is a promise. */
      async fill(storePhoto) {
        const { visit, queue } = get();
        const photo = await storePhoto({ visitId: visit.id, personId: visit.personId, view: queue[0] });
        if (!photo) return null;
        set({ visit: await storage.visits.get(visit.id ?? (await startWith(photo))) });
        const analysis = stores.analysis.getState().analyze(photo);
        for (const old of photosOf(visit, queue[0])) await retire(old, photo, await analysis);
        return { analysis };
      },

      /** Moves on from the current view, which counts as skipped if it has no photo. */
      async advance() {
        const [view, ...queue] = get().queue;
        const { visit } = get();
        const skipped = progressOf(visit, view) === "open" ? [...visit.skipped, view] : visit.skipped;
        set({ visit: await saveProgress({ ...visit, skipped }), queue });
      },

      /** Someone who showed the other side is turning the other way round, and will show the asked one later. */
      swapSides: (asked, shown) => set({ queue: get().queue.map((view) => (view === shown ? asked : view)) }),
    };
  });
}

import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { identityOf } from "../../measure/named/catalog";
import { TIME_LIMIT_MS } from "../../pose/detect";
import { messageFor } from "../../utils/errors";
import analyzeView from "../../visits/analyzeView";
import earlierViews from "../../visits/earlierViews";

/** Measures visit photos while the user carries on. `findings` holds `{ pending, warnings }` by photo id. */
export default function createAnalysisStore({ device, storage }) {
  // One at a time, or waiting for the model would use up each photo's time limit.
  const turn = new Mutex();

  const detect = (uri) => device.pose.detectPose(uri).catch(() => []);

  // Loading the models can use up a first detection's time, which leaves a rough pose or none.
  async function detectInFull(uri) {
    const startedAt = Date.now();
    const landmarks = await detect(uri);
    if (Date.now() - startedAt < TIME_LIMIT_MS) return landmarks;
    const again = await detect(uri);
    return again.length > 0 ? again : landmarks;
  }

  async function measure({ id, uri }) {
    const landmarks = await detectInFull(uri);
    // The photo may have been deleted, levelled or measured by hand meanwhile.
    const photo = await storage.media.get(id);
    const visit = await storage.visits.get(photo?.visitId);
    if (!visit) return { usable: false, warnings: [] };

    const { measurements, ...finding } = analyzeView(landmarks, photo, await earlierViews(storage, visit));
    if (finding.view !== photo.view) await storage.media.update(id, { view: finding.view });
    const present = (await storage.measurements.forMedia(id)).map(identityOf).filter(Boolean);
    const fresh = measurements.filter((measurement) => !present.includes(identityOf(measurement)));
    await storage.measurements.save(fresh.map((measurement) => ({ ...measurement, mediaId: id })));
    return finding;
  }

  return createStore((set) => {
    const note = (id, finding) => set(({ findings }) => ({ findings: { ...findings, [id]: finding } }));
    return {
      findings: {},

      /** Gives `{ view, usable, warnings }`. A failure is one of the warnings. */
      async analyze(photo) {
        note(photo.id, { pending: true, warnings: [] });
        const finding = await turn
          .runExclusive(() => measure(photo))
          .catch((error) => ({ usable: false, warnings: [messageFor(error)] }));
        note(photo.id, finding);
        return { view: photo.view, ...finding };
      },
    };
  });
}

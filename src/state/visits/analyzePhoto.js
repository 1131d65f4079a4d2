import { detectInFull } from "../../pose/detect";
import analyzeView from "../../visits/analyzeView";
import { awaitsAnalysis, doubtsOf, isAboutView } from "../../visits/doubts";
import { judgeView } from "../../visits/judgePhoto";
import { placeOf } from "../../visits/places";
import { readEarlier } from "./readVisit";

/** Whether what a photo's neighbours show has overturned what was decided about its view. */
function isMisjudged({ photo }, others) {
  const { seen, viewConfirmed, measuredAs } = photo.analysis ?? {};
  if (awaitsAnalysis(photo)) return Boolean(measuredAs);
  if (!seen || viewConfirmed) return false;
  const { view, doubt } = judgeView(placeOf(photo), seen, others);
  return view !== photo.view || doubt?.code !== doubtsOf(photo).find(isAboutView)?.code;
}

async function measure({ storage, pose, readAhead }, photoId, { place, detection }) {
  const stored = await storage.media.get(photoId);
  if (!stored?.visitId) return null;
  detection ??= await detectInFull(pose, stored.uri);
  // The visit may have been deleted, assigned or dated meanwhile.
  const earlier =
    (await readAhead?.of(stored.visitId))?.earlier ??
    (await readEarlier(storage, (await storage.visits.get(stored.visitId)) ?? {}));
  const views = await storage.visits.saveAnalysis(photoId, (own, others) =>
    analyzeView(detection, own, { others, earlier, place }),
  );
  return views && { detection, views };
}

/**
 * Detects the pose on a visit's photo, and stores its view, analysis and measurements. Hand-placed points stay. Other
 * photos of the visit whose view it settles or puts in doubt are measured again. `place` is the user's word on what it
 * shows, and a `detection` of it spares making one. Gives the detection, or null for a photo that is in no visit.
 */
export default async function analyzePhoto(services, photoId, options = {}) {
  const first = await measure(services, photoId, options);
  const done = new Set([photoId]);
  for (let last = first; last;) {
    const { views } = last;
    const othersOf = (one) => views.filter((other) => other !== one);
    const next = views.find((one) => !done.has(one.photo.id) && isMisjudged(one, othersOf(one)))?.photo.id;
    done.add(next);
    last = next && (await measure(services, next, {}));
  }
  return first?.detection ?? null;
}

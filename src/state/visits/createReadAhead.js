import { historyIn, readReview } from "./readVisit";

/**
 * Reads a visit's past while its last photo is with the detector, so that the answer follows the detection at once.
 * Any write but an analysis of that visit's photos may have changed the past, which is then read afresh.
 */
export default function createReadAhead(storage) {
  let ahead = null;

  function forget() {
    ahead?.stop();
    ahead = null;
  }

  async function reviewAhead(visitId) {
    const review = await ahead?.review;
    return ahead?.visitId === visitId ? review : undefined;
  }

  async function readAndWorkOut(visitId) {
    const review = await readReview(storage, visitId);
    // Readings are remembered with their measurements.
    historyIn(review.measured, review.typed);
    return review;
  }

  return {
    start({ id, photos }) {
      forget();
      const stop = storage.subscribe(({ analyzed }) => photos.some((photo) => photo.id === analyzed) || forget());
      // Whoever needs it reads again, and hears of the failure then.
      ahead = { visitId: id, stop, review: readAndWorkOut(id).catch(() => undefined) };
    },

    /** The review that was read ahead, if its past still holds: what `readReview` takes as its `before`. */
    of: reviewAhead,

    /** The same, for the last time. */
    take: (visitId) => reviewAhead(visitId).finally(forget),
  };
}

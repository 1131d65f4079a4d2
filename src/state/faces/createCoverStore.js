import { createStore } from "zustand";
import { proposeCovers, withProposals } from "../../faces/covers";
import detect, { failureOf } from "../../pose/detect";
import { throwIfCancelled } from "../../utils/errors";

/** The covers that an export of these photos draws, by photo id. A photo whose switch is off has no list. */
export const coversOf = ({ approved }, photos) =>
  Object.fromEntries(photos.filter(({ id }) => approved[id]?.on).map(({ id }) => [id, approved[id].covers]));

/**
 * Face covers by photo id, kept until the app closes. A photo is `{ id, uri, width, height }`. A review edits only
 * `drafts`, and exports read only `approved`.
 */
export default function createCoverStore({ pose }) {
  let endOpenReview = null;

  async function lookForFaces(photo, signal) {
    const body = await detect(pose, photo.uri, { signal });
    const others = await pose.detectFaces(photo.uri, { signal }).then((faces) => ({ faces }), failureOf);
    throwIfCancelled(signal);
    const covers = proposeCovers({ landmarks: body.landmarks, faces: others.faces ?? [] }, photo);
    return { covers, cause: body.cause ?? others.cause ?? null };
  }

  return createStore((set, get) => {
    const edit = (table, photos, patchOf) =>
      set(({ [table]: before }) => {
        const patched = photos.map(({ id }) => [id, { ...before[id], ...patchOf(id) }]);
        return { [table]: { ...before, ...Object.fromEntries(patched) } };
      });

    return {
      /** `{ covers, on }` */
      approved: {},
      /** `{ covers, nobody, cause }`: the last search saw `nobody`, or broke off for that `cause`. */
      drafts: {},

      /** Adds covers to a photo's draft for the faces that have none. */
      async search(photo, { signal } = {}) {
        const { covers, cause } = await lookForFaces(photo, signal);
        edit("drafts", [photo], (id) => ({
          covers: withProposals(get().drafts[id]?.covers ?? [], covers, photo),
          nobody: !cause && covers.length === 0,
          cause,
        }));
      },

      /** Gives each photo a draft: what was approved, else what was left unfinished, else what a search finds. */
      async prepareReview(photos, { signal, onProgress } = {}) {
        const { approved, drafts, search } = get();
        edit("drafts", photos, (id) => ({ covers: approved[id]?.covers ?? drafts[id]?.covers ?? [] }));
        for (const [index, photo] of photos.entries()) {
          if (get().drafts[photo.id].covers.length > 0) continue;
          if (photos.length > 1) onProgress?.(index / photos.length);
          await search(photo, { signal });
        }
      },

      /** Waits for `endReview`, and tells whether the drafts were approved. */
      awaitReview: (photos) =>
        new Promise((resolve) => {
          endOpenReview = (isApproved) => {
            if (isApproved) edit("approved", photos, (id) => ({ covers: get().drafts[id].covers, on: true }));
            resolve(isApproved);
          };
        }),

      endReview(isApproved) {
        endOpenReview?.(isApproved);
        endOpenReview = null;
      },

      setDraft: (photo, covers) => edit("drafts", [photo], () => ({ covers })),
      switchOff: (photos) => edit("approved", photos, () => ({ on: false })),
    };
  });
}

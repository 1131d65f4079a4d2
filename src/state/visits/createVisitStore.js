import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { VIEWS } from "../../measure/named/views";
import { formatDate } from "../../utils/dates";
import { awaitsAnalysis, problemsOf } from "../../visits/doubts";
import { isOnDayOf, newVisit, nextView, openViews, photoOf } from "../../visits/plan";
import addToVisit from "./addToVisit";

// Another photo would not mend these, so they wait for the review.
const FOR_THE_REVIEW = ["failed", "rough"];

const otherDayQuestion = ({ startedAt, finishedAt }) => ({
  icon: "calendar",
  title: "Start a new visit?",
  message:
    (finishedAt
      ? `This visit is from ${formatDate(startedAt)}. `
      : `The visit of ${formatDate(startedAt)} is unfinished. `) +
    "A visit is one day, so photos taken today belong in a new one. The old one keeps its photos.",
  buttons: [
    { label: "Start a new visit", value: "new" },
    { label: "Continue the old visit", tone: "neutral", value: "old" },
    { label: "Cancel", tone: "plain" },
  ],
});

/**
 * A visit in front of the camera. Each photo is checked in the background while the person turns.
 *
 * - `view`: the one to take, or null once there is none
 * - `checking`: how many photos are being checked
 * - `flawed`: the `{ photo, problems }` of this sitting's photos that the user has yet to hear about
 */
export default function createVisitStore({ storage, stores }) {
  const dialogs = stores.dialogs.getState().actions;
  const reading = new Mutex();
  const unheard = new Set();
  // The view asked for out of turn, whether no other is wanted, and the `photoId` or skipped `view` that came last.
  let wanted = null;
  let wantedOnly = false;
  let last = {};

  async function unfinishedVisitOf(personId) {
    // An unfinished visit without a name may be of somebody else.
    const [latest] = personId ? await storage.visits.list({ personId, limit: 1 }) : [];
    return latest && !latest.finishedAt && openViews(latest).length > 0 ? latest : null;
  }

  return createStore((set, get) => {
    /** Follows storage, where a check may have moved a photo to another view. */
    const refresh = ({ visitId, checks = 0 } = {}) =>
      reading.runExclusive(async () => {
        const id = visitId ?? get().visit.id;
        const visit = id ? ((await storage.visits.get(id)) ?? newVisit(get().visit.personId)) : get().visit;
        const taken = await storage.visits.withMeasurements(visit.photos.filter((one) => unheard.has(one.id)));
        const facing = visit.photos.find((photo) => photo.id === last.photoId)?.view ?? last.view ?? null;
        const view = wanted ?? (wantedOnly ? null : nextView(visit, facing));
        // The turns that are still to come may tell front from back.
        const isDue = ({ code }) => !FOR_THE_REVIEW.includes(code) && !(code === "unsureView" && view);
        const flawed = taken
          .map((one) => ({ photo: one.photo, problems: problemsOf(one).filter(isDue) }))
          .filter(({ photo, problems }) => problems.length > 0 && !awaitsAnalysis(photo) && photo.view !== wanted);
        set({ visit, view, facing, flawed, checking: get().checking + checks });
      });

    /** Counts `work` as a check, from the given refresh on. */
    async function whileChecking(work, change) {
      const worked = dialogs.run({ failure: "Could not measure the photo" }, () => work);
      await refresh({ ...change, checks: 1 });
      return { checked: worked.then(() => refresh({ checks: -1 })) };
    }

    async function findingOf(photoId, asked) {
      const photo = get().visit.photos.find(({ id }) => id === photoId);
      if (!photo) return { view: asked, problems: [] };
      if (photo.view !== asked) dialogs.toast(`Kept as the view ${VIEWS[photo.view].phrase}`);
      const [own] = await storage.visits.withMeasurements([photo]);
      return { view: photo.view, problems: problemsOf(own) };
    }

    return {
      visit: null,
      view: null,
      facing: null,
      checking: 0,
      flawed: [],

      /**
       * Opens a stored visit, or the person's unfinished or a new one. With a `view`, only that is taken. One from
       * another day is not carried on unasked. Gives false if the user backed out.
       */
      async open({ visitId, personId, view } = {}) {
        const stored = await (visitId ? storage.visits.get(visitId) : unfinishedVisitOf(personId));
        const isOld = stored && !isOnDayOf(stored, Date.now());
        const which = isOld ? await dialogs.ask(otherDayQuestion(stored)) : stored ? "old" : "new";
        if (!which) return false;
        if (stored && which === "new") await storage.visits.skip(stored.id, openViews(stored));
        const visit = which === "old" ? stored : newVisit(stored?.personId ?? personId);
        wanted = (visit.id && view) || null;
        wantedOnly = Boolean(wanted);
        set({ visit, view: wanted ?? nextView(visit) });
        if (stored) await whileChecking(stores.analysis.getState().catchUp(stored));
        return true;
      },

      /**
       * Fills the current view with what `storePhoto(fields, forVisit)` gives, if anything, and moves on. `source` is as
       * for `addToVisit`. Its `finding` promises the `view` that the photo went to, and its `problems`.
       */
      async fill(storePhoto, source) {
        const { visit, view: shown } = get();
        const fields = { personId: visit.personId, view: shown };
        const photo = shown && (await storePhoto(fields, { ...fields, visitId: visit.id }));
        if (!photo) return null;
        await refresh();
        const view = get().view ?? shown;
        const { visitId, analyzed, again, problems } = await addToVisit(
          { storage, stores },
          { visit: get().visit, view, photo, source },
        );
        if (!again) wanted = null;
        if (!visitId) {
          await refresh();
          return problems ? { finding: Promise.resolve({ view, problems }) } : null;
        }
        if (visitId !== visit.id) wantedOnly = false;
        last = { photoId: photo.id };
        unheard.add(photo.id);
        const { checked } = await whileChecking(analyzed, { visitId });
        return { finding: checked.then(() => findingOf(photo.id, view)) };
      },

      /** Moves on from the current view, which counts as skipped if it has no photo. */
      async skip() {
        const { visit, view } = get();
        if (!view) return;
        [wanted, last] = [null, { view }];
        const photo = photoOf(visit, view);
        if (photo) unheard.delete(photo.id);
        else if (visit.id) await storage.visits.skip(visit.id, [view]);
        else set({ visit: { ...visit, skipped: [...visit.skipped, view] } });
        await refresh();
      },

      /** Asks for a view again; null goes back to the views in turn. */
      retake(view) {
        wanted = view;
        return refresh();
      },

      /** Takes one of the answers of `questionAbout` a flawed photo. Without any, the question waits for the review. */
      async answer(photo, answer) {
        if (!answer) unheard.delete(photo.id);
        else if (answer.action === "retake") wanted = photo.view;
        else await stores.analysis.getState().answer(photo, answer);
        await refresh();
      },
    };
  });
}

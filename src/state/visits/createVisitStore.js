import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { VIEWS } from "../../measure/named/views";
import { formatDate } from "../../utils/dates";
import { awaitsAnalysis, problemsOf } from "../../visits/doubts";
import { isInRound, placeOf, PLACES } from "../../visits/places";
import {
  isOnDayOf,
  isUnfinished,
  newVisit,
  nextPlace,
  openPlaces,
  photoOf,
  planAfter,
  readingOf,
} from "../../visits/plan";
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
 * A visit in front of the camera. Each photo is checked in the background while the person moves on.
 *
 * - `place`: the one to take, or null once there is none, and the `lastPlace` that was taken or skipped
 * - `checking`: how many photos are being checked
 * - `flawed`: the `{ photo, problems }` of this sitting's photos that the user has yet to hear about
 */
export default function createVisitStore({ storage, stores }) {
  const dialogs = stores.dialogs.getState().actions;
  const reading = new Mutex();
  const unheard = new Set();
  // The place asked for out of turn, whether no other is wanted, and the `photoId` or skipped `place` that came last.
  let wanted = null;
  let wantedOnly = false;
  let last = {};

  // An unfinished visit without a name may be of somebody else.
  const latestVisitOf = async (personId) => personId && (await storage.visits.list({ personId, limit: 1 }))[0];

  return createStore((set, get) => {
    /** Follows storage, where a check may have moved a photo to another place. */
    const refresh = ({ visitId, checks = 0 } = {}) =>
      reading.runExclusive(async () => {
        const { personId, plan } = get().visit;
        const id = visitId ?? get().visit.id;
        const visit = id ? ((await storage.visits.get(id)) ?? newVisit(personId, plan)) : get().visit;
        const taken = await storage.visits.withMeasurements(visit.photos.filter((one) => unheard.has(one.id)));
        const lastPhoto = visit.photos.find((photo) => photo.id === last.photoId);
        const lastPlace = lastPhoto ? placeOf(lastPhoto) : (last.place ?? null);
        const place = wanted ?? (wantedOnly ? null : nextPlace(visit, lastPlace));
        // The turns that are still to come may tell front from back.
        const isDue = ({ code }) => !FOR_THE_REVIEW.includes(code) && !(code === "unsureView" && isInRound(place));
        const flawed = taken
          .filter(({ photo }) => !awaitsAnalysis(photo) && placeOf(photo) !== wanted)
          .map((one) => ({ photo: one.photo, problems: problemsOf(one).filter(isDue) }))
          .filter(({ problems }) => problems.length > 0);
        set({ visit, place, lastPlace, flawed, checking: get().checking + checks });
      });

    /** Counts `work` as a check, from the given refresh on. */
    async function whileChecking(work, change) {
      const worked = dialogs.run({ failure: "Could not measure the photo" }, () => work);
      await refresh({ ...change, checks: 1 });
      return { checked: worked.then(() => refresh({ checks: -1 })) };
    }

    async function findingOf(photoId, asked) {
      const photo = get().visit.photos.find(({ id }) => id === photoId);
      if (!photo) return { place: asked, problems: [] };
      if (placeOf(photo) !== asked) dialogs.toast(`Kept as the view ${VIEWS[photo.view].phrase}`);
      const [own] = await storage.visits.withMeasurements([photo]);
      return { place: placeOf(photo), problems: problemsOf(own) };
    }

    return {
      visit: null,
      place: null,
      lastPlace: null,
      checking: 0,
      flawed: [],

      /**
       * Opens a stored visit, or the person's unfinished one, or a new one that repeats their last. A `plan` takes the
       * place of what it would have had. With a `place`, only that is taken. One from another day is not carried on
       * unasked. Gives false if the user backed out.
       */
      async open({ visitId, personId, plan, place } = {}) {
        const latest = await (visitId ? storage.visits.get(visitId) : latestVisitOf(personId));
        const stored = latest && (visitId || isUnfinished(latest)) ? latest : null;
        const isOld = stored && !isOnDayOf(stored, Date.now());
        const which = isOld ? await dialogs.ask(otherDayQuestion(stored)) : stored ? "old" : "new";
        if (!which) return false;
        if (stored && which === "new") await storage.visits.skip(stored.id, openPlaces(stored));
        if (plan && which === "old") await storage.visits.replan(stored.id, plan);
        const visit =
          which === "old"
            ? await storage.visits.get(stored.id)
            : newVisit(stored?.personId ?? personId, plan ?? planAfter(latest));
        wanted = (visit.id && place) || null;
        wantedOnly = Boolean(wanted);
        set({ visit, place: wanted ?? nextPlace(visit) });
        if (stored) await whileChecking(stores.analysis.getState().catchUp(stored));
        return true;
      },

      /**
       * Fills the current place with what `storePhoto(fields, forVisit)` gives, if anything, and moves on. `source` is
       * as for `addToVisit`. Its `finding` promises the `place` that the photo went to, and its `problems`.
       */
      async fill(storePhoto, source) {
        const { visit, place: shown } = get();
        if (!shown) return null;
        const { id, personId, plan } = visit;
        const forVisit = { visitId: id, personId, plan, place: shown };
        const photo = await storePhoto({ personId, view: PLACES[shown].view }, forVisit);
        if (!photo) return null;
        await refresh();
        // The views of standing posture sort themselves, but any other test is the one that was on the screen.
        const place = [shown, get().place].every(isInRound) ? get().place : shown;
        const { visitId, analyzed, again, problems } = await addToVisit(
          { storage, stores },
          { visit: get().visit, place, photo, source },
        );
        if (!again) wanted = null;
        if (!visitId) {
          await refresh();
          return problems ? { finding: Promise.resolve({ place, problems }) } : null;
        }
        if (visitId !== id) wantedOnly = false;
        last = { photoId: photo.id };
        unheard.add(photo.id);
        const { checked } = await whileChecking(analyzed, { visitId });
        if (!get().place) stores.analysis.getState().readAhead.start(get().visit);
        return { finding: checked.then(() => findingOf(photo.id, place)) };
      },

      /** Moves on from the current place, which counts as skipped if it has no photo. */
      async skip() {
        const { visit, place } = get();
        if (!place) return;
        [wanted, last] = [null, { place }];
        const photo = photoOf(visit, place);
        if (photo) unheard.delete(photo.id);
        else if (visit.id) await storage.visits.skip(visit.id, [place]);
        else set({ visit: { ...visit, skipped: [...visit.skipped, place] } });
        await refresh();
      },

      /** Asks for a goniometer reading of the current place's test, which then needs no photo. */
      async type() {
        const { visit, place } = get();
        if (!place) return;
        const { test, testSide } = PLACES[place];
        let visitId = visit.id;
        const save = async (reading) => (visitId = await storage.visits.saveReading(visit, reading));
        if (!(await dialogs.typeReading({ reading: readingOf(visit, place) ?? { test, testSide }, save }))) return;
        [wanted, last] = [null, { place }];
        await refresh({ visitId });
      },

      /** Asks for a place again; null goes back to the places in turn. */
      retake(place) {
        wanted = place;
        return refresh();
      },

      /** Takes one of the answers of `questionAbout` a flawed photo. Without any, the question waits for the review. */
      async answer(photo, answer) {
        if (!answer) unheard.delete(photo.id);
        else if (answer.action === "retake") wanted = placeOf(photo);
        else await stores.analysis.getState().answer(photo, answer);
        await refresh();
      },
    };
  });
}

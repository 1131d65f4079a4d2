import { formatDate, formatTaken } from "../../utils/dates";
import analyzeView from "../../visits/analyzeView";
import { awaitingAnalysis, doubtText, gravityOf, problemsOf } from "../../visits/doubts";
import { hasHandWork } from "../../visits/followUp";
import { isInRound, movedTo, placeOf } from "../../visits/places";
import { isOnDayOf, isUndated, newVisit, photoOf } from "../../visits/plan";

function dayQuestion(visit, photo) {
  const [visitDay, photoDay] = [visit.startedAt, photo.capturedAt].map(formatDate);
  return {
    title: "Which day is right?",
    message: `This photo is from ${photoDay} and the visit from ${visitDay}. A visit is one day.`,
    buttons: [
      { label: "Both: start a new visit", value: "both" },
      { label: `All from ${visitDay}`, tone: "neutral", value: "visit" },
      { label: `All from ${photoDay}`, tone: "neutral", value: "photo" },
      { label: "Cancel", tone: "plain" },
    ],
  };
}

const worseQuestion = (problems, source) => ({
  title: "The new photo has a problem",
  message: problems.map(doubtText).join(" "),
  buttons: [
    source === "camera" && { label: "Take another", value: "again" },
    { label: "Keep the earlier photo", tone: source === "camera" ? "neutral" : "action", value: "earlier" },
    { label: "Use the new photo", tone: "neutral", value: "new" },
  ].filter(Boolean),
});

const replaceQuestion = ({ photo, measurements }) => ({
  title: "Keep the replaced photo?",
  message: measurements.some(hasHandWork)
    ? `The photo of ${formatDate(photo.capturedAt)} leaves the visit, with the points that you placed on it.`
    : `The photo of ${formatDate(photo.capturedAt)} leaves the visit, with its measurements.`,
  buttons: [
    { label: "Keep it in the Library", value: "keep" },
    { label: "Delete it", tone: "danger", value: "delete" },
    { label: "Cancel", tone: "neutral" },
  ],
});

/** Whether a Library photo may join, where that takes it from another person or visit. */
async function mayTake({ storage, dialogs }, visit, photo) {
  const owner = visit.personId && photo.personId !== visit.personId && (await storage.people.get(photo.personId));
  if (!owner && !photo.visitId) return true;
  return dialogs.confirm({
    title: "Move this photo here?",
    message: owner
      ? `It belongs to ${owner.name}, and would go to this visit’s person with its measurements.`
      : `It would leave the visit of ${formatTaken(photo)}.`,
    confirmLabel: "Move",
  });
}

/** Sets a photo beside the one that it would replace: the `place` that it fits, its `problems`, and whether it `isWorse`. */
async function tryOut({ storage, stores }, { id }, place, photo) {
  // This also waits for the visit's other photos to be measured.
  const detection = await stores.analysis.getState().detect(photo);
  const taken = await storage.visits.withMeasurements((await storage.visits.get(id))?.photos ?? []);
  const holding = (wanted) => taken.find((one) => placeOf(one.photo) === wanted);
  const old = holding(place);
  const candidate = { ...photo, ...movedTo(photo, place), analysis: awaitingAnalysis(place) };
  const others = taken.filter((one) => one !== old);
  const tried = analyzeView(detection, { photo: candidate, measurements: [] }, { others });
  const shown = isInRound(place) ? tried.view : place;
  if (!old || !holding(shown)) return { detection, place: old ? shown : place };

  const own = await storage.measurements.forMedia(photo.id);
  const problems =
    shown !== place
      ? [{ code: "otherView", seen: tried.view }]
      : problemsOf({ photo: tried, measurements: [...own, ...tried.measurements] });
  const oldGravity = old.photo.uri ? gravityOf(problemsOf(old)) : Infinity;
  return { detection, place, old, problems, isWorse: gravityOf(problems) > oldGravity };
}

/** Only a photo of today's visit, stored today and never worked on, goes without a question. */
const isSpare = (visit, { photo, measurements }) =>
  isOnDayOf(visit, Date.now()) && isOnDayOf(visit, photo.createdAt) && !measurements.some(hasHandWork);

async function deleteReplaced(storage, old, photo) {
  await storage.media.update(photo.id, { label: photo.label ?? old.label, note: photo.note ?? old.note });
  await storage.media.remove(old.id);
}

/**
 * Puts a stored photo in a place of a visit, asking where that would change a date or cost a photo. Its `source` is
 * "camera", "handsFree", "import" or "library". Gives the `visitId` that it joined and the promise that it is
 * `analyzed`; or, if it stayed out, any `problems` that it had and whether the place is to be taken `again`.
 */
export default async function addToVisit(app, { visit, place, photo, source }) {
  const { storage, stores } = app;
  const dialogs = stores.dialogs.getState().actions;
  const { ask } = dialogs;
  const { analyze } = stores.analysis.getState();
  if (visit.id && photo.visitId === visit.id) return { visitId: visit.id, analyzed: analyze(photo, { place }) };
  if (!(await mayTake({ storage, dialogs }, visit, photo))) return { again: true };

  async function leaveOut({ unwanted, ...outcome }) {
    // An import is only a copy, but what the camera took exists nowhere else.
    if (source === "import" || (unwanted && source !== "library")) await storage.media.remove(photo.id);
    return outcome;
  }

  // Undated photos may be of any day up to that of their import.
  const couldDateVisit = isUndated(visit) && photo.capturedAt < visit.startedAt;
  const daysDiffer = visit.id && !photo.undated && !couldDateVisit && !isOnDayOf(visit, photo.capturedAt);
  const day = daysDiffer ? await ask(dayQuestion(visit, photo)) : "visit";
  if (!day) return leaveOut({ again: true });
  const joining = day === "both" ? newVisit(visit.personId, visit.plan) : visit;

  // The camera shows by itself that it is at work.
  const words = {
    busy: !photo.camera || source === "library" ? "Checking the photo" : null,
    failure: "Could not check the photo",
  };
  const tried = photoOf(joining, place)
    ? await dialogs.run(words, () => tryOut(app, joining, place, photo))
    : { place };
  if (!tried) return leaveOut({ again: true });
  const { old, problems, detection } = tried;
  if (tried.isWorse) {
    const wanted = source === "handsFree" ? "again" : await ask(worseQuestion(problems, source));
    if (wanted !== "new") return leaveOut({ unwanted: Boolean(wanted), problems, again: wanted !== "earlier" });
  }
  const fate = old && (source !== "library" && isSpare(visit, old) ? "delete" : await ask(replaceQuestion(old)));
  if (old && !fate) return leaveOut({ again: true });

  const visitId = await storage.visits.place(joining, photo.id, tried.place, { datesVisit: day === "photo" });
  if (fate === "delete") await deleteReplaced(storage, old.photo, photo);
  return { visitId, analyzed: analyze(photo, { detection }) };
}

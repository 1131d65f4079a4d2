import isMatch from "lodash/isMatch";
import omit from "lodash/omit";
import { trialFields } from "../../bodyTests/guess";
import { agreedView } from "../../measure/named/catalog";
import { titleOf } from "../../measure/readings";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import { select, without } from "./draft";
import { QUESTIONS } from "./questions";
import {
  canSave,
  hasMarkedLine,
  hasUnsaved,
  hasViewForVisit,
  isFinished,
  isMeasuring,
  isSaved,
  savable,
  selected,
  shownTrial,
  unfinished,
} from "./selectors";
import { NOTICES } from "./step";
import { subjectOf, wantsViewpoint, withProposals, withSubject } from "./subject";

const lacksSubject = (state) =>
  savable(state).some((one) => wantsViewpoint(one, state.saved)) && !subjectOf(state.draft, state.photo);

/** The view of a photo outside a visit once these are written, or undefined if it stays as it is. */
function viewAfter({ saved, photo }, { save = [], remove }) {
  if (
    photo.visitId ||
    ![...save, ...[...save.map(({ id }) => id), ...remove].map((id) => saved[id])].some((one) => one?.name)
  )
    return undefined;
  const untouched = Object.values(saved).filter(({ id }) => !remove.includes(id) && !save.some((one) => one.id === id));
  const named = [...untouched, ...save].filter(({ name }) => name);
  return named.length === 0 ? null : (agreedView(named) ?? undefined);
}

/** The fields that store the photo's trial, or undefined. A guess goes with the `view`, when that is forgotten. */
function trialAfter(state, view) {
  const { draft, photo } = state;
  const trial = shownTrial(state);
  const isKept = trial.testBy === "user" || (trial.testBy && (view === undefined ? photo.view : view));
  const fields = trialFields(isKept ? trial : {}, trial.testBy);
  return draft.trial || !isMatch(photo, fields) ? fields : undefined;
}

/** Writing the draft to storage. A failure is shown and leaves every point where it is. */
export default function saving(kit, level, finishLine) {
  const { get, set, create, update, show, commit, prompted, receive, until, EDIT } = kit;
  const { device, storage, stores, dialogs, now } = kit;
  let running = null;
  let discardedAt = -Infinity;

  /** Refined points are the steady ones, and the subject gives named ones their viewpoint. Both are moments away. */
  async function awaitSearch() {
    const { search } = get();
    // Proposals that arrived now would be saved unseen.
    if (search && !search.quick && lacksSubject(get())) set({ search: { ...search, purpose: "quiet" } });
    await until((state) => !state.search || !(state.search.quick || lacksSubject(state)));
  }

  async function askQuestions() {
    for (const questionOf of QUESTIONS) {
      const question = questionOf(get());
      if (!question) continue;
      const { title, message, buttons } = question;
      const { draft } = get();
      const answer = await dialogs.ask({ icon: "help-circle", title, message, buttons });
      if (!answer) return false;
      // Storage changed meanwhile, so the answer is to another draft.
      if (get().draft !== draft) return askQuestions();
      if (answer !== draft) commit(answer);
    }
    return true;
  }

  async function write() {
    const state = get();
    const { draft, saved, photo } = state;
    // One that cannot follow a corrected view is sent too, so that storage refuses the lot and says why.
    const stuck = draft.measurements.find(
      (one) => saved[one.id] && one.view !== saved[one.id].view && !isFinished(one, photo),
    );
    if (stuck) show(select(draft, stuck.id));
    const save = stuck ? [stuck] : savable(state);
    const remove = [...draft.aside.map(({ id }) => id), ...save.map(({ prompt }) => prompt?.id)].filter(
      (id) => saved[id],
    );
    const view = hasViewForVisit(state) ? draft.view : viewAfter(state, { save, remove });
    // Hand work on a measurement that an analysis has dropped meanwhile is saved as a new one.
    const sent = save.map((one) => (saved[one.id] ? one : omit(one, "createdAt")));
    const trial = trialAfter(state, view);
    receive(await storage.measurements.revise(photo.id, { save: sent, remove, view, trial }), save);

    const { draft: written, mode } = get();
    const aside = written.aside.filter(({ id }) => !draft.aside.some((one) => one.id === id));
    const next = without({ ...written, aside, viewChosen: false, trial: null }, (one) => one.proposed && !one.prompt);
    update(prompted(next), {
      mode: mode.from ? { ...mode, from: EDIT } : EDIT,
      past: [],
      future: [],
      pointIndex: null,
      notice: null,
    });
  }

  function explainPrecisionOnce() {
    const settings = stores.settings.getState();
    if (settings.precisionExplained || !isSaved(get(), selected(get()))) return;
    set({ notice: NOTICES.precision });
    settings.update({ precisionExplained: true });
  }

  async function saveAll() {
    set({ saving: "waiting", dragging: false });
    await awaitSearch();
    set({ saving: "writing" });
    if (!canSave(get())) return true;
    if (!(await askQuestions())) return false;
    await write();
    device.haptics.success();
    explainPrecisionOnce();
    return true;
  }

  /** Saves every finished measurement with the photo's view and trial, and says whether that worked. */
  function save() {
    running ??= dialogs.run({ failure: "Could not save the measurement" }, saveAll).then((worked) => {
      running = null;
      set({ saving: null });
      return Boolean(worked);
    });
    return running;
  }

  /** The draft and mode without a measurement. In a review it is not proposed again. */
  function discard(measurement) {
    const { draft, mode, photo } = get();
    const rest = prompted(without(draft, ({ id }) => id === measurement.id));
    if (mode.type !== "review" || !measurement.name) return { draft: rest, mode };
    const dismissed = [...mode.dismissed, measurement];
    // It may have been the one that held the view, or kept it in dispute.
    const next = withProposals(withSubject(rest, draft.pose, photo), photo, { dismissed, create });
    return { draft: next, mode: { ...mode, dismissed } };
  }

  async function removeStored(measurement) {
    const confirmed = await dialogs.confirm({
      title: "Delete measurement?",
      message: `“${titleOf(measurement)}” will be removed from this photo. Saved images of it stay.`,
      confirmLabel: "Delete",
      danger: true,
    });
    if (!confirmed) return;
    await dialogs.run({ busy: "Deleting", failure: "Could not delete the measurement" }, async () => {
      const remove = [measurement.id];
      const { photo } = get();
      const view = viewAfter(get(), { remove });
      const trial = view === null && photo.testBy === "pose" ? trialFields({}) : undefined;
      receive(await storage.measurements.revise(photo.id, { remove, view, trial }));
      const { draft, mode } = discard(measurement);
      show(draft, { mode, past: [], future: [] });
    });
  }

  return {
    save,

    /** Keeps a picture of the selected measurement inside the app. It links to the measurement, which is saved first. */
    async saveImage() {
      const { id } = selected(get());
      if (!isSaved(get(), selected(get())) && !(await save())) return;
      const {
        photo,
        saved: { [id]: measurement },
      } = get();
      if (!measurement) return;
      await dialogs.run({ busy: "Saving image", failure: "Could not save the image" }, async () => {
        const { decimals } = stores.settings.getState();
        const { uri } = await stores.flatten.getState().flatten("measurement", { photo, measurement, decimals });
        await storage.images.add({ renderUri: uri, photo, measurement }).finally(() => device.files.remove(uri));
        dialogs.toast("Image saved in the app");
      });
    },

    async remove() {
      // The next measurement comes up under the finger, where a double tap would take it too.
      if (!isMeasuring(get()) || get().saving || now() - discardedAt < SECOND_TAP_MS) return;
      const measurement = selected(get());
      if (get().saved[measurement.id]) return removeStored(measurement);
      discardedAt = now();
      const { draft, mode } = discard(measurement);
      return commit(draft, { mode });
    },

    /** Asks what to do with unsaved work, and says whether the screen may close. */
    async mayLeave() {
      if (running && !(await running)) return false;
      if (!hasUnsaved(get())) return true;
      const keepsSome = canSave(get()) || hasMarkedLine(get());
      const answer = await dialogs.ask({
        icon: "help-circle",
        title: "Leave without saving?",
        message:
          keepsSome && unfinished(get()).length > 0
            ? "Your changes have not been saved. Saving keeps every finished measurement and leaves out the unfinished."
            : "Your changes to this photo have not been saved.",
        buttons: [
          keepsSome && { label: "Save and leave", value: "save" },
          { label: "Discard", tone: "danger", value: "discard" },
          { label: "Keep editing", tone: "neutral" },
        ].filter(Boolean),
      });
      if (answer !== "save") return answer === "discard";
      if (hasMarkedLine(get()) && !(await finishLine())) return false;
      if (!isMeasuring(get())) level.leave();
      return save();
    },
  };
}

import isEqual from "lodash/isEqual";
import keyBy from "lodash/keyBy";
import omit from "lodash/omit";
import { createStore } from "zustand";
import { needsReference } from "../../measure/kinds";
import { identityOf } from "../../measure/named/catalog";
import inView from "../../measure/named/inView";
import { MEASURED } from "../../model/records";
import detecting from "./detecting";
import { add, allOf, changeEach, isAsked, select, selectedOf, without } from "./draft";
import editing from "./editing";
import levelling, { withLevelPreview } from "./levelling";
import saving from "./saving";
import scaling from "./scaling";
import { hasUnsaved, isReviewing } from "./selectors";
import { fitted, heldView, withViewpoints } from "./subject";

// | State        | Holds                                                                                             |
// | ------------ | ------------------------------------------------------------------------------------------------- |
// | photo, saved | What storage has: the photo, and its measurements by id                                           |
// | draft        | The work in progress (draft.js). `past` and `future` hold the `{ draft, mode }` of Undo and Redo  |
// | mode         | What a tap on the photo means; see below                                                          |
// | tool         | The kind and reference of the next plain measurement                                              |
// | pointIndex   | The point that the arrows move, or null                                                           |
// | dragging     | A finger holds a point. Where it is goes to the `dragged` store, so that no selector runs a frame |
// | search       | The running detection, or null: its `purpose`, and the `quick` landmarks that it is refining      |
// | saving       | null, "waiting" for the search, or "writing"                                                      |
// | notice       | A step that stands in for the next one (step.js)                                                  |
//
// | mode.type | Carries              | Entered by             | A tap on the photo    | Left by                     |
// | --------- | -------------------- | ---------------------- | --------------------- | --------------------------- |
// | edit      |                      | opening, Save          | places or selects     |                             |
// | pick      |                      | Detect pose            | also picks a landmark | Hide landmarks, Save, Undo  |
// | review    | before, dismissed    | Analyze                | selects a proposal    | Cancel, Save, Undo          |
// | person    | from                 | Choose another person  | says who is meant     | that tap, Cancel            |
// | level     | from, line, stored   | Level                  | marks the line        | Done, Cancel                |
// | scale     | the same             | Tap a known length     | marks the line        | Done, Cancel                |
//
// Two rules hold after every action. Nothing that the user placed or saved changes without their asking. And a photo
// has one view and one subject, from which every side and sign follows (subject.js).

const EDIT = { type: "edit" };
const CONTENT = Object.keys(MEASURED).filter((key) => key !== "angles");
const saysTheSame = (a, b) => CONTENT.every((key) => isEqual(a[key] ?? null, b[key] ?? null));

/** A late result waits for this, so that it never pulls the work from under a finger, a question or a write. */
const isAtRest = ({ dragging, mode, saving }) => !dragging && !mode.from && saving !== "writing";

/**
 * The work on one photo. `services` are the app's `{ device, storage, stores }`, with `findSticker(point)` and the
 * clock `now()`. `prompts` are measurements to ask the points of: without any, or with one at `askIndex` to place.
 */
export default function createMeasureStore(services, { photo, measurements, selectedId, prompts = [], openedAt }) {
  const store = createStore(() => ({
    photo,
    saved: keyBy(measurements, "id"),
    draft: null,
    past: [],
    future: [],
    mode: EDIT,
    tool: { kind: "angle", reference: "vertical" },
    pointIndex: null,
    dragging: false,
    dragged: createStore(() => null),
    search: null,
    saving: null,
    notice: null,
    answered: false,
  }));
  const { getState: get, setState: set, subscribe } = store;
  let lastTap = null;

  const create = (fields, id = services.device.ids.create()) => ({
    ...{ name: null, ownName: null, side: null, view: null, viewpoint: null },
    ...fields,
    ...{ id, mediaId: photo.id },
  });

  function blank() {
    const { kind, reference } = get().tool;
    return create({ kind, reference: needsReference(kind) ? reference : null, points: [] });
  }

  /** Every draft passes through here on its way to the screen. */
  function settled(draft, mode) {
    const { photo, saved } = get();
    const last = draft.measurements[draft.measurements.length - 1];
    const chosen = selectedOf(draft) ? draft : last ? select(draft, last.id) : add(draft, blank());
    const isHeld = isReviewing({ mode }) || Boolean(photo.visitId) || allOf(chosen).some(({ name }) => name);
    const view = (isHeld ? chosen.view : null) ?? heldView(chosen.measurements, photo);
    const viewed = withViewpoints({ ...chosen, view, viewChosen: isHeld && chosen.viewChosen }, saved, photo);
    return changeEach(viewed, (one) => (saved[one.id] && saysTheSame(one, saved[one.id]) ? saved[one.id] : one));
  }

  /** Changes the draft under the user, who keeps their place. */
  function update(draft, patch) {
    const next = settled(draft, patch?.mode ?? get().mode);
    set({ draft: next, ...(next.selectedId !== get().draft?.selectedId && { pointIndex: null }), ...patch });
  }

  /** Shows what the user just did. */
  const show = (draft, patch) => update(draft, { pointIndex: null, dragging: false, notice: null, ...patch });

  const moment = () => ({ draft: get().draft, mode: get().mode });

  /** The same, as a step that can be undone. */
  const commit = (draft, patch) => show(draft, { past: [...get().past, moment()], future: [], ...patch });

  /** Asks for the next of the prompts, unless one is still being placed. */
  function prompted(draft) {
    if (draft.prompts.length === 0 || draft.measurements.some((one) => one.prompt)) return draft;
    const [prompt, ...rest] = draft.prompts;
    const turned = prompt.name && draft.view ? inView(prompt, draft.view) : prompt;
    const next = { ...draft, prompts: rest };
    return turned ? add(next, create({ ...turned, prompt })) : prompted(next);
  }

  /** Follows storage. What the user has not changed, and what was `sent` to it, takes its stored form. */
  function receive(stored, sent = []) {
    const { draft, mode, saved: before, photo: photoBefore } = get();
    const records = stored.measurements.map((one) => (isEqual(one, before[one.id]) ? before[one.id] : one));
    const saved = keyBy(records, "id");
    const photo = withLevelPreview({ ...omit(photoBefore, "heightCm", "heightsKey"), ...stored.photo }, mode);
    const view = heldView(records, photo);
    const viewMoved = view !== heldView(Object.values(before), photoBefore);
    if (!isEqual(photo, photoBefore)) set({ photo });
    if (isEqual(saved, before) && !viewMoved) return get().photo === photoBefore ? undefined : update(draft);

    const renewed = (list) =>
      list.flatMap((one) => (one === before[one.id] || sent.includes(one) ? (saved[one.id] ?? []) : one));
    const added = records.filter(({ id }) => !before[id] && !allOf(draft).some((one) => one.id === id));
    const kept = without(draft, (one) => one.proposed && added.some((other) => identityOf(other) === identityOf(one)));
    const lists = { measurements: [...renewed(kept.measurements), ...added], aside: renewed(kept.aside) };
    lastTap = null;
    set({ saved });
    // Undo must never contradict what is stored, so the history starts again.
    return update(fitted({ ...draft, ...lists, ...(viewMoved && view && !draft.viewChosen && { view }) }), {
      past: [],
      future: [],
    });
  }

  async function until(isReached) {
    while (!isReached(get())) {
      await new Promise((resolve) => {
        const stop = subscribe(() => resolve(stop()));
      });
    }
  }

  const kit = {
    ...services,
    ...{ get, set, subscribe, create, blank, update, show, commit, prompted, receive, until },
    dialogs: services.stores.dialogs.getState().actions,
    EDIT,
    openedAt,

    /** Applies a late result as soon as that disturbs nothing. */
    async deliver(apply) {
      while (!isAtRest(get())) await until(isAtRest);
      lastTap?.since.push(apply);
      apply();
    },

    /** Call before a tap takes effect, in case it turns out to be half of a double tap. */
    rememberTap: () => void (lastTap = { before: get(), since: [] }),
  };

  const detection = detecting(kit);
  const level = levelling(kit);
  const { chooseScale, finishScale } = scaling(kit, level);
  const finishLine = () => (get().mode.type === "scale" ? finishScale() : level.actions.finishLevel());
  const keeping = saving(kit, level, finishLine);
  set({
    actions: {
      ...editing(kit, { detection, level, save: keeping.save }),
      ...detection.actions,
      ...level.actions,
      ...keeping,
      chooseScale,
      finishLine,
      receive,

      async save() {
        const worked = await keeping.save();
        const isAsking = get().draft.measurements.some((one) => one.prompt);
        set({ answered: worked && prompts.length > 0 && !isAsking && !hasUnsaved(get()) });
        return worked;
      },
      saveAndStay: keeping.save,

      /** Goes back to before the last tap, and applies again what arrived since. */
      takeTapBack() {
        if (!lastTap) return;
        const { before, since } = lastTap;
        lastTap = null;
        set({ ...before, photo: withLevelPreview(get().photo, before.mode), saving: get().saving });
        since.forEach((apply) => apply());
      },

      undo() {
        const { past, future, mode } = get();
        const last = past[past.length - 1];
        if (last && !mode.from)
          show(last.draft, { mode: last.mode, past: past.slice(0, -1), future: [moment(), ...future] });
      },

      redo() {
        const {
          past,
          future: [next, ...future],
          mode,
        } = get();
        if (next && !mode.from) show(next.draft, { mode: next.mode, past: [...past, moment()], future });
      },
    },
  });

  const asked = prompts.filter(isAsked).map((prompt) => create({ ...prompt, prompt, proposed: true }));
  const opening = { aside: [], view: null, viewChosen: false, trial: null, pose: null, strangers: [] };
  show(
    prompted(
      fitted({
        ...opening,
        measurements: [...measurements, ...asked],
        selectedId: asked[0]?.id ?? selectedId,
        view: heldView(measurements, photo),
        prompts: prompts.filter((one) => !isAsked(one)),
      }),
    ),
  );

  // Without `setState`, so that only the actions change it.
  return { getState: get, getInitialState: get, subscribe };
}

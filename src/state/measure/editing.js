import throttle from "lodash/throttle";
import { detectedPoint } from "../../body/landmarks";
import { viewsOfTrial } from "../../bodyTests/catalog";
import { TESTS } from "../../bodyTests/table";
import { KINDS, needsReference } from "../../measure/kinds";
import { namedMeasurement } from "../../measure/named/catalog";
import { nearestWithin } from "../../overlay/hit";
import { covers } from "../../overlay/placement";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import {
  add,
  hasRoom,
  isComplete,
  movableOf,
  movePoint,
  nextIndexOf,
  replace,
  select,
  selectedOf,
  setPoint,
} from "./draft";
import { byHand, nudged } from "./points";
import {
  hasUnsaved,
  isMeasuring,
  isNameable,
  isSaved,
  offeredPose,
  selected,
  shownLandmarks,
  takesPoint,
} from "./selectors";
import { NOTICES } from "./step";
import { withoutAnalysis, withProposals, withSubject, withView } from "./subject";

/** The kinds that can be the tool. */
export const PLAIN_KINDS = ["angle", "consecutive", "tilt", "distance"];

const REACH = { landmark: 16, point: 22, edge: 4 };
// Lines follow a drag every frame; figures that changed faster than this could not be read.
export const FIGURES_EVERY_MS = 120;

/** What taps and drags on the photo do, and the choice of a kind or a view. */
export default function editing(kit, { detection, level, save }) {
  const { get, set, create, blank, show, commit, deliver, findSticker, now, openedAt, EDIT } = kit;
  const { haptics } = kit.device;
  const showDragged = throttle((held) => get().dragged.setState(held, true), FIGURES_EVERY_MS);

  function release() {
    showDragged.cancel();
    get().dragged.setState(null, true);
  }

  /** A step of its own, so that one Undo puts the point back under the finger. */
  async function snap(point) {
    const snapped = await findSticker(point);
    if (!snapped) return;
    await deliver(() => {
      const { draft } = get();
      if (!draft.measurements.some(({ points }) => points.includes(point))) return;
      commit(movePoint(draft, point, snapped), { notice: { ...NOTICES.snapped, snapped } });
      haptics.light();
    });
  }

  function place(point, draft = get().draft) {
    const before = selectedOf(draft);
    commit(setPoint(draft, nextIndexOf(before), point));
    const after = get().draft.measurements.find(({ id }) => id === before.id);
    haptics[isComplete(after) && !isComplete(before) ? "success" : "heavy"]();
    if (point.source === "manual") snap(point);
  }

  function pick(landmark) {
    const pose = offeredPose(get());
    if (pose) place(detectedPoint(landmark, pose.landmarks, get().photo));
  }

  /** The arrows take the hint's place, so they wait until no more points are being asked for. */
  function move(draft, index, point) {
    const next = setPoint(draft, index, point);
    const isDone = next.selectedId === draft.selectedId && (isComplete(selectedOf(next)) || get().pointIndex === index);
    commit(next, { pointIndex: isDone ? index : null });
  }

  const selectPoint = (pointIndex) => set({ pointIndex, notice: null });

  function tapToMeasure({ at, box, touchedId }, point) {
    const state = get();
    const current = selected(state);
    const handle = nearestWithin(movableOf(current), box, at, REACH.point);
    if (point && takesPoint(state) && !(handle && isComplete(current))) {
      const pose = offeredPose(state);
      const offered = pose && nearestWithin(shownLandmarks(pose, box), box, at, REACH.landmark);
      if (offered) pick(offered.landmark);
      else place(point);
    } else if (handle) selectPoint(handle.index);
    else if (touchedId) show(select(state.draft, touchedId));
    else if (state.pointIndex !== null) selectPoint(null);
    else if (point && isSaved(state, current) && state.mode.type !== "review") {
      takeTool(current);
      place(point, add(state.draft, blank()));
    }
  }

  function tapToMark({ at, box }, point) {
    const { line } = get().mode;
    const end = nearestWithin(line, box, at, REACH.point);
    if (line.length === 2) selectPoint(end && line.indexOf(end));
    else if (point) {
      level.setLine([...line, point]);
      haptics.heavy();
    }
  }

  const moveEnd = (index, point) => level.setLine(Object.assign([...get().mode.line], { [index]: point }));

  /** The next measurement is like this one, where its kind can be the tool. */
  function takeTool({ name, kind, reference }) {
    const { tool } = get();
    if (!name && PLAIN_KINDS.includes(kind)) set({ tool: { kind, reference: reference ?? tool.reference } });
  }

  /** A plain measurement that was never saved takes the new tool and keeps its points. Any other is left alone. */
  function chooseTool(choice) {
    set({ tool: { ...get().tool, ...choice } });
    const { draft, saved, tool } = get();
    const current = selectedOf(draft);
    const shape = { kind: tool.kind, reference: needsReference(tool.kind) ? tool.reference : null };
    const isSame = current.kind === shape.kind && current.reference === shape.reference;
    const isFixed = current.name || current.ownName || saved[current.id] || !PLAIN_KINDS.includes(current.kind);
    if (isFixed || (isSame && !hasRoom(current))) return show(add(draft, blank()));
    if (isSame) return undefined;
    const points = [...current.points, ...(current.spare ?? [])];
    const spare = points.splice(KINDS[tool.kind].maxPoints);
    return (points.length > 0 ? commit : show)(replace(draft, { ...current, ...shape, points, spare }));
  }

  /** In a review, what is proposed follows the view and the trial. */
  function proposing(draft) {
    const { mode, photo } = get();
    return mode.type === "review" ? withProposals(draft, photo, { dismissed: mode.dismissed, create }) : draft;
  }

  /** A choice made in a dialog is stored at once, unless that would also store work that is still in hand. */
  function commitChoice(draft) {
    const isAlone = !hasUnsaved(get()) && get().mode.type !== "review" && draft.view === get().draft.view;
    commit(draft);
    return isAlone && save();
  }

  return {
    pick,
    selectPoint,
    select: (id) => isMeasuring(get()) && show(select(get().draft, id)),
    chooseKind: (kind) => chooseTool({ kind }),
    chooseReference: (reference) => chooseTool({ kind: "tilt", reference }),

    /** `tap` is what a PhotoStage reports, with the `touchedId` of the measurement that is drawn there. */
    tap(tap) {
      kit.rememberTap();
      // The second half of the double tap that opened the photo.
      if (now() - openedAt < SECOND_TAP_MS) return;
      const { mode, photo } = get();
      const point = covers(tap.box, tap.at, REACH.edge) ? byHand(tap, tap.box, photo) : null;
      if (isMeasuring(get())) tapToMeasure(tap, point);
      else if (point && mode.type === "person") detection.findPersonAt(point);
      else if (mode.line) tapToMark(tap, point);
    },

    grab() {
      set({ dragging: true });
      haptics.medium();
    },

    drag: (handle, box) => showDragged({ ...handle, point: byHand(handle, box, get().photo) }),

    putBack() {
      release();
      set({ dragging: false });
    },

    drop(handle, box) {
      release();
      const { mode, draft, photo } = get();
      const point = byHand(handle, box, photo);
      if (mode.line) return moveEnd(handle.index, point);
      // The selection can have moved on between the finger's landing and its first move.
      const owner = draft.measurements.find((one) => movableOf(one)[handle.index]?.handle === handle.handle);
      if (!owner || !isMeasuring(get())) return set({ dragging: false });
      move(select(draft, owner.id), handle.index, point);
      return snap(point);
    },

    nudge(index, dx, dy) {
      const { draft, mode, photo } = get();
      const point = nudged((mode.line ?? selectedOf(draft).points)[index], dx, dy, photo);
      if (mode.line) moveEnd(index, point);
      selectPoint(index);
      if (!mode.line) move(draft, index, point);
    },

    removePoint(index) {
      const current = selected(get());
      commit(replace(get().draft, { ...current, points: current.points.filter((_, other) => other !== index) }));
    },

    /** The naming's view becomes the photo's. After a detection that the user asked for, its points are filled in. */
    startNamed(naming) {
      const { draft, photo } = get();
      const adopted = draft.pose ? withSubject(draft, draft.pose, photo) : draft;
      commit(add(withView(adopted, naming.view, photo), create(namedMeasurement(naming))));
      if (draft.pose?.offered) detection.fillSelected();
    },

    chooseView(view) {
      const { draft, photo } = get();
      if (!isMeasuring(get()) || (view === draft.view && draft.viewChosen)) return;
      commit(proposing(withView(draft, view, photo)));
    },

    /** A test that cannot be seen from the photo's view also says what the view is. */
    chooseTrial({ test = null, testSide = null, position }) {
      const { draft, photo } = get();
      if (!isMeasuring(get())) return undefined;
      const isSeen = !test || !draft.view || TESTS[test].views.includes(draft.view);
      const next = isSeen ? draft : withView(draft, viewsOfTrial({ test, testSide })[0], photo);
      return commitChoice(proposing({ ...next, trial: { test, testSide, position, view: next.view } }));
    },

    /** Starts on an `{ ownName, side, kind, reference }`, perhaps with where its points lay `earlier`. */
    startOwn: (own) => commit(add(get().draft, create({ ...own, points: [] }))),

    /** Names the selected measurement, or with null takes its name away. */
    nameSelected({ ownName, side }) {
      if (!isNameable(get())) return undefined;
      const current = selected(get());
      const kind = isComplete(current) ? current.kind : "line";
      return commitChoice(replace(get().draft, { ...current, kind, ownName, side: ownName && side }));
    },

    /** The way out of every mode. */
    cancel() {
      const { mode, draft } = get();
      if (mode.line) return level.leave();
      if (mode.type === "person") return set({ mode: mode.from });
      detection.actions.stopSearch();
      if (mode.type === "review") return commit(withoutAnalysis(draft, mode.before), { mode: EDIT });
      return show(draft, { mode: EDIT });
    },
  };
}

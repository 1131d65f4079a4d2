import keyBy from "lodash/keyBy";
import { createStore } from "zustand";
import { needsReference } from "../../measure/kinds";
import { agreedView } from "../../measure/named/catalog";
import { planeOf } from "../../measure/named/views";
import measurementActions from "./measurementActions";
import pointActions from "./pointActions";
import poseActions from "./poseActions";
import { withSelection } from "./sheet";

/** The work in progress on one photo. `prompts` are measurements without points, to ask for in turn. */
export default function createMeasureStore({ photo, measurements, selectedId, prompts = [], createId }) {
  const view = agreedView(measurements) ?? photo.view;
  const store = createStore((set, get) => {
    const create = (fields) => ({ name: null, side: null, view: null, ...fields, id: createId(), mediaId: photo.id });
    function blank() {
      const { kind, reference } = get().tool;
      return create({ kind, reference: needsReference(kind) ? reference : null, points: [] });
    }

    const show = (sheet, patch) =>
      set({ sheet: withSelection(sheet, blank), pointIndex: null, moving: null, notice: null, ...patch });
    /** Shows the sheet as a step that can be undone. */
    const commit = (sheet, patch) => show(sheet, { past: [...get().past, get().sheet], future: [], ...patch });
    const kit = { get, set, create, blank, show, commit };

    return {
      photo,
      saved: keyBy(measurements, "id"),
      // Models mistake a back for a front, so there the photo's own view is trusted. Which way someone faces, they see.
      sheet: { measurements, selectedId, analysis: null, chosenView: planeOf({ view }) === "frontal" ? view : null },
      past: [],
      future: [],
      prompts,
      promptedId: null,
      tool: { kind: "angle", reference: "vertical" },
      // What a tap on the photo means: "measure", "level" or "person".
      mode: "measure",
      pointIndex: null,
      // The point in mid-drag. It is kept out of the sheet so that only its overlay and reading render each frame.
      moving: null,
      notice: null,
      found: [],
      picking: false,
      detecting: null,
      levelLine: [],

      actions: {
        ...measurementActions(kit),
        ...pointActions(kit),
        ...poseActions(kit),
        /** Goes back to an earlier state of the store and leaves nothing to redo. */
        rewind({ sheet, past, future, pointIndex, notice, found, saved }) {
          const now = get();
          if (now.saved === saved && now.found === found) show(sheet, { past, future, pointIndex, notice });
        },
        setMode: (mode) => set({ mode, levelLine: [], pointIndex: null }),
        undo() {
          const { past, sheet, future } = get();
          if (past.length > 0) show(past[past.length - 1], { past: past.slice(0, -1), future: [sheet, ...future] });
        },
        redo() {
          const { past, sheet, future } = get();
          if (future.length > 0) show(future[0], { past: [...past, sheet], future: future.slice(1) });
        },
      },
    };
  });
  store.getState().actions.markSaved([], []);
  return store;
}

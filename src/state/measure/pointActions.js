import { clamp } from "../../utils/clamp";
import { NOTICES } from "./notices";
import { ownsHandle, selected } from "./selectors";
import { add, change, hasRoom, isComplete, selectedOf, withPoint } from "./sheet";

const setPoint = (sheet, index, point) => change(sheet, sheet.selectedId, withPoint(selectedOf(sheet), index, point));

/** Placing and moving the selected measurement's points. */
export default function pointActions({ get, set, blank, commit }) {
  return {
    place(point) {
      const current = selected(get());
      if (hasRoom(current)) commit(setPoint(get().sheet, current.points.length, point));
    },

    /** Starts another measurement of the last plain kind at this point. */
    startAt(point) {
      const { name, kind, reference } = selected(get());
      if (!name) set({ tool: { kind, reference: reference ?? get().tool.reference } });
      commit(setPoint(add(get().sheet, blank()), 0, point));
    },

    removePoint(index) {
      const { id, points } = selected(get());
      commit(change(get().sheet, id, { points: points.filter((_, other) => other !== index) }));
    },

    selectPoint: (pointIndex) => set({ pointIndex, notice: null }),

    drag: (handle, point) => ownsHandle(get(), handle) && set({ moving: { index: handle.index, point } }),

    /** The nudge buttons take the hint's place, so they wait until no more points are being asked for. */
    drop(index, point) {
      commit(setPoint(get().sheet, index, point), { pointIndex: isComplete(selected(get())) ? index : null });
    },

    /** Moves a point by whole pixels of the photo. It is then the user's own, no longer a landmark or a sticker. */
    nudge(index, dx, dy) {
      const { sheet, photo } = get();
      const { x, y, zoom } = selectedOf(sheet).points[index];
      const place = { x: clamp(x + dx / photo.width, 0, 1), y: clamp(y + dy / photo.height, 0, 1) };
      commit(setPoint(sheet, index, { ...place, source: "manual", zoom }), { pointIndex: index });
    },

    /** A step of its own, so that one Undo puts the point back under the finger. */
    snap(point, centre) {
      const { sheet, moving } = get();
      const index = selectedOf(sheet).points.indexOf(point);
      if (index < 0 || moving) return;
      commit(setPoint(sheet, index, { ...point, ...centre, sticker: true }), {
        notice: { ...NOTICES.snapped, snappedIndex: index },
      });
    },
  };
}

import { createStore } from "zustand";
import { finishedMeasurements, isPlaced, stepsOf, withPlaced } from "../../change/refining";
import { isAimed } from "../../measure/precision";
import { nudged } from "../measure/points";

// steps   from `stepsOf`; `at` is the place of the one in hand
// side    the photo that the arrows move a point on: 0 for the earlier, 1 for the later
// placed  as in change/refining.js; `before` is what it was before the last touch

export const stepOf = ({ steps, at }) => steps[at];

/** The first photo on which the step's point has yet to be placed, or -1. Accepting a detected point is not placing it. */
export function unplacedSide(state) {
  const { pair, index } = stepOf(state);
  return index === null ? -1 : pair.findIndex((source) => !isPlaced(source, index, state.placed));
}

/** Whether the step's point was only nudged from where detection put it, on either photo, which narrows no ±. */
export function isOnlyNudged(state) {
  const { pair, index } = stepOf(state);
  return pair.some((source) => !isAimed(withPlaced(source, state.placed).points[index]));
}

export const toSave = ({ change, placed }) => finishedMeasurements(change, placed);

/** How many photos have points that have not been saved. */
export const touchedCount = ({ placed }) => Object.keys(placed).length;

export default function createRefineStore(change) {
  return createStore((set, get) => {
    const put = (id, index, point) =>
      set(({ placed }) => ({ placed: { ...placed, [id]: { ...placed[id], [index]: point } } }));

    function place(side, point) {
      const { pair, index } = stepOf(get());
      set({ side, before: get().placed });
      put(pair[side].measurement.id, index, point);
    }

    return {
      change,
      steps: stepsOf(change),
      at: 0,
      side: 0,
      placed: {},
      before: {},
      actions: {
        /** Gives whether `findSticker` moved it, which it does only if the point still lies there by then. */
        async place(side, point, findSticker) {
          const { pair, index } = stepOf(get());
          if (index === null) return false;
          const { id } = pair[side].measurement;
          place(side, point);
          const onSticker = await findSticker?.(point);
          if (!onSticker || get().placed[id]?.[index] !== point) return false;
          put(id, index, onSticker);
          return true;
        },

        nudge(side, dx, dy) {
          const { pair, index } = stepOf(get());
          if (index === null) return;
          const point = withPlaced(pair[side], get().placed).points[index];
          place(side, nudged(point, dx, dy, pair[side].photo));
        },

        takeBack: () => set(({ before }) => ({ placed: before })),

        choose: (side) => set({ side }),

        next() {
          const { at, steps, placed } = get();
          if (unplacedSide(get()) < 0 && at + 1 < steps.length) set({ at: at + 1, side: 0, before: placed });
        },

        previous: () => set(({ at, placed }) => ({ at: Math.max(0, at - 1), side: 0, before: placed })),
      },
    };
  });
}

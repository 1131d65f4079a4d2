import { startTransition, useEffect, useMemo, useState } from "react";
import { annotationsOf } from "../../overlay/annotations";
import { useMeasure, useMeasureStore } from "./MeasureContext";
import { withPoint } from "./sheet";

/** The photo's measurements, numbered and coloured. They do not change during a drag. */
export function useEntries() {
  const measurements = useMeasure((state) => state.sheet.measurements);
  const selectedId = useMeasure((state) => state.sheet.selectedId);
  return useMemo(() => annotationsOf(measurements, selectedId), [measurements, selectedId]);
}

/**
 * The measurement as it is in mid-drag, or null. It arrives as a transition, which a store hook cannot, so that React
 * draws the new figures between frames and never holds one up.
 */
export function useDragged(measurement) {
  const store = useMeasureStore();
  const [latest, setLatest] = useState(null);
  useEffect(
    () =>
      store.subscribe(({ moving, sheet }, before) => {
        if (moving === before.moving || (moving ? sheet : before.sheet).selectedId !== measurement.id) return;
        startTransition(() => setLatest(moving && { measurement, ...moving }));
      }),
    [store, measurement],
  );
  return latest?.measurement === measurement ? withPoint(measurement, latest.index, latest.point) : null;
}

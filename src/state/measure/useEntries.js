import { useMemo } from "react";
import { overlayEntries } from "../../measure/overlay/entries";
import { useMeasure } from "./MeasureContext";
import { withPoint } from "./sheet";

/** The photo's measurements, numbered and coloured. They do not change during a drag. */
export function useEntries() {
  const measurements = useMeasure((state) => state.sheet.measurements);
  const selectedId = useMeasure((state) => state.sheet.selectedId);
  return useMemo(() => overlayEntries(measurements, selectedId), [measurements, selectedId]);
}

/** The measurement as it is in mid-drag, or null. Its caller renders with every move, so keep that small. */
export function useDragged(measurement) {
  const moving = useMeasure((state) => (state.sheet.selectedId === measurement.id ? state.moving : null));
  return moving && withPoint(measurement, moving.index, moving.point);
}

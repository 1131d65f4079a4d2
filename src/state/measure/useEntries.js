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

/** The entry as it is in mid-drag, or null. Only the selected entry's user renders again with each move. */
export function useMovingEntry(entry) {
  const moving = useMeasure((state) => (entry.quiet ? null : state.moving));
  return moving && { ...entry, measurement: withPoint(entry.measurement, moving.index, moving.point) };
}

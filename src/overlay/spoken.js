import { shownReadings, titleOf } from "../measure/readings";

/** A measurement's title and angles as one phrase, for screen readers. */
export function spokenReadings(measurement, photo, decimals) {
  const readings = shownReadings(measurement, photo, decimals);
  const phrases = readings.map(({ label, text, plusMinusText }) =>
    [readings.length > 1 && label, text, plusMinusText].filter(Boolean).join(" "),
  );
  return [titleOf(measurement), ...phrases].join(", ");
}

import { differencesOf } from "../measure/compare/differences";
import { canMatch } from "../measure/compare/pairs";

/** A named measurement against the same one on the `earlier` photo of its view, as `differencesOf` gives it, or []. */
export default function changesOf(measurement, photo, earlier, decimals) {
  const before = measurement.name && earlier?.measurements.findLast((other) => canMatch(other, measurement));
  return before ? differencesOf({ left: before, right: measurement }, earlier.photo, photo, decimals) : [];
}

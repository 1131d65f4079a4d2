import { promptsOf } from "../../measure/named/catalog";
import { displayNameOf } from "../../body/landmarks";

/** What a point stands on ("Left knee"), or null for a plain one placed by hand. */
export default function pointName(measurement, index) {
  if (measurement.name) return promptsOf(measurement)[index].label;
  const { landmark } = measurement.points[index];
  return landmark ? displayNameOf(landmark) : null;
}

import { viewOf } from "../measure/named/orientation";
import { analyzePosture } from "../measure/named/proposals";
import { VIEWS } from "../measure/named/views";
import { repeatMeasurements } from "./followUp";

const unusable = (view, warning) => ({ view, usable: false, measurements: [], warnings: [warning] });

/**
 * What to keep for a photo that was taken for `photo.view`: the `view` that it shows, its `measurements` and
 * `warnings`. `earlier` is what `earlierViews` gives.
 */
export default function analyzeView(landmarks, photo, earlier) {
  const asked = photo.view;
  if (landmarks.length === 0) return unusable(asked, "No pose found. Retake the photo, or place points by hand.");

  const seen = viewOf(landmarks, photo);
  if (VIEWS[seen].plane !== VIEWS[asked].plane) {
    const warning = `This seems to be taken ${VIEWS[seen].phrase}. Retake it, or measure it under Adjust.`;
    return { ...unusable(asked, warning), wrongPlane: true };
  }

  // People often turn the other way, which would reverse every sign. The model is sure of which way a profile
  // points, but can take a back for a front.
  const view = VIEWS[asked].plane === "sagittal" ? seen : asked;
  const analysis = analyzePosture(landmarks, photo, { view });
  const before = earlier[view]?.measurements ?? [];
  const repeated = repeatMeasurements(before, analysis.landmarks, photo);
  const measurements = before.some(({ name }) => name) ? repeated : [...analysis.measurements, ...repeated];
  const doubt =
    seen !== view && `This may be taken ${VIEWS[seen].phrase}. If so, correct the view under Adjust, Analyze.`;
  return { view, usable: true, measurements, warnings: [doubt, ...analysis.warnings].filter(Boolean) };
}

import { VIEWS } from "../measure/named/views";

/** Each is a quarter turn to the person's left from the one before. */
export const VISIT_VIEWS = Object.keys(VIEWS);

export const INSTRUCTIONS = {
  front: "Face the camera, arms relaxed",
  right: "Right shoulder toward the camera",
  back: "Back to the camera",
  left: "Left shoulder toward the camera",
};

export const photosOf = (visit, view) => visit.photos.filter((photo) => photo.view === view);

/** "taken", "skipped" or "open". */
export function progressOf(visit, view) {
  if (photosOf(visit, view).length > 0) return "taken";
  return visit.skipped.includes(view) ? "skipped" : "open";
}

export const openViews = (visit) => VISIT_VIEWS.filter((view) => progressOf(visit, view) === "open");

/** The fewest quarter turns from one view to another. */
export function quarterTurns(from, to) {
  const apart = Math.abs(VISIT_VIEWS.indexOf(to) - VISIT_VIEWS.indexOf(from));
  return Math.min(apart, VISIT_VIEWS.length - apart);
}

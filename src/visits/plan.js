import { least } from "d3-array";
import { isSameDay } from "date-fns/isSameDay";
import { VIEWS } from "../measure/named/views";

/** Each is a quarter turn to the person's left from the one before. */
export const VISIT_VIEWS = Object.keys(VIEWS);

export const INSTRUCTIONS = {
  front: "Face the camera, arms relaxed",
  right: "Right shoulder toward the camera",
  back: "Back to the camera",
  left: "Left shoulder toward the camera",
};

// A visit may run past midnight.
const SITTING_MS = 2 * 3600 * 1000;

export const isOnDayOf = ({ startedAt }, time) =>
  isSameDay(startedAt, time) || Math.abs(new Date(time) - new Date(startedAt)) < SITTING_MS;

/** Whether all that is known of a visit's date is when its photos were imported. */
export const isUndated = ({ photos }) => photos.length > 0 && photos.every(({ undated }) => undated);

/** A visit has no id until its first photo, so that backing out of the camera leaves nothing behind. */
export const newVisit = (personId = null) => ({ personId, photos: [], skipped: [] });

export const photoOf = (visit, view) => visit.photos.find((photo) => photo.view === view);

/** "taken", "skipped" or "open". */
export function progressOf(visit, view) {
  if (photoOf(visit, view)) return "taken";
  return visit.skipped.includes(view) ? "skipped" : "open";
}

export const openViews = (visit) => VISIT_VIEWS.filter((view) => progressOf(visit, view) === "open");

const leftTurns = (from, to) => (VISIT_VIEWS.indexOf(to) - VISIT_VIEWS.indexOf(from) + 4) % 4;

/** The fewest quarter turns from one view to another. */
export const quarterTurns = (from, to) => Math.min(leftTurns(from, to), leftTurns(to, from));

/** The open view that someone who shows `facing` reaches soonest, by choice to their left. Null if none is open. */
export const nextView = (visit, facing) =>
  least(openViews(visit), (view) => (facing ? 4 * quarterTurns(facing, view) + leftTurns(facing, view) : 0)) ?? null;

import { format } from "date-fns/format";
import { isEqual } from "date-fns/isEqual";
import { set } from "date-fns/set";

// The month is a word, so that no reader takes it for the day.
export const formatDate = (date) => format(date, "d MMM yyyy");

/** How a day is stored whose time is not known: at noon, which stays that day in most time zones. */
export const dayOnly = (date) => set(date, { hours: 12, minutes: 0, seconds: 0, milliseconds: 0 });

/** Null for a `dayOnly`. */
export const formatTime = (date) => (isEqual(date, dayOnly(date)) ? null : format(date, "HH:mm"));
export const formatDateTime = (date) => [formatDate(date), formatTime(date)].filter(Boolean).join(", ");

const NO_DATE = "No date";

/** When a photo, video or snapshot was taken. An undated one never passes off its import as that day. */
export const formatTaken = ({ capturedAt, undated }) => (undated ? NO_DATE : formatDate(capturedAt));
export const formatTakenAt = ({ capturedAt, undated }) => (undated ? NO_DATE : formatDateTime(capturedAt));

/** The same as a Date for a file's name, or null. */
export const takenOn = ({ capturedAt, undated }) => (undated ? null : new Date(capturedAt));

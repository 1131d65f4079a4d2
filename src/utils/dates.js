import { format } from "date-fns/format";

// The month is a word, so that no reader takes it for the day.
export const formatDate = (date) => format(date, "d MMM yyyy");
export const formatDateTime = (date) => format(date, "d MMM yyyy, HH:mm");

const NO_DATE = "No date";

/** When a photo, video or snapshot was taken. An undated one never passes off its import as that day. */
export const formatTaken = ({ capturedAt, undated }) => (undated ? NO_DATE : formatDate(capturedAt));
export const formatTakenAt = ({ capturedAt, undated }) => (undated ? NO_DATE : formatDateTime(capturedAt));

/** The same as a Date for a file's name, or null. */
export const takenOn = ({ capturedAt, undated }) => (undated ? null : new Date(capturedAt));

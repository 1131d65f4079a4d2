import { format } from "date-fns/format";

// The month is a word, so that no reader takes it for the day.
export const formatDate = (date) => format(date, "d MMM yyyy");
export const formatDateTime = (date) => format(date, "d MMM yyyy, HH:mm");

import { VIEWS } from "../measure/named/views";
import { shiftText } from "../measure/shifts";
import { formatTaken, formatTime } from "../utils/dates";
import { statedViewOf } from "./bodyPlace";

// The words of a comparison's table, for the screen and the exported image. A cell is `{ text, note }`.

const ABSENT = { text: "–" };
const SLOT_NOTES = { left: "left photo", right: "right photo" };

export const viewTitleOf = (item) => VIEWS[statedViewOf(item)]?.title;

/** The cells over the three columns. "Left" and "Right" alone would read as sides of the body. */
export function headingsOf(items) {
  const isOneDay = formatTaken(items.left.photo) === formatTaken(items.right.photo);
  const headings = Object.entries(SLOT_NOTES).map(([side, slotNote]) => {
    const { photo } = items[side];
    const time = isOneDay && !photo.undated && formatTime(photo.capturedAt);
    return { text: formatTaken(photo), note: [viewTitleOf(items[side]), time].filter(Boolean).join(" · ") || slotNote };
  });
  return [...headings, { text: "Difference", note: "2nd − 1st" }];
}

/** The three cells of a row from `differencesOf`. An angle's direction and shift are said once. */
export function cellsOf({ left, right, difference, hasTruer }) {
  const noteOf = ({ direction, label, shift, sense }) =>
    hasTruer || direction === label
      ? null
      : shift
        ? `${direction} ${shiftText(shift, sense === "unclear")}`
        : direction;
  const valueCell = (reading) => (reading ? { text: reading.valueText, note: noteOf(reading) } : ABSENT);
  return [valueCell(left), valueCell(right), difference ? { text: difference } : ABSENT];
}

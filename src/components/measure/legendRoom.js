import { space, TARGET } from "../../theme";
import { clamp } from "../../utils/clamp";

// Half a row shows that the list scrolls.
const OPEN_ROWS = 3.5;
// Proposals open the list where this many rows' height is left for the list and the photo.
const ROOMY_ROWS = 11;
const RAIL = TARGET + space.s + space.xs;

/**
 * Shares out a stage between the legend and the photo, as { open, listHeight, insets }. It never depends on what the
 * legend lists, so the photo holds still from one tap to the next.
 */
export default function legendRoom({ size, cover, aspect, row, short, proposing, toggled }) {
  const room = size.height - cover;
  const spare = room - size.width * aspect - 2 * space.xs;
  const fitsFreely = spare >= 2 * row;
  const open = toggled ?? (fitsFreely || (proposing && room >= ROOMY_ROWS * row));
  const listHeight = Math.min(
    OPEN_ROWS * row,
    fitsFreely && !proposing && !toggled ? Math.max(2 * row, spare - TARGET) : room / 2,
  );

  const top = (open ? listHeight : row) + (short ? 2 : 1) * space.xs;
  // Where height is left over, the photo also keeps clear of the panel's tab.
  const bottom = cover + space.xs + clamp(spare - top, 0, TARGET);
  const right = short ? RAIL : 0;
  // Balances the rail as far as that costs the photo nothing.
  const left = clamp(size.width - right - (size.height - top - bottom) / aspect, 0, right);
  return { open, listHeight, insets: { top, right, bottom, left } };
}

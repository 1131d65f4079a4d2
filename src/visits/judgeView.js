import { VIEWS } from "../measure/named/views";

const oppositeOf = (view) => VIEWS[view]?.opposite;
const isSide = (view) => VIEWS[view].plane === "sagittal";

/** The view that one of a visit's `{ photo, measurements }` appears to show, or null if nothing says. */
function lookOf({ photo: { view, analysis }, measurements }) {
  if (analysis?.viewConfirmed) return view;
  return analysis?.seen ?? (measurements.some((measurement) => measurement.view === view) ? view : null);
}

const showedOtherSide = ({ photo: { analysis } }) =>
  Boolean(analysis?.seen) && isSide(analysis.seen) && analysis.seen === oppositeOf(analysis.asked);

/**
 * The `view` in which a photo belongs that fills `filed` and was `seen` as another or the same, and any `doubt` about
 * it. `others` are the visit's other `{ photo, measurements }`.
 *
 * The model is sure which way a profile points, but can take a back for a front. So a front or back moves only on two
 * signs: the photo half a turn away looks like the opposite, or the side that came next is the one that follows a back.
 */
export default function judgeView(filed, seen, others) {
  const doubting = (code, shown = seen) => ({ view: filed, doubt: { code, seen: shown } });
  if (isSide(seen) !== isSide(filed)) return doubting("otherView");

  const across = others.find(({ photo }) => photo.view === oppositeOf(filed));
  const acrossLook = across ? lookOf(across) : null;
  const seenTwice = acrossLook === seen;
  if (isSide(seen)) return seen !== filed && seenTwice ? doubting("otherView") : { view: seen };

  // Sides out of order mean that the person turned the other way, or began the other way round.
  const outOfOrder = others.some(showedOtherSide);
  if (seen === filed) return seenTwice && outOfOrder ? doubting("unsureView", oppositeOf(seen)) : { view: filed };
  const isSettled = acrossLook === filed || (seen === "back" && outOfOrder && !seenTwice);
  return isSettled ? { view: seen } : doubting("unsureView");
}

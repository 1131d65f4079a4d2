import { nearestWithin } from "../../overlay/hit";
import { toOutput } from "../../overlay/steps";

const SPACING = 15;

/**
 * The landmarks that can be told apart with the photo at this size, given best first. So a tap on a crowded spot gets
 * the main joint or the near limb, and zooming in brings out the rest.
 */
export default function shownLandmarks(offered, box) {
  const shown = [];
  for (const landmark of offered) {
    if (!nearestWithin(shown, box, toOutput(landmark, box), SPACING)) shown.push(landmark);
  }
  return shown;
}

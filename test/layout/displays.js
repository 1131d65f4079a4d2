import { Dimensions } from "react-native";

const insets = (top, bottom) => ({ top, right: 0, bottom, left: 0 });

export const SMALL_PHONE = { width: 320, height: 568, scale: 2, insets: insets(24, 0), keyboard: 254 };
export const PHONE = { width: 390, height: 844, scale: 3, insets: insets(47, 34), keyboard: 336 };
export const TABLET = { width: 820, height: 1180, scale: 2, insets: insets(24, 20), keyboard: 337 };
export const TURNED_TABLET = { ...TABLET, width: 1180, height: 820, keyboard: 422 };

const show = ({ width, height, scale, fontScale = 1 }) =>
  Dimensions.set({ window: { width, height, scale, fontScale } });

/** Tests every stop on each of the named `displays`. Gives the names of the components that were shown, as a Set. */
export function tourOn(displays) {
  const seen = new Set();
  // The theme reads the window's size as it is imported.
  show(Object.values(displays)[0]);
  const tour = require("./tour").default;
  describe.each(Object.entries(displays))("%s", (_, display) => {
    beforeAll(() => show(display));
    tour(display, seen);
  });
  return seen;
}

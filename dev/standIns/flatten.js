import { captureRef } from "react-native-view-shot";
import { CAPTURE_OPTIONS } from "../../src/device/flatten";
import { lendFonts } from "./fonts";

/** The phone's library and options, with a data URI in place of a file. */
export const flatten = {
  async capture(view) {
    await lendFonts(view);
    return captureRef(view, { ...CAPTURE_OPTIONS, result: "data-uri" });
  },
  release() {},
};

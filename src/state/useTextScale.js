import { createContext, useContext } from "react";
import { MAX_TEXT_SCALE } from "../theme";

export const FontScaleContext = createContext(1);

/** How much the system's text size enlarges words. Text and the layouts around it both follow this one number. */
export default function useTextScale(most = MAX_TEXT_SCALE) {
  return Math.max(1, Math.min(useContext(FontScaleContext), most));
}

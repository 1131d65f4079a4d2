import { createContext, useContext } from "react";
import { textScales } from "../theme";
import { clamp } from "../utils/clamp";

export const FontScaleContext = createContext(1);

/** How much the system's text size enlarges words. Text and the layouts around it both follow this one number. */
export default function useTextScale(most = textScales.reading) {
  return clamp(useContext(FontScaleContext), 1, most);
}

/** Whether words are so large that decoration must give them its room. */
export const useHugeText = () => useTextScale() > textScales.table;

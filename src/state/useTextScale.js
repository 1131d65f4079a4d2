import { createContext, useContext } from "react";
import { textScales } from "../theme";
import { clamp } from "../utils/clamp";

export const FontScaleContext = createContext(1);
/** How many times as wide as on the smallest phone the words' place is. Their limits rise by as much. */
export const TextRoomContext = createContext(1);

/** How much the system's text size enlarges words. Text and the layouts around it both follow this one number. */
export default function useTextScale(most = textScales.reading) {
  const room = useContext(TextRoomContext);
  // Words that may not grow at all lie in a shape of fixed size.
  return clamp(useContext(FontScaleContext), 1, most > 1 ? Math.min(most * room, textScales.reading) : 1);
}

/** Whether words are so large that decoration must give them its room. */
export const useHugeText = () => useTextScale() > textScales.table;

import { createContext, useContext } from "react";

export const StageContext = createContext(null);

/**
 * For the children of a PhotoStage. `box` (where the photo is) and `drag` (the point being moved) are shared values
 * that change every frame; `settled` is the box as of the last gesture, and `frame` the part of the stage left clear.
 */
export const useStage = () => useContext(StageContext);

import { createContext, useContext } from "react";
import { scaled } from "../../theme";

/** Lines and labels grow on tablets like everything else. */
export const STAGE_SCALE = scaled(100) / 100;

export const StageContext = createContext(null);

/**
 * For the children of a PhotoStage. `box` (where the photo is) and `drag` (the point being moved) are shared values
 * that change every frame; `settled` is the box as of the last gesture, and `frame` the part of the stage left clear.
 */
export const useStage = () => useContext(StageContext);

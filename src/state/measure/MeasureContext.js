import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const MeasureContext = createContext(null);

export const useMeasureStore = () => useContext(MeasureContext);
export const useMeasure = (selector) => useStore(useMeasureStore(), selector);
export const useMeasureActions = () => useMeasureStore().getState().actions;

import { usePreventRemove, useNavigation } from "@react-navigation/native";
import { createContext, startTransition, useContext, useEffect, useMemo, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { annotationsOf } from "../../overlay/annotations";
import { handlesOf } from "../../overlay/steps";
import { useApp } from "../AppContext";
import useAndroidBack from "../useAndroidBack";
import useStickerFinder from "../useStickerFinder";
import createMeasureStore from "./createMeasureStore";
import { withPoint } from "./draft";
import { hasUnsaved } from "./selectors";

export const MeasureContext = createContext(null);

export const useMeasureStore = () => useContext(MeasureContext);
export const useMeasure = (selector) => useStore(useMeasureStore(), selector);
export const useMeasureActions = () => useMeasureStore().getState().actions;

export const now = () => performance.now();

/**
 * The store of a photo for as long as it is open. It follows the `stored` photo and measurements, and Back, on screen
 * or on Android, asks before it loses any work.
 */
export function useOpenPhoto(stored, opening) {
  const app = useApp();
  const navigation = useNavigation();
  const findSticker = useStickerFinder(stored.photo.uri);
  const [store] = useState(() => createMeasureStore({ ...app, findSticker, now }, { ...stored, ...opening }));
  const { open, receive, cancel, mayLeave } = store.getState().actions;
  useEffect(() => open(), [open]);
  useEffect(() => void receive(stored), [receive, stored]);

  // Whoever was sent here to place points has no more to do once those are saved.
  const isAnswered = useStore(store, ({ answered }) => answered);
  useEffect(() => {
    if (isAnswered && navigation.isFocused()) navigation.goBack();
  }, [isAnswered, navigation]);

  useAndroidBack(
    useStore(store, ({ mode }) => ["review", "person", "level", "scale"].includes(mode.type)) ? cancel : null,
  );
  usePreventRemove(useStore(store, hasUnsaved), async ({ data }) => {
    // Back may have been pressed twice during a save.
    if ((await mayLeave()) && navigation.isFocused()) navigation.dispatch(data.action);
  });
  return store;
}

/** The photo's measurements, numbered and coloured. They do not change during a drag. */
export function useAnnotations() {
  const measurements = useMeasure(useShallow(({ draft }) => draft.measurements));
  const selectedId = useMeasure(({ draft }) => draft.selectedId);
  return useMemo(() => annotationsOf(measurements, selectedId), [measurements, selectedId]);
}

/**
 * The measurement as it is in mid-drag, or null. It arrives as a transition, which a store hook cannot, so that React
 * draws the new figures between frames and never holds one up. Figures that come `lateMs` after do not share a frame.
 */
export function useDragged(measurement, lateMs = 0) {
  const { dragged } = useMeasureStore().getState();
  const [latest, setLatest] = useState(null);
  useEffect(() => {
    let timer;
    const stop = dragged.subscribe((held, before) => {
      const { index, handle } = held ?? before;
      if (handlesOf(measurement)[index]?.handle !== handle) return;
      clearTimeout(timer);
      if (held) timer = setTimeout(() => startTransition(() => setLatest({ measurement, ...held })), lateMs);
      else setLatest(null);
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [dragged, measurement, lateMs]);
  return latest?.measurement === measurement ? withPoint(measurement, latest.index, latest.point) : null;
}

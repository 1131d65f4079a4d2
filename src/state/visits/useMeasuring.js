import { useEffect } from "react";
import { useStore } from "zustand";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";

/** Has a visit's unmeasured photos measured, and gives a function that tells whether a photo is still in hand. */
export default function useMeasuring(visit) {
  const { analysis } = useApp().stores;
  const dialogs = useDialogs();
  const pending = useStore(analysis, (state) => state.pending);

  useEffect(() => {
    dialogs.run({ failure: "Could not measure the photos" }, () => analysis.getState().catchUp(visit));
  }, [analysis, dialogs, visit]);

  return (photo) => Boolean(pending[photo?.id]);
}

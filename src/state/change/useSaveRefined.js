import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useStore } from "zustand";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import { toSave, touchedCount } from "./createRefineStore";

const HALFWAY = "Points count only once all of them are placed on both photos of a view.";

/** Gives the function that saves Refine's finished work and leaves. Neither it nor Back loses a point unasked. */
export default function useSaveRefined(store) {
  const { device, storage } = useApp();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const saved = useRef(false);

  const leavesSome = () => toSave(store.getState()).length < touchedCount(store.getState());

  async function save() {
    const write = () => storage.measurements.save(toSave(store.getState()));
    saved.current = Boolean(await dialogs.run({ busy: "Saving", failure: "Could not save the points" }, write));
    if (saved.current) device.haptics.success();
    return saved.current;
  }

  usePreventRemove(useStore(store, touchedCount) > 0, async ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    const saving = { label: leavesSome() ? "Save the finished view" : "Save and leave", value: "save" };
    const answer = await dialogs.ask({
      icon: "help-circle",
      title: leavesSome() ? "Leave before finishing?" : "Leave without saving?",
      message: leavesSome() ? HALFWAY : "The points that you placed have not been saved.",
      buttons: [
        ...(toSave(store.getState()).length > 0 ? [saving] : []),
        { label: "Discard", tone: "danger", value: "discard" },
        { label: "Keep refining", tone: "neutral" },
      ],
    });
    if (answer === "discard" || (answer === "save" && (await save()))) navigation.dispatch(data.action);
  });

  return async () => {
    if (leavesSome() || (await save())) navigation.goBack();
  };
}

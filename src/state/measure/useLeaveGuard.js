import { useNavigation, usePreventRemove } from "@react-navigation/native";
import useDialogs from "../useDialogs";
import { useMeasure, useMeasureStore } from "./MeasureContext";
import { savable, unsaved } from "./selectors";

/** Asks before Back, on screen or on Android, loses points. */
export default function useLeaveGuard(save) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const store = useMeasureStore();
  const hasUnsaved = useMeasure((state) => unsaved(state).length > 0);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    const canSaveAll = savable(store.getState()).length === unsaved(store.getState()).length;
    const answer = await dialogs.ask({
      icon: "help-circle",
      title: "Leave without saving?",
      message: "The points that you placed or moved have not been saved.",
      buttons: [
        canSaveAll && { label: "Save and leave", value: "save" },
        { label: "Discard", tone: "danger", value: "discard" },
        { label: "Keep editing", tone: "neutral" },
      ].filter(Boolean),
    });
    if (answer === "discard" || (answer === "save" && (await save()))) navigation.dispatch(data.action);
  });
}

import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { agreedView } from "../../measure/named/catalog";
import { titleOf } from "../../measure/readings";
import counted from "../../utils/counted";
import { useApp } from "../AppContext";
import useSaveImage from "../images/useSaveImage";
import useDialogs from "../useDialogs";
import { useMeasureStore } from "./MeasureContext";
import { NOTICES } from "./notices";
import { isSaved, savable, selected } from "./selectors";

/** Writes the work in progress to storage. A failure is shown and leaves every point where it is. */
export default function useSaving(detection) {
  const { device, storage, stores } = useApp();
  const dialogs = useDialogs();
  const store = useMeasureStore();
  const saveImageOf = useSaveImage();
  const [busy, setBusy] = useState(false);
  const { actions } = store.getState();

  function explainPrecisionOnce() {
    const { precisionExplained, update } = stores.settings.getState();
    if (precisionExplained || store.getState().promptedId) return;
    store.setState({ notice: NOTICES.precision });
    update({ precisionExplained: true });
  }

  /** A visit files a photo under its view, so that follows a correction. */
  async function refile() {
    const { photo, saved } = store.getState();
    const view = agreedView(Object.values(saved));
    if (photo.view && view && view !== photo.view) await storage.media.update(photo.id, { view });
  }

  /** Saves every finished measurement, and says whether that worked. */
  async function save() {
    setBusy(true);
    const worked = await dialogs.run({ failure: "Could not save the measurement" }, async () => {
      // The refined points are the steady ones, and are moments away.
      await detection.settled();
      const sent = savable(store.getState());
      if (sent.length === 0) return false;
      actions.markSaved(sent, await storage.measurements.save(sent));
      await refile();
      device.haptics.success();
      AccessibilityInfo.announceForAccessibility(`${counted(sent.length, "measurement")} saved`);
      explainPrecisionOnce();
      return true;
    });
    setBusy(false);
    return Boolean(worked);
  }

  /** An image links to its measurement, so that is saved first. */
  async function saveImage() {
    const measurement = selected(store.getState());
    if (!isSaved(store.getState(), measurement) && !(await save())) return;
    const { photo, saved } = store.getState();
    if (saved[measurement.id]) await saveImageOf(photo, saved[measurement.id]);
  }

  async function remove() {
    const measurement = selected(store.getState());
    if (!store.getState().saved[measurement.id]) return actions.remove(measurement);
    const confirmed = await dialogs.confirm({
      title: "Delete measurement?",
      message: `“${titleOf(measurement)}” will be removed from this photo. Saved images of it stay.`,
      confirmLabel: "Delete",
      danger: true,
    });
    if (!confirmed) return undefined;
    return dialogs.run({ failure: "Could not delete the measurement" }, async () => {
      await storage.measurements.remove(measurement.id);
      actions.remove(measurement);
    });
  }

  return { save, saveImage, remove, busy };
}

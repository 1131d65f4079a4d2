import { useState } from "react";
import loadBackup from "../../backup/load";
import { valuesOf } from "../../model/fields";
import { SETTINGS } from "../../model/settings";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useLongTask from "./useLongTask";

/** `restore` picks a backup. `offer` is then what it holds, until `offer.answer(yes)` is called. */
export default function useRestore() {
  const app = useApp();
  const { device, storage, stores } = app;
  const dialogs = useDialogs();
  const longTask = useLongTask();
  const [offer, setOffer] = useState(null);

  const step = (busy, task) => dialogs.run({ busy, failure: "Nothing was restored", cancellable: true }, task);

  async function askPassword(openWith) {
    const message = "Enter the password that was set when it was made.";
    const answer = await dialogs.password({ title: "This backup is protected", message, openWith });
    if (answer?.error) throw answer.error;
    return answer?.opened;
  }

  async function restoreFrom(uri) {
    const backup = await step("Reading the backup", (progress) =>
      loadBackup().openBackup(app, uri, { ...progress, askPassword }),
    );
    if (!backup) return;
    const wanted = await new Promise((answer) => setOffer({ ...backup, answer }));
    setOffer(null);
    // A part that brings nothing is still ticked off.
    if (!backup.hasEffect) return step("Reading the backup", backup.restore);
    if (!wanted) return;
    await step("Restoring", async (progress) => {
      await backup.restore(progress);
      stores.settings.setState(valuesOf(SETTINGS, await storage.settings.all()));
      device.haptics.success();
      const { part, parts } = backup.contents;
      dialogs.toast(backup.partsLeft.length > 0 ? `Part ${part} of ${parts} restored` : "Backup restored");
    });
  }

  const restore = longTask(async () => {
    const picked = await step(null, device.documents.pickFile);
    const copy = (progress) => loadBackup().copyPicked(device, picked, progress);
    const uri = picked && (await step("Copying the backup", copy));
    if (!uri) return;
    await restoreFrom(uri);
    // The copy would otherwise stay behind with every photo in it.
    await device.files.remove(uri).catch(() => {});
  });

  return { offer, restore };
}

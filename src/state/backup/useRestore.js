import { useState } from "react";
import loadBackup from "../../backup/load";
import { explainIfFull } from "../../storage/space";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useLongTask from "./useLongTask";

const FAILURE = "Nothing was restored";

/** `restore` picks a backup. `offer` is then what it holds, until `offer.answer(yes)` is called. */
export default function useRestore() {
  const app = useApp();
  const { device, storage, stores } = app;
  const dialogs = useDialogs();
  const longTask = useLongTask();
  const [offer, setOffer] = useState(null);

  const pickFile = () => device.picker.pickFile().catch((error) => Promise.reject(explainIfFull(error)));

  async function restoreFrom(uri) {
    const open = () => loadBackup().openBackup(app, uri);
    const backup = await dialogs.run({ busy: "Reading the backup", failure: FAILURE }, open);
    if (!backup) return;
    const wanted = await new Promise((answer) => setOffer({ ...backup, answer }));
    setOffer(null);
    if (!wanted) return;
    await dialogs.run({ busy: "Restoring", failure: FAILURE, cancellable: true }, async (progress) => {
      await backup.restore(progress);
      stores.settings.setState(await storage.settings.all());
      device.haptics.success();
      dialogs.toast("Backup restored");
    });
  }

  const restore = longTask(async () => {
    const file = await dialogs.run({ failure: FAILURE }, pickFile);
    if (!file) return;
    await restoreFrom(file.uri);
    // The picker's copy would otherwise stay behind with every photo in it.
    await device.files.remove(file.uri).catch(() => {});
  });

  return { offer, restore };
}

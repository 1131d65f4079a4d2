import loadBackup from "../../backup/load";
import rebuildStorage from "../../storage/rebuildStorage";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useHandOver from "./useHandOver";
import useLongTask from "./useLongTask";

const REBUILD_QUESTION = {
  title: "Rebuild the Library?",
  message:
    "People, labels, dates and measurements are lost, unless you then restore a backup. Every photo and video is " +
    "kept, and measurement images become plain photos. Save your files first.",
  confirmLabel: "Rebuild",
  danger: true,
};

/** The ways on when the records could not be opened. */
export default function useRecovery(restart) {
  const { device, startupError } = useApp();
  const dialogs = useDialogs();
  const handOver = useHandOver();
  const longTask = useLongTask();

  const saveFiles = longTask(async () => {
    const failure = "Could not save the files";
    const plan = await dialogs.run({ busy: "Finding your files", failure }, () => loadBackup().planRescue(device));
    if (plan) await handOver(plan, { noun: "the zip file", failure, success: "Files saved" });
  });

  const rebuild = longTask(async () => {
    if (!(await dialogs.confirm(REBUILD_QUESTION))) return;
    await dialogs.run({ busy: "Rebuilding", failure: "Could not rebuild" }, async (progress) => {
      await rebuildStorage(device, progress);
      restart();
    });
  });

  // A newer database is intact, and any other failure may pass, so neither is ever replaced.
  const canRebuild = ["databaseMissing", "databaseDamaged"].includes(startupError.code);
  return { error: startupError, saveFiles, rebuild: canRebuild ? rebuild : null };
}

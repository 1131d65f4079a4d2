import { useMemo } from "react";
import { outdatedPhotos } from "../../change/detectAgain";
import { PIPELINE } from "../../pose/detect";
import counted from "../../utils/counted";
import { useApp } from "../AppContext";
import useLongTask from "../backup/useLongTask";
import useDialogs from "../useDialogs";
import useStored from "../useStored";
import analyzeAgain, { withFiles } from "./analyzeAgain";

/** The `count` of photos in a `historyOf` that an older method measured, and the way to `start` on them. */
export default function useAnalyzeAgain(history) {
  const { device, storage } = useApp();
  const dialogs = useDialogs();
  const longTask = useLongTask();
  const older = useMemo(() => outdatedPhotos(history, PIPELINE), [history]);
  const ids = older.flatMap(({ measurements }) => measurements.map(({ id }) => id));
  const { data: outdated = [] } = useStored((stored) => withFiles(stored, older), ids, { keepPrevious: true });

  const start = longTask(async () => {
    const words = { busy: "Analyzing again", failure: "Could not analyze the photos again", cancellable: true };
    const causes = await dialogs.run(words, (task) => analyzeAgain({ pose: device.pose, storage }, outdated, task));
    if (!causes) return;
    if (causes.length === 0) {
      device.haptics.success();
      dialogs.toast(`${counted(outdated.length, "photo")} analyzed again`);
      return;
    }
    dialogs.alert({
      title: `${counted(causes.length, "photo")} could not be brought up to date`,
      message: [...new Set(causes), "Those values stay as they were, apart from the others."].join(" "),
    });
  });

  return { count: outdated.length, start };
}

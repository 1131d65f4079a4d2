import { useState } from "react";
import loadBackup from "../../backup/load";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import { useQuickThenWhole } from "../useStored";
import useHandOver from "./useHandOver";
import useLongTask from "./useLongTask";

const FAILURE = "Could not back up";

async function readStatus(storage, personId, options) {
  const status = await storage.backups.status(options);
  // Everyone's backup is about as large as the storage used, which is known without weighing each record.
  return { ...status, sizes: personId ? await storage.outgoing.sizes(personId) : status };
}

/** What to back up (`person` is null for everyone), and the action that does it. */
export default function useBackup() {
  const app = useApp();
  const dialogs = useDialogs();
  const handOver = useHandOver();
  const longTask = useLongTask();
  const [person, setPerson] = useState(null);
  const [videos, setVideos] = useState(true);
  const personId = person?.id;
  const { data: status, error } = useQuickThenWhole(
    (storage, quick) => readStatus(storage, personId, { quick }),
    [personId],
  );

  const backUp = longTask(async () => {
    const plan = await dialogs.run(
      { busy: "Checking your records", failure: FAILURE, cancellable: true },
      ({ signal }) => loadBackup().planBackup(app, { personId, videos, signal }),
    );
    const onSaved = () => dialogs.run({ failure: "Could not note the backup’s date" }, plan.noteMade);
    if (plan) await handOver(plan, { noun: "the backup", failure: FAILURE, success: "Backup made", onSaved });
  });

  return { status, error, person, setPerson, videos, setVideos, backUp };
}

import { useState } from "react";
import loadBackup from "../../backup/load";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";
import useStored from "../useStored";
import useHandOver from "./useHandOver";
import useLongTask from "./useLongTask";

const FAILURE = "Could not back up";

/** What to back up (`person` is null for everyone), and the action that does it. */
export default function useBackup() {
  const app = useApp();
  const dialogs = useDialogs();
  const handOver = useHandOver();
  const longTask = useLongTask();
  const [person, setPerson] = useState(null);
  const [videos, setVideos] = useState(true);
  const personId = person?.id;
  const { data: status, error } = useStored(
    async (storage) => ({ ...(await storage.backups.status()), sizes: await storage.outgoing.sizes(personId) }),
    [personId],
    {
      keepPrevious: true,
    },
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

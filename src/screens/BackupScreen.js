import BackupChoices from "../components/backup/BackupChoices";
import BackupStatus from "../components/backup/BackupStatus";
import RestoreCard from "../components/backup/RestoreCard";
import Button from "../components/ui/Button";
import Hint from "../components/ui/Hint";
import Page from "../components/ui/Page";
import useBackup from "../state/backup/useBackup";
import { messageFor } from "../utils/errors";

export default function BackupScreen() {
  const { status, error, backUp, ...choices } = useBackup();

  return (
    <Page
      title="Backup and restore"
      footer={<Button label="Back up" icon="archive-outline" disabled={!status?.hasRecords} onPress={backUp} />}
    >
      {error && <Hint tone="caution">{messageFor(error)}</Hint>}
      {status && <BackupStatus {...status} />}
      {status?.hasRecords && <BackupChoices sizes={status.sizes} {...choices} />}
      <RestoreCard unfinished={status?.unfinished} />
    </Page>
  );
}

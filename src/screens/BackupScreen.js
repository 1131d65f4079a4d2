import BackupChoices from "../components/backup/BackupChoices";
import BackupStatus from "../components/backup/BackupStatus";
import RestoreModal from "../components/backup/RestoreModal";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import Hint from "../components/ui/Hint";
import Page from "../components/ui/Page";
import Row from "../components/ui/Row";
import useBackup from "../state/backup/useBackup";
import useRestore from "../state/backup/useRestore";
import { colors } from "../theme";
import { messageFor } from "../utils/errors";

export default function BackupScreen() {
  const { status, error, backUp, ...choices } = useBackup();
  const { offer, restore } = useRestore();

  return (
    <Page
      title="Backup and restore"
      footer={<Button label="Back up" icon="share-outline" disabled={!status?.hasRecords} onPress={backUp} />}
    >
      {error && <Hint tone="caution">{messageFor(error)}</Hint>}
      {status && <BackupStatus {...status} />}
      {status?.hasRecords && <BackupChoices sizes={status.chosen} {...choices} />}
      <Card rows title="Restore" footer="You see what a backup holds first. Your own records and newer edits are kept.">
        <Row icon="download-outline" color={colors.success} title="Restore from a backup" onPress={restore} />
      </Card>
      {offer && <RestoreModal {...offer} />}
    </Page>
  );
}

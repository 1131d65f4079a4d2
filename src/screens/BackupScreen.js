import { useState } from "react";
import RestoreCard from "../components/backup/RestoreCard";
import PersonPickerModal from "../components/people/PersonPickerModal";
import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import Hint from "../components/ui/Hint";
import Page from "../components/ui/Page";
import Row from "../components/ui/Row";
import SwitchRow from "../components/ui/SwitchRow";
import useBackup from "../state/backup/useBackup";
import { colors } from "../theme";
import { formatDateTime } from "../utils/dates";
import { messageFor } from "../utils/errors";
import formatBytes from "../utils/formatBytes";

const SINCE = new Map([
  [true, "up to date"],
  [false, "later changes are not in it"],
]);

const dated = (at, ...facts) => [formatDateTime(at), ...facts].filter(Boolean).join(" · ");

function BackupStatus({ bytes, full, partial }) {
  const isCurrent = full?.isCurrent;
  return (
    <Card rows footer="Your records are only on this device. They are not in its cloud backup.">
      <Row icon="server-outline" color={colors.muted} title="Storage used" subtitle={formatBytes(bytes)} />
      <Row
        icon={isCurrent ? "checkmark-circle" : "time-outline"}
        color={isCurrent ? colors.success : colors.muted}
        title="Last full backup"
        subtitle={full ? dated(full.at, SINCE.get(isCurrent)) : "None on record"}
      />
      {partial && (
        <Row
          icon="contrast"
          color={colors.muted}
          title="Last partial backup"
          subtitle={dated(partial.at, !partial.everyone && "one person", !partial.videos && "without videos")}
        />
      )}
    </Card>
  );
}

function BackupChoices({ sizes: { bytes, videoBytes }, person, setPerson, videos, setVideos }) {
  const [choosing, setChoosing] = useState(false);

  function choose(chosen) {
    setChoosing(false);
    setPerson(chosen);
  }

  return (
    <>
      <Card rows title={`New backup · about ${formatBytes(videos ? bytes : bytes - videoBytes)}`}>
        <Row
          icon={person ? "person" : "people"}
          title="Whose records"
          subtitle={person?.name ?? "Everyone"}
          onPress={() => setChoosing(true)}
        />
        {videoBytes > 0 && (
          <SwitchRow
            icon="videocam"
            title="Include videos"
            subtitle={formatBytes(videoBytes)}
            value={videos}
            onChange={setVideos}
          />
        )}
      </Card>
      <PersonPickerModal
        visible={choosing}
        title="Whose records"
        noneLabel="Everyone"
        canCreate={false}
        selectedId={person?.id ?? null}
        onChoose={choose}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export default function BackupScreen() {
  const { status, error, backUp, ...choices } = useBackup();
  const footer = status?.hasRecords && <Button label="Back up" icon="archive-outline" onPress={backUp} />;

  return (
    <Page title="Backup and restore" footer={footer}>
      {error && <Hint tone="caution">{messageFor(error)}</Hint>}
      {status?.hasRecords && <BackupStatus {...status} />}
      {status?.hasRecords && <BackupChoices sizes={status.sizes} {...choices} />}
      <RestoreCard unfinished={status?.unfinished} />
      {status?.hasRecords === false && <Hint>Nothing to back up yet</Hint>}
    </Page>
  );
}

import { colors } from "../../theme";
import { formatDateTime } from "../../utils/dates";
import formatBytes from "../../utils/formatBytes";
import Card from "../ui/Card";
import Row from "../ui/Row";

const SINCE = new Map([
  [true, "up to date"],
  [false, "later changes are not in it"],
]);

const dated = (at, ...facts) => [formatDateTime(at), ...facts].filter(Boolean).join(" · ");

export default function BackupStatus({ bytes, hasRecords, full, partial }) {
  const isCurrent = full?.isCurrent;
  return (
    <Card rows footer="Your records are only on this device. They are not in its cloud backup.">
      <Row
        icon="server-outline"
        color={colors.muted}
        title="Storage used"
        subtitle={hasRecords ? formatBytes(bytes) : "Nothing to back up yet"}
      />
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

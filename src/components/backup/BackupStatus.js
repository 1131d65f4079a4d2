import { colors } from "../../theme";
import { formatDateTime } from "../../utils/dates";
import formatBytes from "../../utils/formatBytes";
import Card from "../ui/Card";
import Row from "../ui/Row";

const describe = ({ at, everyone, videos }) =>
  [formatDateTime(at), !everyone && "one person", !videos && "without videos"].filter(Boolean).join(" · ");

export default function BackupStatus({ bytes, hasRecords, last }) {
  return (
    <Card rows footer="Your records are only on this device. They are not in its cloud backup.">
      <Row
        icon="server-outline"
        color={colors.muted}
        title="Storage used"
        subtitle={hasRecords ? formatBytes(bytes) : "Nothing to back up yet"}
      />
      <Row
        icon={last ? "checkmark-circle" : "time-outline"}
        color={last ? colors.success : colors.muted}
        title="Last backup"
        subtitle={last ? describe(last) : "Never"}
      />
    </Card>
  );
}

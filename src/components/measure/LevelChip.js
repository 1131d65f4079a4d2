import { formatSigned } from "../../measure/format";
import { isLevelled } from "../../measure/level";
import { useMeasure } from "../../state/measure/MeasureContext";
import Chip from "../ui/Chip";

export default function LevelChip({ onPress }) {
  const photo = useMeasure((state) => state.photo);
  const disabled = useMeasure((state) => state.mode === "person");
  if (!isLevelled(photo))
    return <Chip label="Set level" icon="git-commit" tone="raised" disabled={disabled} onPress={onPress} />;
  return (
    <Chip
      label={`Level ${formatSigned(photo.levelDeg, 1)}`}
      icon="git-commit"
      tone="level"
      disabled={disabled}
      onPress={onPress}
    />
  );
}

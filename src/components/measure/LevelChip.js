import { formatSigned } from "../../measure/format";
import { isLevelled } from "../../measure/level";
import { useMeasure } from "../../state/measure/MeasureContext";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import Chip from "../ui/Chip";
import RailButton from "./RailButton";

/** The level correction in force, if any. */
export default function LevelChip({ inRail, onPress }) {
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const correction = isLevelled(photo) ? formatSigned(photo.levelDeg, decimals) : null;
  const control = { label: correction ? `Level ${correction}` : "Set level", icon: "git-commit", onPress };
  if (!inRail) return <Chip tone={correction ? "level" : "raised"} {...control} />;
  return (
    <RailButton
      text={correction ?? "Level"}
      {...(correction && { fill: colors.level, ink: colors.black })}
      {...control}
    />
  );
}

import { useMeasure } from "../../state/measure/MeasureContext";
import { selected } from "../../state/measure/selectors";
import { colors } from "../../theme";
import IconButton from "../ui/IconButton";

export default function DeleteButton(props) {
  const { name, points } = useMeasure(selected);
  const measuring = useMeasure((state) => state.mode === "measure");
  const disabled = !measuring || (points.length === 0 && !name);
  return (
    <IconButton label="Delete measurement" icon="trash-outline" color={colors.white} disabled={disabled} {...props} />
  );
}

import { StyleSheet } from "react-native";
import { spokenReadings } from "../../overlay/spoken";
import { useMeasure } from "../../state/measure/MeasureContext";
import { selected } from "../../state/measure/selectors";
import { isComplete } from "../../state/measure/sheet";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import Text from "../ui/Text";

/** Speaks the selected measurement's angles each time they settle. */
export default function Announcer() {
  const measurement = useMeasure(selected);
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const words = isComplete(measurement) ? spokenReadings(measurement, photo, decimals) : "";

  return (
    <Text testID="announcement" role="status" aria-live="polite" color={colors.white} style={styles.unseen}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});

import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { shownReadings, titleOf } from "../../measure/readings";
import { space } from "../../theme";
import { formatTakenAt } from "../../utils/dates";
import Text from "../ui/Text";

/** What a measurement image held when it was saved, and its note. */
export default function ImageDetails({ record: { snapshot, note }, decimals }) {
  const { height } = useWindowDimensions();
  const readings = shownReadings(snapshot, snapshot, decimals);
  return (
    <ScrollView
      role="group"
      aria-label="Details"
      tabIndex={0}
      nestedScrollEnabled
      style={{ maxHeight: height / 5 }}
      contentContainerStyle={styles.details}
    >
      <Text variant="caption">{`${titleOf(snapshot)} · ${formatTakenAt(snapshot)}`}</Text>
      {readings.map(({ label, text, plusMinusText }) => (
        <Text key={label} variant="caption" figures>
          {readings.length > 1 && `${label}: `}
          <Text testID="reading" variant="subtitle" figures>
            {text}
          </Text>
          {` ${plusMinusText}`}
        </Text>
      ))}
      {note ? <Text>{note}</Text> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: space.xs },
});

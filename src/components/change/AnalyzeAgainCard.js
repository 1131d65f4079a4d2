import { StyleSheet } from "react-native";
import useAnalyzeAgain from "../../state/change/useAnalyzeAgain";
import { space } from "../../theme";
import counted from "../../utils/counted";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Text from "../ui/Text";

/** Offers to bring the photos of a person's `historyOf` to one method. Draws nothing where they have one. */
export default function AnalyzeAgainCard({ history }) {
  const { count, start } = useAnalyzeAgain(history);
  if (count === 0) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" aria-level={2} variant="subtitle">
        {`${counted(count, "photo")} measured by an older method`}
      </Text>
      <Text variant="caption">
        Their values cannot be compared with newer ones, or scaled by a height. A new analysis moves them a little, and
        keeps every point that you placed by hand.
      </Text>
      <Button size="compact" tone="neutral" icon="refresh" label="Analyze again" onPress={start} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s },
});

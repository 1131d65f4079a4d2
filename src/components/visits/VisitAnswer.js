import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../../theme";
import { isUndated } from "../../visits/plan";
import Summary from "../change/Summary";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Text from "../ui/Text";

function whyNoAnswer(visit, pending) {
  if (pending) return ["Measuring the photos", "The values follow in a moment."];
  if (isUndated(visit)) return ["No date yet", "These photos count once the visit has a date."];
  return ["No values yet", "A photo counts once it is measured, and its view and test are sure."];
}

/** The review's first words: whether the person has changed, or why that cannot be said yet. */
export default function VisitAnswer({ visit, person, history, pending, hasTasks, onAssign }) {
  const assign = !person && (
    <Button size="compact" tone="neutral" label="Assign to a person" icon="person-add" onPress={onAssign} />
  );
  if (!pending && history.length > 0) {
    return (
      <Summary history={history} person={person} since="sincePrevious">
        {hasTasks && <Hint tone="caution">Not final: see “To check” below.</Hint>}
        {assign}
      </Summary>
    );
  }

  const [title, message] = whyNoAnswer(visit, pending);
  return (
    <Card>
      <View testID="answer" style={styles.top}>
        <View style={styles.words}>
          <Text role="heading" aria-level={2} aria-live="polite" variant="title">
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </View>
        {pending && <ActivityIndicator aria-hidden color={colors.action} />}
      </View>
      {assign}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1 },
});

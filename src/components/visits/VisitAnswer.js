import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { answerOf } from "../../change/answer";
import { hasTwoChanges } from "../../change/history";
import { colors, space } from "../../theme";
import { isUndated } from "../../visits/plan";
import Answer from "../change/Answer";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Text from "../ui/Text";

function whyNoAnswer({ visit, person, places, values, pending }) {
  if (pending) return ["Measuring the photos", "The values follow in a moment."];
  if (isUndated(visit)) return ["No date yet", "These photos count once the visit has a date."];
  if (values.length === 0) return ["No values yet", "A photo counts once it is measured and its view is sure."];
  if (!person) return ["Whose visit is this?", "Assign it to a person to see whether they have changed."];
  if (places.some(({ earlier }) => earlier))
    return ["Nothing to compare", "The earlier visits hold none of these values."];
  return ["First visit", "These values are the baseline. A follow-up will show what has changed."];
}

/** The review's first words: whether the person has changed, or why that cannot be said yet. */
export default function VisitAnswer({ hasTasks, onAssign, ...review }) {
  const { person, values, pending } = review;
  const [chosen, setSince] = useState("sincePrevious");
  const hasChoice = values.some(hasTwoChanges);
  const since = hasChoice ? chosen : "sincePrevious";
  const answer = !pending && answerOf(values.map((one) => one[since]));
  if (answer) {
    return (
      <Answer answer={answer} since={since} onSince={hasChoice && setSince}>
        {hasTasks && <Hint tone="caution">Not final: see “To check” below.</Hint>}
      </Answer>
    );
  }

  const [title, message] = whyNoAnswer(review);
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
      {!person && (
        <Button size="compact" tone="neutral" label="Assign to a person" icon="person-add" onPress={onAssign} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1 },
});

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { CHANGE_NOTE, VERDICTS } from "../../change/phrases";
import { colors, space, TARGET } from "../../theme";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ChangeRow from "./ChangeRow";

const SINCE = [
  { value: "sinceFirst", label: "Since first" },
  { value: "sincePrevious", label: "Since previous" },
];
const FOLDED = ["tooSmall", "otherMethod"];

/**
 * An `answerOf` as a card: what has changed, and the rest folded away. With `onSince`, the user can choose whether it is
 * `since` the first values or the previous ones. `children` stand under its headline.
 */
export default function Answer({ answer, since, onSince, children }) {
  const [open, setOpen] = useState({});
  const date = formatDate(answer.since);
  const rowOf = (change) => <ChangeRow key={change.later.key} value={change.later} change={change} since={date} />;

  function fold(verdict) {
    const count = counted(answer[verdict].length, "measurement");
    const repeatsHeadline = verdict === answer.verdict;
    return (
      <Touchable
        key={verdict}
        label={`${VERDICTS[verdict]}: ${count}`}
        aria-expanded={Boolean(open[verdict])}
        onPress={() => setOpen({ ...open, [verdict]: !open[verdict] })}
        style={styles.fold}
      >
        <View style={styles.words}>
          <Text variant="label">{repeatsHeadline ? count : VERDICTS[verdict]}</Text>
          {!repeatsHeadline && <Text variant="caption">{count}</Text>}
        </View>
        <Icon name={open[verdict] ? "chevron-up" : "chevron-down"} size={18} color={colors.muted} />
      </Touchable>
    );
  }

  return (
    <Card rows footer={answer.verdict !== "otherMethod" && CHANGE_NOTE}>
      <View testID="answer" style={styles.top}>
        <View>
          <Text role="heading" aria-level={2} aria-live="polite" variant="title">
            {answer.headline}
          </Text>
          <Text variant="caption">{answer.verdict === "otherMethod" ? `With ${date}` : `Since ${date}`}</Text>
        </View>
        {onSince && <Pills label="Change" options={SINCE} value={since} onChange={onSince} />}
        {children}
      </View>
      {answer.changed.map(rowOf)}
      {FOLDED.filter((verdict) => answer[verdict].length > 0).map((verdict) => [
        fold(verdict),
        ...(open[verdict] ? answer[verdict].map(rowOf) : []),
      ])}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.m, padding: space.l },
  fold: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1 },
});

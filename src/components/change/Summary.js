import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CHANGE_NOTE } from "../../change/phrases";
import { summaryOf, summaryText } from "../../change/summary";
import { withOutlineNote } from "../../measure/disclaimer";
import { useApp } from "../../state/AppContext";
import useAnalyzeAgain from "../../state/change/useAnalyzeAgain";
import usePersonActions from "../../state/people/usePersonActions";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { colors, SHORT_SCREEN, space } from "../../theme";
import counted from "../../utils/counted";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Hint from "../ui/Hint";
import Icon from "../ui/Icon";
import Pills from "../ui/Pills";
import Row from "../ui/Row";
import Text from "../ui/Text";
import ChangeRow from "./ChangeRow";
import PinsModal, { GoalModal } from "./PinsModal";
import SummaryLine, { LineModal, LinePhotos } from "./SummaryLine";

const SINCE = [
  { value: "sinceFirst", label: "Since first" },
  { value: "sincePrevious", label: "Since previous" },
];
const FOOTERS = { changed: CHANGE_NOTE, tooSmall: CHANGE_NOTE, null: "A follow-up will show what has changed." };

/** Offers to bring the photos of a `historyOf` to one method. Draws nothing where they have one. */
function AnalyzeAgain({ history }) {
  const { count, start } = useAnalyzeAgain(history);
  if (count === 0) return null;
  return (
    <>
      <Hint icon="information-circle">
        {`${counted(count, "photo")} measured by an older method cannot be compared with newer ones, or given lengths. `}
        A new analysis keeps every point that you placed.
      </Hint>
      <Button size="compact" tone="neutral" icon="refresh" label="Analyze again" onPress={start} />
    </>
  );
}

/**
 * Whether a person has changed, in at most five lines, with every value of their `historyOf` folded under them. `since`
 * is what it opens on, and `onSince` hears of another choice. `children` stand under the headline. Without a `person`
 * nothing can be pinned.
 */
export default function Summary({ history, person, since: opening = "sinceFirst", onSince, children }) {
  const { device, clientId } = useApp();
  const dialogs = useDialogs();
  const { togglePin } = usePersonActions();
  const decimals = useSettings((settings) => settings.decimals);
  const [since, setSince] = useState(opening);
  const [unfolded, setUnfolded] = useState(false);
  const [pinning, setPinning] = useState(false);
  const [aimed, setAimed] = useState(null);
  const [opened, setOpened] = useState(null);
  const { height } = useWindowDimensions();
  const pins = person?.pins;
  const summary = useMemo(() => summaryOf(history, { pins, since, decimals }), [history, pins, since, decimals]);
  if (!summary) return null;

  const { headline, period, isDated, verdict, lines, entries, uncompared, hasChoice } = summary;
  // A short screen needs its room for the words, and has the photos in each line's dialog.
  const isPictured = height >= SHORT_SCREEN && lines[0].verdict !== "otherMethod";
  const canPin = Boolean(person) && !clientId;
  const foldLabel = `All ${entries.length} measurements`;

  function chooseSince(choice) {
    setSince(choice);
    onSince?.(choice);
  }

  const copy = () =>
    dialogs.run({ failure: "Could not copy" }, async () => {
      await device.clipboard.copy(summaryText(summary));
      dialogs.toast("Copied");
    });

  return (
    <>
      <Card
        rows
        footer={withOutlineNote(
          FOOTERS[verdict],
          (unfolded ? entries : lines).map(({ value }) => value),
        )}
      >
        <View testID="answer" style={styles.block}>
          <View>
            <Text role="heading" aria-level={2} aria-live="polite" variant="title">
              {headline}
            </Text>
            <Text variant="caption">{period}</Text>
          </View>
          {children}
          {!clientId && <AnalyzeAgain history={history} />}
          {isPictured && <LinePhotos line={lines[0]} />}
        </View>
        {lines.map((line) => (
          <SummaryLine key={line.value.key} {...{ line, isDated }} isFirst={!verdict} onPress={() => setOpened(line)} />
        ))}
        <View style={styles.block}>
          {hasChoice && <Pills label="Change" options={SINCE} value={since} onChange={chooseSince} />}
          <ActionRow>
            <Button size="compact" tone="neutral" label="Copy as text" onPress={copy} />
            {canPin && <Button size="compact" tone="neutral" label="Pins and goals" onPress={() => setPinning(true)} />}
          </ActionRow>
        </View>
        {entries.length > 1 && (
          <Row
            title={foldLabel}
            subtitle={uncompared > 0 && `${uncompared} not compared`}
            aria-expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          >
            <Icon name={unfolded ? "chevron-up" : "chevron-down"} size={18} color={colors.muted} />
          </Row>
        )}
        {unfolded && entries.map(({ value, change }) => <ChangeRow key={value.key} value={value} change={change} />)}
      </Card>
      {opened && (
        <LineModal
          line={opened}
          onPin={canPin && (() => togglePin(person, opened.value))}
          onGoal={canPin && (() => setAimed(opened.value))}
          onClose={() => setOpened(null)}
        />
      )}
      {pinning && <PinsModal personId={person.id} onClose={() => setPinning(false)} />}
      {aimed && <GoalModal person={person} value={aimed} onClose={() => setAimed(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});

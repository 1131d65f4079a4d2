import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CHANGE_NOTE } from "../../change/phrases";
import { hasGoal } from "../../change/pins";
import { refinablePairs } from "../../change/refining";
import { lineDetails, summaryOf, summaryText } from "../../change/summary";
import { photoPairs } from "../../change/values";
import { withOutlineNote } from "../../measure/disclaimer";
import { useApp } from "../../state/AppContext";
import useChangeLinks from "../../state/change/useChangeLinks";
import usePersonActions from "../../state/people/usePersonActions";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { colors, space, TARGET } from "../../theme";
import counted from "../../utils/counted";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ChangeRow from "./ChangeRow";
import PinsModal, { GoalModal } from "./PinsModal";
import Verdict from "./Verdict";

const SINCE = [
  { value: "sinceFirst", label: "Since first" },
  { value: "sincePrevious", label: "Since previous" },
];
const FOOTERS = { changed: CHANGE_NOTE, tooSmall: CHANGE_NOTE, null: "A follow-up will show what has changed." };

function Line({ line, isDated, onPress }) {
  const { sentence, fromTo, verdict, verdictText, figures, dates, sideGap, cautions, pin } = line;
  const remarks = [fromTo, !isDated && dates, sideGap].filter(Boolean).join(" · ");
  return (
    <Touchable
      testID="summary-line"
      label={[sentence, `${verdictText}: ${figures}`, remarks, pin && "Pinned", ...cautions].filter(Boolean).join(". ")}
      accessibilityHint="Shows its details, photos and goal"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text testID="sentence" variant="subtitle">
          {sentence}
        </Text>
        {verdict && <Verdict change={{ verdict, verdictText, detail: figures }} />}
        {!verdict && <Text variant="caption">{`${verdictText}, ${figures}`}</Text>}
        {remarks !== "" && <Text variant="caption">{remarks}</Text>}
        {cautions.length > 0 && (
          <Text variant="caption" color={colors.caution}>
            {cautions[0]}
          </Text>
        )}
      </View>
      <Icon name={pin ? "bookmark" : "chevron-forward"} size={16} color={pin ? colors.action : colors.muted} />
    </Touchable>
  );
}

function sourceOption({ value, change }, links) {
  if (change && photoPairs(change.earlier, value).length > 0) {
    return { icon: "git-compare", title: "Compare the photos", value: () => links.compareValues(change) };
  }
  const [icon, title] = value.typed
    ? ["create", "Edit the reading"]
    : value.videoId
      ? ["videocam", "Open the video"]
      : ["image", "Open the photo"];
  return { icon, title, value: () => links.openValue(value) };
}

/**
 * Whether a person has changed, in at most five lines, with every value of their `historyOf` folded under them. `since`
 * is what it opens on, and `onSince` hears of another choice. `children` stand under the headline. Without a `person`
 * nothing can be pinned.
 */
export default function Summary({ history, person, since: opening = "sinceFirst", onSince, children }) {
  const { device, clientId } = useApp();
  const dialogs = useDialogs();
  const links = useChangeLinks();
  const { togglePin } = usePersonActions();
  const decimals = useSettings((settings) => settings.decimals);
  const [since, setSince] = useState(opening);
  const [unfolded, setUnfolded] = useState(false);
  const [pinning, setPinning] = useState(false);
  const [aimed, setAimed] = useState(null);
  const pins = person?.pins;
  const summary = useMemo(() => summaryOf(history, { pins, since, decimals }), [history, pins, since, decimals]);
  if (!summary) return null;

  const { headline, period, isDated, verdict, lines, entries, hasChoice } = summary;
  const canPin = Boolean(person) && !clientId;
  const foldLabel = entries.length === 1 ? "The measurement in full" : `All ${counted(entries.length, "measurement")}`;

  function chooseSince(choice) {
    setSince(choice);
    onSince?.(choice);
  }

  const copy = () =>
    dialogs.run({ failure: "Could not copy" }, async () => {
      await device.clipboard.copy(summaryText(summary));
      dialogs.toast("Copied");
    });

  async function openLine(line) {
    const { value, change, pin } = line;
    const options = [
      sourceOption(line, links),
      change &&
        !clientId &&
        refinablePairs(change).length > 0 && {
          ...{ icon: "locate", title: "Refine", subtitle: "Place its points by hand to narrow the ±" },
          value: () => links.refine(change),
        },
      canPin && { icon: "bookmark", title: pin ? "Unpin" : "Pin", value: () => togglePin(person, value) },
      canPin && { icon: "flag", title: hasGoal(pin) ? "Change goal" : "Set goal", value: () => setAimed(value) },
    ];
    const details = <Text variant="caption">{lineDetails(line)}</Text>;
    const chosen = await dialogs.choose({ title: value.title, options: options.filter(Boolean), children: details });
    await chosen?.();
  }

  return (
    <>
      <Card
        rows
        footer={withOutlineNote(
          FOOTERS[verdict],
          entries.map(({ value }) => value),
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
        </View>
        {lines.map((line) => (
          <Line key={line.value.key} line={line} isDated={isDated} onPress={() => openLine(line)} />
        ))}
        <View style={styles.block}>
          {hasChoice && <Pills label="Change" options={SINCE} value={since} onChange={chooseSince} />}
          <ActionRow>
            <Button size="compact" tone="neutral" label="Copy as text" onPress={copy} />
            {canPin && <Button size="compact" tone="neutral" label="Pins and goals" onPress={() => setPinning(true)} />}
          </ActionRow>
        </View>
        <Touchable label={foldLabel} aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.row}>
          <Text variant="label" style={styles.words}>
            {foldLabel}
          </Text>
          <Icon name={unfolded ? "chevron-up" : "chevron-down"} size={18} color={colors.muted} />
        </Touchable>
        {unfolded && entries.map(({ value, change }) => <ChangeRow key={value.key} value={value} change={change} />)}
      </Card>
      {pinning && <PinsModal personId={person.id} onClose={() => setPinning(false)} />}
      {aimed && <GoalModal person={person} value={aimed} onClose={() => setAimed(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
  row: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  words: { flex: 1, gap: space.xs },
});

import { useRef } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { CHANGE_NOTE } from "../../change/phrases";
import { cellsOf } from "../../compare/table";
import { withOutlineNote } from "../../measure/disclaimer";
import useTextScale from "../../state/useTextScale";
import { colors, radius, space, TARGET, textScales } from "../../theme";
import Verdict from "../change/Verdict";
import NumberDisc from "../stage/NumberDisc";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import HintWithAction from "../ui/HintWithAction";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";

// How much of the window's height the list may take, under the photos and beside them.
const HEIGHT_SHARE = { under: 0.27, beside: 0.64 };
const CELL_IDS = ["left", "right", "difference"];

const joined = (words, separator = ", ") => words.filter(Boolean).join(separator);
const spokenVerdict = (verdict) => verdict && `${verdict.verdictText}: ${verdict.detail}`;

function spokenLine({ number, title, rows, obstacle, cautions }, headings) {
  const spokenCell = ({ text, note }, column) => joined([headings[column].text, headings[column].note, text, note]);
  const spokenRows = rows.flatMap((row) => [row.label, ...cellsOf(row).map(spokenCell), spokenVerdict(row.verdict)]);
  return joined([number, title, spokenVerdict(obstacle), ...spokenRows, ...cautions], ". ");
}

/** Only a difference that is the person's change stands out. */
function Values({ row, headline }) {
  return (
    <View style={styles.values}>
      {row.label && (
        <Text variant="caption" style={styles.label}>
          {row.label}
        </Text>
      )}
      <View style={styles.cells}>
        {cellsOf(row).map(({ text, note }, column) => (
          <View key={column} style={styles.cell}>
            <Text
              testID={CELL_IDS[column]}
              variant={CELL_IDS[column] === "difference" && row.verdict?.moveText ? "subtitle" : "body"}
              figures
            >
              {text}
            </Text>
            {note ? <Text variant="small">{note}</Text> : null}
          </View>
        ))}
      </View>
      {row.verdict && row.verdict !== headline && <Verdict change={row.verdict} />}
    </View>
  );
}

/** One line of the comparison. Pressing it lights the pair on both photos. */
function MatchRow({ line, headings, selected, onSelect, onChange, onLayout }) {
  const { number, color, title, pair, rows, obstacle, cautions } = line;
  // A line's only verdict comes first, where a small screen shows it without scrolling.
  const verdicts = rows.map(({ verdict }) => verdict).filter(Boolean);
  const headline = obstacle ?? (verdicts.length === 1 && verdicts[0]);
  return (
    <View testID="match" onLayout={onLayout} style={[styles.line, selected && styles.selected]}>
      <Touchable label={spokenLine(line, headings)} selected={selected} onPress={onSelect} style={styles.body}>
        <View style={styles.title}>
          <NumberDisc number={number} color={color} />
          <Text variant="label" style={styles.cell}>
            {pair ? title : `${title}: not paired`}
          </Text>
        </View>
        {headline && <Verdict change={headline} />}
        {rows.map((row, index) => (
          <Values key={index} row={row} headline={headline} />
        ))}
        {cautions.length > 0 && <Hint tone="caution">{cautions.join(" ")}</Hint>}
      </Touchable>
      <IconButton
        label={`Change pair ${number}`}
        icon="link"
        tone="plain"
        color={colors.actionText}
        onPress={onChange}
        style={styles.change}
      />
    </View>
  );
}

function Headings({ headings }) {
  return (
    <View aria-hidden style={[styles.cells, styles.headings]}>
      {headings.map(({ text, note }, column) => (
        <View key={column} testID="heading" style={styles.cell}>
          <Text variant="small" color={colors.ink} maxFontSizeMultiplier={textScales.bar}>
            {text}
          </Text>
          <Text variant="small" color={colors.muted} maxFontSizeMultiplier={textScales.bar}>
            {note}
          </Text>
        </View>
      ))}
    </View>
  );
}

function DetectionState({ running, cause, retry }) {
  if (running) return <Hint>Checking which body parts these are on…</Hint>;
  if (!cause) return null;
  return (
    <HintWithAction tone="caution" label="Try again" icon="refresh" onPress={retry}>
      {`${cause} Check that each pair is on one body part.`}
    </HintWithAction>
  );
}

const MEASURE_LABELS = { left: "Measure left photo", right: "Measure right photo" };

/** `sides` are those that hold a photo, which unlike a measurement image can still be measured. */
export function NoMatches({ sides, onMeasure }) {
  return (
    <View style={styles.none}>
      <Text aria-live="polite" spokenAtOnce variant="subtitle" centered>
        No matching measurements
      </Text>
      <Text variant="caption" centered>
        Measure the same angle on both photos: the same name, or the same kind, reference and number of points.
      </Text>
      <ActionRow>
        {sides.map((side) => (
          <Button key={side} size="compact" tone="plain" label={MEASURE_LABELS[side]} onPress={() => onMeasure(side)} />
        ))}
      </ActionRow>
    </View>
  );
}

/** `lines` of the `total` that there are, under the `headings` of their columns. */
export default function MatchList({ lines, total, headings, lit, detection, onSelect, onChange, onShowAll }) {
  const { width, height } = useWindowDimensions();
  const enlarged = useTextScale() > 1;
  const maxHeight = height * (width > height ? HEIGHT_SHARE.beside : HEIGHT_SHARE.under);

  // The lit line can lie far down once Show all has put the others before it. The end of the one above shows that.
  const list = useRef(null);
  const reveal = ({ nativeEvent }) => list.current?.scrollTo({ y: nativeEvent.layout.y - space.xxl, animated: false });

  return (
    <TextScaleLimit most={textScales.table}>
      <View role="group" aria-label="Matches">
        {!enlarged && <Headings headings={headings} />}
        <ScrollView
          key={lines.length === total}
          ref={list}
          nestedScrollEnabled
          persistentScrollbar
          bounces={false}
          style={{ maxHeight }}
          contentContainerStyle={styles.list}
        >
          {/* Under large text they would leave no room for the list, so they scroll with it. */}
          {enlarged && <Headings headings={headings} />}
          <DetectionState {...detection} />
          {lines.map((line) => (
            <MatchRow
              key={line.number}
              {...{ line, headings }}
              selected={line === lit}
              onLayout={line === lit && line !== lines[0] ? reveal : undefined}
              onSelect={() => onSelect(line)}
              onChange={() => {
                onSelect(line);
                onChange(line);
              }}
            />
          ))}
          {lines.length < total && (
            <Button size="compact" tone="plain" label={`Show all ${total}`} onPress={onShowAll} />
          )}
          {footnoteOf(lines) && (
            <Text variant="caption" style={styles.none}>
              {footnoteOf(lines)}
            </Text>
          )}
        </ScrollView>
      </View>
    </TextScaleLimit>
  );
}

const footnoteOf = (lines) =>
  withOutlineNote(
    lines.some(({ rows }) => rows.some(({ verdict }) => verdict?.plusMinusText)) && CHANGE_NOTE,
    lines.map(({ left, right }) => left ?? right),
  );

const styles = StyleSheet.create({
  none: { padding: space.s, gap: space.xs },
  headings: { paddingHorizontal: space.s + 1.5, paddingBottom: space.xs },
  list: { gap: space.xs },
  line: { borderRadius: radius.field, borderWidth: 1.5, borderColor: colors.clear },
  selected: { backgroundColor: colors.card, borderColor: colors.action },
  body: { paddingHorizontal: space.s, paddingVertical: space.xs + 2, gap: space.xs },
  title: { flexDirection: "row", alignItems: "center", gap: space.s, paddingRight: TARGET },
  values: { gap: 2 },
  label: { paddingTop: 2, borderTopWidth: 1, borderTopColor: colors.hairline },
  cells: { flexDirection: "row", gap: space.s },
  cell: { flex: 1 },
  change: { position: "absolute", right: 0, top: -space.xs },
});

import { bisector } from "d3-array";
import { useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { captionOf } from "../../bodyTests/catalog";
import { NO_SCALE, shownReadings, titleOf } from "../../measure/readings";
import { useChecklist } from "../../state/export/useExportChoices";
import useSettings from "../../state/useSettings";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, space, textScales } from "../../theme";
import { formatTakenAt } from "../../utils/dates";
import Thumbnail from "../people/Thumbnail";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";

/** In place of the checklist: an `error`, a filter that hides everything (`onShowAll`), or no measurements at all. */
export function NothingToExport({ error, onShowAll }) {
  if (error) {
    const title = "Could not read the measurements";
    return <ErrorState title={title} error={error} />;
  }
  if (onShowAll) {
    return (
      <EmptyState icon="search" title="No measurements found" message="Search looks at names, labels and notes.">
        <Button label="Show all" tone="neutral" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="share-outline"
      title="No measurements yet"
      message="Open a photo, measure an angle and save it. You can then share it from here as a PDF or CSV."
    />
  );
}

const MARKS = { true: "checkmark-circle", mixed: "remove-circle", false: "ellipse-outline" };

const subtitleLines = (textScale) => (textScale > 1 ? 2 : 1);

/** The lines are counted, so that a list can know its rows' height. */
function useCheckRowHeight() {
  const textScale = useTextScale(textScales.table);
  return scaled(16 + 18 * (1 + subtitleLines(textScale)) * textScale);
}

/** `checked` is true, false or "mixed". */
function CheckRow({ start, title, subtitle, checked, onPress, style }) {
  const lines = subtitleLines(useTextScale());
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {start}
      <View style={styles.words}>
        <TextScaleLimit most={textScales.table}>
          <Text variant={start ? "subtitle" : "label"} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={start ? 2 : lines}>
            {subtitle}
          </Text>
        </TextScaleLimit>
      </View>
      <Icon name={MARKS[checked]} size={26} color={checked ? colors.action : colors.muted} />
    </Touchable>
  );
}

// A photo's row is taller than the others, and has the gap between two cards over it.
const PHOTO_EXTRA = scaled(16) + space.s;

const photoWords = ({ photo, personName }) => ({
  start: <Thumbnail photo={photo} style={styles.thumbnail} />,
  title: [photo.label, personName].filter(Boolean).join(" · ") || "Photo",
  subtitle: [captionOf(photo), formatTakenAt(photo)].filter(Boolean).join(" · "),
});

function measurementWords({ measurement, photo }, decimals) {
  const readings = shownReadings(measurement, photo, decimals);
  const subtitle = readings.length === 1 ? readings[0].text : readings.map(({ valueText }) => valueText).join(" · ");
  return { title: titleOf(measurement), subtitle: subtitle || NO_SCALE, style: styles.ruled };
}

/** Measurements to tick, on a card for each photo. The photo's own row ticks all of them. */
export default function Checklist({ listed, ticked, onToggle, onEndReached }) {
  const decimals = useSettings((settings) => settings.decimals);
  const { height } = useWindowDimensions();
  const rowHeight = useCheckRowHeight();
  const screenful = Math.ceil(height / rowHeight);
  const [focus, setFocus] = useState(0);
  const { rows, error, measuredOf } = useChecklist(listed, focus, screenful);
  if (error) return <NothingToExport error={error} />;

  const offsetOf = ({ index, photosAbove }) => index * rowHeight + photosAbove * PHOTO_EXTRA;
  const lengthOf = ({ isPhoto }) => rowHeight + (isPhoto ? PHOTO_EXTRA : 0);

  function follow({ nativeEvent }) {
    const top = bisector(offsetOf).left(rows, nativeEvent.contentOffset.y);
    setFocus(top - (top % screenful));
  }

  function renderRow({ item: row }) {
    const measured = measuredOf(row);
    const count = row.ticks.filter(({ id }) => ticked.has(id)).length;
    return (
      <View style={{ height: lengthOf(row) }}>
        <View style={[styles.card, row.isPhoto && styles.top, row.last && styles.bottom]}>
          {measured && (
            <CheckRow
              {...(row.isPhoto ? photoWords(measured) : measurementWords(measured, decimals))}
              checked={count > 0 && (count === row.ticks.length || "mixed")}
              onPress={() => onToggle(row.ticks)}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      testID="checklist"
      data={rows}
      renderItem={renderRow}
      getItemLayout={(_, index) => ({ index, length: lengthOf(rows[index]), offset: offsetOf(rows[index]) })}
      initialNumToRender={screenful}
      windowSize={3}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      onScroll={follow}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.m },
  card: { flex: 1, backgroundColor: colors.card },
  top: { marginTop: space.s, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  thumbnail: { width: scaled(36) },
  row: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.m, marginHorizontal: space.l },
  words: { flex: 1 },
});

import { Image } from "expo-image";
import isEqual from "lodash/isEqual";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { captionOf } from "../../bodyTests/catalog";
import { RECORD_WORDS } from "../../state/library/wording";
import { colors, fonts, radius, scaled, space, textScales, type as typeStyles } from "../../theme";
import counted from "../../utils/counted";
import { formatTaken } from "../../utils/dates";
import { formatDuration } from "../../video/formatClock";
import { turnedFill } from "../../video/turn";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";

const SCREEN_READER_ACTIONS = [{ name: "longpress", label: "More actions" }];

const dateOf = ({ date, undated }) => formatTaken({ capturedAt: date, undated });

function spokenName(record) {
  const { type, label, personName, measurementCount, missing } = record;
  const extras = [measurementCount > 0 && counted(measurementCount, "measurement"), missing && "file missing"];
  return [RECORD_WORDS[type].title, label, personName, dateOf(record), ...extras].filter(Boolean).join(", ");
}

export const captionHeight = (textScale) => Math.ceil(2 * typeStyles.small.lineHeight * textScale) + space.s;

/** Two lines under a thumbnail, where they hide nothing of the body. */
function Caption({ record, named }) {
  const { label, personName, note, measurementCount } = record;
  const words = RECORD_WORDS[record.type];
  const [title = words.shortTitle ?? words.title, detail] = [label, named && personName, captionOf(record)].filter(
    Boolean,
  );
  return (
    <TextScaleLimit most={textScales.table}>
      <View style={styles.caption}>
        <Text variant="small" color={colors.ink} numberOfLines={1}>
          {title}
        </Text>
        <View style={styles.details}>
          {measurementCount > 0 && (
            <View style={styles.count}>
              <Icon name="analytics" size={13} color={colors.actionText} />
              <Text variant="small" color={colors.actionText} figures>
                {measurementCount}
              </Text>
            </View>
          )}
          {note ? <Icon name="document-text" size={12} color={colors.muted} /> : null}
          <Text variant="small" color={colors.muted} numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        </View>
      </View>
    </TextScaleLimit>
  );
}

/** `selected` is undefined unless the list is being selected from. In one person's list, a tile is not `named`. */
function RecordTile({ record, size, named, selected, onPress, onMenu }) {
  const { type, thumbnailUri, missing, undated } = record;
  return (
    <Touchable
      label={spokenName(record)}
      accessibilityHint={captionOf(record) || undefined}
      selected={selected}
      onPress={() => onPress(record)}
      onLongPress={() => onMenu(record)}
      accessibilityActions={SCREEN_READER_ACTIONS}
      onAccessibilityAction={() => onMenu(record)}
      style={size}
    >
      <View style={styles.frame}>
        {thumbnailUri && (
          <Image
            source={thumbnailUri}
            cachePolicy="none"
            accessibilityLabel=""
            style={[styles.picture, turnedFill({ width: 3, height: 4 }, record.turnDeg)]}
          />
        )}
        <View style={styles.marks}>
          {missing && <Chip tone="caution" icon="warning" label="File missing" />}
          {type === "video" && <Chip icon="play" label={formatDuration(record.durationMs)} />}
        </View>
        <View style={[styles.date, undated && styles.undated]}>
          <Text variant="small" color={undated ? colors.black : colors.white} maxFontSizeMultiplier={textScales.bar}>
            {dateOf(record)}
          </Text>
        </View>
        {selected !== undefined && (
          <View style={[styles.selection, selected && styles.selected]}>
            <View style={[styles.tick, selected && styles.ticked]}>
              {selected && <Icon name="checkmark" size={16} color={colors.white} />}
            </View>
          </View>
        )}
      </View>
      <Caption record={record} named={named} />
    </Touchable>
  );
}

// Each read of the list gives new objects for the same records.
export default memo(RecordTile, isEqual);

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    justifyContent: "space-between",
    padding: scaled(5),
    borderRadius: radius.tile,
    backgroundColor: colors.track,
    overflow: "hidden",
  },
  picture: { pointerEvents: "none" },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: space.xs },
  date: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: scaled(6),
    paddingVertical: 1,
    borderRadius: radius.hint,
    backgroundColor: colors.legend,
  },
  undated: { backgroundColor: colors.amber },
  selection: {
    position: "absolute",
    inset: 0,
    alignItems: "flex-end",
    padding: scaled(3),
    borderRadius: radius.tile,
    borderWidth: 3,
    borderColor: colors.clear,
  },
  selected: { borderColor: colors.action },
  tick: {
    width: scaled(24),
    height: scaled(24),
    alignItems: "center",
    justifyContent: "center",
    borderRadius: scaled(12),
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.scrim,
  },
  ticked: { backgroundColor: colors.action },
  caption: { paddingTop: space.xs, paddingHorizontal: 2 },
  details: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  count: { flexDirection: "row", alignItems: "center", gap: 2 },
  detail: { flex: 1, fontFamily: fonts.medium },
});

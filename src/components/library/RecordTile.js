import { Image } from "expo-image";
import isEqual from "lodash/isEqual";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RECORD_NOUNS } from "../../state/library/deletionQuestion";
import { colors, radius, scaled, space, textScales } from "../../theme";
import { capitalise } from "../../utils/capitalise";
import counted from "../../utils/counted";
import { formatDate } from "../../utils/dates";
import { formatDuration } from "../../video/formatClock";
import { turnedFill } from "../../video/turn";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import TileCaption from "./TileCaption";

const SCREEN_READER_ACTIONS = [{ name: "longpress", label: "More actions" }];

function spokenName({ type, label, personName, date, measurementCount, missing }) {
  const extras = [measurementCount > 0 && counted(measurementCount, "measurement"), missing && "file missing"];
  return [capitalise(RECORD_NOUNS[type]), label, personName, formatDate(date), ...extras].filter(Boolean).join(", ");
}

/** `selected` is undefined unless the list is being selected from. */
function RecordTile({ record, size, selected, onPress, onMenu }) {
  const { type, thumbnailUri, missing } = record;
  return (
    <Touchable
      label={spokenName(record)}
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
        <View style={styles.date}>
          <Text variant="small" color={colors.white} maxFontSizeMultiplier={textScales.bar}>
            {formatDate(record.date)}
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
      <TileCaption record={record} noun={capitalise(type)} />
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
});

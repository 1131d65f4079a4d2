import { StyleSheet, View } from "react-native";
import { VIEWS } from "../../measure/named/views";
import { colors, fonts, space, textScales, type } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";

export const captionHeight = (textScale) =>
  Math.ceil(2 * type.small.lineHeight * Math.min(textScale, textScales.table)) + space.s;

/** Two lines under a thumbnail, where they hide nothing of the body. `noun` names a record that has no other name. */
export default function TileCaption({ record: { label, personName, view, note, measurementCount }, noun }) {
  const [title = noun, detail] = [label, personName, VIEWS[view]?.title].filter(Boolean);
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

const styles = StyleSheet.create({
  caption: { paddingTop: space.xs, paddingHorizontal: 2 },
  details: { flexDirection: "row", alignItems: "center", gap: space.xs + 2 },
  count: { flexDirection: "row", alignItems: "center", gap: 2 },
  detail: { flex: 1, fontFamily: fonts.medium },
});

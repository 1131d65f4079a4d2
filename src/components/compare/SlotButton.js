import { StyleSheet, View } from "react-native";
import { colors, radius, space, TARGET, textScales } from "../../theme";
import { formatDate } from "../../utils/dates";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";

/** The date and label of the photo in a slot; pressing it picks another. */
export default function SlotButton({ side, photo, onPress }) {
  const date = formatDate(photo.capturedAt);
  return (
    <Touchable
      label={`Change ${side} photo`}
      accessibilityHint={[photo.label, date].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.words}>
        <TextScaleLimit most={textScales.bar}>
          <Text variant="label" color={colors.white} figures>
            {date}
          </Text>
          {photo.label ? (
            <Text variant="small" color={colors.mutedOnBlack} numberOfLines={1}>
              {photo.label}
            </Text>
          ) : null}
        </TextScaleLimit>
      </View>
      <Icon name="chevron-down" size={14} color={colors.white} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius.field,
    backgroundColor: colors.fillOnBlack,
  },
  words: { flex: 1 },
});

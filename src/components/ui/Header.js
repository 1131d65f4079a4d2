import { StyleSheet, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, space, TARGET, textScales } from "../../theme";
import BackButton from "./BackButton";
import Text from "./Text";
import TextScaleLimit from "./TextScaleLimit";

/** A screen's top row: Back (unless `back` is false), its title, a `chip` before the subtitle, and `actions`. */
export default function Header({ title, titleLines, subtitle, chip, actions, back = true, onBlack }) {
  const lines = useTextScale() > 1 ? 2 : 1;
  return (
    <TextScaleLimit most={textScales.bar}>
      <View style={styles.header}>
        {back && <BackButton onBlack={onBlack} />}
        <View style={styles.words}>
          {title ? (
            <Text
              role="heading"
              variant={onBlack ? "subtitle" : "title"}
              color={onBlack ? colors.white : colors.ink}
              numberOfLines={titleLines ?? (subtitle ? 1 : lines)}
            >
              {title}
            </Text>
          ) : null}
          <View style={styles.details}>
            {chip}
            {subtitle ? (
              <Text
                variant="caption"
                color={onBlack ? colors.mutedOnBlack : colors.muted}
                numberOfLines={lines}
                style={styles.subtitle}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
        </View>
        {actions}
      </View>
    </TextScaleLimit>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs + 2,
    pointerEvents: "box-none",
  },
  words: { flex: 1, minHeight: TARGET, justifyContent: "center", paddingLeft: space.xs, pointerEvents: "none" },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs + 2 },
  subtitle: { flexShrink: 1 },
});

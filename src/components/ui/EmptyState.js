import { ScrollView, StyleSheet, View } from "react-native";
import useLayoutSize from "../../state/useLayoutSize";
import useTextScale from "../../state/useTextScale";
import { colors, scaled, space } from "../../theme";
import IconTile from "./IconTile";
import Text from "./Text";

const ICON = 72;

/** Takes what height the words leave, up to `most`, and stays empty where that is less than an icon's. */
function PictureSlot({ most, children }) {
  const [size, onLayout] = useLayoutSize();
  return (
    <View onLayout={onLayout} style={[styles.slot, { maxHeight: scaled(most) }]}>
      {size?.height > scaled(ICON) - 1 && <View style={styles.picture}>{children}</View>}
    </View>
  );
}

/**
 * Fills a screen that has nothing to show, or that failed, and says what to do next. Children are its buttons. A
 * `picture` of at most `pictureHeight` can take the icon's place.
 */
export default function EmptyState({ icon, color, picture, pictureHeight = ICON, title, message, onBlack, children }) {
  const column = [styles.column, { maxWidth: scaled(320) * useTextScale() }];
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <PictureSlot most={pictureHeight}>
        {picture ?? (
          <IconTile round icon={icon} color={color ?? (onBlack ? colors.white : colors.action)} size={ICON} />
        )}
      </PictureSlot>
      <View style={column}>
        <Text role="heading" aria-level={2} variant="title" centered color={onBlack ? colors.white : undefined}>
          {title}
        </Text>
        <Text centered color={onBlack ? colors.mutedOnBlack : colors.muted}>
          {message}
        </Text>
      </View>
      {children && <View style={column}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.l,
    paddingHorizontal: space.l,
    paddingBottom: space.s,
  },
  slot: { flexGrow: 1, alignSelf: "stretch" },
  picture: { position: "absolute", inset: 0, alignItems: "center" },
  column: { width: "100%", gap: space.s },
});

import { ScrollView, StyleSheet, View } from "react-native";
import useLayoutSize from "../../state/useLayoutSize";
import { useHugeText } from "../../state/useTextScale";
import { colors, scaled, space } from "../../theme";
import IconTile from "./IconTile";
import Text from "./Text";

// Over a keyboard there is less height than this, and the words need all of it.
const ROOM_FOR_ICON = scaled(260);

/** Fills a screen that has nothing to show, or that failed, and says what to do next. Children are its buttons. */
export default function EmptyState({ icon, color, title, message, onBlack, children }) {
  const [size, onLayout] = useLayoutSize();
  const cramped = useHugeText() || size?.height < ROOM_FOR_ICON;
  const column = [styles.column, cramped && styles.wide];
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      contentContainerStyle={[styles.content, cramped && styles.tight]}
    >
      {!cramped && <IconTile round icon={icon} color={color ?? (onBlack ? colors.white : colors.action)} size={72} />}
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
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xl, padding: space.xxl },
  tight: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.s },
  column: { width: "100%", maxWidth: scaled(300), gap: space.s },
  wide: { maxWidth: scaled(440) },
});

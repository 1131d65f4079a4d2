import { ScrollView, StyleSheet, View } from "react-native";
import { colors, scaled, space } from "../../theme";
import IconTile from "./IconTile";
import Text from "./Text";

/** Fills a screen that has nothing to show, or that failed, and says what to do next. Children are its buttons. */
export default function EmptyState({ icon, color, title, message, onBlack, children }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <IconTile round icon={icon} color={color ?? (onBlack ? colors.white : colors.action)} size={72} />
      <View style={styles.column}>
        <Text role="heading" aria-level={2} variant="title" centered color={onBlack ? colors.white : undefined}>
          {title}
        </Text>
        <Text centered color={onBlack ? colors.mutedOnBlack : colors.muted}>
          {message}
        </Text>
      </View>
      {children && <View style={styles.column}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.xl, padding: space.xxl },
  column: { width: "100%", maxWidth: scaled(300), gap: space.s },
});

import { ScrollView, StyleSheet, View } from "react-native";
import { useHugeText } from "../../state/useTextScale";
import { scaled, space } from "../../theme";
import Glass from "./Glass";
import IconTile from "./IconTile";
import { ModalLayer } from "./ModalHost";
import Text from "./Text";

/** A glass card over the app. The children scroll when tall; `buttons` stay in view under them. */
export default function Dialog({
  visible = true,
  icon,
  color,
  title,
  message,
  buttons,
  wide,
  corner,
  children,
  ...layer
}) {
  const wordsOnly = useHugeText();
  if (!visible) return null;
  return (
    <ModalLayer {...layer}>
      <Glass role="dialog" aria-modal aria-label={title} corner={corner} style={[styles.card, wide && styles.wide]}>
        <ScrollView
          tabIndex={0}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            {icon && !wordsOnly && <IconTile round icon={icon} color={color} />}
            <Text role="heading" aria-level={2} variant="title" centered style={styles.words}>
              {title}
            </Text>
            {message ? (
              <Text centered style={styles.words}>
                {message}
              </Text>
            ) : null}
          </View>
          {children}
        </ScrollView>
        {buttons && <View style={styles.buttons}>{buttons}</View>}
      </Glass>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  card: { width: "100%", maxWidth: scaled(340), flexShrink: 1, paddingTop: space.m, paddingBottom: space.l },
  wide: { maxWidth: scaled(440) },
  content: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s, gap: space.s },
  heading: { alignItems: "center", gap: space.s, paddingHorizontal: space.s, paddingBottom: space.s },
  words: { maxWidth: "100%" },
  buttons: { paddingHorizontal: space.l, paddingTop: scaled(10), gap: space.s },
});

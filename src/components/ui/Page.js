import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, READING_WIDTH, space } from "../../theme";
import Header from "./Header";
import { TextRoom } from "./TextScaleLimit";

/**
 * A light screen: a Header (which takes the other props), scrolling content and a fixed `footer`.
 * Pass `scroll={false}` where the content is itself a list or an EmptyState, and `wide` to let it fill a tablet.
 */
export default function Page({ scroll = true, scrollRef, wide, footer, children, ...header }) {
  return (
    <SafeAreaView style={styles.page}>
      <TextRoom widest={READING_WIDTH}>
        <Header {...header} />
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[!wide && styles.column, styles.fill]}>{children}</View>
          )}
        </KeyboardAvoidingView>
        {/* A keyboard covers it, since over one it would leave a search no room for its results. */}
        {footer && (
          <View style={styles.ruled}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        )}
      </TextRoom>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center" },
  content: { padding: space.l, paddingTop: space.s, gap: space.xl },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.hairline },
  footer: { paddingHorizontal: space.l, paddingVertical: space.m, gap: space.s },
});

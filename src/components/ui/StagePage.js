import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors, isTablet, PANEL_WIDTH } from "../../theme";
import Header from "./Header";
import { TextRoom } from "./TextScaleLimit";

/** A black screen: a Header (which takes the other props), a stage that a ToolPanel can float in, and a `footer`. */
export default function StagePage({ headless, footer, children, ...header }) {
  const focused = useIsFocused();
  const { width, height } = useWindowDimensions();
  // Elsewhere larger bars would take the picture's room, or outgrow a side panel.
  const isRoomy = isTablet && height > width;
  return (
    <SafeAreaView style={styles.page}>
      {focused && <StatusBar style="light" />}
      <TextRoom widest={isRoomy ? PANEL_WIDTH : 0}>
        {!headless && <Header onBlack {...header} />}
        <View style={styles.stage}>{children}</View>
        {footer}
      </TextRoom>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  stage: { flex: 1, overflow: "hidden" },
});

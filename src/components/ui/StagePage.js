import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { colors } from "../../theme";
import Header from "./Header";

/** A black screen: a Header (which takes the other props), a stage that a ToolPanel can float in, and a `footer`. */
export default function StagePage({ headless, footer, children, ...header }) {
  const focused = useIsFocused();
  return (
    <SafeAreaView style={styles.page}>
      {focused && <StatusBar style="light" />}
      {!headless && <Header onBlack {...header} />}
      <View style={styles.stage}>{children}</View>
      {footer}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  stage: { flex: 1, overflow: "hidden" },
});

import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { scaled, space } from "../../theme";
import Glass from "../ui/Glass";
import ToolPanel from "../ui/ToolPanel";

/** The `stage` with the controls under it, or beside it on a wide screen. They never cover it. */
export default function StageLayout({ stage, sideWidth = 340, children }) {
  const { width, height } = useWindowDimensions();
  const [covered, setCovered] = useState(0);
  const wide = width > height;

  return (
    <View style={styles.layout}>
      <View style={[styles.stage, { marginBottom: wide ? space.l : covered + space.s }]}>{stage}</View>
      {wide ? (
        <Glass style={[styles.side, { width: scaled(sideWidth) }]}>
          <ScrollView bounces={false} contentContainerStyle={styles.rows}>
            {children}
          </ScrollView>
        </Glass>
      ) : (
        <ToolPanel gap={space.s} onCover={setCovered}>
          {children}
        </ToolPanel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, flexDirection: "row" },
  stage: { flex: 1 },
  side: { maxHeight: "95%", alignSelf: "center", marginHorizontal: space.l },
  rows: { padding: space.m, gap: space.m },
});

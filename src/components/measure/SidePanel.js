import { ScrollView, StyleSheet, View } from "react-native";
import { scaled, space } from "../../theme";
import Glass from "../ui/Glass";
import MeasureLegend from "./MeasureLegend";

/** The legend and the tools beside the photo, where the screen is wide. */
export default function SidePanel({ onDelete, children }) {
  return (
    <View style={styles.side}>
      <View style={styles.legend}>
        <MeasureLegend open onDelete={onDelete} />
      </View>
      <Glass style={styles.glass}>
        <ScrollView bounces={false} contentContainerStyle={styles.tools}>
          {children}
        </ScrollView>
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { width: scaled(368), gap: space.s, paddingHorizontal: space.m, paddingBottom: space.xs },
  legend: { flex: 1, minHeight: scaled(60) },
  glass: { flexShrink: 1 },
  tools: { padding: scaled(10), gap: space.s },
});

import { ScrollView, StyleSheet, View } from "react-native";
import { useMeasure, useMeasureActions } from "../../state/measure/MeasureContext";
import { offersLandmarks } from "../../state/measure/selectors";
import { scaled, space } from "../../theme";
import ViewPills from "../named/ViewPills";
import IconButton from "../ui/IconButton";
import KindPills from "./KindPills";
import MeasureActions from "./MeasureActions";
import NudgeRow from "./NudgeRow";
import StepRow from "./StepRow";

// Room for the chosen pill's glow, which the scroller would cut off.
const GLOW = scaled(6);

/** The panel's three rows. Their content changes with the work, but their height does not, so the photo holds still. */
export default function Tools(props) {
  const actions = useMeasureActions();
  const measuring = useMeasure((state) => state.mode === "measure");
  const view = useMeasure((state) => !offersLandmarks(state) && state.sheet.analysis?.view);
  const nudging = useMeasure((state) => state.pointIndex !== null);
  const canUndo = useMeasure((state) => state.past.length > 0);
  const canRedo = useMeasure((state) => state.future.length > 0);

  return (
    <>
      <View style={styles.row}>
        {/* Under large text the pills scroll, since more rows of them would shrink the photo. */}
        <ScrollView horizontal bounces={false} style={styles.pills} contentContainerStyle={styles.strip}>
          {view && measuring ? (
            <ViewPills value={view} onChange={actions.correctView} style={styles.views} />
          ) : (
            <KindPills disabled={!measuring} />
          )}
        </ScrollView>
        <IconButton
          label="Undo"
          icon="arrow-undo"
          tone="plain"
          disabled={!measuring || !canUndo}
          onPress={actions.undo}
        />
        <IconButton
          label="Redo"
          icon="arrow-redo"
          tone="plain"
          disabled={!measuring || !canRedo}
          onPress={actions.redo}
        />
      </View>
      {nudging ? <NudgeRow /> : <StepRow />}
      <MeasureActions {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  // Their heads are taller than the kinds' glyphs, and borrow from the padding.
  views: { marginVertical: -scaled(3) },
  strip: { flexGrow: 1, flexDirection: "column", paddingVertical: GLOW, paddingLeft: GLOW },
  pills: { flex: 1, marginVertical: -GLOW, marginLeft: -GLOW, marginRight: space.xs },
});

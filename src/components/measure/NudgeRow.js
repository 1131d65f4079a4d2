import { StyleSheet, View } from "react-native";
import { POINTS_OVERLAP, pointsOverlap } from "../../measure/angles";
import { useMeasure, useMeasureActions } from "../../state/measure/MeasureContext";
import { selected } from "../../state/measure/selectors";
import useTextScale from "../../state/useTextScale";
import { hintColors, radius, scaled, space, TARGET } from "../../theme";
import NudgePad from "../stage/NudgePad";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import pointName from "./pointName";
import { STEP_HEIGHT } from "./StepRow";

/** Moves the chosen point a pixel at a time. */
export default function NudgeRow() {
  const actions = useMeasureActions();
  const measurement = useMeasure(selected);
  const index = useMeasure((state) => state.pointIndex);
  const overlap = useMeasure((state) => pointsOverlap(selected(state), state.photo));
  const enlarged = useTextScale() > 1;
  const { text, fill } = hintColors[overlap ? "caution" : "editing"];

  return (
    <View style={[styles.row, { backgroundColor: fill }]}>
      <Touchable
        label={`Next after point ${index + 1}`}
        onPress={() => actions.selectPoint((index + 1) % measurement.points.length)}
        style={[styles.name, enlarged && styles.ownLine]}
      >
        <Text variant="label" color={text}>
          Point {index + 1}
        </Text>
        <Text variant="small" color={text} numberOfLines={enlarged ? undefined : 1}>
          {overlap ? POINTS_OVERLAP : (pointName(measurement, index) ?? "1 pixel a tap")}
        </Text>
      </Touchable>
      <NudgePad color={text} onNudge={(dx, dy) => actions.nudge(index, dx, dy)} />
      <IconButton
        label="Done nudging"
        icon="checkmark-circle"
        tone="plain"
        color={text}
        onPress={() => actions.selectPoint(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: scaled(STEP_HEIGHT) + 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-around",
    alignItems: "center",
    borderRadius: radius.hint,
  },
  name: { flexGrow: 1, flexBasis: 0, minHeight: TARGET, justifyContent: "center", paddingLeft: space.s + 2 },
  ownLine: {
    flexBasis: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "baseline",
    columnGap: space.s,
  },
});

import { StyleSheet, View } from "react-native";
import { handlesOf } from "../../overlay/steps";
import { useMeasure, useMeasureActions } from "../../state/measure/MeasureContext";
import { selected } from "../../state/measure/selectors";
import { colors, scaled, shadows, TARGET } from "../../theme";
import { NUDGES } from "../stage/NudgePad";
import Pinned from "../stage/Pinned";
import FadeIn from "../ui/FadeIn";
import Touchable from "../ui/Touchable";
import pointName from "./pointName";

const ACTIONS = NUDGES.map(({ name, label }) => ({ name, label }));

/**
 * The selected measurement's points for screen readers and keyboards; fingers pass through to the stage. Each also
 * carries the ring that marks it as chosen, or as just moved onto a sticker.
 */
export default function PointTargets() {
  const actions = useMeasureActions();
  const measurement = useMeasure(selected);
  const pointIndex = useMeasure((state) => state.pointIndex);
  const snappedIndex = useMeasure((state) => state.notice?.snappedIndex);

  function act(index, { actionName }) {
    const nudge = NUDGES.find(({ name }) => name === actionName);
    if (nudge) actions.nudge(index, nudge.dx, nudge.dy);
    else actions.selectPoint(index);
  }

  return handlesOf(measurement).map((anchor, index) => (
    <Pinned key={index} anchor={anchor} dx={-TARGET / 2} dy={-TARGET / 2}>
      <Touchable
        label={[`Point ${index + 1}`, pointName(measurement, index)].filter(Boolean).join(", ")}
        selected={index === pointIndex}
        accessibilityActions={[{ name: "activate" }, ...ACTIONS]}
        onAccessibilityAction={({ nativeEvent }) => act(index, nativeEvent)}
        onAccessibilityTap={() => actions.selectPoint(index)}
        onPress={() => actions.selectPoint(index)}
        style={styles.target}
      >
        {index === snappedIndex && <FadeIn style={[styles.ring, styles.snapped]} />}
        {index === pointIndex && <View style={styles.ring} />}
      </Touchable>
    </Pinned>
  ));
}

const styles = StyleSheet.create({
  target: { width: TARGET, height: TARGET, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  ring: {
    width: scaled(20),
    height: scaled(20),
    borderRadius: scaled(10),
    borderWidth: 1.5,
    borderColor: colors.white,
    boxShadow: shadows.glow(colors.black),
  },
  snapped: { borderWidth: 2.5, borderColor: colors.level },
});

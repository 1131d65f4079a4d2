import { StyleSheet, View } from "react-native";
import { displayNameOf } from "../../body/landmarks";
import { promptsOf } from "../../measure/named/catalog";
import { spokenReadings } from "../../overlay/spoken";
import { isComplete, movableOf } from "../../state/measure/draft";
import { useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import { selected } from "../../state/measure/selectors";
import useSettings from "../../state/useSettings";
import { colors, scaled, shadows, TARGET } from "../../theme";
import { NUDGES } from "../stage/NudgePad";
import Pinned from "../stage/Pinned";
import FadeIn from "../ui/FadeIn";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const ACTIONS = NUDGES.map(({ name, label }) => ({ name, label }));

/** What a point stands on ("Left knee"), or null for a plain one placed by hand. */
export function pointName(measurement, index) {
  if (measurement.name) return promptsOf(measurement)[index].label;
  const { landmark } = measurement.points[index];
  return landmark ? displayNameOf(landmark) : null;
}

/**
 * The selected measurement's points for screen readers and keyboards; fingers pass through to the stage. Each also
 * carries the ring that marks it as chosen, or as just moved onto a sticker.
 */
export default function PointTargets() {
  const actions = useMeasureActions();
  const measurement = useMeasure(selected);
  const pointIndex = useMeasure((state) => state.pointIndex);
  const snapped = useMeasure((state) => state.notice?.snapped);

  function act(index, { actionName }) {
    const nudge = NUDGES.find(({ name }) => name === actionName);
    if (nudge) actions.nudge(index, nudge.dx, nudge.dy);
    else actions.selectPoint(index);
  }

  return movableOf(measurement).map((anchor, index) => (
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
        {measurement.points[index] === snapped && <FadeIn style={[styles.ring, styles.snapped]} />}
        {index === pointIndex && <View style={styles.ring} />}
      </Touchable>
    </Pinned>
  ));
}

/** Speaks the selected measurement's angles each time they settle. */
export function Announcer() {
  const measurement = useMeasure(selected);
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const words = isComplete(measurement) ? spokenReadings(measurement, photo, decimals) : "";

  return (
    <Text testID="announcement" role="status" aria-live="polite" color={colors.white} style={styles.unseen}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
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

import { StyleSheet } from "react-native";
import { displayNameOf } from "../../body/landmarks";
import { formatSigned } from "../../measure/format";
import { promptsOf } from "../../measure/named/catalog";
import { spokenReadings } from "../../overlay/spoken";
import { isComplete, movableOf } from "../../state/measure/draft";
import { useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import { hasMarkedLine, selected } from "../../state/measure/selectors";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import { NudgeTarget, Ring } from "../stage/Nudging";
import Text from "../ui/Text";

/** What a point stands on ("Left knee"), or null for a plain one placed by hand. */
export function pointName(measurement, index) {
  if (measurement.name) return promptsOf(measurement)[index].label;
  const { landmark } = measurement.points[index];
  return landmark ? displayNameOf(landmark) : null;
}

/** The selected measurement's points for screen readers and keyboards, with a ring on the chosen or snapped one. */
export default function PointTargets() {
  const actions = useMeasureActions();
  const measurement = useMeasure(selected);
  const pointIndex = useMeasure((state) => state.pointIndex);
  const snapped = useMeasure((state) => state.notice?.snapped);
  const photo = useMeasure((state) => state.photo);
  const anchors = movableOf(measurement);
  const onSticker = anchors[measurement.points.indexOf(snapped)];
  const ringed = onSticker ?? anchors[pointIndex];

  return (
    <>
      {anchors.map((anchor, index) => (
        <NudgeTarget
          key={index}
          {...{ photo, anchor }}
          label={[`Point ${index + 1}`, pointName(measurement, index)].filter(Boolean).join(", ")}
          selected={index === pointIndex}
          onNudge={(dx, dy) => actions.nudge(index, dx, dy)}
          onPress={() => actions.selectPoint(index)}
        />
      ))}
      {ringed && <Ring anchor={ringed} snapped={Boolean(onSticker)} />}
    </>
  );
}

function announcementOf(state, decimals) {
  const { mode, photo } = state;
  if (!mode.line) return isComplete(selected(state)) ? spokenReadings(selected(state), photo, decimals) : "";
  return mode.type === "level" && hasMarkedLine(state) ? `Corrected by ${formatSigned(photo.levelDeg, decimals)}` : "";
}

/** Speaks the selected measurement's angles, or a level line's correction, each time they settle. */
export function Announcer() {
  const decimals = useSettings((settings) => settings.decimals);
  const words = useMeasure((state) => announcementOf(state, decimals));

  return (
    <Text testID="announcement" role="status" aria-live="polite" color={colors.white} style={styles.unseen}>
      {words}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden" },
});

import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { bodyDrawing } from "../../diagram/bodyDrawing";
import { SIDE } from "../../diagram/sideBody";
import { LINE_COLORS } from "../../overlay/palette";
import { colors, radius, scaled } from "../../theme";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

const JOINTS = [SIDE.spots.hip, SIDE.spots.shoulder, SIDE.spots.ear];
const [HIP_X, HIP_Y] = SIDE.spots.hip;
const GLOW = [{ strokeWidth: 7, strokeOpacity: 0.15 }, { strokeWidth: 4.5, strokeOpacity: 0.25 }, { strokeWidth: 1.5 }];

/** A body from the side that leans by `lean` degrees, with its line from hip to ear against the vertical. */
function MeasuredBody({ x, lean, color }) {
  const { outline, hair } = bodyDrawing("right");
  const tipped = `translate(0 ${HIP_Y}) skewX(${-lean}) translate(0 ${-HIP_Y})`;
  return (
    <G transform={`translate(${x} 0)`} strokeLinecap="round" strokeLinejoin="round">
      <G transform={tipped} stroke={colors.mutedOnBlack} strokeWidth={0.6}>
        <Path d={outline} fill={colors.ink} />
        <Path d={hair} fill={colors.muted} />
      </G>
      <Path d={`M${HIP_X} -6V${HIP_Y}`} stroke={colors.white} strokeWidth={0.6} strokeDasharray="2 3" />
      <G transform={tipped}>
        {GLOW.map((stroke) => (
          <Path key={stroke.strokeWidth} d={`M${JOINTS.join("L")}`} fill="none" stroke={color} {...stroke} />
        ))}
        {JOINTS.map(([cx, cy]) => (
          <Circle key={cy} cx={cx} cy={cy} r={2.4} fill={color} stroke={colors.white} strokeWidth={0.8} />
        ))}
      </G>
    </G>
  );
}

/** What the app is for: the same body, measured on two days. */
function ChangeDrawing() {
  return (
    <View aria-hidden style={styles.stage}>
      <Svg width="100%" height="100%" viewBox="-80 -12 160 118" preserveAspectRatio="xMidYMax meet">
        <MeasuredBody x={-46} lean={10} color={colors.amber} />
        <Path d="M-6 50H10M4 44L10 50L4 56" fill="none" stroke={colors.white} strokeWidth={1.5} strokeLinecap="round" />
        <MeasuredBody x={46} lean={2} color={LINE_COLORS.at(-1)} />
      </Svg>
    </View>
  );
}

const FIRST_STEPS = {
  photo: {
    picture: <ChangeDrawing />,
    pictureHeight: 220,
    message: "Measure posture on photos, and see what has changed. All stays on this device.",
  },
  video: { icon: "videocam", message: "Record or import a video to measure one frame or follow a movement." },
  image: {
    icon: "analytics",
    message: "Measure a photo and tap Save image to keep it here with its lines and angles.",
  },
};

/** `actions` are the Button props of the ways to add a record. The children go under them. */
export default function EmptyList({ type, filtered, actions, onShowAll, children }) {
  if (filtered) {
    return (
      <EmptyState icon="search" title="Nothing found" message="No name, label or note in this list matches.">
        <Button label="Show all records" tone="neutral" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState title="No records yet" {...FIRST_STEPS[type]}>
      <ActionRow>
        {actions.map((action) => (
          <Button key={action.label} tone="neutral" {...action} />
        ))}
      </ActionRow>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    width: "100%",
    maxWidth: scaled(320),
    borderRadius: radius.card,
    backgroundColor: colors.black,
    overflow: "hidden",
  },
});

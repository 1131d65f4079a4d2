import { StyleSheet, View } from "react-native";
import { toOutput } from "../../overlay/steps";
import useTextScale from "../../state/useTextScale";
import { colors, hintColors, radius, scaled, shadows, space, TARGET } from "../../theme";
import FadeIn from "../ui/FadeIn";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Pinned from "./Pinned";
import { useStage } from "./StageContext";

// The ways to move something on a photo without dragging it. Each calls `onNudge(dx, dy)`, in pixels of the photo.

const WAYS = [
  { key: "ArrowLeft", near: "Move left", far: "Jump left", icon: "arrow-back", dx: -1, dy: 0 },
  { key: "ArrowUp", near: "Move up", far: "Jump up", icon: "arrow-up", dx: 0, dy: -1 },
  { key: "ArrowDown", near: "Move down", far: "Jump down", icon: "arrow-down", dx: 0, dy: 1 },
  { key: "ArrowRight", near: "Move right", far: "Jump right", icon: "arrow-forward", dx: 1, dy: 0 },
];
// Of the photo's long side.
const JUMP_SHARE = 0.02;
const RING = scaled(20);

/** Two lines of a hint, whose place a NudgeRow takes. */
export const STEP_HEIGHT = 46;

const spokenPlace = ({ x, y }) => `${Math.round(100 * x)}% from the left, ${Math.round(100 * y)}% from the top`;

/**
 * A place on a PhotoStage as a button for screen readers, whose actions move it, and for arrow keys, which jump with
 * Shift. Fingers pass through to the stage. `more` holds further actions, by their words.
 */
export function NudgeTarget({ photo, anchor, step = 1, jump, more, onNudge, onPress, ...rest }) {
  // It is not seen, so it need not follow a gesture frame by frame.
  const { x, y } = toOutput(anchor, useStage().settled);
  const pixels = { near: step, far: jump ?? Math.ceil(JUMP_SHARE * Math.max(photo.width, photo.height)) };
  const moves = Object.entries(pixels).flatMap(([reach, by]) =>
    WAYS.map((way) => [way[reach], () => onNudge(way.dx * by, way.dy * by)]),
  );
  const actions = { activate: onPress, ...Object.fromEntries(moves), ...more };
  const onKeyDown = ({ nativeEvent: { key, shiftKey } }) =>
    actions[WAYS.find((way) => way.key === key)?.[shiftKey ? "far" : "near"]]?.();

  return (
    <Touchable
      accessibilityValue={{ text: spokenPlace(anchor) }}
      // iOS lists "activate" among the others, and reads out the name of one that has no label.
      accessibilityActions={Object.keys(actions).map((name) => ({
        name,
        label: name === "activate" ? "Select" : name,
      }))}
      onAccessibilityAction={({ nativeEvent }) => actions[nativeEvent.actionName]()}
      // Without this, VoiceOver would tap the photo there.
      onAccessibilityTap={onPress}
      onPress={onPress}
      onKeyDown={onKeyDown}
      style={[styles.target, { left: x - TARGET / 2, top: y - TARGET / 2 }]}
      {...rest}
    />
  );
}

/** Marks the point that the arrows move, or one that has `snapped` to a sticker. */
export function Ring({ anchor, snapped }) {
  return (
    <Pinned anchor={anchor} dx={-RING / 2} dy={-RING / 2}>
      <FadeIn style={[styles.ring, snapped && styles.snapped]} />
    </Pinned>
  );
}

/** Four arrows for a row, each of which moves by one pixel. */
export function NudgePad({ color, onNudge }) {
  return WAYS.map(({ key, near, icon, dx, dy }) => (
    <IconButton key={key} label={near} icon={icon} tone="plain" color={color} onPress={() => onNudge(dx, dy)} />
  ));
}

/** The arrows, beside the `name` of what they move. Pressing that goes on to the next. */
export function NudgeRow({ name, detail, tone = "editing", onNudge, onNext, onDone }) {
  const enlarged = useTextScale() > 1;
  const { text, fill } = hintColors[tone];
  return (
    <View style={[styles.row, { backgroundColor: fill }]}>
      <Touchable
        label={`Next after ${name.toLowerCase()}`}
        onPress={onNext}
        style={[styles.name, enlarged && styles.ownLine]}
      >
        <Text variant="label" color={text}>
          {name}
        </Text>
        <Text variant="small" color={text} numberOfLines={enlarged ? undefined : 1}>
          {detail ?? (enlarged ? "1 pixel a tap" : "1 pixel")}
        </Text>
      </Touchable>
      <NudgePad color={text} onNudge={onNudge} />
      <IconButton label="Done nudging" icon="checkmark-circle" tone="plain" color={text} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", width: TARGET, height: TARGET, borderRadius: TARGET / 2, pointerEvents: "none" },
  ring: {
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 1.5,
    borderColor: colors.white,
    boxShadow: shadows.glow(colors.black),
  },
  snapped: { borderWidth: 2.5, borderColor: colors.level },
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

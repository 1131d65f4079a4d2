import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import useLayoutSize from "../../state/useLayoutSize";
import { colors, scaled, shadows } from "../../theme";
import { clamp } from "../../utils/clamp";

const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/**
 * Makes its children a slider. `onSlide` gets the finger's place between the two `insets`, from 0 to 1; `onStep` gets
 * ±1 from a screen reader or an arrow key. The caller gives the `aria-` label and values.
 */
export default function Slider({ insets, onSlide, onRelease, onStep, ...rest }) {
  const [size, onLayout] = useLayoutSize();

  const slide = ({ x }) => size && onSlide(clamp((x - insets.left) / (size.width - insets.left - insets.right), 0, 1));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(slide)
    .onUpdate(slide)
    .onFinalize(() => onRelease?.());
  const stepFor = (name) => STEPS[name] && onStep(STEPS[name]);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        // iOS gives `role="slider"` no trait, so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        tabIndex={0}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => stepFor(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => stepFor(nativeEvent.key)}
        onLayout={onLayout}
        {...rest}
      />
    </GestureDetector>
  );
}

export const KNOB = scaled(22);
/** The room to leave at each end for the knob. */
export const TRACK_INSETS = { left: KNOB / 2, right: KNOB / 2 };

/** A slider's bar, with its knob at `share` of the way along. */
export function SliderTrack({ share }) {
  const along = `${100 * share}%`;
  return (
    <View style={styles.track}>
      <View style={[styles.filled, { width: along }]} />
      <View style={[styles.knob, { left: along }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: scaled(6),
    marginVertical: scaled(13),
    justifyContent: "center",
    borderRadius: scaled(3),
    backgroundColor: colors.track,
  },
  filled: { height: "100%", borderRadius: scaled(3), backgroundColor: colors.action },
  knob: {
    position: "absolute",
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: KNOB / 2,
    borderWidth: scaled(3),
    borderColor: colors.white,
    backgroundColor: colors.action,
    boxShadow: shadows.raised,
  },
});

import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "../../utils/clamp";

const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/**
 * Makes its children a slider. `onSlide` gets the finger's place between the two `insets`, from 0 to 1; `onStep` gets
 * ±1 from a screen reader or an arrow key. The caller gives the `aria-` label and values.
 */
export default function SliderArea({ insets, onSlide, onRelease, onStep, ...rest }) {
  const [width, setWidth] = useState(0);

  const slide = ({ x }) => onSlide(clamp((x - insets.left) / (width - insets.left - insets.right), 0, 1));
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
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        {...rest}
      />
    </GestureDetector>
  );
}

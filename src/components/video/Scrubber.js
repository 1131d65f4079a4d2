import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { clamp } from "../../utils/clamp";
import formatClock from "../../video/formatClock";

const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

/** Makes its children, which draw `fromMs` to `toMs` between the two `insets`, move the video under a finger. */
export default function Scrubber({ playback, fromMs, toMs, insets, children }) {
  const { timeline } = playback.clip;
  const frame = useStore(playback.store, (state) => state.frame);
  const [width, setWidth] = useState(0);

  function frameUnder({ x }) {
    const share = (x - insets.left) / (width - insets.left - insets.right);
    return timeline.frameAt(fromMs + clamp(share, 0, 1) * (toMs - fromMs));
  }
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((touch) => playback.scrubTo(frameUnder(touch)))
    .onUpdate((touch) => playback.scrubTo(frameUnder(touch)))
    .onFinalize(() => playback.step(0));
  const stepFor = (name) => STEPS[name] && playback.step(STEPS[name]);

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label="Video position"
        aria-valuemin={1}
        aria-valuemax={timeline.last + 1}
        aria-valuenow={frame + 1}
        aria-valuetext={`${formatClock(timeline.startOf(frame))}, frame ${frame + 1}`}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => stepFor(nativeEvent.actionName)}
        onKeyDown={({ nativeEvent }) => stepFor(nativeEvent.key)}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

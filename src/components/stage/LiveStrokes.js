import isEqual from "lodash/isEqual";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";
import { pathData } from "../../overlay/steps";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const drawsTheSame = (a, b) => a.box === b.box && a.drag === b.drag && isEqual([a.steps, a.paint], [b.steps, b.paint]);

/** A path that follows the shared `box` and `drag` on the UI thread. It is redrawn, not scaled, so it stays sharp. */
export const LivePath = memo(function LivePath({ steps, paint, box, drag }) {
  const animatedProps = useAnimatedProps(() => ({ d: pathData(steps, box.get(), drag?.get()) }));
  // The paint is inherited, so that a frame sets nothing but the outline.
  return (
    <G {...paint}>
      <AnimatedPath animatedProps={animatedProps} />
    </G>
  );
}, drawsTheSame);

/** Strokes ({ key, steps, paint }) on a canvas the size of its parent, never of the zoomed photo: Android would blur it. */
function LiveStrokes({ strokes, box, drag }) {
  if (strokes.length === 0) return null;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {strokes.map(({ key, steps, paint }) => (
        <LivePath key={key} steps={steps} paint={paint} box={box} drag={drag} />
      ))}
    </Svg>
  );
}

export default memo(LiveStrokes);

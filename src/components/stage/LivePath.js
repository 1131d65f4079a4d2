import isEqual from "lodash/isEqual";
import { memo } from "react";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { G, Path } from "react-native-svg";
import { pathData } from "../../overlay/steps";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A path that follows the shared `box` and `drag` on the UI thread. It is redrawn, not scaled, so it stays sharp. */
function LivePath({ steps, paint, box, drag }) {
  const animatedProps = useAnimatedProps(() => ({ d: pathData(steps, box.get(), drag?.get()) }));
  // The paint is inherited, so that a frame sets nothing but the outline.
  return (
    <G {...paint}>
      <AnimatedPath animatedProps={animatedProps} />
    </G>
  );
}

const drawsTheSame = (a, b) => a.box === b.box && a.drag === b.drag && isEqual([a.steps, a.paint], [b.steps, b.paint]);

export default memo(LivePath, drawsTheSame);

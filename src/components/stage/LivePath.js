import { memo } from "react";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { pathData } from "../../measure/overlay/steps";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A path that follows the shared `box` and `drag` on the UI thread. It is redrawn, not scaled, so it stays sharp. */
function LivePath({ steps, paint, box, drag }) {
  const animatedProps = useAnimatedProps(() => ({ d: pathData(steps, box.get(), drag?.get()) }));
  return <AnimatedPath animatedProps={animatedProps} {...paint} />;
}

export default memo(LivePath);

import { useEffect } from "react";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import { FADE_MS } from "../../theme";

/** Appears after `delay` ms, so that a state which passes quickly never flashes. */
export default function FadeIn({ delay = 0, style, ...rest }) {
  const duration = useReducedMotion() ? 0 : FADE_MS;
  const opacity = useSharedValue(delay + duration === 0 ? 1 : 0);
  useEffect(() => {
    opacity.set(withDelay(delay, withTiming(1, { duration }), ReduceMotion.Never));
  }, [opacity, delay, duration]);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, fade]} {...rest} />;
}

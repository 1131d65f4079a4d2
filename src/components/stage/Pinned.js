import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { locate } from "../../overlay/steps";
import { useStage } from "./StageContext";

/** A transform as a string, which Reanimated can compare, so that a gesture leaves alone all that it does not move. */
export function translation(x, y) {
  "worklet";
  return `translateX(${x.toFixed(2)}px) translateY(${y.toFixed(2)}px)`;
}

/** A view that keeps its size and stays `dx` and `dy` from a place on the photo. */
export default function Pinned({ anchor, dx = 0, dy = 0, style, ...rest }) {
  const { box, drag } = useStage();
  const position = useAnimatedStyle(() => {
    const at = locate(anchor, box.get(), drag.get());
    return { transform: translation(at.x + dx, at.y + dy) };
  });
  return <Animated.View style={[styles.pinned, style, position]} {...rest} />;
}

const styles = StyleSheet.create({
  pinned: { position: "absolute", left: 0, top: 0 },
});

import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { locate } from "../../overlay/steps";
import { useStage } from "./StageContext";

/** A view that keeps its size and stays `dx` and `dy` from a place on the photo. */
export default function Pinned({ anchor, dx = 0, dy = 0, style, ...rest }) {
  const { box, drag } = useStage();
  const position = useAnimatedStyle(() => {
    const at = locate(anchor, box.get(), drag.get());
    // As a string, which Reanimated can compare, so that a drag leaves alone all that it does not move.
    return { transform: `translateX(${(at.x + dx).toFixed(2)}px) translateY(${(at.y + dy).toFixed(2)}px)` };
  });
  return <Animated.View style={[styles.pinned, style, position]} {...rest} />;
}

const styles = StyleSheet.create({
  pinned: { position: "absolute", left: 0, top: 0 },
});

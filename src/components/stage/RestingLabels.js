import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg from "react-native-svg";
import PlacedLabels from "./PlacedLabels";
import { useStage } from "./StageContext";

/** Any number of labels as one sheet: it pans with the photo and steps aside for a zoom, until laid out again. */
function RestingLabels({ labels }) {
  const { box, settled } = useStage();
  const follow = useAnimatedStyle(() => {
    const { x, y, width } = box.get();
    return {
      opacity: Math.abs(width - settled.width) < 2 ? 1 : 0,
      transform: [{ translateX: x - settled.x }, { translateY: y - settled.y }],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, follow]}>
      <Svg width="100%" height="100%">
        <PlacedLabels labels={labels} />
      </Svg>
    </Animated.View>
  );
}

export default memo(RestingLabels);

import { useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { colors } from "../../theme";

export default function ShutterFlash({ camera }) {
  const opacity = useSharedValue(0);
  useEffect(
    () =>
      camera.subscribe(({ phase }, before) => {
        if (phase !== "shooting" || before.phase === "shooting") return;
        opacity.set(withSequence(withTiming(0.8, { duration: 20 }), withTiming(0, { duration: 80 })));
      }),
    [camera, opacity],
  );
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.white }, fade]} />;
}

import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from "react-native-reanimated";
import { useStore } from "zustand";
import { gridLines } from "../../capture/framing";
import { useApp } from "../../state/AppContext";
import useSettings from "../../state/useSettings";
import { colors, fonts } from "../../theme";
import Text from "../ui/Text";
import GuideLines from "./GuideLines";
import UprightGuide from "./UprightGuide";

/** Digits large enough to read from across a room. */
function Countdown({ camera, size }) {
  const secondsLeft = useStore(camera, (state) => state.secondsLeft);
  if (secondsLeft === null) return null;
  const side = Math.min(size.width, size.height) * 0.42;
  return (
    <View style={styles.upperHalf}>
      <View style={[styles.disc, { width: side, height: side, borderRadius: side / 2 }]}>
        <Text
          role="timer"
          aria-live="assertive"
          allowFontScaling={false}
          color={colors.white}
          style={{ fontFamily: fonts.bold, fontSize: side * 0.68, lineHeight: side * 0.85 }}
        >
          {secondsLeft}
        </Text>
      </View>
    </View>
  );
}

function ShutterFlash({ camera }) {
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

/**
 * The live picture and what is drawn over it. Children are drawn as they would lie on the saved photo, so they are
 * mirrored along with the front camera's preview.
 */
export default function Viewfinder({ camera, mode, size, children }) {
  const { Preview } = useApp().device.camera;
  const { cameraFacing, gridShow, guideShow } = useSettings();
  const focused = useIsFocused();
  const { attachPreview, markReady, markFailed } = camera.getState();
  return (
    <View testID="viewfinder" style={[styles.frame, size]}>
      {focused && (
        <Preview
          key={`${mode} ${cameraFacing}`}
          ref={attachPreview}
          mode={mode}
          facing={cameraFacing}
          onReady={markReady}
          onError={markFailed}
        />
      )}
      <View style={[StyleSheet.absoluteFill, cameraFacing === "front" && styles.mirrored]}>{children}</View>
      {gridShow && <GuideLines {...size} look="grid" lines={gridLines(size)} />}
      {guideShow && <UprightGuide camera={camera} size={size} />}
      <Countdown camera={camera} size={size} />
      <ShutterFlash camera={camera} />
    </View>
  );
}

const styles = StyleSheet.create({
  upperHalf: { position: "absolute", left: 0, right: 0, bottom: "50%", alignItems: "center" },
  disc: { alignItems: "center", justifyContent: "center", backgroundColor: colors.legend, opacity: 0.85 },
  frame: { overflow: "hidden", backgroundColor: colors.ink, pointerEvents: "none" },
  mirrored: { transform: [{ scaleX: -1 }] },
});

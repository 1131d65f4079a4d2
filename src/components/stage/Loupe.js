import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withDelay, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { circle, handlesOf, toOutput } from "../../overlay/steps";
import { lineSteps } from "../../overlay/strokes";
import { loupeCentre } from "../../overlay/viewport";
import { colors, scaled, shadows } from "../../theme";
import { LivePath } from "./LiveStrokes";
import { useStage } from "./StageContext";
import StagePhoto from "./StagePhoto";

const RADIUS = scaled(56);
const MAGNIFICATION = 2.5;
// Long enough that a tap beside a point does not flash the loupe.
const SHOW_AFTER_MS = 120;

const AT_REST = { x: 0, y: 0, width: RADIUS, height: RADIUS };
const CENTRE = `M${RADIUS} ${RADIUS}`;
const CROSSHAIR = [circle(7), "m7 0h8", "m-7 0h-8", "m0 7v8", "m0 -7v-8", circle(0.4)]
  .map((mark) => CENTRE + mark)
  .join("");

/** Shows the spot under a held point enlarged, beside the finger. It runs wholly on the UI thread. */
function Loupe({ photo, measurement, color }) {
  const { box, drag, frame } = useStage();
  const held = useDerivedValue(() => drag.get() !== null);
  // Null at rest, so that a pinch costs the loupe nothing.
  const spot = useDerivedValue(() => drag.get() && { point: drag.get(), box: box.get() });

  const enlarged = useDerivedValue(() => {
    if (!spot.get()) return AT_REST;
    const { point } = spot.get();
    const width = spot.get().box.width * MAGNIFICATION;
    const height = spot.get().box.height * MAGNIFICATION;
    return { x: RADIUS - point.x * width, y: RADIUS - point.y * height, width, height };
  });
  const position = useAnimatedStyle(() => {
    const { x, y } = spot.get() ? loupeCentre(toOutput(spot.get().point, spot.get().box), RADIUS, frame) : AT_REST;
    return { transform: [{ translateX: x - RADIUS }, { translateY: y - RADIUS }] };
  });
  const fade = useAnimatedStyle(() => ({
    opacity: held.get() ? withDelay(SHOW_AFTER_MS, withTiming(1, { duration: 100 })) : 0,
  }));

  return (
    <Animated.View testID="loupe" aria-hidden style={[styles.loupe, position, fade]}>
      <View style={styles.lens}>
        <StagePhoto photo={photo} box={enlarged} />
        <Svg width={2 * RADIUS} height={2 * RADIUS} style={StyleSheet.absoluteFill}>
          <LivePath
            steps={lineSteps(measurement, handlesOf(measurement))}
            paint={{ stroke: color, strokeWidth: 1.5, fill: "none" }}
            box={enlarged}
            drag={drag}
          />
          <Path d={CROSSHAIR} fill="none" stroke={colors.scrim} strokeWidth={3} />
          <Path d={CROSSHAIR} fill="none" stroke={colors.white} strokeWidth={1.25} />
        </Svg>
      </View>
      <View style={styles.rim} />
    </Animated.View>
  );
}

export default memo(Loupe);

const round = { position: "absolute", left: 0, top: 0, width: 2 * RADIUS, height: 2 * RADIUS, borderRadius: RADIUS };
const styles = StyleSheet.create({
  loupe: { ...round, boxShadow: shadows.glass },
  lens: { ...round, overflow: "hidden", backgroundColor: colors.black },
  rim: { ...round, borderWidth: 3, borderColor: colors.white },
});

import isEqual from "lodash/isEqual";
import { memo, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useStore } from "zustand";
import { guideStatus, leanHint } from "../../capture/attitude";
import { crossLines } from "../../capture/framing";
import { formatSigned } from "../../measure/format";
import useSettings from "../../state/useSettings";
import { colors, scaled, shadows, space, textScales } from "../../theme";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import GuideLines from "./GuideLines";

const STIFF = { mass: 0.3, stiffness: 900, damping: 33 };

/** The world's horizontal and vertical. It is drawn once and turned on the UI thread, against the phone's roll. */
function TrueCross({ camera, size, look }) {
  const roll = useSharedValue(camera.getState().attitude?.rollDeg ?? 0);
  useEffect(
    () => camera.subscribe(({ attitude }) => roll.set(withSpring(attitude?.rollDeg ?? 0, STIFF))),
    [camera, roll],
  );
  const turn = useAnimatedStyle(() => ({ transform: [{ rotate: `${(-roll.get()).toFixed(2)}deg` }] }));

  const side = Math.hypot(size.width, size.height);
  const square = { width: side, height: side };
  const centred = { position: "absolute", left: (size.width - side) / 2, top: (size.height - side) / 2 };
  return (
    <Animated.View style={[square, centred, turn]}>
      <GuideLines {...square} look={look} lines={crossLines(square)} />
    </Animated.View>
  );
}

const LOOKS = {
  level: { words: "Level", icon: "checkmark-circle", color: colors.level },
  tilted: { words: "Tilted", icon: "sync", color: colors.amber },
  notUpright: { words: "Hold upright", icon: "phone-portrait-outline", color: colors.amber },
};

/** The roll in degrees and words, just under the cross so that the eye need not leave it. */
function RollReading({ camera, status }) {
  const decimals = useSettings((settings) => settings.decimals);
  const degrees = useStore(camera, ({ attitude }) => formatSigned(attitude?.rollDeg ?? 0, decimals));
  const lean = useStore(camera, ({ attitude }) => attitude && leanHint(attitude));
  const { words, icon, color } = LOOKS[status];
  return (
    <View style={styles.place}>
      <View accessible testID="guide" style={[styles.reading, { backgroundColor: color }]}>
        <Icon name={icon} size={16} color={colors.black} />
        {status !== "notUpright" && (
          <Text variant="subtitle" color={colors.black} figures centered style={styles.degrees}>
            {degrees}
          </Text>
        )}
        <Text aria-live="polite" variant="label" color={colors.black}>
          {words}
        </Text>
      </View>
      {lean && <Chip live icon="swap-vertical" label={lean} />}
    </View>
  );
}

/** A fixed cross, and a coloured one that lies on it when the phone is upright. */
function UprightGuide({ camera, size }) {
  const status = useStore(camera, ({ attitude }) => attitude && guideStatus(attitude));
  if (!status) return null;
  return (
    <View style={StyleSheet.absoluteFill}>
      <GuideLines {...size} look="reference" lines={crossLines(size)} />
      {status !== "notUpright" && <TrueCross camera={camera} size={size} look={status} />}
      <TextScaleLimit most={textScales.bar}>
        <RollReading camera={camera} status={status} />
      </TextScaleLimit>
    </View>
  );
}

export default memo(UprightGuide, isEqual);

const styles = StyleSheet.create({
  place: { position: "absolute", top: "50%", left: 0, right: 0, padding: space.l, gap: space.s, alignItems: "center" },
  reading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: scaled(5),
    borderRadius: scaled(20),
    boxShadow: shadows.raised,
  },
  degrees: { minWidth: scaled(46) },
});

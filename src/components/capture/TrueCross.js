import { useEffect } from "react";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { crossLines } from "../../capture/framing";
import GuideLines from "./GuideLines";

const STIFF = { mass: 0.3, stiffness: 900, damping: 33 };

/** The world's horizontal and vertical. It is drawn once and turned on the UI thread, against the phone's roll. */
export default function TrueCross({ camera, size, look }) {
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

import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { annotationsOf } from "../../overlay/annotations";
import useSettings from "../../state/useSettings";
import { colors, scaled, shadows } from "../../theme";
import Overlay from "../stage/Overlay";
import Icon from "../ui/Icon";

const MARK = scaled(36);

/** Lies over the picture, and marks the person who was tapped. */
export function PersonPicker({ box, near, onPick }) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => onPick({ x: x / box.width, y: y / box.height }));
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {near && (
          <View
            accessible
            role="img"
            aria-label="Person to follow"
            style={[styles.mark, { left: near.x * box.width - MARK / 2, top: near.y * box.height - MARK / 2 }]}
          >
            <Icon name="body" size={20} color={colors.black} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

/** A curve's lines and value on the frame that is showing. Nothing is drawn in a gap. */
export default function MovementOverlay({ video, playback, curve, box }) {
  const frame = useStore(playback.store, (state) => state.still?.frame ?? state.frame);
  const decimals = useSettings((settings) => settings.decimals);
  const seen = curve.at(playback.clip.timeline.startOf(frame));
  if (!seen) return null;
  const entries = annotationsOf([seen.measurement]);
  return (
    <Overlay
      entries={entries}
      photo={video}
      width={box.width}
      height={box.height}
      decimals={decimals}
      pointNumbers={false}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    position: "absolute",
    width: MARK,
    height: MARK,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MARK / 2,
    backgroundColor: colors.level,
    boxShadow: shadows.glow(colors.level),
  },
});

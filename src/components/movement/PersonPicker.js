import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { colors, scaled, shadows } from "../../theme";
import Icon from "../ui/Icon";

const MARK = scaled(36);

/** Lies over the picture, and marks the person who was tapped. */
export default function PersonPicker({ box, near, onPick }) {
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

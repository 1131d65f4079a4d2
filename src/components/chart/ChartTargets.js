import { Pressable, StyleSheet } from "react-native";
import { dotNear } from "../../measure/chart/chartShapes";
import { TARGET } from "../../theme";
import Touchable from "../ui/Touchable";

const DOT = 10;
const MOST_NAMED_DOTS = 60;

/**
 * Dots lie too close for a full-size target each, so a touch anywhere goes to the nearest one. The newest dots are
 * also named buttons, for screen readers and keyboards.
 */
export default function ChartTargets({ dots, labelOf, onPress }) {
  // A phone's press has a location, a browser's click an offset.
  function pressNearest({ nativeEvent: { locationX, locationY, offsetX, offsetY } }) {
    const dot = dotNear(dots, { x: locationX ?? offsetX, y: locationY ?? offsetY }, TARGET / 1.5);
    if (dot) onPress(dot.point);
  }
  const named = [...dots]
    .sort((a, b) => b.x - a.x)
    .slice(0, MOST_NAMED_DOTS)
    .reverse();
  return (
    <>
      <Pressable testID="plot" aria-hidden tabIndex={-1} onPress={pressNearest} style={StyleSheet.absoluteFill} />
      {named.map(({ x, y, point }, index) => (
        <Touchable
          key={index}
          label={labelOf(point)}
          haptic={null}
          onPress={() => onPress(point)}
          style={[styles.dot, { left: x - DOT / 2, top: y - DOT / 2 }]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dot: { position: "absolute", width: DOT, height: DOT, borderRadius: DOT / 2 },
});

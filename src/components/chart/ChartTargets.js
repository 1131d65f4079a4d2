import { Pressable, StyleSheet } from "react-native";
import { dotNear } from "../../charts/chartShapes";
import { TARGET } from "../../theme";
import Touchable from "../ui/Touchable";

const MOST_NAMED_DOTS = 60;

/**
 * The newest dots are named buttons, for screen readers and keyboards. Their targets overlap, so a layer over them all
 * gives a touch to the nearest dot.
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
      {named.map(({ x, y, point }, index) => (
        <Touchable
          key={index}
          label={labelOf(point)}
          haptic={null}
          onPress={() => onPress(point)}
          style={[styles.dot, { left: x - TARGET / 2, top: y - TARGET / 2 }]}
        />
      ))}
      <Pressable testID="plot" aria-hidden tabIndex={-1} onPress={pressNearest} style={StyleSheet.absoluteFill} />
    </>
  );
}

const styles = StyleSheet.create({
  dot: { position: "absolute", width: TARGET, height: TARGET, borderRadius: TARGET / 2 },
});

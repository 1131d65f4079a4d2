import { useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { chartShapes, dotNear } from "../../charts/chartShapes";
import useLayoutSize from "../../state/useLayoutSize";
import { colors, TARGET } from "../../theme";
import Touchable from "../ui/Touchable";
import ChartMarks from "./ChartMarks";

const RING = 20;
const MOST_NAMED_DOTS = 60;

/**
 * The newest dots are named buttons, for screen readers and keyboards. Their targets overlap, so a layer over them all
 * gives a touch to the nearest dot.
 */
function ChartTargets({ dots, labelOf, onPress }) {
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
          style={[styles.dot, { left: x, top: y }]}
        />
      ))}
      <Pressable testID="plot" aria-hidden tabIndex={-1} onPress={pressNearest} style={StyleSheet.absoluteFill} />
    </>
  );
}

/**
 * Draws `chartShapes` at the width that it is given. With `onPressPoint` its dots can be tapped, and `labelOf(point)`
 * names them. `cursor` is a point to mark.
 */
export default function Chart({ label, height, cursor, labelOf, onPressPoint, ...chart }) {
  const { series, axis, domain, markers, goals, signWords, unit } = chart;
  const [size, onLayout] = useLayoutSize();
  const width = size?.width;
  const shapes = useMemo(
    () => (width ? chartShapes({ series, axis, domain, markers, goals, signWords, unit, width, height }) : null),
    [series, axis, domain, markers, goals, signWords, unit, width, height],
  );
  const marked = shapes?.dots.find(({ point }) => point === cursor);
  return (
    <View style={{ height }} onLayout={onLayout}>
      {shapes && (
        <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
          <ChartMarks marks={shapes.marks} width={width} height={height} />
        </View>
      )}
      {marked && (
        <>
          <View
            style={[styles.cursor, { left: marked.x - 0.5, top: shapes.plot.top, bottom: height - shapes.plot.bottom }]}
          />
          <View style={[styles.ring, { left: marked.x - RING / 2, top: marked.y - RING / 2 }]} />
        </>
      )}
      {shapes && onPressPoint && <ChartTargets dots={shapes.dots} labelOf={labelOf} onPress={onPressPoint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: "absolute", width: TARGET, height: TARGET, margin: -TARGET / 2, borderRadius: TARGET / 2 },
  cursor: { position: "absolute", width: 1, backgroundColor: colors.ink },
  ring: {
    position: "absolute",
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: colors.ink,
  },
});

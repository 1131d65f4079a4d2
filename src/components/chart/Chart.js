import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { chartShapes } from "../../charts/chartShapes";
import useLayoutSize from "../../state/useLayoutSize";
import { colors } from "../../theme";
import ChartMarks from "./ChartMarks";
import ChartTargets from "./ChartTargets";

const RING = 20;

/**
 * Draws `chartShapes` at the width that it is given. With `onPressPoint` its dots can be tapped, and `labelOf(point)`
 * names them. `cursor` is a point to mark.
 */
export default function Chart({ label, height, cursor, labelOf, onPressPoint, ...chart }) {
  const { series, axis, domain, markers, signWords } = chart;
  const [size, onLayout] = useLayoutSize();
  const width = size?.width;
  const shapes = useMemo(
    () => (width ? chartShapes({ series, axis, domain, markers, signWords, width, height }) : null),
    [series, axis, domain, markers, signWords, width, height],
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

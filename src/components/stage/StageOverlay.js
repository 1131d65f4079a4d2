import groupBy from "lodash/groupBy";
import { useImperativeHandle, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { measurementAt } from "../../overlay/hit";
import { overlayShapes } from "../../overlay/shapes";
import { toOutput } from "../../overlay/steps";
import { intersection } from "../../overlay/viewport";
import { LiveLabel, RestingLabels } from "./Labels";
import LiveStrokes from "./LiveStrokes";
import { STAGE_SCALE, useStage } from "./StageContext";

const layerOf = (shapes) => ({
  strokes: shapes.flatMap(({ strokes }) => strokes),
  labels: shapes.flatMap(({ labels }) => labels),
});

const onePathPerColor = (strokes) =>
  Object.values(groupBy(strokes, "paint.stroke")).map((same) => ({
    ...same[0],
    steps: same.flatMap(({ steps }) => steps),
  }));

// Strokes and anchors follow a drag on the UI thread by themselves; only figures and placings come from React.
const reanchored = (labels, resting) =>
  labels.map((label) => ({ ...label, anchor: (resting.find(({ key }) => key === label.key) ?? label).anchor }));

/**
 * Measurements (`annotationsOf`) on a PhotoStage. `moving` is the bright entry as it is in mid-drag: only it is laid
 * out again. The `ref` answers `measurementAt({ x, y })`.
 */
export default function StageOverlay({ entries, moving, photo, decimals, pointNumbers, quietLabels = true, ref }) {
  const { box, drag, settled, frame } = useStage();

  const { options, shapes, quiet, bright } = useMemo(() => {
    const options = { box: settled, bounds: intersection(settled, frame), scale: STAGE_SCALE, decimals, pointNumbers };
    const shapes = overlayShapes(entries, photo, options);
    const { strokes, labels } = layerOf(shapes.filter((shape) => shape.quiet));
    const bright = layerOf(shapes.filter((shape) => !shape.quiet));
    return { options, shapes, bright, quiet: { labels, strokes: onePathPerColor(strokes) } };
  }, [entries, photo, settled, frame, decimals, pointNumbers]);

  const moved = moving && layerOf(overlayShapes([moving], photo, { ...options, taken: quiet.labels }));
  const labels = moved ? reanchored(moved.labels, bright.labels) : bright.labels;

  useImperativeHandle(ref, () => ({ measurementAt: (place) => measurementAt(shapes, toOutput(place, settled)) }));

  return (
    <View testID="overlay" aria-hidden style={StyleSheet.absoluteFill}>
      <LiveStrokes strokes={quiet.strokes} box={box} />
      {quietLabels && quiet.labels.length > 0 && <RestingLabels labels={quiet.labels} />}
      <LiveStrokes strokes={bright.strokes} box={box} drag={drag} />
      {labels.map((label) => (
        <LiveLabel key={label.key} label={label} />
      ))}
    </View>
  );
}

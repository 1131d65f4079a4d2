import { groups } from "d3-array";
import { useImperativeHandle, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { measurementAt } from "../../overlay/hit";
import { withFiguresOf } from "../../overlay/labels";
import { overlayShapes } from "../../overlay/shapes";
import { toOutput } from "../../overlay/steps";
import { intersection } from "../../overlay/viewport";
import { LiveLabels, RestingMarks } from "./Labels";
import LiveStrokes from "./LiveStrokes";
import { STAGE_SCALE, useStage } from "./StageContext";

const layerOf = (shapes) => ({
  strokes: shapes.flatMap(({ strokes }) => strokes),
  labels: shapes.flatMap(({ labels }) => labels),
});

const onePathPerColor = (strokes) =>
  groups(strokes, ({ paint }) => paint.stroke).map(([, same]) => ({
    ...same[0],
    steps: same.flatMap(({ steps }) => steps),
  }));

/**
 * Measurements (`annotationsOf`) on a PhotoStage. `moving` is the bright entry as it is in mid-drag: its badges
 * follow. Labels keep to the photo, unless they may reach `pastEdges`. The `ref` answers `measurementAt({ x, y })`.
 */
export default function StageOverlay({
  entries,
  moving,
  photo,
  decimals,
  pointNumbers,
  quietLabels = true,
  pastEdges,
  ref,
}) {
  const { box, drag, settled, frame } = useStage();

  const { options, shapes, quiet, bright } = useMemo(() => {
    const bounds = pastEdges ? frame : intersection(settled, frame);
    const options = { box: settled, bounds, scale: STAGE_SCALE, decimals, pointNumbers };
    const shapes = overlayShapes(entries, photo, options);
    const { strokes, labels } = layerOf(shapes.filter((shape) => shape.quiet));
    const bright = layerOf(shapes.filter((shape) => !shape.quiet));
    const [dots, lines] = [true, false].map((wanted) => strokes.filter(({ role }) => (role === "quietDot") === wanted));
    return { options, shapes, bright, quiet: { labels, dots, strokes: onePathPerColor(lines) } };
  }, [entries, photo, settled, frame, decimals, pointNumbers, pastEdges]);

  // Strokes and anchors follow a drag on the UI thread by themselves; only the figures come from React.
  const labels = moving ? withFiguresOf(moving, bright.labels, photo, options) : bright.labels;

  useImperativeHandle(ref, () => ({ measurementAt: (place) => measurementAt(shapes, toOutput(place, settled)) }));

  return (
    <View testID="overlay" aria-hidden style={StyleSheet.absoluteFill}>
      <LiveStrokes strokes={quiet.strokes} box={box} />
      {quiet.dots.length > 0 && <RestingMarks dots={quiet.dots} labels={quietLabels ? quiet.labels : undefined} />}
      <LiveStrokes strokes={bright.strokes} box={box} drag={drag} />
      <LiveLabels labels={labels} />
    </View>
  );
}

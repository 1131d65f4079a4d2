import { useImperativeHandle, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { measurementAt } from "../../measure/overlay/hit";
import { overlayShapes } from "../../measure/overlay/shapes";
import { toOutput } from "../../measure/overlay/steps";
import { intersection } from "../../measure/overlay/viewport";
import LiveLabels from "./LiveLabels";
import LiveStrokes from "./LiveStrokes";
import { STAGE_SCALE, useStage } from "./StageContext";

const layerOf = (shapes) => ({
  strokes: shapes.flatMap(({ strokes }) => strokes),
  labels: shapes.flatMap(({ labels }) => labels),
});

/**
 * Measurements (`overlayEntries`) on a PhotoStage. `moving` is the bright entry as it is in mid-drag: only it is laid
 * out again each frame. The `ref` answers `measurementAt({ x, y })`.
 */
export default function StageOverlay({ entries, moving, photo, decimals, pointNumbers, quietLabels = true, ref }) {
  const { box, drag, settled, frame } = useStage();

  const { options, shapes, quiet } = useMemo(() => {
    const options = { box: settled, bounds: intersection(settled, frame), scale: STAGE_SCALE, decimals, pointNumbers };
    const shapes = overlayShapes(entries, photo, options);
    return { options, shapes, quiet: layerOf(shapes.filter((shape) => shape.quiet)) };
  }, [entries, photo, settled, frame, decimals, pointNumbers]);

  const bright = layerOf(
    moving
      ? overlayShapes([moving], photo, { ...options, taken: quiet.labels })
      : shapes.filter((shape) => !shape.quiet),
  );

  useImperativeHandle(ref, () => ({ measurementAt: (place) => measurementAt(shapes, toOutput(place, settled)) }));

  return (
    <View testID="overlay" aria-hidden style={StyleSheet.absoluteFill}>
      <LiveStrokes strokes={quiet.strokes} box={box} />
      {quietLabels && <LiveLabels labels={quiet.labels} still />}
      <LiveStrokes strokes={bright.strokes} box={box} drag={drag} />
      <LiveLabels labels={bright.labels} />
    </View>
  );
}

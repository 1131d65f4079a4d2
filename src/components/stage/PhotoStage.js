import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import useLayoutSize from "../../state/useLayoutSize";
import ZoomArea from "./ZoomArea";

const MIN_SIDE = 40;

/**
 * A photo ({ uri, width, height }) that opens whole, clear of `insets`, and can be pinched, panned and double-tapped.
 *
 * - `children` (a StageOverlay, say) lie over it unscaled and follow it through `useStage()`.
 * - `column` and `focus` are regions (overlay/framing.js): it opens on the one, and goes to each new one of the other.
 * - `layers` lie on the photo and zoom with it; lay them out in percentages.
 * - `onTap({ x, y, at, box })` gives fractions of the photo at once. Where that turns out to be half of a double tap,
 *   `onTapTakenBack` follows.
 * - `handles` ({ x, y, handle }) can be dragged: `onGrab`, `onDrag` and `onDrop` get the handle where it now is, and
 *   the box. Where the drag turns out to be the start of a pinch, `onDragTakenBack` comes in place of `onDrop`.
 */
export default function PhotoStage({ insets, style, ...rest }) {
  const [size, onLayout] = useLayoutSize();
  const { top = 0, right = 0, bottom = 0, left = 0 } = insets ?? {};
  const { width, height } = size ?? {};
  const frame = useMemo(
    () => ({
      x: left,
      y: top,
      width: Math.max(MIN_SIDE, width - left - right),
      height: Math.max(MIN_SIDE, height - top - bottom),
    }),
    [width, height, top, right, bottom, left],
  );

  return (
    <View style={[styles.stage, style]} onLayout={onLayout}>
      {size && <ZoomArea key={rest.photo.uri} frame={frame} {...rest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
});

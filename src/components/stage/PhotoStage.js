import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { boxShowing } from "../../overlay/framing";
import { toFraction } from "../../overlay/steps";
import { fitBox, isZoomed, movedBox } from "../../overlay/viewport";
import useLayoutSize from "../../state/useLayoutSize";
import EmptyState from "../ui/EmptyState";
import { StageContext } from "./StageContext";
import StagePhoto from "./StagePhoto";
import useStageGesture from "./useStageGesture";

const DOUBLE_TAP_ZOOM = 3;
const GLIDE = { duration: 220 };
const WHEEL_RATE = 0.0025;
const WHEEL_REST_MS = 120;
const MIN_SIDE = 40;
const NO_HANDLES = [];
const ORIGIN = { x: 0, y: 0 };

/**
 * Where the photo is on its stage: `box` each frame, and `settled` between gestures. It is at `opening` until the first
 * of them, and again with each new `focus`.
 */
function useZoom(fit, opening, photoShown, focus) {
  const box = useSharedValue(opening);
  const [moved, setMoved] = useState({});
  const zoomed = moved.focus === focus ? moved.box : undefined;
  const resting = zoomed === undefined ? opening : fit;
  const settled = useMemo(() => (zoomed ? movedBox(zoomed, fit, ORIGIN, ORIGIN, 1) : resting), [zoomed, fit, resting]);
  const wheelTimer = useRef(null);

  const followFit = useEffectEvent(() => box.set(photoShown ? withTiming(settled, GLIDE) : settled));
  useLayoutEffect(() => {
    followFit();
  }, [fit, focus]);
  useEffect(() => () => clearTimeout(wheelTimer.current), []);

  const settle = (at) => setMoved({ focus, box: at.width > fit.width ? at : null });

  function toggleZoom(at) {
    const target = isZoomed(box.get(), fit) ? fit : movedBox(fit, fit, at, at, DOUBLE_TAP_ZOOM);
    box.set(withTiming(target, GLIDE));
    settle(target);
  }

  function onWheel({ currentTarget, clientX, clientY, deltaY }) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const at = { x: clientX - left, y: clientY - top };
    const target = movedBox(box.get(), fit, at, at, Math.exp(-deltaY * WHEEL_RATE));
    box.set(target);
    clearTimeout(wheelTimer.current);
    wheelTimer.current = setTimeout(() => settle(box.get()), WHEEL_REST_MS);
  }

  return { box, settled, settle, toggleZoom, onWheel };
}

/** The inside of a PhotoStage, once its size is known. */
function ZoomArea({ photo, frame, column, focus, label = "Photo", handles = NO_HANDLES, layers, children, ...on }) {
  const { width, height } = photo;
  const fit = useMemo(() => fitBox({ width, height }, frame), [width, height, frame]);
  const [firstColumn] = useState(column);
  const opening = useMemo(() => {
    const region = focus ?? firstColumn;
    const middle = { x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 };
    return region ? movedBox(boxShowing(fit, frame, region), fit, middle, middle, 1) : fit;
  }, [fit, frame, firstColumn, focus]);
  const [shown, setShown] = useState(false);
  const [unreadable, setUnreadable] = useState(false);
  const { box, settled, settle, toggleZoom, onWheel } = useZoom(fit, opening, shown, focus);
  const drag = useSharedValue(null);

  function report(event, { at, box: boxNow, point }) {
    if (event === "rest") settle(boxNow);
    if (event === "tap") on.onTap?.({ ...toFraction(at, boxNow), at, box: boxNow });
    if (event === "doubleTap") {
      on.onTapTakenBack?.();
      toggleZoom(at);
    }
    if (event === "grab") on.onGrab?.(point, boxNow);
    if (event === "grab" || event === "drag") on.onDrag?.(point, boxNow);
    if (event === "drop") on.onDrop?.(point, boxNow);
    if (event === "putBack") on.onDragTakenBack?.();
  }

  const gesture = useStageGesture({ box, drag, fit, handles, report });
  const stage = useMemo(() => ({ box, drag, settled, frame }), [box, drag, settled, frame]);

  if (unreadable) {
    return (
      <EmptyState
        onBlack
        icon="image-outline"
        title="Could not show the photo"
        message="Its file may be damaged. Restore it from a backup, or import it again."
      />
    );
  }
  return (
    <StageContext value={stage}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onWheel={onWheel} style={StyleSheet.absoluteFill}>
          <StagePhoto
            testID="photo"
            accessible
            role="img"
            aria-label={label}
            photo={photo}
            box={box}
            onDisplay={() => setShown(true)}
            onError={() => setUnreadable(true)}
          >
            {layers}
          </StagePhoto>
        </View>
      </GestureDetector>
      <View style={styles.overlay}>{children}</View>
    </StageContext>
  );
}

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
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
  stage: { flex: 1, overflow: "hidden" },
});

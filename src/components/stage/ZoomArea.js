import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { boxShowing } from "../../overlay/framing";
import { toFraction } from "../../overlay/steps";
import { fitBox, movedBox } from "../../overlay/viewport";
import EmptyState from "../ui/EmptyState";
import { StageContext } from "./StageContext";
import StagePhoto from "./StagePhoto";
import useStageGesture from "./useStageGesture";
import useZoom from "./useZoom";

const NO_HANDLES = [];

/** The inside of a PhotoStage, once its size is known. */
export default function ZoomArea({
  photo,
  frame,
  column,
  focus,
  label = "Photo",
  handles = NO_HANDLES,
  layers,
  children,
  ...on
}) {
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

const styles = StyleSheet.create({
  overlay: { position: "absolute", inset: 0, pointerEvents: "none" },
});

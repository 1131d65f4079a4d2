import throttle from "lodash/throttle";
import { useEffect, useMemo, useRef } from "react";
import { DOUBLE_TAP_MS } from "../../components/stage/touches";
import { nearestWithin } from "../../overlay/hit";
import { covers } from "../../overlay/placement";
import { handlesOf } from "../../overlay/steps";
import { clamp } from "../../utils/clamp";
import { useApp } from "../AppContext";
import { useMeasure, useMeasureStore } from "./MeasureContext";
import { isSaved, ownsHandle, selected } from "./selectors";
import { hasRoom, isComplete } from "./sheet";
import shownLandmarks from "./shownLandmarks";
import useOfferedLandmarks from "./useOfferedLandmarks";
import useStickerSnap from "./useStickerSnap";

const REACH = { landmark: 16, point: 22, edge: 4 };
// Lines follow a drag every frame; figures that changed faster than this could not be read.
const FIGURES_EVERY_MS = 80;
export const LEVEL_LINE_ID = "level";

/** What taps and drags on the photo do, as props for its PhotoStage. `overlay` is a ref to the StageOverlay. */
export default function usePlacing({ overlay, detection, levelling }) {
  const { haptics } = useApp().device;
  const store = useMeasureStore();
  const { actions } = store.getState();
  const landmarks = useOfferedLandmarks();
  const snap = useStickerSnap();
  const showDragged = useMemo(() => throttle(actions.drag, FIGURES_EVERY_MS), [actions]);
  const takeBack = useRef(null);
  const personTimer = useRef(null);
  useEffect(() => () => clearTimeout(personTimer.current), []);

  const id = useMeasure((state) => (state.mode === "measure" ? state.sheet.selectedId : LEVEL_LINE_ID));
  const points = useMeasure((state) => (state.mode === "measure" ? selected(state).points : state.levelLine));
  const handles = useMemo(() => handlesOf({ id, points }), [id, points]);

  const byHand = ({ x, y }, box) => ({
    x: clamp(x, 0, 1),
    y: clamp(y, 0, 1),
    source: "manual",
    zoom: box.width / store.getState().photo.width,
  });

  function place({ at, box }, point) {
    const wasComplete = isComplete(selected(store.getState()));
    const landmark = nearestWithin(shownLandmarks(landmarks, box), box, at, REACH.landmark);
    if (landmark) actions.pick(landmark.landmark);
    else {
      actions.place(point);
      snap(point);
    }
    haptics[!wasComplete && isComplete(selected(store.getState())) ? "success" : "heavy"]();
  }

  // Each gives a way to take the tap back, should it turn out to be half of a double tap.
  const TAPS = {
    measure(tap, point) {
      const state = store.getState();
      const current = selected(state);
      const handle = nearestWithin(handlesOf(current), tap.box, tap.at, REACH.point);
      const touchedId = overlay.current?.measurementAt(tap);

      const wantsPoint = hasRoom(current) && !isSaved(state, current) && !(handle && isComplete(current));
      if (point && wantsPoint) place(tap, point);
      else if (handle) actions.selectPoint(handle.index);
      else if (touchedId) actions.select(touchedId);
      else if (state.pointIndex !== null) actions.selectPoint(null);
      else if (point && isSaved(state, current)) {
        actions.startAt(point);
        snap(point);
        haptics.heavy();
      }
      return () => actions.rewind(state);
    },
    level(_, point) {
      const { levelLine } = store.getState();
      if (!point || levelLine.length === 2) return null;
      levelling.setLine([...levelLine, point]);
      haptics.heavy();
      return () => levelling.setLine(levelLine);
    },
    person(_, point) {
      clearTimeout(personTimer.current);
      if (point) personTimer.current = setTimeout(() => detection.choosePerson(point), DOUBLE_TAP_MS);
      return () => clearTimeout(personTimer.current);
    },
  };

  return {
    handles,
    onTap(tap) {
      const point = covers(tap.box, tap.at, REACH.edge) ? byHand(tap, tap.box) : null;
      takeBack.current = TAPS[store.getState().mode](tap, point);
    },
    onTapTakenBack: () => takeBack.current?.(),
    onGrab: () => haptics.medium(),
    onDrag: (handle, box) => showDragged(handle, byHand(handle, box)),
    onDragTakenBack() {
      showDragged.cancel();
      store.setState({ moving: null });
    },
    onDrop(handle, box) {
      showDragged.cancel();
      const point = byHand(handle, box);
      const { mode, levelLine } = store.getState();
      if (mode === "level") levelling.setLine(levelLine.map((end, index) => (index === handle.index ? point : end)));
      if (!ownsHandle(store.getState(), handle)) return;
      actions.drop(handle.index, point);
      snap(point);
    },
  };
}

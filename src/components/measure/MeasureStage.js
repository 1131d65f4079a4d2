import keyBy from "lodash/keyBy";
import { useMemo, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { isSure } from "../../body/landmarks";
import { BONES } from "../../body/parts";
import { focusOn } from "../../change/refining";
import { circle, handlesOf, lineTo, moveTo } from "../../overlay/steps";
import { lineSteps } from "../../overlay/strokes";
import { isAsked, isComplete, movableOf } from "../../state/measure/draft";
import {
  isMeasuring,
  offeredPose,
  photoInTrial,
  selected,
  shownLandmarks,
  sureSpotOf,
} from "../../state/measure/selectors";
import { useAnnotations, useDragged, useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import LiveStrokes from "../stage/LiveStrokes";
import Loupe from "../stage/Loupe";
import MarkedLine, { endsOf } from "../stage/MarkedLine";
import PhotoStage from "../stage/PhotoStage";
import { STAGE_SCALE, useStage } from "../stage/StageContext";
import StageOverlay from "../stage/StageOverlay";
import PointTargets from "./PointTargets";

const SKELETON = ["shoulders", "pelvis", "flank", "upperArm", "forearm", "thigh", "shin", "foot"].flatMap((name) =>
  BONES[name].map(({ ends }) => ends),
);

function landmarkStrokes(pose, box) {
  const sure = keyBy(pose.landmarks.filter(isSure), "landmark");
  const bones = SKELETON.filter(([a, b]) => sure[a] && sure[b]).flatMap(([a, b]) => [moveTo(sure[a]), lineTo(sure[b])]);
  const shown = shownLandmarks(pose, box);
  const dots = (wanted) =>
    shown.filter((one) => isSure(one) === wanted).map((one) => moveTo(one, circle(4.5 * STAGE_SCALE)));
  return [
    {
      key: "bones",
      steps: bones,
      paint: { fill: "none", stroke: colors.white, strokeOpacity: 0.55, strokeWidth: 1.25 },
    },
    { key: "unsure", steps: dots(false), paint: { fill: colors.muted, stroke: colors.mutedOnBlack, opacity: 0.7 } },
    { key: "sure", steps: dots(true), paint: { fill: colors.white, stroke: colors.action, strokeWidth: 2 } },
  ].filter(({ steps }) => steps.length > 0);
}

/** The detected landmarks that can be picked, on a faint skeleton. Unsure ones are grey and stand alone. */
function Landmarks() {
  const { box, settled } = useStage();
  const pose = useMeasure(offeredPose);
  const strokes = useMemo(() => pose && landmarkStrokes(pose, settled), [pose, settled]);
  if (!strokes) return null;
  return (
    <View testID="landmarks" aria-hidden style={StyleSheet.absoluteFill}>
      <LiveStrokes strokes={strokes} box={box} />
    </View>
  );
}

/** A measurement that waits for one point: dashed, with a ring around detection's guess, and without a value. */
function AskedLines({ measurement, color }) {
  const { box, drag } = useStage();
  const handles = handlesOf(measurement);
  const guess = handles[measurement.askIndex];
  const ring = [moveTo(guess, circle(13 * STAGE_SCALE))];
  const dashed = { fill: "none", strokeWidth: 2.5, strokeDasharray: "5 5", strokeLinecap: "round" };
  const dots = handles.filter((one) => one !== guess).map((one) => moveTo(one, circle(4 * STAGE_SCALE)));
  const strokes = [
    { key: "line", steps: lineSteps(measurement, handles), paint: { ...dashed, stroke: color } },
    { key: "dots", steps: dots, paint: { fill: color, stroke: colors.white } },
    { key: "shade", steps: ring, paint: { fill: "none", stroke: colors.legend, strokeWidth: 5 } },
    { key: "guess", steps: ring, paint: { ...dashed, stroke: colors.amber } },
  ];
  return <LiveStrokes strokes={strokes} box={box} drag={drag} />;
}

const unlessAsked = (annotation) =>
  isAsked(annotation.measurement)
    ? { ...annotation, measurement: { ...annotation.measurement, points: [] } }
    : annotation;

function Measurements({ overlayRef, listed }) {
  const photo = useMeasure(useShallow(photoInTrial));
  const decimals = useSettings((settings) => settings.decimals);
  const annotations = useAnnotations();
  const drawn = useMemo(() => annotations.map(unlessAsked), [annotations]);
  const bright = annotations.find(({ quiet }) => !quiet);
  const { measurement, color } = bright;
  const dragged = useDragged(measurement);
  return (
    <>
      <StageOverlay
        ref={overlayRef}
        entries={drawn}
        moving={dragged && unlessAsked({ ...bright, measurement: { ...measurement, points: dragged.points } })}
        photo={photo}
        decimals={decimals}
        // Others' numbers lead to their rows in the legend, and could hide the spot that is being looked for.
        quietLabels={listed && isComplete(measurement)}
        pointNumbers={!measurement.name}
      />
      {isAsked(measurement) && <AskedLines measurement={measurement} color={color} />}
      <Loupe photo={photo} measurement={measurement} color={color} />
    </>
  );
}

function Line(props) {
  const { selectPoint, nudge, removeLine } = useMeasureActions();
  const chosen = useMeasure((state) => state.pointIndex);
  return <MarkedLine {...props} chosen={chosen} onChoose={selectPoint} onNudge={nudge} onRemove={removeLine} />;
}

/** The photo, with what the mode draws on it. Its measurements are `listed` while the legend shows them all. */
export default function MeasureStage({ insets, listed }) {
  const actions = useMeasureActions();
  const photo = useMeasure((state) => state.photo);
  const line = useMeasure(({ mode }) => mode.line);
  const measurement = useMeasure((state) => isMeasuring(state) && selected(state));
  const handles = useMemo(() => (measurement ? movableOf(measurement) : endsOf(line ?? [])), [measurement, line]);
  // A finger's ± grows with the photo's smallness, so a point that is asked for is shown as close as Refine shows it.
  const spot = useMeasure(sureSpotOf);
  const { width, height } = photo;
  const focus = useMemo(() => (spot ? focusOn([spot], { width, height }) : undefined), [spot, width, height]);
  const overlay = useRef(null);
  return (
    <PhotoStage
      photo={photo}
      insets={insets}
      focus={focus}
      label={photo.label || "Photo"}
      handles={handles}
      onTap={(tap) => actions.tap({ ...tap, touchedId: overlay.current?.measurementAt(tap) })}
      onTapTakenBack={actions.takeTapBack}
      onGrab={actions.grab}
      onDrag={actions.drag}
      onDragTakenBack={actions.putBack}
      onDrop={actions.drop}
    >
      {line && <Line photo={photo} points={line} />}
      {measurement && (
        <>
          <Landmarks />
          <PointTargets />
          <Measurements overlayRef={overlay} listed={listed} />
        </>
      )}
    </PhotoStage>
  );
}

import keyBy from "lodash/keyBy";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { circle, lineTo, moveTo } from "../../overlay/steps";
import { isSure } from "../../body/landmarks";
import { BONES } from "../../body/parts";
import shownLandmarks from "../../state/measure/shownLandmarks";
import useOfferedLandmarks from "../../state/measure/useOfferedLandmarks";
import { colors } from "../../theme";
import LiveStrokes from "../stage/LiveStrokes";
import { STAGE_SCALE, useStage } from "../stage/StageContext";

const SKELETON = ["shoulders", "pelvis", "flank", "upperArm", "forearm", "thigh", "shin", "foot"].flatMap((name) =>
  BONES[name].map(({ ends }) => ends),
);

function strokesFor(landmarks, box) {
  const sure = keyBy(landmarks.filter(isSure), "landmark");
  const bones = SKELETON.filter(([a, b]) => sure[a] && sure[b]).flatMap(([a, b]) => [moveTo(sure[a]), lineTo(sure[b])]);
  const shown = shownLandmarks(landmarks, box);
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
export default function LandmarkLayer() {
  const { box, settled } = useStage();
  const landmarks = useOfferedLandmarks();
  const strokes = useMemo(() => strokesFor(landmarks, settled), [landmarks, settled]);
  if (strokes.length === 0) return null;
  return (
    <View testID="landmarks" aria-hidden style={StyleSheet.absoluteFill}>
      <LiveStrokes strokes={strokes} box={box} />
    </View>
  );
}

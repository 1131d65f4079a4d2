import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { REFERENCES } from "../../measure/kinds";
import { useMeasure, useMeasureActions } from "../../state/measure/MeasureContext";
import nextStep from "../../state/measure/nextStep";
import { offersLandmarks, selected } from "../../state/measure/selectors";
import useTextScale from "../../state/useTextScale";
import { scaled, space, type } from "../../theme";
import PointDiagram from "../named/PointDiagram";
import Hint from "../ui/Hint";
import IconButton from "../ui/IconButton";
import Pills from "../ui/Pills";
import Glyph from "./Glyph";
import LandmarkModal from "./LandmarkModal";

/** Two lines of a hint. */
export const STEP_HEIGHT = 46;

const REFERENCE_OPTIONS = Object.entries(REFERENCES).map(([value, label]) => ({
  value,
  label,
  glyph: (ink) => <Glyph name={value} color={ink} />,
}));

/** What to do next, with the few controls that belong to that step. */
export default function StepRow() {
  const actions = useMeasureActions();
  const step = useMeasure(useShallow(nextStep));
  const measurement = useMeasure(selected);
  const withControls = useMeasure((state) => state.mode === "measure") && !step.fillsRow;
  const picking = useMeasure(offersLandmarks);
  const detected = useMeasure((state) => state.picking || Boolean(state.sheet.analysis));
  const textScale = useTextScale();
  const room = {
    flexBasis: scaled(120) * textScale,
    minHeight: scaled(STEP_HEIGHT) + 1 + 2 * type.caption.lineHeight * (textScale - 1),
  };
  const [listOpen, setListOpen] = useState(false);
  if (listOpen && !picking) setListOpen(false);

  const isTilt = measurement.kind === "tilt" && !measurement.name;
  return (
    <View style={styles.row}>
      {withControls && <PointDiagram measurement={measurement} size={STEP_HEIGHT} />}
      <Hint tone={step.tone} icon={step.text.length > 44 || isTilt ? null : undefined} style={[styles.hint, room]}>
        {step.text}
      </Hint>
      {withControls && isTilt && (
        <Pills
          label="Reference"
          options={REFERENCE_OPTIONS}
          value={measurement.reference}
          onChange={actions.chooseReference}
        />
      )}
      {withControls && detected && !isTilt && (
        <IconButton
          label="Choose another person"
          icon="people"
          tone="neutral"
          onPress={() => actions.setMode("person")}
        />
      )}
      {picking && <IconButton label="Landmark list" icon="list" tone="neutral" onPress={() => setListOpen(true)} />}
      {listOpen && <LandmarkModal onClose={() => setListOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs + 2 },
  hint: { flexGrow: 1, flexShrink: 1 },
});

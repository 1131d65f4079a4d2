import { StyleSheet, useWindowDimensions } from "react-native";
import { saveProblem } from "../../measure/angles";
import { useMeasure, useMeasureActions } from "../../state/measure/MeasureContext";
import { savable, selected } from "../../state/measure/selectors";
import useAndroidBack from "../../state/useAndroidBack";
import useTextScale from "../../state/useTextScale";
import { isTablet } from "../../theme";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";

// A narrower row, or one under large text, has room only for "Save"; the whole name is still spoken.
const WHOLE_NAME_FROM = 375;

export default function MeasureActions({ wide, detection, saving, levelling }) {
  const actions = useMeasureActions();
  const mode = useMeasure((state) => state.mode);
  const detecting = useMeasure((state) => state.detecting?.purpose);
  const toSave = useMeasure((state) => savable(state).length);
  const finished = useMeasure((state) => !saveProblem(selected(state), state.photo));
  const cramped = useWindowDimensions().width / useTextScale() < WHOLE_NAME_FROM;
  const leave = () => actions.setMode("measure");
  const cancel = mode === "level" ? levelling.cancel : leave;
  useAndroidBack(mode === "measure" ? null : cancel);

  if (mode !== "measure") {
    return (
      <ActionRow>
        <Button label="Cancel" tone="neutral" size="compact" onPress={cancel} />
        {mode === "level" && <Button label="Done" icon="checkmark" tone="success" size="compact" onPress={leave} />}
      </ActionRow>
    );
  }

  const button = (label, props) => (
    <Button
      key={props.icon}
      label={label}
      size="stacked"
      style={[styles.button, !wide && !cramped && styles.fitted]}
      {...props}
    />
  );
  const finding = [
    button("Detect pose", { icon: "scan", busy: detecting === "offer", onPress: detection.detectPose }),
    button(wide || isTablet ? "Analyze posture" : "Analyze", {
      "aria-label": "Analyze posture",
      icon: "body",
      busy: detecting === "analyze",
      onPress: detection.analyze,
    }),
  ];
  const keeping = [
    button("Save image", {
      icon: "image",
      tone: "neutral",
      disabled: !finished || saving.busy,
      onPress: saving.saveImage,
    }),
    button(toSave > 1 ? `Save all ${toSave}` : cramped ? "Save" : "Save measurement", {
      "aria-label": toSave > 1 ? `Save all ${toSave} measurements` : "Save measurement",
      icon: "checkmark-circle",
      tone: "success",
      busy: saving.busy,
      disabled: toSave === 0,
      onPress: saving.save,
    }),
  ];

  const rows = wide ? [finding, keeping] : [[...finding, ...keeping]];
  return rows.map((buttons, index) => <ActionRow key={index}>{buttons}</ActionRow>);
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 2 },
  fitted: { flexBasis: "auto" },
});

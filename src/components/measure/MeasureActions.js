import { StyleSheet } from "react-native";
import { saveProblem } from "../../measure/angles";
import { useMeasure, useMeasureActions } from "../../state/measure/MeasureContext";
import { savable, selected } from "../../state/measure/selectors";
import useAndroidBack from "../../state/useAndroidBack";
import { isTablet } from "../../theme";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";

export default function MeasureActions({ wide, detection, saving, levelling }) {
  const actions = useMeasureActions();
  const mode = useMeasure((state) => state.mode);
  const detecting = useMeasure((state) => state.detecting?.purpose);
  const toSave = useMeasure((state) => savable(state).length);
  const finished = useMeasure((state) => !saveProblem(selected(state), state.photo));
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

  // A phone's row has room for only part of each name; the whole is still spoken.
  const button = (name, short, props) => (
    <Button
      key={props.icon}
      label={wide || isTablet ? name : short}
      aria-label={name}
      size="stacked"
      style={styles.button}
      {...props}
    />
  );
  const finding = [
    button("Detect pose", "Detect pose", {
      icon: "scan",
      busy: detecting === "offer",
      onPress: detection.detectPose,
    }),
    button("Analyze posture", "Analyze", { icon: "body", busy: detecting === "analyze", onPress: detection.analyze }),
  ];
  const saveNames =
    toSave > 1 ? [`Save all ${toSave} measurements`, `Save all ${toSave}`] : ["Save measurement", "Save"];
  const keeping = [
    button("Save image", "Save image", {
      icon: "image",
      tone: "neutral",
      disabled: !finished || saving.busy,
      onPress: saving.saveImage,
    }),
    button(...saveNames, {
      icon: "checkmark-circle",
      tone: "success",
      busy: saving.busy,
      disabled: toSave === 0,
      onPress: saving.save,
      ...(toSave > 1 && { label: saveNames[1] }),
    }),
  ];

  const rows = wide ? [finding, keeping] : [[...finding, ...keeping]];
  return rows.map((buttons, index) => <ActionRow key={index}>{buttons}</ActionRow>);
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 2 },
});

import { useRef } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { canSave, hasMarkedLine, isFinished, savable, selected } from "../../state/measure/selectors";
import { now, useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import useTextScale from "../../state/useTextScale";
import { isTablet, PANEL_WIDTH, TARGET } from "../../theme";
import { SECOND_TAP_MS } from "../../utils/doubleTap";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";

// A narrower row, or one under large text, has room only for "Save"; the whole name is still spoken.
const WHOLE_NAME_FROM = 375;

/** These buttons replace one another, and the second half of a double tap must not press the one that came. */
function useFirstTapOnly() {
  const last = useRef({});
  return (action) =>
    ({ nativeEvent: { pageX, pageY } = {} } = {}) => {
      const { time, x, y, action: before } = last.current;
      const isSecondTap = now() - time < SECOND_TAP_MS && Math.hypot(pageX - x, pageY - y) < TARGET / 2;
      if (isSecondTap && action !== before) return;
      last.current = { time: now(), x: pageX, y: pageY, action };
      action();
    };
}

/** The panel's last row. One button is filled: Analyze, until there is something to save. */
export default function MeasureActions({ wide }) {
  const actions = useMeasureActions();
  const mode = useMeasure((state) => state.mode.type);
  const purpose = useMeasure(({ search }) => search?.purpose);
  const saving = useMeasure((state) => Boolean(state.saving));
  const toSave = useMeasure((state) => savable(state).length);
  const isSavable = useMeasure(canSave);
  const finished = useMeasure((state) => isFinished(selected(state), state.photo));
  const marked = useMeasure(hasMarkedLine);
  const refining = useMeasure(({ search }) => Boolean(search?.quick));
  const cramped = Math.min(useWindowDimensions().width, PANEL_WIDTH) / useTextScale() < WHOLE_NAME_FROM;
  const once = useFirstTapOnly();

  if (["level", "scale", "person"].includes(mode)) {
    return (
      <ActionRow>
        <Button label="Cancel" tone="neutral" size="compact" onPress={once(actions.cancel)} />
        {mode !== "person" && (
          <Button
            label="Done"
            icon="checkmark"
            tone="success"
            size="compact"
            disabled={!marked}
            onPress={once(actions.finishLine)}
          />
        )}
      </ActionRow>
    );
  }

  const button = (label, icon, action, props) => (
    <Button
      key={icon}
      label={label}
      icon={icon}
      tone="neutral"
      size="stacked"
      onPress={once(action)}
      style={[styles.button, !wide && styles.fitted]}
      {...props}
    />
  );
  const reviewing = mode === "review";
  const analyzing = reviewing ? refining || purpose === "review" : purpose === "review" && !refining;
  const finding = [
    reviewing && !analyzing
      ? button("Other person", "people", actions.askForPerson, { "aria-label": "Choose another person" })
      : button(wide || (isTablet && !cramped) ? "Analyze posture" : "Analyze", "body", actions.analyze, {
          "aria-label": "Analyze posture",
          tone: isSavable ? "neutral" : "action",
          busy: analyzing,
        }),
    reviewing
      ? button("Cancel", "close-circle", actions.cancel)
      : button("Detect pose", "scan", actions.detectPose, { busy: purpose === "pick" }),
  ];
  const keeping = [
    button("Save image", "image", actions.saveImage, { disabled: !finished || saving }),
    button(
      toSave > 1 ? `Save all ${toSave}` : cramped ? "Save" : "Save measurement",
      "checkmark-circle",
      actions.save,
      {
        "aria-label": toSave > 1 ? `Save all ${toSave} measurements` : "Save measurement",
        tone: isSavable ? "success" : "neutral",
        busy: saving,
        disabled: !isSavable,
      },
    ),
  ];

  const rows = wide ? [finding, keeping] : [[...finding, ...keeping]];
  return rows.map((buttons, index) => <ActionRow key={index}>{buttons}</ActionRow>);
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 2 },
  fitted: { flexBasis: "auto" },
});

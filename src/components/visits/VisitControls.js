import { StyleSheet, View } from "react-native";
import { VIEWS } from "../../measure/named/views";
import { colors, scaled, space, TARGET } from "../../theme";
import { awaitsAnalysis, problemsOf } from "../../visits/doubts";
import { INSTRUCTIONS, photoOf, progressOf, VISIT_VIEWS } from "../../visits/plan";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const STEPS = {
  now: { words: "now", icon: "radio-button-on", color: colors.white },
  checking: { words: "being checked", icon: "ellipsis-horizontal-circle", color: colors.white },
  flawed: { words: "to check", icon: "alert-circle", color: colors.amber },
  taken: { words: "taken", icon: "checkmark-circle", color: colors.level },
  skipped: { words: "skipped", icon: "remove-circle-outline", color: colors.mutedOnBlack },
  open: { words: "still to take", icon: "ellipse-outline", color: colors.mutedOnBlack },
};

function stateOf(visit, view) {
  const photo = photoOf(visit, view);
  if (!photo) return progressOf(visit, view);
  if (awaitsAnalysis(photo)) return "checking";
  return problemsOf({ photo, measurements: [] }).length > 0 ? "flawed" : "taken";
}

/** Over a visit's shutter: how to stand, how far the visit has come, and the ways on without a tap on the shutter. */
export default function VisitControls({ visit, view, spoken, ready, busy, onHandsFree, onSkip, onReview }) {
  const steps = VISIT_VIEWS.map((step) => [VIEWS[step].title, step === view ? "now" : stateOf(visit, step)]);
  const small = { tone: "dark", size: "compact", style: styles.words };
  return (
    <View style={styles.controls}>
      <Text aria-live={spoken ? undefined : "polite"} variant="subtitle" color={colors.white} centered>
        {spoken ?? INSTRUCTIONS[view] ?? "Checking the photos"}
      </Text>
      <View style={styles.row}>
        {spoken ? (
          <Text variant="caption" color={colors.mutedOnBlack} style={styles.words}>
            Hold still for the long beep. At each chime, make a quarter turn to your left.
          </Text>
        ) : (
          <Button
            {...small}
            style={styles.wider}
            label="Hands-free"
            disabled={busy || !ready || !view}
            onPress={onHandsFree}
          />
        )}
        <Touchable
          label={`Review so far. ${steps.map(([title, state]) => `${title}: ${STEPS[state].words}`).join(", ")}`}
          disabled={!visit.id || busy}
          onPress={onReview}
          style={styles.steps}
        >
          {steps.map(([title, state]) => (
            <Icon key={title} size={18} name={STEPS[state].icon} color={STEPS[state].color} />
          ))}
        </Touchable>
        {!spoken && <Button {...small} label="Skip" disabled={busy || !view} onPress={onSkip} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: "100%", maxWidth: scaled(360), gap: space.s },
  row: { minHeight: TARGET, flexDirection: "row", alignItems: "center", gap: space.s },
  words: { flex: 1 },
  wider: { flex: 1, minWidth: scaled(104) },
  steps: { minHeight: TARGET, flexDirection: "row", alignItems: "center", gap: 2 },
});

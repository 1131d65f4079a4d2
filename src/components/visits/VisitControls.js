import { StyleSheet, View } from "react-native";
import { VIEWS } from "../../measure/named/views";
import { colors, scaled, space, TARGET } from "../../theme";
import { INSTRUCTIONS, progressOf, VISIT_VIEWS } from "../../visits/plan";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const STEP_ICONS = {
  now: { name: "radio-button-on", color: colors.white },
  taken: { name: "checkmark-circle", color: colors.level },
  skipped: { name: "remove-circle-outline", color: colors.mutedOnBlack },
  open: { name: "ellipse-outline", color: colors.mutedOnBlack },
};

/** Over a visit's shutter: how to stand, how far the visit has come, and the ways on without a tap on the shutter. */
export default function VisitControls({ visit, view, handsFree, ready, busy, onHandsFree, onSkip }) {
  const steps = VISIT_VIEWS.map((step) => [VIEWS[step].title, step === view ? "now" : progressOf(visit, step)]);
  return (
    <View style={styles.controls}>
      <Text aria-live="polite" variant="subtitle" color={colors.white} centered>
        {INSTRUCTIONS[view]}
      </Text>
      <View style={styles.row}>
        {handsFree ? (
          <Text variant="caption" color={colors.mutedOnBlack} style={styles.words}>
            Hold still for the long beep. At each chime, make a quarter turn to your left.
          </Text>
        ) : (
          <Button
            label="Hands-free"
            tone="dark"
            size="compact"
            disabled={busy || !ready}
            onPress={onHandsFree}
            style={styles.words}
          />
        )}
        <View accessible role="img" aria-label={steps.map((step) => step.join(": ")).join(", ")} style={styles.steps}>
          {steps.map(([title, state]) => (
            <Icon key={title} size={18} {...STEP_ICONS[state]} />
          ))}
        </View>
        {!handsFree && (
          <Button label="Skip" tone="dark" size="compact" disabled={busy} onPress={onSkip} style={styles.words} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: "100%", maxWidth: scaled(360), gap: space.s },
  row: { minHeight: TARGET, flexDirection: "row", alignItems: "center", gap: space.m },
  words: { flex: 1 },
  steps: { flexDirection: "row", gap: 2 },
});

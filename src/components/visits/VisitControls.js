import { StyleSheet, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, scaled, space, TARGET, textScales } from "../../theme";
import { awaitsAnalysis, problemsOf } from "../../visits/doubts";
import { isInRound, placeInstruction, placeTitle } from "../../visits/places";
import { photoOf, placesOf, progressOf } from "../../visits/plan";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const STEPS = {
  now: { words: "now", icon: "radio-button-on", color: colors.white },
  checking: { words: "being checked", icon: "ellipsis-horizontal-circle", color: colors.white },
  flawed: { words: "to check", icon: "alert-circle", color: colors.amber },
  taken: { words: "taken", icon: "checkmark-circle", color: colors.level },
  typed: { words: "typed", icon: "checkmark-circle", color: colors.level },
  skipped: { words: "skipped", icon: "remove-circle-outline", color: colors.mutedOnBlack },
  open: { words: "still to take", icon: "ellipse-outline", color: colors.mutedOnBlack },
};

// As many dots as there is room for, and as many letters as fit one line.
const MOST_DOTS = 4;
const LONG = 36;

function stateOf(visit, place) {
  const photo = photoOf(visit, place);
  if (!photo) return progressOf(visit, place);
  if (awaitsAnalysis(photo)) return "checking";
  return problemsOf({ photo, measurements: [] }).length > 0 ? "flawed" : "taken";
}

/** Over a visit's shutter: how to stand, how far the visit has come, and the ways on without a tap on the shutter. */
export default function VisitControls({ visit, place, spoken, ready, busy, onHandsFree, onSkip, onReview }) {
  const steps = placesOf(visit).map((step) => [placeTitle(step), step === place ? "now" : stateOf(visit, step)]);
  const words = spoken ?? (place ? placeInstruction(place) : "Checking the photos");
  const textScale = useTextScale(textScales.bar);
  const progress = `Review so far. ${steps.map(([title, state]) => `${title}: ${STEPS[state].words}`).join(", ")}`;
  // The dots are read from across the room, so they are not dimmed while they open nothing.
  const [Dots, dots] =
    visit.id && !spoken
      ? [Touchable, { label: progress, disabled: busy, onPress: onReview }]
      : [View, { accessible: true, role: "img", "aria-label": progress }];
  const small = { tone: "dark", size: "compact", style: styles.words };
  return (
    <View style={styles.controls}>
      <Text
        aria-live={spoken ? undefined : "polite"}
        variant={words.length > LONG ? "label" : "subtitle"}
        maxFontSizeMultiplier={textScales.bar}
        color={colors.white}
        centered
      >
        {words}
      </Text>
      <View style={styles.row}>
        {spoken ? (
          <Text
            variant="caption"
            color={colors.mutedOnBlack}
            maxFontSizeMultiplier={textScales.bar}
            style={styles.words}
          >
            Hold still for the long beep.{isInRound(place) && " Turn left at each chime."}
          </Text>
        ) : (
          <Button
            {...small}
            style={[styles.words, { minWidth: scaled(104) * textScale }]}
            label="Hands-free"
            disabled={busy || !ready || !place}
            onPress={onHandsFree}
          />
        )}
        {steps.length > 1 && (
          <Dots {...dots} style={styles.steps}>
            {steps.length > MOST_DOTS ? (
              <Chip tone="raised" icon="checkmark-circle" label={`${visit.photos.length} of ${steps.length}`} />
            ) : (
              steps.map(([title, state]) => (
                <Icon key={title} size={18} name={STEPS[state].icon} color={STEPS[state].color} />
              ))
            )}
          </Dots>
        )}
        {!spoken && <Button {...small} label="Skip" disabled={busy || !place} onPress={onSkip} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { width: "100%", maxWidth: scaled(360), gap: space.s },
  row: { minHeight: TARGET, flexDirection: "row", alignItems: "center", gap: space.s },
  words: { flex: 1 },
  steps: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
});

import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useApp } from "../../state/AppContext";
import { useHugeText } from "../../state/useTextScale";
import { scaled, space } from "../../theme";
import { placeOf, placePhrase } from "../../visits/places";
import questionAbout from "../../visits/questions";
import Thumbnail from "../people/Thumbnail";
import Button from "../ui/Button";
import Dialog from "../ui/Dialog";
import Text from "../ui/Text";

/** Brings up what is wrong with a photo while the person is still in front of the camera. */
export default function PhotoCheckModal({ photo, problems, visit, onAnswer }) {
  const { haptics } = useApp().device;
  const wordsOnly = useHugeText();
  // Whoever holds the phone is looking at the person.
  useEffect(() => void haptics.heavy(), [haptics]);

  const { text, answers } = questionAbout({ photo, problems }, visit);
  const buttons = answers
    .filter(({ action }) => action !== "place")
    .map((answer, index) => (
      <Button
        key={answer.label}
        label={answer.label}
        tone={index === 0 && answer.action === "retake" ? "action" : "neutral"}
        onPress={() => onAnswer(photo, answer)}
      />
    ));
  if (!answers.some(({ action }) => action === "accept")) {
    buttons.push(<Button key="later" label="Later" tone="plain" size="compact" onPress={() => onAnswer(photo)} />);
  }
  // It comes unbidden, so a tap that was meant for the shutter must not dismiss it.
  return (
    <Dialog
      title={`Check the photo ${placePhrase(placeOf(photo))}`}
      buttons={buttons}
      onClose={() => onAnswer(photo)}
      onBackdrop={null}
    >
      <View style={styles.finding}>
        {!wordsOnly && <Thumbnail photo={photo} style={styles.photo} />}
        <Text style={styles.words}>{text}</Text>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  finding: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.m },
  photo: { width: scaled(96) },
  words: { flex: 1 },
});

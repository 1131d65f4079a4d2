import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors } from "../../theme";
import PhotoStage from "../stage/PhotoStage";
import Button from "../ui/Button";
import ErrorState from "../ui/ErrorState";

/** The very file that would be exported, to zoom into; until there is one, a spinner or the `error`. */
export default function ImageStage({ image, error, retry, label }) {
  if (image) return <PhotoStage photo={image} label={label} layers={<View style={styles.edge} />} />;
  return (
    <View style={styles.waiting}>
      {error ? (
        <ErrorState onBlack title="Could not show the image" error={error}>
          {retry && <Button label="Try again" onPress={retry} />}
        </ErrorState>
      ) : (
        <ActivityIndicator aria-label="Drawing the image" size="large" color={colors.white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, justifyContent: "center" },
  // The image's black margins would otherwise melt into the stage.
  edge: { position: "absolute", inset: 0, borderWidth: 1, borderColor: colors.track, pointerEvents: "none" },
});

import { StyleSheet } from "react-native";
import useSharing from "../../state/sharing/useSharing";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";

/** Cover faces (`faces` is from useFaceSwitch), Export to Photos and Share, for an `image` once there is one. */
export default function ImageActions({ image, name, faces }) {
  const { shareFile, exportToPhotos } = useSharing();
  const file = { uri: image?.uri, name };
  const covered = Boolean(faces.covers);
  return (
    <ActionRow>
      <Button
        size="stacked"
        role="switch"
        aria-checked={covered}
        label="Cover faces"
        icon={covered ? "checkmark-circle" : "eye-off-outline"}
        tone={covered ? "success" : "neutral"}
        disabled={!faces.possible}
        onPress={faces.toggle}
      />
      <Button
        size="stacked"
        label="Export to Photos"
        icon="download-outline"
        tone="neutral"
        disabled={!image}
        onPress={() => exportToPhotos(file)}
        style={styles.wide}
      />
      <Button size="stacked" label="Share" icon="share-outline" disabled={!image} onPress={() => shareFile(file)} />
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  wide: { flexGrow: 1.5 },
});

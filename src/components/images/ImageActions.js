import { StyleSheet } from "react-native";
import useSharing from "../../state/sharing/useSharing";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";

/** Cover faces (with `faces` from useCoverFaces), Export to Photos and Share, for an `image` once there is one. */
export default function ImageActions({ image, name, faces, mayShare = () => true }) {
  const { shareFile, exportToPhotos } = useSharing();
  const send = (way) => async () => (await mayShare()) && way({ uri: image.uri, name });
  return (
    <>
      {faces?.caution && <Hint tone="caution">{faces.caution}</Hint>}
      <ActionRow>
        {faces && (
          <Button
            size="stacked"
            role="switch"
            aria-checked={faces.on}
            label="Cover faces"
            icon={faces.on ? "checkmark-circle" : "eye-off-outline"}
            tone={faces.on ? "success" : "neutral"}
            disabled={!faces.possible}
            onPress={faces.toggle}
            style={styles.fitted}
          />
        )}
        <Button
          size="stacked"
          label="Export to Photos"
          icon="download-outline"
          tone="neutral"
          disabled={!image}
          onPress={send(exportToPhotos)}
          style={styles.fitted}
        />
        <Button size="stacked" label="Share" icon="share-outline" disabled={!image} onPress={send(shareFile)} />
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({
  fitted: { flexBasis: "auto" },
});

import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { shownReadings, titleOf } from "../../measure/readings";
import useCoverFaces from "../../state/faces/useCoverFaces";
import useFlattened from "../../state/flatten/useFlattened";
import useSettings from "../../state/useSettings";
import { space } from "../../theme";
import { formatTakenAt, takenOn } from "../../utils/dates";
import { UserError } from "../../utils/errors";
import { fileName } from "../../utils/fileName";
import StageLayout from "../stage/StageLayout";
import Text from "../ui/Text";
import ImageActions from "./ImageActions";
import ImageStage from "./ImageStage";

/** What a measurement image held when it was saved, and its note. */
function ImageDetails({ record: { snapshot, note }, decimals }) {
  const { height } = useWindowDimensions();
  const readings = shownReadings(snapshot, snapshot, decimals);
  return (
    <ScrollView
      role="group"
      aria-label="Details"
      tabIndex={0}
      nestedScrollEnabled
      style={{ maxHeight: height / 5 }}
      contentContainerStyle={styles.details}
    >
      <Text variant="caption">{`${titleOf(snapshot)} · ${formatTakenAt(snapshot)}`}</Text>
      {readings.map(({ label, text, plusMinusText }) => (
        <Text key={label} variant="caption" figures>
          {readings.length > 1 && `${label}: `}
          <Text testID="reading" variant="subtitle" figures>
            {text}
          </Text>
          {` ${plusMinusText}`}
        </Text>
      ))}
      {note ? <Text>{note}</Text> : null}
    </ScrollView>
  );
}

const MISSING = { error: new UserError("Its file is missing. Restore a backup, or delete this record.") };

export default function ImageViewer({ record }) {
  const { id, snapshot, cleanUri, label } = record;
  const decimals = useSettings((settings) => settings.decimals);
  const photo = { ...snapshot, id, uri: cleanUri };
  const faces = useCoverFaces([photo]);
  const covers = faces.covers[id];
  // The saved file never changes, so a covered copy is drawn afresh from the clean photo.
  const covered = useFlattened("measurement", covers && { photo, measurement: snapshot, decimals, covers });
  const saved = record.missing ? MISSING : { image: record };
  const shown = covers ? covered : saved;
  const name = fileName(["Stanceline", label, titleOf(snapshot), takenOn(snapshot)], "jpg");

  return (
    <StageLayout stage={<ImageStage {...shown} label="Measurement image" />}>
      <ImageDetails record={record} decimals={decimals} />
      <ImageActions image={shown.image} name={name} faces={faces} />
    </StageLayout>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: space.xs },
});

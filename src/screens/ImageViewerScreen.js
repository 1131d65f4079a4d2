import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import ImageActions from "../components/images/ImageActions";
import ImageStage from "../components/images/ImageStage";
import StageLayout from "../components/stage/StageLayout";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import Text from "../components/ui/Text";
import { shownReadings, titleOf } from "../measure/readings";
import { asShared, numberBeside } from "../reports/identity";
import { useApp } from "../state/AppContext";
import useCoverFaces from "../state/faces/useCoverFaces";
import useFlattened from "../state/flatten/useFlattened";
import useRecordActions from "../state/library/useRecordActions";
import useDialogs from "../state/useDialogs";
import useSettings from "../state/useSettings";
import useStored from "../state/useStored";
import useDoubtCheck from "../state/visits/useDoubtCheck";
import { space } from "../theme";
import { formatDate, formatTakenAt, takenOn } from "../utils/dates";
import { UserError } from "../utils/errors";
import { fileName } from "../utils/fileName";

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

function ImageViewer({ record }) {
  const { id, cleanUri, label, sourceMediaId, person } = asShared(record, record.person);
  const snapshot = asShared(record.snapshot, person);
  const mayShare = useDoubtCheck();
  const decimals = useSettings((settings) => settings.decimals);
  const photo = { ...snapshot, id, uri: cleanUri };
  const faces = useCoverFaces([photo]);
  const covers = faces.covers[id];
  // The saved file never changes, so a copy without a face or a name is drawn afresh from the clean photo.
  const isRedrawn = Boolean(covers || person?.byNumber);
  const redrawn = useFlattened("measurement", isRedrawn && { photo, measurement: snapshot, decimals, covers });
  const saved = record.missing ? MISSING : { image: record };
  const shown = isRedrawn ? redrawn : saved;
  const name = fileName(
    ["Stanceline", numberBeside(label, person), label, titleOf(snapshot), takenOn(snapshot)],
    "jpg",
  );

  return (
    <StageLayout stage={<ImageStage {...shown} label="Measurement image" />}>
      <ImageDetails record={record} decimals={decimals} />
      <ImageActions
        image={shown.image}
        name={name}
        faces={faces}
        mayShare={() => !sourceMediaId || mayShare({ mediaIds: [sourceMediaId] })}
      />
    </StageLayout>
  );
}

async function readImage({ images, people }, imageId) {
  const image = await images.get(imageId);
  return image && { ...image, person: await people.get(image.personId) };
}

export default function ImageViewerScreen({ navigation, route }) {
  const { imageId } = route.params;
  const { data, error } = useStored((storage) => readImage(storage, imageId), [imageId]);
  const { clientId } = useApp();
  const dialogs = useDialogs();
  const { textOptions, remove } = useRecordActions();
  if (!data) return <StagePage title="Measurement image">{error && <ImageStage error={error} />}</StagePage>;

  const record = { ...data, type: "image" };
  const deleteAndLeave = async () => (await remove([record])) && navigation.goBack();
  const title = record.label || "Image";
  const editText = async () => (await dialogs.choose({ title, options: textOptions(record) }))?.();
  const actions = (
    <>
      <IconButton tone="dark" label="Label and note" icon="create-outline" onPress={editText} />
      <IconButton tone="dark" label="Delete" icon="trash-outline" onPress={deleteAndLeave} />
    </>
  );

  return (
    <StagePage title={title} subtitle={`Saved ${formatDate(record.createdAt)}`} actions={!clientId && actions}>
      <ImageViewer record={record} />
    </StagePage>
  );
}

const styles = StyleSheet.create({
  details: { gap: 2, paddingHorizontal: space.xs },
});

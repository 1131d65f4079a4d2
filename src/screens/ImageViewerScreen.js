import ImageStage from "../components/images/ImageStage";
import ImageViewer from "../components/images/ImageViewer";
import IconButton from "../components/ui/IconButton";
import StagePage from "../components/ui/StagePage";
import useRecordActions from "../state/library/useRecordActions";
import useStored from "../state/useStored";
import { formatDate } from "../utils/dates";

export default function ImageViewerScreen({ navigation, route }) {
  const { imageId } = route.params;
  const { data, error } = useStored((storage) => storage.images.get(imageId), [imageId]);
  const { textOptions, remove } = useRecordActions();
  if (!data) return <StagePage title="Measurement image">{error && <ImageStage error={error} />}</StagePage>;

  const record = { ...data, type: "image" };
  const deleteAndLeave = async () => (await remove([record])) && navigation.goBack();
  const actions = (
    <>
      {textOptions(record).map(({ icon, title, value }) => (
        <IconButton key={icon} tone="dark" label={title} icon={`${icon}-outline`} onPress={value} />
      ))}
      <IconButton tone="dark" label="Delete" icon="trash-outline" onPress={deleteAndLeave} />
    </>
  );

  return (
    <StagePage
      title={record.label || "Saved image"}
      subtitle={`Saved ${formatDate(record.createdAt)}`}
      actions={actions}
    >
      <ImageViewer record={record} />
    </StagePage>
  );
}

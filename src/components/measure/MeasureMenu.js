import { PRECISION_NOTE } from "../../measure/precision";
import useRecordActions from "../../state/library/useRecordActions";
import { useMeasure } from "../../state/measure/MeasureContext";
import useSettings from "../../state/useSettings";
import { formatDateTime } from "../../utils/dates";
import Card from "../ui/Card";
import ChooserModal from "../ui/ChooserModal";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

/** What is needed too seldom to take room from the photo. */
export default function MeasureMenu({ onClose }) {
  const photo = useMeasure((state) => state.photo);
  const stickers = useSettings((settings) => settings.stickers);
  const update = useSettings((settings) => settings.update);
  const { rename, editNote } = useRecordActions();

  const closeAnd = (action) => () => {
    onClose();
    action(photo);
  };

  return (
    <ChooserModal
      title={photo.label || "Photo"}
      message={formatDateTime(photo.capturedAt)}
      closeLabel="Done"
      onClose={onClose}
    >
      <Card rows>
        <SwitchRow
          icon="radio-button-on"
          title="Stickers"
          subtitle="Snap points to the centre of round stickers"
          value={stickers}
          onChange={(value) => update({ stickers: value })}
        />
      </Card>
      <Card rows>
        <Row icon="pencil" title="Rename" onPress={closeAnd(rename)} />
        <Row
          icon="document-text"
          title={photo.note ? "Edit note" : "Add note"}
          subtitle={photo.note}
          onPress={closeAnd(editNote)}
        />
      </Card>
      <Text variant="caption" centered>
        {PRECISION_NOTE}
      </Text>
    </ChooserModal>
  );
}

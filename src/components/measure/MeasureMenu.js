import { useNavigation } from "@react-navigation/native";
import { PRECISION_NOTE } from "../../measure/precision";
import useRecordActions from "../../state/library/useRecordActions";
import { useMeasure, useMeasureStore } from "../../state/measure/MeasureContext";
import { savable } from "../../state/measure/selectors";
import useSettings from "../../state/useSettings";
import { formatDateTime } from "../../utils/dates";
import Card from "../ui/Card";
import ChooserModal from "../ui/ChooserModal";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

/** What is needed too seldom to take room from the photo. */
export default function MeasureMenu({ onSave, onClose }) {
  const photo = useMeasure((state) => state.photo);
  const stickers = useSettings((settings) => settings.stickers);
  const update = useSettings((settings) => settings.update);
  const { textOptions } = useRecordActions();
  const navigation = useNavigation();
  const store = useMeasureStore();
  const hasSaved = useMeasure((state) => Object.keys(state.saved).length > 0);
  const mustSave = useMeasure((state) => savable(state).length > 0);

  async function exportAll() {
    if (mustSave && !(await onSave())) return;
    navigation.navigate("Export", { measurementIds: Object.keys(store.getState().saved) });
  }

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
      {photo.note && <Text centered>{photo.note}</Text>}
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
        {(hasSaved || mustSave) && (
          <Row
            icon="share-outline"
            title={mustSave ? "Save and export" : "Export"}
            subtitle="A PDF report or CSV file"
            onPress={closeAnd(exportAll)}
          />
        )}
        {textOptions(photo).map(({ value, ...row }) => (
          <Row key={row.icon} {...row} onPress={closeAnd(value)} />
        ))}
      </Card>
      <Text variant="caption" centered>
        {PRECISION_NOTE}
      </Text>
    </ChooserModal>
  );
}

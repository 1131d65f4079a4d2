import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { VIEWS } from "../../measure/named/views";
import { PRECISION_NOTE } from "../../measure/precision";
import useRecordActions from "../../state/library/useRecordActions";
import { canSave, isMeasuring, needsView } from "../../state/measure/selectors";
import { useMeasure, useMeasureStore } from "../../state/measure/useMeasure";
import { formatTakenAt } from "../../utils/dates";
import Card from "../ui/Card";
import ChooserModal from "../ui/ChooserModal";
import Row from "../ui/Row";
import Text from "../ui/Text";
import { ViewChooser } from "./Choosers";

const VIEWPOINT_NOTE =
  "A value marked with a cube is corrected for viewpoint, so it can differ from the angle in the picture.";

/** What is needed too seldom to take room from the photo. */
export default function MeasureMenu({ onClose }) {
  const store = useMeasureStore();
  const { save } = store.getState().actions;
  const photo = useMeasure((state) => state.photo);
  const view = useMeasure(({ draft }) => draft.view);
  const hasView = useMeasure((state) => isMeasuring(state) && (Boolean(state.draft.view) || needsView(state)));
  const hasSaved = useMeasure(({ saved }) => Object.keys(saved).length > 0);
  const mustSave = useMeasure(canSave);
  const corrected = useMeasure(({ draft }) => draft.measurements.some(({ viewpoint }) => viewpoint));
  const { textOptions } = useRecordActions();
  const navigation = useNavigation();
  const [choosingView, setChoosingView] = useState(false);

  async function exportAll() {
    if (mustSave && !(await save())) return;
    navigation.navigate("Export", { measurementIds: Object.keys(store.getState().saved) });
  }

  const closeAnd = (action) => (choice) => {
    onClose();
    action(choice);
  };

  if (choosingView) return <ViewChooser view={view} onClose={onClose} />;
  return (
    <ChooserModal title={photo.label || "Photo"} message={formatTakenAt(photo)} closeLabel="Done" onClose={onClose}>
      {photo.note && <Text centered>{photo.note}</Text>}
      <Card rows>
        {hasView && (
          <Row icon="eye" title="Change view" subtitle={VIEWS[view]?.title} onPress={() => setChoosingView(true)} />
        )}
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
        {corrected ? `${PRECISION_NOTE} ${VIEWPOINT_NOTE}` : PRECISION_NOTE}
      </Text>
    </ChooserModal>
  );
}

import { SLOT_WORDS } from "../components/compare/CompareStage";
import RecordPicker from "../components/library/RecordPicker";

const TYPES = ["photo", "image"];

/** Fills one `side` of Compare. It opens on the records of the person in the other slot. */
export default function ComparePickerScreen({ navigation, route }) {
  const { side, personId } = route.params;

  function choose({ id, type }) {
    if (navigation.isFocused()) navigation.popTo("Compare", { [side]: { id, type } }, { merge: true });
  }

  return <RecordPicker title={SLOT_WORDS[side].choose} types={TYPES} personId={personId} onChoose={choose} />;
}

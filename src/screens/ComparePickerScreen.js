import { SLOT_WORDS } from "../components/compare/CompareStage";
import RecordPicker from "../components/library/RecordPicker";
import { SLOTS } from "../components/video/VideoPanes";

const STILLS = ["photo", "image"];

/** Fills one `side` of Compare. It opens on the person of the other slot, whose type it is `beside`. */
export default function ComparePickerScreen({ navigation, route }) {
  const { side, personId, beside } = route.params;
  const [title, types] =
    beside === "video"
      ? [SLOTS.find((slot) => slot.side === side).choose, ["video"]]
      : [SLOT_WORDS[side].choose, beside ? STILLS : [...STILLS, "video"]];

  function choose({ id, type }) {
    if (navigation.isFocused()) navigation.popTo("Compare", { [side]: { id, type } }, { merge: true });
  }

  return <RecordPicker title={title} types={types} personId={personId} onChoose={choose} />;
}

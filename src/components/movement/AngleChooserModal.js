import { NAMED } from "../../measure/named/table";
import { choicesIn, choiceTitle, isSameChoice } from "../../movement/choices";
import MeasurementPicture from "../named/MeasurementPicture";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";

export default function AngleChooserModal({ track, chosen, onChoose, onClose }) {
  return (
    <ChooserModal title="Choose angle" onClose={onClose}>
      {choicesIn(track).map((choice, index) => (
        <ChooserCard
          key={index}
          title={choiceTitle(choice)}
          subtitle={NAMED[choice.name].summary}
          glyph={<MeasurementPicture choice={choice} />}
          selected={isSameChoice(choice, chosen)}
          onPress={() => {
            onChoose(choice);
            onClose();
          }}
        />
      ))}
    </ChooserModal>
  );
}

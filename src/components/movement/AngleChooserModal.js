import { NAMED } from "../../measure/named/table";
import { VIEWS } from "../../measure/named/views";
import { choicesIn, choiceTitle, isSameChoice } from "../../movement/choices";
import MeasurementPicture from "../named/MeasurementPicture";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";

export default function AngleChooserModal({ track, chosen, onChoose, onClose }) {
  const choices = choicesIn(track);
  function titleOf(choice) {
    const title = choiceTitle(choice);
    const inBothPlanes = choices.some((other) => other !== choice && choiceTitle(other) === title);
    return inBothPlanes ? `${title} ${VIEWS[choice.view].phrase}` : title;
  }

  return (
    <ChooserModal title="Choose angle" onClose={onClose}>
      {choices.map((choice, index) => (
        <ChooserCard
          key={index}
          title={titleOf(choice)}
          subtitle={`${NAMED[choice.name].summary}. Seen ${VIEWS[choice.view].phrase}`}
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

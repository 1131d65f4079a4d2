import { VIEWS } from "../../measure/named/views";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import BodyPicture from "./BodyPicture";

const BUST = { x: 0, y: 21, side: 52 };

/** Asks for the photo's view, with the present `view` ticked. `children` follow the views. */
export default function ViewChooserModal({ view: present, onChoose, onClose, children }) {
  return (
    <ChooserModal title="Which side does the photo show?" onClose={onClose}>
      {Object.entries(VIEWS).map(([view, { title, facing }]) => (
        <ChooserCard
          key={view}
          title={title}
          label={`${title} view`}
          subtitle={facing}
          selected={view === present}
          glyph={<BodyPicture view={view} frame={BUST} />}
          onPress={() => onChoose(view)}
        />
      ))}
      {children}
    </ChooserModal>
  );
}

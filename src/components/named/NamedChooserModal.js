import { Fragment, useState } from "react";
import { isDetectable, namedTitle, namesFor } from "../../measure/named/catalog";
import { NAMED } from "../../measure/named/table";
import { SIDES, VIEWS } from "../../measure/named/views";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import BodyPicture from "./BodyPicture";
import MeasurementPicture from "./MeasurementPicture";
import ViewPills from "./ViewPills";

const BUST = { x: 0, y: 21, side: 52 };
const LIMBS = Object.entries(SIDES).map(([value, side]) => ({ value, label: `${side} limb` }));
const GROUPS = [
  { title: "On bony points", detectable: false },
  { title: "Joints and body lines", detectable: true },
];

// Every sign depends on the view, so an unknown one is asked for and never assumed.
function ViewChooser({ onChoose, onClose }) {
  return (
    <ChooserModal title="Which side does the photo show?" onClose={onClose}>
      {Object.entries(VIEWS).map(([view, { title, facing }]) => (
        <ChooserCard
          key={view}
          title={title}
          label={`${title} view`}
          subtitle={facing}
          glyph={<BodyPicture view={view} frame={BUST} />}
          onPress={() => onChoose(view)}
        />
      ))}
    </ChooserModal>
  );
}

function Chooser({ view: knownView, onChoose, onClose }) {
  const [{ view, limb }, setChosen] = useState({ view: knownView });
  const chooseView = (chosen) => setChosen({ view: chosen });
  if (!view) return <ViewChooser onChoose={chooseView} onClose={onClose} />;

  const side = limb ?? (view === "left" ? "left" : "right");
  const choices = namesFor(view).map((name) => ({ name, side: NAMED[name].sided ? side : null, view }));
  return (
    <ChooserModal title="Named measurements" onClose={onClose}>
      <ViewPills value={view} onChange={chooseView} />
      <Pills label="Limb" options={LIMBS} value={side} onChange={(chosen) => setChosen({ view, limb: chosen })} />
      {GROUPS.map(({ title, detectable }) => (
        <Fragment key={title}>
          <Text role="heading" aria-level={3} variant="small">
            {title}
          </Text>
          {choices
            .filter(({ name }) => isDetectable(name) === detectable)
            .map((choice) => (
              <ChooserCard
                key={choice.name}
                title={namedTitle(choice)}
                subtitle={NAMED[choice.name].summary}
                glyph={<MeasurementPicture choice={choice} />}
                onPress={() => onChoose(choice)}
              />
            ))}
        </Fragment>
      ))}
    </ChooserModal>
  );
}

/** Picks a `{ name, side, view }` to place by hand. `view` is the photo's, where it is known. */
export default function NamedChooserModal({ visible = true, ...props }) {
  return visible ? <Chooser {...props} /> : null;
}

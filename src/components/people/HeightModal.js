import { useState } from "react";
import { withHeight, withoutHeight } from "../../measure/heights";
import { heightText } from "../../measure/typedLength";
import { useApp } from "../../state/AppContext";
import useSettings from "../../state/useSettings";
import { formatDate } from "../../utils/dates";
import LengthModal from "../lengths/LengthModal";
import DateModal from "../library/DateModal";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";

const FIRST = { from: null };

/** Corrects or removes one of a person's heights or, if it has no `cm` yet, adds it. */
function HeightForm({ personId, height, onAnswer }) {
  const { people } = useApp().storage;
  const [from, setFrom] = useState(height.from);
  const [dating, setDating] = useState(false);
  const save = (cm) =>
    people.update(personId, ({ heights }) => {
      const others = height.cm ? withoutHeight(heights, height) : heights;
      return { heights: cm ? withHeight(others, { cm, from }) : others };
    });
  return (
    <>
      <LengthModal
        isHeight
        title={from && !height.cm ? "New height" : "Height"}
        message={!from && "It gives a scale to photos that show them standing, from head to feet."}
        cm={height.cm}
        removeLabel="Remove the height"
        {...{ save, onAnswer }}
      >
        {from && <ChooserCard icon="calendar" title={`From ${formatDate(from)}`} onPress={() => setDating(true)} />}
      </LengthModal>
      {dating && (
        <DateModal
          message="Photos take this height from that day on."
          value={from}
          save={setFrom}
          onClose={() => setDating(false)}
        />
      )}
    </>
  );
}

function spanText({ from }, next) {
  if (from) return `From ${formatDate(from)}`;
  return next ? `Before ${formatDate(next.from)}` : "On all their photos";
}

/** Asks for a person's first height. After that, whether they have grown by the time `at`, or which to correct. */
export default function HeightModal({ person: { id, heights }, at, onAnswer }) {
  const unitId = useSettings((settings) => settings.lengthUnit);
  const [height, setHeight] = useState(heights.length === 0 ? FIRST : null);
  if (height) return <HeightForm personId={id} {...{ height, onAnswer }} />;
  return (
    <ChooserModal title="Height" onClose={() => onAnswer(false)}>
      <ChooserCard
        icon="add"
        title="New height"
        subtitle="They have grown. Earlier photos keep their lengths"
        onPress={() => setHeight({ from: at ?? new Date().toISOString() })}
      />
      {heights
        .map((one, index) => (
          <ChooserCard
            key={index}
            icon="pencil"
            title={`Correct ${heightText(one.cm, unitId)}`}
            subtitle={spanText(one, heights[index + 1])}
            onPress={() => setHeight(one)}
          />
        ))
        .reverse()}
    </ChooserModal>
  );
}

import differenceBy from "lodash/differenceBy";
import { useState } from "react";
import { namingsOf } from "../../bodyTests/catalog";
import { TESTS } from "../../bodyTests/table";
import { identityOf, isDetectable, namedTitle, namesFor } from "../../measure/named/catalog";
import { NAMED } from "../../measure/named/table";
import { SIDES } from "../../measure/named/views";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Hint from "../ui/Hint";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import MeasurementPicture from "./MeasurementPicture";
import ViewChooserModal from "./ViewChooserModal";
import ViewPills from "./ViewPills";

const LIMBS = Object.entries(SIDES).map(([value, side]) => ({ value, label: `${side} limb` }));
const ADVICE = { hip_level: "Detection cannot follow it. Use Pelvic level, whose points can be felt" };

/**
 * Picks a `{ name, side, view }` to place. `view` is the photo's, where it is known, and `measuredView` is that of the
 * named measurements on it. A range test's own measurements come first, if that is the photo's `trial`.
 * `onOwn` leads to a measurement of the user's own, and `onDistance` to a distance. They need no view.
 */
export default function NamedChooserModal({
  view: knownView,
  measuredView,
  trial,
  onChoose,
  onOwn,
  onDistance,
  onClose,
}) {
  const [{ view, limb }, setChosen] = useState({ view: knownView });
  const chooseView = (chosen) => setChosen({ view: chosen });
  const own = (
    <>
      <ChooserCard
        icon="resize"
        title="Distance"
        subtitle="Between two points, in centimetres or inches"
        onPress={onDistance}
      />
      <ChooserCard
        icon="pricetag"
        title="Your own measurement"
        subtitle="An angle, line or distance that you name"
        onPress={onOwn}
      />
    </>
  );
  // Every sign depends on the view, so an unknown one is asked for and never assumed.
  if (!view)
    return (
      <ViewChooserModal onChoose={chooseView} onClose={onClose}>
        {own}
      </ViewChooserModal>
    );

  const side = limb ?? (view === "left" ? "left" : "right");
  const namings = namesFor(view).map((name) => ({ name, side: NAMED[name].sided ? side : null, view }));
  const tested = trial.test && !TESTS[trial.test].posture ? namingsOf(trial, view) : [];
  const others = differenceBy(namings, tested, identityOf);
  const listOf = (title, some) =>
    some.length > 0 && (
      <>
        <Text role="heading" aria-level={3} variant="small">
          {title}
        </Text>
        {some.map((naming) => (
          <ChooserCard
            key={identityOf(naming)}
            title={namedTitle(naming)}
            subtitle={ADVICE[naming.name] ?? NAMED[naming.name].summary}
            glyph={<MeasurementPicture choice={naming} />}
            onPress={() => onChoose(naming)}
          />
        ))}
      </>
    );

  return (
    <ChooserModal title="Named measurements" onClose={onClose}>
      <ViewPills value={view} onChange={chooseView} />
      {measuredView && measuredView !== view && (
        <Hint tone="caution">A photo has one view, so this changes it for every measurement on the photo.</Hint>
      )}
      <Pills label="Limb" options={LIMBS} value={side} onChange={(chosen) => setChosen({ view, limb: chosen })} />
      {listOf("For this photo’s test", tested)}
      {own}
      {listOf(
        "By hand only",
        others.filter(({ name }) => !isDetectable(name, view)),
      )}
      {listOf(
        "By hand or with Detect pose",
        others.filter(({ name }) => isDetectable(name, view)),
      )}
    </ChooserModal>
  );
}

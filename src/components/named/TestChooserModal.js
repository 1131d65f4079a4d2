import { groups } from "d3-array";
import { Fragment, useState } from "react";
import { testsFor, trialKey, trialOf, trialTitle, viewsOfTrial } from "../../bodyTests/catalog";
import { POSITIONS, TESTS } from "../../bodyTests/table";
import { SIDES, VIEWS } from "../../measure/named/views";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import TrialPicture from "./TrialPicture";

const SIDE_OPTIONS = Object.entries(SIDES).map(([value, label]) => ({ value, label, name: `${label} side tested` }));
const PHOTO_TESTS = Object.keys(TESTS).filter((test) => testsFor(TESTS[test].views[0]).includes(test));
const BARE_POSITIONS = Object.keys(POSITIONS).map((position) => ({ test: null, testSide: null, position }));

/**
 * Picks a trial, with the present `trial` ticked and its likeliest `choices` first. Tests that the photo's `view` does
 * not show say where they are seen from. With `testsOnly`, a bare position cannot be chosen.
 */
export default function TestChooserModal({ trial, view, tests = PHOTO_TESTS, testsOnly, onChoose, ...modal }) {
  const likeliest = trial?.position ? [] : (trial?.choices ?? []);
  const [side, setSide] = useState(trial?.testSide ?? likeliest[0]?.testSide ?? (view === "left" ? "left" : "right"));
  const isLikely = (test) => likeliest.some((one) => one.test === test);
  const trialsOf = (some) => some.map((test) => trialOf(test, side));
  const sections = [
    ["Likeliest", trialsOf(tests.filter(isLikely))],
    ...groups(trialsOf(tests.filter((test) => !isLikely(test))), ({ test }) => TESTS[test].region),
    ["No test, only a position", testsOnly ? [] : BARE_POSITIONS],
  ].filter(([, trials]) => trials.length > 0);
  const isUnseen = ({ test }) => test && view && !TESTS[test].views.includes(view);

  return (
    <ChooserModal title="Which test does the photo show?" {...modal}>
      <Pills label="Side tested" options={SIDE_OPTIONS} value={side} onChange={setSide} />
      {sections.map(([heading, trials]) => (
        <Fragment key={heading}>
          <Text role="heading" aria-level={3} variant="small">
            {heading}
          </Text>
          {trials.map((one) => (
            <ChooserCard
              key={one.test ?? one.position}
              title={trialTitle(one)}
              subtitle={isUnseen(one) && `Seen ${VIEWS[viewsOfTrial(one)[0]].phrase}`}
              selected={Boolean(trial) && trialKey(one) === trialKey(trial)}
              glyph={<TrialPicture trial={one} view={view} />}
              onPress={() => onChoose(one)}
            />
          ))}
        </Fragment>
      ))}
    </ChooserModal>
  );
}

import { groups } from "d3-array";
import { Fragment, useState } from "react";
import { trialKey, trialOf, trialTitle, viewsOfTrial } from "../../bodyTests/catalog";
import { POSITIONS, TESTS } from "../../bodyTests/table";
import { SIDES, VIEWS } from "../../measure/named/views";
import { PHOTO_TESTS } from "../../visits/places";
import ChooserCard from "../ui/ChooserCard";
import ChooserModal from "../ui/ChooserModal";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import TrialPicture from "./TrialPicture";

const SIDE_OPTIONS = Object.entries(SIDES).map(([value, label]) => ({ value, label, name: `${label} side tested` }));
const BARE_POSITIONS = Object.keys(POSITIONS).map((position) => ({ test: null, testSide: null, position }));

const showsBothLimbs = (test) => TESTS[test].region === "Arm" && TESTS[test].views.includes("front");

/**
 * Picks a trial, with the present `trial` ticked and its likeliest `choices` first. Tests that the photo's `view` does
 * not show come last. With `testsOnly`, the choice is one test with one result.
 */
export default function TestChooserModal({ trial, view, tests = PHOTO_TESTS, testsOnly, onChoose, ...modal }) {
  const likeliest = trial?.position ? [] : (trial?.choices ?? []);
  const [side, setSide] = useState(trial?.testSide ?? likeliest[0]?.testSide ?? (view === "left" ? "left" : "right"));
  const isUnseen = ({ test }) => Boolean(test && view) && !TESTS[test].views.includes(view);
  const isLikely = ({ test }) => likeliest.some((one) => one.test === test);
  const trials = tests.flatMap((test) => [
    trialOf(test, side),
    ...(showsBothLimbs(test) && !testsOnly ? [trialOf(test)] : []),
  ]);
  const sections = [
    ["Likeliest", trials.filter(isLikely)],
    ...groups(
      trials.filter((one) => !isLikely(one) && !isUnseen(one)),
      ({ test }) => TESTS[test].region,
    ),
    ["No test, only a position", testsOnly ? [] : BARE_POSITIONS],
    ["If the photo shows another view", trials.filter(isUnseen)],
  ].filter(([, some]) => some.length > 0);
  const subtitleOf = (one) =>
    [
      TESTS[one.test]?.sided && !one.testSide && "Both sides at once",
      isUnseen(one) && `Seen ${VIEWS[viewsOfTrial(one)[0]].phrase}`,
    ]
      .filter(Boolean)
      .join(". ");

  return (
    <ChooserModal title="Which test does the photo show?" {...modal}>
      <Pills label="Side tested" options={SIDE_OPTIONS} value={side} onChange={setSide} />
      {sections.map(([heading, some]) => (
        <Fragment key={heading}>
          <Text role="heading" aria-level={3} variant="small">
            {heading}
          </Text>
          {some.map((one) => (
            <ChooserCard
              key={trialKey(one)}
              title={trialTitle(one)}
              subtitle={subtitleOf(one)}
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

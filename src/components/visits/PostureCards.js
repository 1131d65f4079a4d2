import { groups } from "d3-array";
import { hiddenBackText } from "../../measure/named/proposals";
import { VIEWS } from "../../measure/named/views";
import { SHIFTS } from "../../measure/shifts";
import { useApp } from "../../state/AppContext";
import useHeightOption from "../../state/people/useHeightOption";
import { colors } from "../../theme";
import ThenAndNowLink from "../compare/ThenAndNowLink";
import Card from "../ui/Card";
import Row from "../ui/Row";

const BACK_CURVES = ["upper_back_curve", "lower_back_curve"];

const lacksCurve = ({ photo, measurements }) =>
  hiddenBackText(photo?.analysis?.hiddenBy) &&
  BACK_CURVES.some((curve) => !measurements.some(({ name }) => name === curve));

const couldHaveLengths = ({ measurements }) =>
  measurements.some(({ name, viewpoint }) => SHIFTS[name] && viewpoint?.tall);

/** What more a review's posture photos can give. None of it is a task, so it holds nothing back. */
export default function PostureCards({ visit, person, places, history }) {
  const { clientId } = useApp();
  const { value: askHeight, ...height } = useHeightOption(person, visit.startedAt);
  const hidden = groups(places.filter(lacksCurve), ({ photo }) => photo.analysis.hiddenBy);
  // It stays once it is known, so that a child's is seen to be out of date.
  const asksHeight = person && places.some(couldHaveLengths);
  return (
    <>
      <ThenAndNowLink personId={person?.id} visitId={visit.id} history={history} />
      {!clientId && (asksHeight || hidden.length > 0) && (
        <Card rows>
          {hidden.map(([hiddenBy, own]) => (
            <Row
              key={hiddenBy}
              icon="bulb"
              color={colors.muted}
              title={own.length > 1 ? "Both sides" : VIEWS[own[0].photo.view].title}
              subtitle={hiddenBackText(hiddenBy)}
            />
          ))}
          {asksHeight && <Row {...height} onPress={askHeight} />}
        </Card>
      )}
    </>
  );
}

import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { REFERENCES } from "../../measure/kinds";
import { nextIndexOf } from "../../state/measure/draft";
import { offersLandmarks, selected } from "../../state/measure/selectors";
import stepOf from "../../state/measure/step";
import { useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import useTextScale from "../../state/useTextScale";
import { hintColors, scaled, space, type } from "../../theme";
import PointDiagram from "../named/PointDiagram";
import { endName, LineButton } from "../stage/MarkedLine";
import { NudgeRow, STEP_HEIGHT } from "../stage/Nudging";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import IconButton from "../ui/IconButton";
import Pills from "../ui/Pills";
import Text from "../ui/Text";
import { Opener, TestChooser, ViewChooser } from "./Choosers";
import Glyph from "./Glyph";
import LandmarkModal from "./LandmarkModal";
import { pointName } from "./PointTargets";

// A longer hint needs the room of its icon.
const ICON_UP_TO = 44;

const REFERENCE_OPTIONS = Object.entries(REFERENCES).map(([value, label]) => ({
  value,
  label,
  glyph: (ink) => <Glyph name={value} color={ink} />,
}));

/** Moves the chosen point, or end of a line, a pixel at a time. */
function Arrows({ step }) {
  const actions = useMeasureActions();
  const measurement = useMeasure(selected);
  const line = useMeasure(({ mode }) => mode.line);
  const index = useMeasure((state) => state.pointIndex);
  return (
    <NudgeRow
      name={line ? endName(index) : `Point ${index + 1}`}
      detail={line ? null : (step.text ?? pointName(measurement, index))}
      tone={step.tone}
      onNudge={(dx, dy) => actions.nudge(index, dx, dy)}
      onNext={() => actions.selectPoint((index + 1) % (line ?? measurement.points).length)}
      onDone={() => actions.selectPoint(null)}
    />
  );
}

function LineControls() {
  const { addLine, removeLine } = useMeasureActions();
  return <LineButton points={useMeasure(({ mode }) => mode.line)} onAdd={addLine} onRemove={removeLine} />;
}

function StopButton() {
  const { stopSearch } = useMeasureActions();
  return <IconButton label="Stop detecting" icon="close" tone="neutral" onPress={stopSearch} />;
}

const Choose = (props) => <Opener as={Button} tone="neutral" size="compact" {...props} />;

function ViewButton() {
  const hasPills = useMeasure(({ mode }) => mode.type === "review");
  return !hasPills && <Choose label="View" aria-label="Choose view" opens={ViewChooser} />;
}

const TestButton = () => <Choose label="Test" aria-label="Choose test" opens={TestChooser} />;

function ScaleButton() {
  const { chooseScale } = useMeasureActions();
  return <Button label="Set scale" tone="neutral" size="compact" onPress={chooseScale} />;
}

const isTilt = ({ kind, name, ownName }) => kind === "tilt" && !name && !ownName;

/** A Tilt's reference, and what goes with detected landmarks. */
function PlainControls() {
  const actions = useMeasureActions();
  const measurement = useMeasure(selected);
  const detected = useMeasure(({ mode }) => mode.type === "pick");
  const refining = useMeasure(({ search }) => Boolean(search?.quick));
  const picking = useMeasure(offersLandmarks);
  return (
    <>
      {isTilt(measurement) && (
        <Pills
          fitted
          label="Reference"
          options={REFERENCE_OPTIONS}
          value={measurement.reference}
          onChange={actions.chooseReference}
        />
      )}
      {detected && !isTilt(measurement) && (
        <IconButton
          label="Choose another person"
          icon="people"
          tone="neutral"
          disabled={refining}
          onPress={actions.askForPerson}
        />
      )}
      {picking && <Opener as={IconButton} opens={LandmarkModal} label="Landmark list" icon="list" tone="neutral" />}
    </>
  );
}

const CONTROLS = {
  line: LineControls,
  search: StopButton,
  view: ViewButton,
  trial: TestButton,
  scale: ScaleButton,
  ...Object.fromEntries(["place", "adjust", "saved", "notice"].map((id) => [id, PlainControls])),
};

function HintRow({ step: { id, tone, text, cause } }) {
  const measurement = useMeasure(selected);
  const textScale = useTextScale();
  const room = {
    flexBasis: scaled(120) * textScale,
    minHeight: scaled(STEP_HEIGHT) + 1 + 2 * type.caption.lineHeight * (textScale - 1),
  };
  const Controls = CONTROLS[id];
  const crowded = text.length > ICON_UP_TO || cause || Controls;
  return (
    <View style={styles.row}>
      {id === "point" && <PointDiagram measurement={measurement} index={nextIndexOf(measurement)} size={STEP_HEIGHT} />}
      <Hint tone={tone} icon={crowded ? null : undefined} style={[styles.hint, room]}>
        {cause ? (
          <>
            <Text variant="caption" color={hintColors[tone].text}>
              {text}
            </Text>
            {`\n${cause}`}
          </>
        ) : (
          text
        )}
      </Hint>
      {Controls && <Controls />}
    </View>
  );
}

/** What to do next, with the few controls that belong to that step. */
export default function StepRow() {
  const step = useMeasure(useShallow(stepOf));
  return step.id === "nudge" ? <Arrows step={step} /> : <HintRow step={step} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.xs + 2 },
  hint: { flexGrow: 1, flexShrink: 1 },
});

import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { trialTitle } from "../../bodyTests/catalog";
import { DISCLAIMER } from "../../measure/disclaimer";
import { formatSigned } from "../../measure/format";
import { isLevelled } from "../../measure/level";
import { VIEWS } from "../../measure/named/views";
import { PRECISION_NOTE } from "../../measure/precision";
import { plumbLineOf } from "../../overlay/plumbLine";
import useRecordActions from "../../state/library/useRecordActions";
import { canSave, isMeasuring, needsView, photoInTrial, shownTrial } from "../../state/measure/selectors";
import { useMeasure, useMeasureActions, useMeasureStore } from "../../state/measure/useMeasure";
import useSettings from "../../state/useSettings";
import { colors, fonts, SHORT_SCREEN, space, textScales } from "../../theme";
import { formatTaken, formatTakenAt } from "../../utils/dates";
import OwnerChip from "../stage/OwnerChip";
import RailButton, { StickersSwitch } from "../stage/RailButton";
import Card from "../ui/Card";
import ChooserModal from "../ui/ChooserModal";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import StagePage from "../ui/StagePage";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";
import { ChooserHost, TestChooser, ViewChooser } from "./Choosers";
import MeasureStage from "./MeasureStage";
import { SidePanel, StackedPanels } from "./Panels";
import { Announcer } from "./PointTargets";

const WIDE_FROM = 700;

const VIEWPOINT_NOTE =
  "A value marked with a cube is corrected for viewpoint, so it can differ from the angle in the picture.";

export function Disclaimer() {
  return (
    <Text
      variant="small"
      color={colors.mutedOnBlack}
      centered
      maxFontSizeMultiplier={textScales.bar}
      style={styles.footer}
    >
      {DISCLAIMER}
    </Text>
  );
}

/** What is needed too seldom to take room from the photo. */
function MeasureMenu({ onClose }) {
  const store = useMeasureStore();
  const { saveAndStay, chooseKind, chooseScale } = store.getState().actions;
  const photo = useMeasure((state) => state.photo);
  const view = useMeasure(({ draft }) => draft.view);
  const hasView = useMeasure((state) => isMeasuring(state) && (Boolean(state.draft.view) || needsView(state)));
  const hasSaved = useMeasure(({ saved }) => Object.keys(saved).length > 0);
  const mustSave = useMeasure(canSave);
  const corrected = useMeasure(({ draft }) => draft.measurements.some(({ viewpoint }) => viewpoint));
  const measuring = useMeasure(isMeasuring);
  const hasPlumbLine = useMeasure((state) => Boolean(plumbLineOf(state.draft.measurements, photoInTrial(state))));
  const { plumbLine, update } = useSettings();
  const { textOptions } = useRecordActions();
  const navigation = useNavigation();
  const trial = shownTrial(store.getState());
  const [choosing, setChoosing] = useState(null);

  async function exportAll() {
    if (mustSave && !(await saveAndStay())) return;
    navigation.navigate("Export", { measurementIds: Object.keys(store.getState().saved) });
  }

  const closeAnd = (action) => (choice) => {
    onClose();
    action(choice);
  };

  if (choosing === "view") return <ViewChooser view={view} onClose={onClose} />;
  if (choosing === "test") return <TestChooser onClose={onClose} />;
  return (
    <ChooserModal title={photo.label || "Photo"} message={formatTakenAt(photo)} closeLabel="Done" onClose={onClose}>
      {photo.note && <Text centered>{photo.note}</Text>}
      <Card rows>
        {hasView && (
          <Row icon="eye" title="Change view" subtitle={VIEWS[view]?.title} onPress={() => setChoosing("view")} />
        )}
        {measuring && (
          <Row
            icon="body"
            title="Change test"
            subtitle={trial.position && trialTitle(trial)}
            onPress={() => setChoosing("test")}
          />
        )}
        {measuring && <Row icon="resize" title="Measure a distance" onPress={closeAnd(() => chooseKind("distance"))} />}
        {measuring && (
          <Row icon="scan" title="Scale" subtitle="For centimetres or inches" onPress={closeAnd(chooseScale)} />
        )}
        {hasPlumbLine && (
          <SwitchRow
            icon="arrow-down"
            title="Plumb line"
            value={plumbLine}
            onChange={(on) => update({ plumbLine: on })}
          />
        )}
        {(hasSaved || mustSave) && (
          <Row
            icon="share-outline"
            title={mustSave ? "Save and export" : "Export"}
            subtitle="A PDF report or CSV file"
            onPress={closeAnd(exportAll)}
          />
        )}
        {textOptions(photo).map(({ value, ...row }) => (
          <Row key={row.icon} {...row} onPress={closeAnd(value)} />
        ))}
      </Card>
      <Text variant="caption" centered>
        {corrected ? `${PRECISION_NOTE} ${VIEWPOINT_NOTE}` : PRECISION_NOTE}
      </Text>
    </ChooserModal>
  );
}

/** The level correction in force, if any. */
function LevelButton() {
  const { chooseLevel } = useMeasureActions();
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const correction = isLevelled(photo) ? formatSigned(photo.levelDeg, decimals) : null;
  const label = correction ? `Level ${correction}` : "Set level";
  return (
    <RailButton label={label} text={correction ?? "Level"} icon="git-commit" on={correction} onPress={chooseLevel} />
  );
}

function StageAndPanels({ wide, rail }) {
  const [room, setRoom] = useState(null);
  const panels = useMemo(
    () => <ChooserHost>{wide ? <SidePanel /> : <StackedPanels rail={rail} onRoom={setRoom} />}</ChooserHost>,
    [wide, rail],
  );
  return (
    <View style={styles.row}>
      {(wide || room) && <MeasureStage insets={wide ? null : room.insets} listed={wide || room.open} />}
      {panels}
    </View>
  );
}

/** The Measure screen once its photo is loaded. */
export default function Workspace() {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_FROM && width > height;
  const photo = useMeasure((state) => state.photo);
  // An upright photo on a short screen needs the header's height and leaves a margin for its controls.
  const short = !wide && height < SHORT_SCREEN && photo.height > 1.1 * photo.width;
  const [menuOpen, setMenuOpen] = useState(false);

  const controls = (
    <>
      <LevelButton />
      <StickersSwitch />
      <IconButton
        label="More"
        icon="ellipsis-horizontal"
        tone="dark"
        style={styles.more}
        onPress={() => setMenuOpen(true)}
      />
    </>
  );
  // The person's name takes the date's line, and the date stands in for a missing label.
  const heading = photo.personId
    ? {
        title: photo.label || (photo.undated ? "Measure" : formatTaken(photo)),
        chip: <OwnerChip personId={photo.personId} />,
      }
    : { title: photo.label || "Measure", subtitle: formatTaken(photo) };

  return (
    <StagePage
      headless={short}
      {...heading}
      actions={<View style={styles.controls}>{controls}</View>}
      footer={<Disclaimer />}
    >
      <StageAndPanels wide={wide} rail={short && controls} />
      <Announcer />
      {menuOpen && <MeasureMenu onClose={() => setMenuOpen(false)} />}
    </StagePage>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  controls: { flexDirection: "row", gap: space.xs },
  more: { alignSelf: "center" },
  // Tracked in slightly, to stay on one line on a small phone.
  footer: { padding: space.xs, paddingTop: 2, fontFamily: fonts.medium, letterSpacing: -0.25 },
});

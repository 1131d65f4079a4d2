import { memo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { KINDS } from "../../measure/kinds";
import { identityOf } from "../../measure/named/catalog";
import { ANGLE_COLORS, LINE_COLORS } from "../../overlay/palette";
import { isMeasuring, selected } from "../../state/measure/selectors";
import { useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import useTextScale from "../../state/useTextScale";
import { scaled, space, textScales } from "../../theme";
import ViewPills from "../named/ViewPills";
import IconButton from "../ui/IconButton";
import Pills from "../ui/Pills";
import { NamedChooser, useOpener } from "./Choosers";
import Glyph from "./Glyph";
import MeasureActions from "./MeasureActions";
import StepRow from "./StepRow";

// Room for the chosen pill's glow, which the scroller would cut off.
const GLOW = scaled(6);
// On a narrower screen, Redo would hide the last kind.
const REDO_IN_PANEL_FROM = 360;

const plain = (kind, color) => ({
  value: kind,
  label: KINDS[kind].title,
  color,
  glyph: (ink) => <Glyph name={kind} color={ink} />,
});

const KIND_OPTIONS = [
  plain("angle", ANGLE_COLORS[0]),
  plain("consecutive", ANGLE_COLORS[1]),
  plain("tilt", LINE_COLORS[0]),
  {
    value: "named",
    label: "Named",
    name: "Named measurement",
    color: LINE_COLORS[2],
    glyph: (ink) => <Glyph name="named" color={ink} />,
  },
];

function KindPills({ disabled }) {
  const { chooseKind } = useMeasureActions();
  const value = useMeasure((state) => (identityOf(selected(state)) ? "named" : selected(state).kind));
  const chooseNamed = useOpener(NamedChooser);
  const onChange = (kind) => (kind === "named" ? chooseNamed() : chooseKind(kind));
  return (
    <Pills
      oneRow
      label="Kind of measurement"
      options={KIND_OPTIONS}
      value={value}
      disabled={disabled}
      onChange={onChange}
    />
  );
}

const useRedoInPanel = () =>
  useWindowDimensions().width / Math.min(useTextScale(), textScales.bar) >= REDO_IN_PANEL_FROM;
const canRedo = (state) => isMeasuring(state) && state.future.length > 0;

function Redo(props) {
  const { redo } = useMeasureActions();
  return <IconButton label="Redo" icon="arrow-redo" disabled={!useMeasure(canRedo)} onPress={redo} {...props} />;
}

/** Redo where the panel has no room for it: above the panel, while there is something to redo. */
export function FloatingRedo({ style }) {
  const inPanel = useRedoInPanel();
  return useMeasure(canRedo) && !inPanel && <Redo tone="dark" style={style} />;
}

/** The panel's three rows. Their content changes with the step, but their height does not, so the photo holds still. */
function Tools({ wide }) {
  const actions = useMeasureActions();
  const measuring = useMeasure(isMeasuring);
  const reviewing = useMeasure(({ mode }) => mode.type === "review");
  const view = useMeasure(({ draft }) => draft.view);
  const canUndo = useMeasure(({ past }) => past.length > 0);
  const withRedo = useRedoInPanel();

  return (
    <>
      <View style={styles.row}>
        {/* Under large text the pills scroll, since more rows of them would shrink the photo. */}
        <ScrollView horizontal bounces={false} style={styles.pills} contentContainerStyle={styles.strip}>
          {reviewing ? (
            <ViewPills oneRow value={view} onChange={actions.chooseView} style={styles.views} />
          ) : (
            <KindPills disabled={!measuring} />
          )}
        </ScrollView>
        <IconButton
          label="Undo"
          icon="arrow-undo"
          tone="plain"
          disabled={!measuring || !canUndo}
          onPress={actions.undo}
        />
        {withRedo && <Redo tone="plain" />}
      </View>
      <StepRow />
      <MeasureActions wide={wide} />
    </>
  );
}

// The panels around it are laid out several times as a photo opens.
export default memo(Tools);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  // Their heads are taller than the kinds' glyphs, and borrow from the padding.
  views: { marginVertical: -scaled(3) },
  strip: { flexGrow: 1, flexDirection: "column", paddingVertical: GLOW, paddingLeft: GLOW },
  pills: { flex: 1, marginVertical: -GLOW, marginLeft: -GLOW, marginRight: space.xs },
});

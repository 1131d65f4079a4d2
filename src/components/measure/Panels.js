import { useLayoutEffect, useMemo, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { isReviewing, selected } from "../../state/measure/selectors";
import { useMeasure } from "../../state/measure/useMeasure";
import useLayoutSize from "../../state/useLayoutSize";
import useTextScale from "../../state/useTextScale";
import { PANEL_WIDTH, scaled, space, TARGET, textScales } from "../../theme";
import { clamp } from "../../utils/clamp";
import OwnerChip from "../stage/OwnerChip";
import RailButton from "../stage/RailButton";
import BackButton from "../ui/BackButton";
import Glass from "../ui/Glass";
import TextScaleLimit from "../ui/TextScaleLimit";
import ToolPanel from "../ui/ToolPanel";
import { TestChip } from "./Choosers";
import MeasureLegend, { SelectionButtons } from "./MeasureLegend";
import Tools, { FloatingRedo } from "./Tools";

// Half a row shows that the list scrolls.
const OPEN_ROWS = 3.5;
// Proposals open the list where this many rows' height is left for the list and the photo.
const ROOMY_ROWS = 11;
const RAIL = TARGET + space.l;

/**
 * Shares out a stage between the legend and the photo, as { open, listHeight, insets }. The photo holds still from one tap
 * to the next: it gives way only to the `tallest` reading in words so far, which would otherwise hide the head.
 */
function legendRoom({ size, cover, aspect, row, tallest, short, proposing, toggled }) {
  const room = size.height - cover;
  const chip = short ? 0 : TARGET;
  const spare = room - size.width * aspect - 2 * space.xs - chip;
  const fitsFreely = spare >= 2 * row;
  const open = toggled ?? (fitsFreely || (proposing && room >= ROOMY_ROWS * row));
  const listHeight = Math.min(
    OPEN_ROWS * row,
    fitsFreely && !proposing && !toggled ? Math.max(2 * row, spare - TARGET) : room / 2,
  );

  const top = (open ? listHeight : Math.max(row, tallest)) + chip + (short ? 2 : 1) * space.xs;
  // Where height is left over, the photo also keeps clear of the panel's tab.
  const bottom = cover + space.xs + clamp(spare + chip - top, 0, TARGET);
  const right = short ? RAIL : 0;
  // Balances the rail as far as that costs the photo nothing.
  const left = clamp(size.width - right - (size.height - top - bottom) / aspect, 0, right);
  return { open, listHeight, insets: { top, right, bottom, left } };
}

/**
 * The legend above the photo and the tool panel below it; `onRoom` is told the `insets` that they need, and
 * whether the legend is `open`. With a `rail`, the screen has no header:
 * Back shares the legend's row and the header's other controls run down beside the photo.
 */
export function StackedPanels({ rail, onRoom }) {
  const short = Boolean(rail);
  const mostScale = short ? textScales.bar : textScales.reading;
  const row = TARGET * useTextScale(mostScale);
  const aspect = useMeasure(({ photo }) => photo.height / photo.width);
  const personId = useMeasure(({ photo }) => photo.personId);
  const count = useMeasure(({ draft }) => draft.measurements.length);
  const proposing = useMeasure(isReviewing) && count > 1;
  const [size, onLayout] = useLayoutSize();
  const [cover, setCover] = useState(null);
  const [toggled, setToggled] = useState(null);
  const inWords = useMeasure((state) => !state.dragging && Boolean(selected(state).name));
  // One short figure has room to grow in full.
  const isOneFigure = useMeasure((state) => !selected(state).name && selected(state).kind === "angle");
  const setting = `${useWindowDimensions().width} ${row}`;
  const [{ [setting]: tallest = 0 }, setTallest] = useState({});

  const { open, listHeight, insets } = useMemo(
    () => (size && cover !== null ? legendRoom({ size, cover, aspect, row, tallest, short, proposing, toggled }) : {}),
    [size, cover, aspect, row, tallest, short, proposing, toggled],
  );
  useLayoutEffect(() => {
    if (insets) onRoom({ insets, open });
  }, [onRoom, insets, open]);
  const noteHeight = ({ nativeEvent: { layout } }) =>
    inWords && setTallest({ [setting]: Math.max(tallest, layout.height) });

  return (
    <View style={styles.layer} onLayout={onLayout}>
      <View style={[styles.top, short && styles.topOfScreen]}>
        <View style={styles.heading}>
          <View style={styles.row}>
            {short && <BackButton onBlack />}
            <TextScaleLimit most={isOneFigure && !open ? textScales.reading : mostScale}>
              <MeasureLegend
                onRowLayout={noteHeight}
                open={open}
                withButtons={!short}
                style={[styles.legend, open && { maxHeight: listHeight }]}
              />
            </TextScaleLimit>
          </View>
          {short && <OwnerChip personId={personId} style={[styles.corner, styles.owner]} />}
          <TextScaleLimit most={mostScale}>
            <TestChip onPhoto={short} lines={short ? undefined : 1} style={[styles.chip, short && styles.corner]} />
          </TextScaleLimit>
        </View>
        {(short || count > 1 || toggled) && (
          <ScrollView
            bounces={false}
            style={[styles.railRoom, size && { maxHeight: size.height - cover - TARGET - space.xs }]}
            contentContainerStyle={styles.rail}
          >
            <RailButton
              label="All measurements"
              aria-expanded={Boolean(open)}
              icon={open ? "chevron-up" : "chevron-down"}
              text={count}
              onPress={() => setToggled(!open)}
            />
            {rail}
            {short && (
              <View style={styles.selection}>
                <SelectionButtons tone="dark" />
              </View>
            )}
          </ScrollView>
        )}
      </View>
      {cover > 0 && <FloatingRedo style={[styles.redo, { bottom: cover + space.xs }]} />}
      <ToolPanel gap={space.xs} onCover={setCover}>
        <Tools />
      </ToolPanel>
    </View>
  );
}

/** The legend and the tools beside the photo, where the screen is wide. */
export function SidePanel() {
  return (
    <View style={styles.side}>
      <View style={styles.sideLegend}>
        <TestChip style={styles.chip} />
        <MeasureLegend open withButtons />
      </View>
      <Glass style={styles.glass}>
        <ScrollView bounces={false} contentContainerStyle={styles.tools}>
          <Tools wide />
        </ScrollView>
      </Glass>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  top: {
    width: "100%",
    maxWidth: PANEL_WIDTH,
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.xs,
    paddingHorizontal: space.s,
    pointerEvents: "box-none",
  },
  topOfScreen: { padding: space.xs, paddingHorizontal: space.xs },
  heading: { flex: 1, pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "flex-start", gap: space.xs, pointerEvents: "box-none" },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  chip: { alignSelf: "flex-start" },
  // These lie on the photo's corner, and must stay clear of the head.
  corner: { maxWidth: "40%" },
  owner: { marginTop: space.xs },
  // Under large text the rail is longer than the room above the panel's tab.
  railRoom: { flexGrow: 0, flexShrink: 0 },
  rail: { gap: space.xs },
  // Delete keeps its place when the other comes.
  selection: { flexDirection: "column-reverse", alignItems: "center", gap: space.xs },
  redo: { position: "absolute", left: space.xs },
  side: { width: scaled(368), gap: space.s, paddingHorizontal: space.m, paddingBottom: space.xs },
  sideLegend: { flex: 1, minHeight: scaled(60) },
  glass: { flexShrink: 1 },
  tools: { padding: scaled(10), gap: space.s },
});

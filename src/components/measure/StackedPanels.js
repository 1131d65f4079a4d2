import { useLayoutEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useMeasure } from "../../state/measure/MeasureContext";
import { colors, radius, scaled, space, TARGET } from "../../theme";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import ToolPanel from "../ui/ToolPanel";
import Touchable from "../ui/Touchable";
import MeasureLegend from "./MeasureLegend";

// Half a row shows that the list scrolls.
const OPEN_ROWS = 3.5;
// Proposals open the list where this many rows' height is left for the list and the photo.
const ROOMY_ROWS = 11;

/** The legend above the photo and the tool panel below it. `onInsets` is told what room they need. */
export default function StackedPanels({ onInsets, onDelete, children }) {
  const row = TARGET * Math.max(1, Math.min(2, useWindowDimensions().fontScale));
  const aspect = useMeasure(({ photo }) => photo.height / photo.width);
  const count = useMeasure(({ sheet }) => sheet.measurements.length);
  const proposing = useMeasure(({ sheet }) => Boolean(sheet.analysis));
  const [size, setSize] = useState(null);
  const [cover, setCover] = useState(null);
  const [toggled, setToggled] = useState(null);

  // The room kept for the legend never depends on what it lists, so the photo holds still from one tap to the next.
  const measured = size !== null && cover !== null;
  const room = measured ? size.height - cover : 0;
  const spare = measured ? room - size.width * aspect - 2 * space.xs : 0;
  const fitsFreely = spare >= 2 * row;
  const open = toggled ?? (fitsFreely || (proposing && room >= ROOMY_ROWS * row));
  const listHeight = Math.min(OPEN_ROWS * row, fitsFreely && !proposing && !toggled ? spare : room / 2);
  const top = (open ? listHeight : row) + space.xs;

  useLayoutEffect(() => {
    if (measured) onInsets({ top, bottom: cover + space.xs });
  }, [onInsets, measured, top, cover]);

  return (
    <View style={styles.layer} onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}>
      <View style={styles.top}>
        <MeasureLegend open={open} onDelete={onDelete} style={[styles.legend, open && { maxHeight: listHeight }]} />
        {(count > 1 || toggled) && (
          <Touchable
            label="All measurements"
            aria-expanded={open}
            onPress={() => setToggled(!open)}
            style={styles.toggle}
          >
            <Text variant="label" color={colors.white} figures>
              {count}
            </Text>
            <Icon name={open ? "chevron-up" : "chevron-down"} size={14} color={colors.white} />
          </Touchable>
        )}
      </View>
      <ToolPanel gap={space.xs} onCover={setCover}>
        {children}
      </ToolPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  top: {
    width: "100%",
    maxWidth: scaled(480),
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.xs,
    paddingHorizontal: space.s,
    pointerEvents: "box-none",
  },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  toggle: {
    minWidth: TARGET,
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.field,
    backgroundColor: colors.fillOnBlack,
  },
});

import { useLayoutEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useMeasure } from "../../state/measure/MeasureContext";
import useLayoutSize from "../../state/useLayoutSize";
import useTextScale from "../../state/useTextScale";
import { scaled, space, TARGET } from "../../theme";
import BackButton from "../ui/BackButton";
import ToolPanel from "../ui/ToolPanel";
import DeleteButton from "./DeleteButton";
import legendRoom from "./legendRoom";
import MeasureLegend from "./MeasureLegend";
import RailButton from "./RailButton";

/**
 * The legend above the photo and the tool panel below it; `onInsets` is told what room they need. With a `rail`, the
 * screen has no header: Back shares the legend's row and the header's other controls run down beside the photo.
 */
export default function StackedPanels({ rail, onInsets, onDelete, children }) {
  const row = TARGET * useTextScale();
  const aspect = useMeasure(({ photo }) => photo.height / photo.width);
  const count = useMeasure(({ sheet }) => sheet.measurements.length);
  const proposing = useMeasure(({ sheet }) => Boolean(sheet.analysis));
  const [size, onLayout] = useLayoutSize();
  const [cover, setCover] = useState(null);
  const [toggled, setToggled] = useState(null);

  const short = Boolean(rail);
  const { open, listHeight, insets } = useMemo(
    () => (size && cover !== null ? legendRoom({ size, cover, aspect, row, short, proposing, toggled }) : {}),
    [size, cover, aspect, row, short, proposing, toggled],
  );
  useLayoutEffect(() => {
    if (insets) onInsets(insets);
  }, [onInsets, insets]);

  return (
    <View style={styles.layer} onLayout={onLayout}>
      <View style={[styles.top, short && styles.topOfScreen]}>
        {short && <BackButton onBlack />}
        <MeasureLegend
          open={open}
          onDelete={short ? null : onDelete}
          style={[styles.legend, open && { maxHeight: listHeight }]}
        />
        {(short || count > 1 || toggled) && (
          <View style={styles.rail}>
            <RailButton
              label="All measurements"
              aria-expanded={Boolean(open)}
              icon={open ? "chevron-up" : "chevron-down"}
              text={count}
              onPress={() => setToggled(!open)}
            />
            {rail}
            {short && <DeleteButton tone="dark" onPress={onDelete} />}
          </View>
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
  topOfScreen: { paddingTop: space.xs },
  legend: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
  rail: { gap: space.s, alignItems: "flex-end", pointerEvents: "box-none" },
});

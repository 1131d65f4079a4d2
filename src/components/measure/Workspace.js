import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useMeasure } from "../../state/measure/MeasureContext";
import useDetection from "../../state/measure/useDetection";
import useLeaveGuard from "../../state/measure/useLeaveGuard";
import useLevelling from "../../state/measure/useLevelling";
import useSaving from "../../state/measure/useSaving";
import { SHORT_SCREEN } from "../../theme";
import { formatDate } from "../../utils/dates";
import IconButton from "../ui/IconButton";
import StagePage from "../ui/StagePage";
import Announcer from "./Announcer";
import Disclaimer from "./Disclaimer";
import LevelChip from "./LevelChip";
import MeasureMenu from "./MeasureMenu";
import MeasureStage from "./MeasureStage";
import SidePanel from "./SidePanel";
import StackedPanels from "./StackedPanels";
import Tools from "./Tools";

const WIDE_FROM = 700;

/** The Measure screen once its photo is loaded. */
export default function Workspace() {
  const { width, height } = useWindowDimensions();
  const wide = width >= WIDE_FROM && width > height;
  const photo = useMeasure((state) => state.photo);
  // An upright photo on a short screen needs the header's height and leaves a margin for its controls.
  const short = !wide && height < SHORT_SCREEN && photo.height > 1.1 * photo.width;
  const [menuOpen, setMenuOpen] = useState(false);
  const [insets, setInsets] = useState(null);

  const detection = useDetection();
  const levelling = useLevelling();
  const saving = useSaving(detection);
  useLeaveGuard(saving.save);

  const tools = <Tools wide={wide} detection={detection} saving={saving} levelling={levelling} />;
  const actions = (
    <>
      <LevelChip inRail={short} onPress={levelling.open} />
      <IconButton label="More" icon="ellipsis-horizontal" tone="dark" onPress={() => setMenuOpen(true)} />
    </>
  );

  return (
    <StagePage
      headless={short}
      title={photo.label || "Measure"}
      subtitle={formatDate(photo.capturedAt)}
      actions={actions}
      footer={<Disclaimer />}
    >
      <View style={styles.row}>
        {(wide || insets) && <MeasureStage insets={wide ? null : insets} detection={detection} levelling={levelling} />}
        {wide ? (
          <SidePanel onDelete={saving.remove}>{tools}</SidePanel>
        ) : (
          <StackedPanels rail={short && actions} onInsets={setInsets} onDelete={saving.remove}>
            {tools}
          </StackedPanels>
        )}
      </View>
      <Announcer />
      {menuOpen && <MeasureMenu onSave={saving.save} onClose={() => setMenuOpen(false)} />}
    </StagePage>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
});

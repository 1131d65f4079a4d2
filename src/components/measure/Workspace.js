import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { formatSigned } from "../../measure/format";
import { isLevelled } from "../../measure/level";
import { useMeasure, useMeasureActions } from "../../state/measure/useMeasure";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { SHORT_SCREEN, space } from "../../theme";
import { formatTaken } from "../../utils/dates";
import OwnerChip from "../stage/OwnerChip";
import IconButton from "../ui/IconButton";
import StagePage from "../ui/StagePage";
import Disclaimer from "./Disclaimer";
import MeasureMenu from "./MeasureMenu";
import MeasureStage from "./MeasureStage";
import { SidePanel, StackedPanels } from "./Panels";
import { Announcer } from "./PointTargets";
import RailButton from "./RailButton";

const WIDE_FROM = 700;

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

function StickersSwitch() {
  const on = useSettings((settings) => settings.stickers);
  const update = useSettings((settings) => settings.update);
  const { toast } = useDialogs();
  function toggle() {
    update({ stickers: !on });
    if (!on) toast("Points snap to round stickers");
  }
  return (
    <RailButton
      role="switch"
      aria-checked={on}
      label="Stickers"
      text="Stickers"
      icon={on ? "radio-button-on" : "radio-button-off"}
      on={on}
      onPress={toggle}
    />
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
  const [room, setRoom] = useState(null);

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
      <View style={styles.row}>
        {(wide || room) && <MeasureStage insets={wide ? null : room.insets} listed={wide || room.open} />}
        {wide ? <SidePanel /> : <StackedPanels rail={short && controls} onRoom={setRoom} />}
      </View>
      <Announcer />
      {menuOpen && <MeasureMenu onClose={() => setMenuOpen(false)} />}
    </StagePage>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: "row" },
  controls: { flexDirection: "row", gap: space.xs },
  more: { alignSelf: "center" },
});

import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { coverAt, coverIndexAt, resized } from "../../faces/covers";
import { useApp } from "../../state/AppContext";
import { colors, scaled } from "../../theme";
import PhotoStage from "../stage/PhotoStage";
import Pinned from "../stage/Pinned";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import HintWithAction from "../ui/HintWithAction";
import Icon from "../ui/Icon";
import Covers from "./Covers";

const SIZE_STEP = 1.2;
const HANDLE = scaled(22);

/** Marks the centre of each cover, where it can be grabbed; the selected one is larger and carries arrows. */
function CoverHandles({ covers, selected }) {
  return covers.map(({ x, y }, handle) => (
    <Pinned
      key={handle}
      anchor={{ x, y, handle }}
      dx={-HANDLE / 2}
      dy={-HANDLE / 2}
      style={[styles.handle, handle === selected && styles.selected]}
    >
      <Icon name={handle === selected ? "move" : "ellipse"} size={handle === selected ? 15 : 7} color={colors.white} />
    </Pinned>
  ));
}

function NextStep({ draft: { covers, nobody, cause }, onSearch }) {
  if (cause) {
    return (
      <HintWithAction tone="caution" label="Try again" icon="refresh" onPress={onSearch}>
        {`${cause} Tap each face that has no cover.`}
      </HintWithAction>
    );
  }
  if (covers.length > 0) return <Hint>Drag a cover by its centre. Tap to add another.</Hint>;
  return (
    <Hint tone="caution">
      {nobody ? "No face found. Tap a face to cover it." : "No cover. Tap a face to cover it."}
    </Hint>
  );
}

/** One photo with its covers: a tap adds or selects one, and a drag moves it. */
export default function CoverEditor({ photo, draft, onChange, onSearch, onDone }) {
  const { covers } = draft;
  const { haptics } = useApp().device;
  const [chosen, setChosen] = useState(0);
  const beforeTap = useRef(covers);
  const selected = Math.min(chosen, covers.length - 1);
  const none = covers.length === 0;

  const edit = (index, change) => onChange(covers.flatMap((cover, at) => (at === index ? change(cover) : cover)));
  const move = (point) => edit(point.handle, ({ radius }) => coverAt(point, radius));

  function tap(point) {
    beforeTap.current = covers;
    if (Math.min(point.x, point.y) < 0 || Math.max(point.x, point.y) > 1) return;
    const hit = coverIndexAt(covers, point, photo);
    haptics.medium();
    setChosen(hit < 0 ? covers.length : hit);
    if (hit < 0) onChange([...covers, coverAt(point)]);
  }

  const tool = (label, icon, change) => (
    <Button size="stacked" tone="neutral" {...{ label, icon }} disabled={none} onPress={() => edit(selected, change)} />
  );

  const stage = (
    <PhotoStage
      photo={photo}
      layers={<Covers covers={covers} photo={photo} />}
      handles={covers.map(({ x, y }, handle) => ({ x, y, handle }))}
      onTap={tap}
      onTapTakenBack={() => onChange(beforeTap.current)}
      onGrab={({ handle }) => setChosen(handle)}
      onDrag={move}
      onDrop={move}
    >
      <CoverHandles covers={covers} selected={selected} />
    </PhotoStage>
  );

  return (
    <StageLayout stage={stage}>
      <NextStep draft={draft} onSearch={onSearch} />
      <ActionRow>
        {tool("Smaller", "remove", (cover) => resized(cover, 1 / SIZE_STEP))}
        {tool("Larger", "add", (cover) => resized(cover, SIZE_STEP))}
        {tool("Remove", "trash", () => [])}
        <Button size="stacked" label="Done" icon="checkmark" onPress={onDone} />
      </ActionRow>
    </StageLayout>
  );
}

const styles = StyleSheet.create({
  handle: { width: HANDLE, height: HANDLE, alignItems: "center", justifyContent: "center", borderRadius: HANDLE / 2 },
  selected: { backgroundColor: colors.action },
});

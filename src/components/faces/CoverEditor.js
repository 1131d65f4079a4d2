import mapValues from "lodash/mapValues";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { coverAt, coverBox, coverIndexAt, resized } from "../../faces/covers";
import { useApp } from "../../state/AppContext";
import { colors, scaled, space } from "../../theme";
import { NudgeTarget } from "../stage/Nudging";
import PhotoStage from "../stage/PhotoStage";
import Pinned from "../stage/Pinned";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import HintWithAction from "../ui/HintWithAction";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Covers from "./Covers";

const SIZE_STEP = 1.2;
// Of the photo's long side.
const MOVE_SHARE = { step: 0.01, jump: 0.1 };
const USUAL_HEAD = { x: 0.5, y: 0.15 };
const HANDLE = scaled(22);

const TOOLS = {
  Smaller: { icon: "contract", change: (cover) => resized(cover, 1 / SIZE_STEP) },
  Larger: { icon: "expand", change: (cover) => resized(cover, SIZE_STEP) },
  Remove: { icon: "trash", change: () => [] },
};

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
    if (hit < 0) add(point);
    else setChosen(hit);
  }

  function add(point) {
    setChosen(covers.length);
    onChange([...covers, coverAt(point)]);
  }

  function nudge(handle, dx, dy) {
    const { x, y } = covers[handle];
    setChosen(handle);
    move({ x: x + dx / photo.width, y: y + dy / photo.height, handle });
  }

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
      {covers.map((cover, index) => (
        <NudgeTarget
          key={index}
          photo={photo}
          anchor={cover}
          label={`Cover ${index + 1}, ${Math.round(100 * coverBox(cover, photo).width)}% of the photo’s width`}
          selected={index === selected}
          {...mapValues(MOVE_SHARE, (share) => share * Math.max(photo.width, photo.height))}
          more={mapValues(TOOLS, (tool) => () => edit(index, tool.change))}
          onNudge={(dx, dy) => nudge(index, dx, dy)}
          onPress={() => setChosen(index)}
        />
      ))}
    </PhotoStage>
  );

  return (
    <StageLayout stage={stage}>
      <View style={styles.row}>
        <View style={styles.step}>
          <NextStep draft={draft} onSearch={onSearch} />
        </View>
        <IconButton label="Add a cover" icon="add" tone="neutral" onPress={() => add(USUAL_HEAD)} />
      </View>
      <ActionRow>
        {Object.entries(TOOLS).map(([label, { icon, change }]) => (
          <Button
            key={label}
            size="stacked"
            tone="neutral"
            {...{ label, icon }}
            disabled={none}
            onPress={() => edit(selected, change)}
          />
        ))}
        <Button size="stacked" label="Done" icon="checkmark" onPress={onDone} />
      </ActionRow>
    </StageLayout>
  );
}

const styles = StyleSheet.create({
  handle: { width: HANDLE, height: HANDLE, alignItems: "center", justifyContent: "center", borderRadius: HANDLE / 2 },
  selected: { backgroundColor: colors.action },
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  step: { flex: 1 },
});

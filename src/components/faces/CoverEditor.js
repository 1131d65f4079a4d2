import { useRef, useState } from "react";
import { coverAt, coverIndexAt, resized } from "../../faces/covers";
import { useApp } from "../../state/AppContext";
import PhotoStage from "../stage/PhotoStage";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import CoverHandles from "./CoverHandles";
import Covers from "./Covers";

const SIZE_STEP = 1.2;

/** One photo with its covers: a tap adds or selects one, and a drag moves it. */
export default function CoverEditor({ photo, covers, onChange, onDone }) {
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
      <Hint tone={none ? "caution" : "editing"}>
        {none ? "No face found. Tap a face to cover it." : "Drag a cover by its centre. Tap to add another."}
      </Hint>
      <ActionRow>
        {tool("Smaller", "remove", (cover) => resized(cover, 1 / SIZE_STEP))}
        {tool("Larger", "add", (cover) => resized(cover, SIZE_STEP))}
        {tool("Remove", "trash", () => [])}
        <Button size="stacked" label="Done" icon="checkmark" onPress={onDone} />
      </ActionRow>
    </StageLayout>
  );
}

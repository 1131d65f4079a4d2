import { leastIndex } from "d3-array";
import { useMemo, useState } from "react";
import { useStore } from "zustand";
import { formatSigned } from "../../measure/format";
import { distance } from "../../measure/geometry";
import { levelFromLine, levelLineProblem } from "../../measure/level";
import { handlesOf } from "../../overlay/steps";
import { strokesOf } from "../../overlay/strokes";
import { useApp } from "../../state/AppContext";
import useAndroidBack from "../../state/useAndroidBack";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { colors } from "../../theme";
import LiveStrokes from "../stage/LiveStrokes";
import Loupe from "../stage/Loupe";
import PhotoStage from "../stage/PhotoStage";
import { STAGE_SCALE, useStage } from "../stage/StageContext";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";

const ASK = "Tap the two ends of something truly upright or level, such as a door frame.";

function LevelLine({ photo, line }) {
  const { box, drag } = useStage();
  const annotation = { measurement: line, color: colors.level };
  return (
    <>
      <LiveStrokes strokes={strokesOf(annotation, handlesOf(line), [], STAGE_SCALE)} box={box} drag={drag} />
      <Loupe photo={photo} {...annotation} />
    </>
  );
}

/** Levels the whole video by a line on the frame that is showing. */
export default function LevelVideo({ video, playback, onClose }) {
  const { media } = useApp().storage;
  const { run } = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const photo = useStore(playback.store, ({ still }) => still?.picture);
  const [[points, before], setPoints] = useState([[], []]);
  const line = useMemo(() => ({ id: "level", kind: "line", points }), [points]);
  const handles = useMemo(() => handlesOf(line), [line]);
  useAndroidBack(onClose);

  function place({ x, y, index }) {
    const free = points.length < 2 ? points.length : leastIndex(points, (point) => distance(point, { x, y }));
    setPoints([Object.assign([...points], { [index ?? free]: { x, y } }), points]);
  }

  const problem = points.length < 2 ? ASK : levelLineProblem(points, video);
  const level = !problem && levelFromLine(points, video);
  const keep = () => run({ failure: "Could not change the level" }, () => media.update(video.id, level).then(onClose));
  const stage = photo && (
    <PhotoStage
      {...{ photo, handles }}
      label="Frame to level by"
      onTap={place}
      onDrop={place}
      onTapTakenBack={() => setPoints([before, before])}
    >
      <LevelLine photo={photo} line={line} />
    </PhotoStage>
  );

  return (
    <StageLayout stage={stage} sideWidth={400}>
      <Hint tone={level ? "editing" : "placing"}>
        {problem ?? `Tilts will be corrected by ${formatSigned(level.levelDeg, decimals)} in the whole video.`}
      </Hint>
      <ActionRow>
        <Button label="Cancel" tone="neutral" size="compact" onPress={onClose} />
        <Button label="Done" icon="checkmark" size="compact" disabled={!level} onPress={keep} />
      </ActionRow>
    </StageLayout>
  );
}

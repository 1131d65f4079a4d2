import { handlesOf } from "../../overlay/steps";
import { strokesOf } from "../../overlay/strokes";
import { useMeasure } from "../../state/measure/MeasureContext";
import { LEVEL_LINE_ID } from "../../state/measure/usePlacing";
import { colors } from "../../theme";
import LiveStrokes from "../stage/LiveStrokes";
import { STAGE_SCALE, useStage } from "../stage/StageContext";
import Loupe from "../stage/Loupe";

/** The line along a door frame that levels the photo. */
export default function LevelOverlay() {
  const { box, drag } = useStage();
  const photo = useMeasure((state) => state.photo);
  const points = useMeasure((state) => state.levelLine);
  const entry = { measurement: { id: LEVEL_LINE_ID, kind: "line", points }, color: colors.level };
  return (
    <>
      <LiveStrokes strokes={strokesOf(entry, handlesOf(entry.measurement), [], STAGE_SCALE)} box={box} drag={drag} />
      <Loupe photo={photo} {...entry} />
    </>
  );
}

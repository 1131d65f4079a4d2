import { handlesOf } from "../../overlay/steps";
import { strokesOf } from "../../overlay/strokes";
import { colors } from "../../theme";
import IconButton from "../ui/IconButton";
import LiveStrokes from "./LiveStrokes";
import Loupe from "./Loupe";
import { NudgeTarget, Ring } from "./Nudging";
import { STAGE_SCALE, useStage } from "./StageContext";

const asMeasurement = (points) => ({ id: "line", kind: "line", points });

export const endsOf = (points) => handlesOf(asMeasurement(points));
export const endName = (index) => `End ${index + 1}`;

/** The line along a door frame or a ruler, on a PhotoStage whose handles are its `endsOf`. */
export default function MarkedLine({ photo, points, chosen, onChoose, onNudge, onRemove }) {
  const { box, drag } = useStage();
  const annotation = { measurement: asMeasurement(points), color: colors.level };
  const ends = endsOf(points);
  return (
    <>
      <LiveStrokes strokes={strokesOf(annotation, ends, [], STAGE_SCALE)} box={box} drag={drag} />
      {ends.map((anchor, index) => (
        <NudgeTarget
          key={index}
          {...{ photo, anchor }}
          label={`${endName(index)} of the line`}
          selected={index === chosen}
          more={{ "Remove the line": onRemove }}
          onNudge={(dx, dy) => onNudge(index, dx, dy)}
          onPress={() => onChoose(index)}
        />
      ))}
      {ends[chosen] && <Ring anchor={ends[chosen]} />}
      <Loupe photo={photo} {...annotation} />
    </>
  );
}

/** Adds the line without a tap on the photo, and then removes it. */
export function LineButton({ points, onAdd, onRemove }) {
  return points.length < 2 ? (
    <IconButton label="Add the line" icon="add" tone="neutral" onPress={onAdd} />
  ) : (
    <IconButton label="Remove the line" icon="trash-outline" tone="neutral" onPress={onRemove} />
  );
}

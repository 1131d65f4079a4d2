import { leastIndex } from "d3-array";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { formatSigned } from "../../measure/format";
import { distance } from "../../measure/geometry";
import { levelFromLine, levelLineProblem, withBothEnds } from "../../measure/level";
import { useApp } from "../../state/AppContext";
import { nudged } from "../../state/measure/points";
import useAndroidBack from "../../state/useAndroidBack";
import useDialogs from "../../state/useDialogs";
import useSettings from "../../state/useSettings";
import { space } from "../../theme";
import MarkedLine, { endName, endsOf, LineButton } from "../stage/MarkedLine";
import { NudgeRow } from "../stage/Nudging";
import PhotoStage from "../stage/PhotoStage";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";

const ASK = "Tap the two ends of something truly upright or level, such as a door frame.";

const withEnd = (points, index, point) => Object.assign([...points], { [index]: point });

function withEndPlaced(points, { x, y, index }) {
  const free = points.length < 2 ? points.length : leastIndex(points, (point) => distance(point, { x, y }));
  return withEnd(points, index ?? free, { x, y });
}

/** Levels the whole video by a line on the frame that is showing. */
export default function LevelVideo({ video, playback, onClose }) {
  const { media } = useApp().storage;
  const { run } = useDialogs();
  const decimals = useSettings((settings) => settings.decimals);
  const photo = useStore(playback.store, ({ still }) => still?.picture);
  const [{ points, chosen }, setLine] = useState({ points: [], before: [] });
  const handles = useMemo(() => endsOf(points), [points]);
  useAndroidBack(onClose);

  // A second tap can arrive before the first has been drawn.
  const change = (pointsAfter, end) =>
    setLine((line) => ({ points: pointsAfter(line.points, line.before), before: line.points, chosen: end }));
  const place = (end) => change((now) => withEndPlaced(now, end));
  const nudge = (index, dx, dy) => change((now) => withEnd(now, index, nudged(now[index], dx, dy, photo)), index);
  const choose = (end) => change((now) => now, end);
  const remove = () => change(() => []);

  const problem = points.length < 2 ? ASK : levelLineProblem(points, video);
  const level = !problem && levelFromLine(points, video);
  const keep = () => run({ failure: "Could not change the level" }, () => media.update(video.id, level).then(onClose));
  const stage = photo && (
    <PhotoStage
      {...{ photo, handles }}
      label="Frame to level by"
      onTap={place}
      onDrop={place}
      onTapTakenBack={() => change((_, before) => before)}
    >
      <MarkedLine {...{ photo, points, chosen }} onChoose={choose} onNudge={nudge} onRemove={remove} />
    </PhotoStage>
  );

  return (
    <StageLayout stage={stage} sideWidth={400}>
      <View style={styles.row}>
        <Hint tone={level ? "editing" : "placing"} style={styles.hint}>
          {problem ?? `Tilts will be corrected by ${formatSigned(level.levelDeg, decimals)} in the whole video.`}
        </Hint>
        <LineButton points={points} onAdd={() => change((now) => withBothEnds(now))} onRemove={remove} />
      </View>
      {points[chosen] && (
        <NudgeRow
          name={endName(chosen)}
          onNudge={(dx, dy) => nudge(chosen, dx, dy)}
          onNext={() => choose(1 - chosen)}
          onDone={() => choose()}
        />
      )}
      <ActionRow>
        <Button label="Cancel" tone="neutral" size="compact" onPress={onClose} />
        <Button label="Done" icon="checkmark" size="compact" disabled={!level} onPress={keep} />
      </ActionRow>
    </StageLayout>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  hint: { flex: 1, alignSelf: "stretch" },
});

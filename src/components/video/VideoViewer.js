import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { cautionFor } from "../../movement/summary";
import useMovement from "../../state/movement/useMovement";
import useKeepFrame from "../../state/video/useKeepFrame";
import { colors, space } from "../../theme";
import { messageFor } from "../../utils/errors";
import { CurveControls, ProgressControls, StretchControls } from "../movement/MovementControls";
import MovementFigures from "../movement/MovementFigures";
import MovementOverlay, { PersonPicker } from "../movement/MovementOverlay";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import StagePage from "../ui/StagePage";
import Text from "../ui/Text";
import TimeBar from "./TimeBar";
import Transport from "./Transport";
import VideoActions from "./VideoActions";
import VideoStage from "./VideoStage";

function FrameControls({ playback, movement, keepFrame }) {
  const [label, onPress] = movement.track ? ["Show movement", movement.show] : ["Analyze movement", movement.setUp];
  return (
    <>
      <TimeBar playback={playback} />
      <Transport playback={playback} />
      <ActionRow>
        <Button label={label} icon="pulse" tone="neutral" size="stacked" onPress={onPress} />
        <Button label="Use this frame" icon="scan" size="stacked" onPress={() => keepFrame()} />
      </ActionRow>
    </>
  );
}

const CONTROLS = { off: FrameControls, setup: StretchControls, running: ProgressControls, shown: CurveControls };

export default function VideoViewer({ video, playback, storedTrack, ...header }) {
  const error = useStore(playback.store, (state) => state.error);
  const keepFrame = useKeepFrame(video, playback);
  const movement = useMovement(video, playback, storedTrack);
  const { mode, track, curves } = movement;
  const Controls = CONTROLS[mode];
  const caution = error ? messageFor(error) : mode === "shown" && cautionFor(track, curves[0]);

  const overPicture = (box) =>
    mode === "setup" ? (
      <PersonPicker box={box} near={movement.near} onPick={movement.pickPerson} />
    ) : (
      curves && <MovementOverlay video={video} playback={playback} curve={curves[0]} box={box} />
    );
  const stage = (
    <>
      {mode === "shown" && <MovementFigures movement={movement} />}
      <VideoStage video={video} playback={playback} track={mode === "shown" ? track : undefined}>
        {overPicture}
      </VideoStage>
      {caution && (
        <Text variant="small" color={colors.amber} centered aria-live="polite" style={styles.caution}>
          {caution}
        </Text>
      )}
    </>
  );

  return (
    <StagePage {...header} actions={<VideoActions video={video} movement={movement} />}>
      <StageLayout stage={stage} sideWidth={400}>
        <Controls playback={playback} movement={movement} keepFrame={keepFrame} />
      </StageLayout>
    </StagePage>
  );
}

const styles = StyleSheet.create({
  caution: { paddingHorizontal: space.xxl + space.xs, paddingTop: space.xs },
});

import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { cautionFor, sidesText } from "../../movement/summary";
import { useApp } from "../../state/AppContext";
import useMovement from "../../state/movement/useMovement";
import useSettings from "../../state/useSettings";
import useKeepFrame from "../../state/video/useKeepFrame";
import { messageFor } from "../../utils/errors";
import { CurveControls, ProgressControls, StretchControls } from "../movement/MovementControls";
import MovementFigures, { Remark } from "../movement/MovementFigures";
import StageLayout from "../stage/StageLayout";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import StagePage from "../ui/StagePage";
import LevelVideo from "./LevelVideo";
import Transport, { TimeBar, useIsShort } from "./Transport";
import VideoActions from "./VideoActions";
import VideoStage, { CurveLines, PersonPicker } from "./VideoStage";

function FrameControls({ playback, movement, keepFrame }) {
  const { clientId } = useApp();
  const [label, onPress] = movement.track ? ["Show movement", movement.show] : ["Analyze movement", movement.setUp];
  return (
    <>
      <TimeBar playback={playback} />
      <Transport playback={playback} />
      <ActionRow>
        {(!clientId || movement.track) && (
          <Button label={label} icon="pulse" tone="neutral" size="stacked" onPress={onPress} />
        )}
        {!clientId && <Button label="Use this frame" icon="scan" size="stacked" onPress={() => keepFrame()} />}
      </ActionRow>
    </>
  );
}

const CONTROLS = { off: FrameControls, setup: StretchControls, running: ProgressControls, shown: CurveControls };

export default function VideoViewer({ video, playback, storedTrack, ...header }) {
  const error = useStore(playback.store, (state) => state.error);
  const keepFrame = useKeepFrame(video, playback);
  const movement = useMovement(video, playback, storedTrack);
  const decimals = useSettings((settings) => settings.decimals);
  const isShort = useIsShort();
  const [levelling, setLevelling] = useState(false);
  const { mode, track, curves } = movement;
  const Controls = CONTROLS[mode];
  const caution = error ? messageFor(error) : mode === "shown" && cautionFor(curves[0]);

  if (levelling) {
    return (
      <StagePage {...header}>
        <LevelVideo video={video} playback={playback} onClose={() => setLevelling(false)} />
      </StagePage>
    );
  }

  function level() {
    playback.pause();
    setLevelling(true);
  }

  const overPicture = (box) =>
    mode === "setup" ? (
      <PersonPicker box={box} near={movement.near} onPick={movement.pickPerson} />
    ) : (
      curves && <CurveLines video={video} playback={playback} curve={curves[0]} box={box} />
    );
  const stage = (
    <>
      {mode === "shown" && <MovementFigures movement={movement} />}
      <VideoStage video={video} playback={playback} track={mode === "shown" ? track : undefined}>
        {overPicture}
      </VideoStage>
      {mode === "shown" && movement.unsaved && (
        <Chip
          live
          tone="amber"
          icon="alert-circle"
          label="Not saved. Try again"
          onPress={movement.save}
          style={styles.unsaved}
        />
      )}
      <Remark caution={caution}>{mode === "shown" && sidesText(curves, decimals)}</Remark>
    </>
  );

  return (
    <StagePage {...header} actions={<VideoActions {...{ video, playback, movement, isShort }} onLevel={level} />}>
      <StageLayout stage={stage} sideWidth={400}>
        <Controls {...{ playback, movement, keepFrame, isShort }} />
      </StageLayout>
    </StagePage>
  );
}

const styles = StyleSheet.create({
  unsaved: { alignSelf: "center" },
});

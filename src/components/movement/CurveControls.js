import { useStore } from "zustand";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Transport from "../video/Transport";
import CurveScrubber from "./CurveScrubber";
import RepetitionRow from "./RepetitionRow";

export default function CurveControls({ playback, movement, keepFrame }) {
  const [curve] = movement.curves;
  const inGap = useStore(playback.store, ({ frame }) => !curve.at(playback.clip.timeline.startOf(frame)));
  return (
    <>
      <CurveScrubber playback={playback} movement={movement} />
      {curve.maximum && <RepetitionRow playback={playback} curve={curve} />}
      <Transport playback={playback} />
      <ActionRow>
        <Button label="Use this frame" icon="scan" tone="neutral" size="compact" onPress={() => keepFrame()} />
        <Button
          label="Save this angle"
          icon="checkmark"
          size="compact"
          disabled={inGap}
          onPress={() => keepFrame(movement)}
        />
      </ActionRow>
    </>
  );
}

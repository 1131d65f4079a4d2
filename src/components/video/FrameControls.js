import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import TimeBar from "./TimeBar";
import Transport from "./Transport";

export default function FrameControls({ playback, movement, keepFrame }) {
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

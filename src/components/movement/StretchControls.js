import formatClock from "../../video/formatClock";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import TimeBar from "../video/TimeBar";

export default function StretchControls({ playback, movement }) {
  const { stretch } = movement;
  return (
    <>
      <Hint tone="placing">
        {`From ${formatClock(stretch.fromMs)} to ${formatClock(stretch.toMs)} (60 s at most).\n`}
        Several people? Tap the one to follow.
      </Hint>
      <TimeBar playback={playback} stretch={stretch} />
      <ActionRow>
        <Button label="Start here" icon="log-out-outline" tone="neutral" size="compact" onPress={movement.startHere} />
        <Button label="End here" icon="log-in-outline" tone="neutral" size="compact" onPress={movement.endHere} />
      </ActionRow>
      <ActionRow>
        <Button label="Cancel" tone="neutral" size="compact" onPress={movement.cancel} />
        <Button label="Analyze" icon="pulse" size="compact" onPress={movement.start} />
      </ActionRow>
    </>
  );
}

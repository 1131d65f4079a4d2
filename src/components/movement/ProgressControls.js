import Button from "../ui/Button";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";
import CurveScrubber from "./CurveScrubber";

export default function ProgressControls({ playback, movement }) {
  return (
    <>
      <CurveScrubber playback={playback} movement={movement} />
      <Text variant="label" centered figures>{`Analyzing movement ${Math.round(movement.progress * 100)}%`}</Text>
      <ProgressBar label="Analyzing movement" value={movement.progress} />
      <Button label="Cancel" tone="neutral" size="compact" onPress={movement.cancel} />
    </>
  );
}

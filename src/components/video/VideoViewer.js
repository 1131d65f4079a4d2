import { useStore } from "zustand";
import useKeepFrame from "../../state/video/useKeepFrame";
import { messageFor } from "../../utils/errors";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import TimeBar from "./TimeBar";
import Transport from "./Transport";
import VideoStage from "./VideoStage";
import ViewerLayout from "./ViewerLayout";

export default function VideoViewer({ video, playback }) {
  const error = useStore(playback.store, (state) => state.error);
  const keepFrame = useKeepFrame(video, playback);

  return (
    <ViewerLayout stage={<VideoStage playback={playback} />}>
      {error && <Hint tone="caution">{messageFor(error)}</Hint>}
      <TimeBar playback={playback} />
      <Transport playback={playback} />
      <Button label="Use this frame" icon="scan" size="compact" onPress={keepFrame} />
    </ViewerLayout>
  );
}

import { ActivityIndicator, StyleSheet } from "react-native";
import EmptyState from "../components/ui/EmptyState";
import StagePage from "../components/ui/StagePage";
import VideoViewer from "../components/video/VideoViewer";
import useStored from "../state/useStored";
import usePlayback from "../state/video/usePlayback";
import { colors } from "../theme";
import { formatDateTime } from "../utils/dates";
import { messageFor } from "../utils/errors";

const MISSING = "Its file is no longer on this device. Restore it from a backup, or delete it in the Library.";

export default function VideoViewerScreen({ route }) {
  const { mediaId } = route.params;
  const { data: video, loading, error: readError } = useStored((storage) => storage.media.get(mediaId), [mediaId]);
  const { playback, error = readError } = usePlayback(video?.uri);
  const problem = error ? messageFor(error) : !loading && !video?.uri && MISSING;

  return (
    <StagePage title={video?.label || "Video"} subtitle={video && formatDateTime(video.capturedAt)}>
      {playback ? (
        <VideoViewer video={video} playback={playback} />
      ) : problem ? (
        <EmptyState onBlack icon="videocam-off" title="Cannot play this video" message={problem} />
      ) : (
        <ActivityIndicator aria-label="Opening video" color={colors.white} style={StyleSheet.absoluteFill} />
      )}
    </StagePage>
  );
}

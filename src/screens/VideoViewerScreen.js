import { ActivityIndicator, StyleSheet } from "react-native";
import OwnerChip from "../components/stage/OwnerChip";
import EmptyState from "../components/ui/EmptyState";
import StagePage from "../components/ui/StagePage";
import VideoViewer from "../components/video/VideoViewer";
import useStored from "../state/useStored";
import usePlayback from "../state/video/usePlayback";
import { colors } from "../theme";
import { formatTaken } from "../utils/dates";
import { messageFor } from "../utils/errors";
import { uprightVideo } from "../video/turn";

const MISSING = "Its file is no longer on this device. Restore it from a backup, or delete it in the Library.";

export default function VideoViewerScreen({ route }) {
  const { mediaId } = route.params;
  const { data: video, error: readError } = useStored((storage) => storage.media.get(mediaId), [mediaId]);
  const track = useStored((storage) => storage.tracks.get(mediaId), [mediaId]);
  const { playback, error = readError } = usePlayback(video?.uri, video?.turnDeg);
  // As in Measure, the person's name takes the date's line, and the date stands in for a missing label.
  const header = video?.personId
    ? {
        title: video.label || (video.undated ? "Video" : formatTaken(video)),
        chip: <OwnerChip personId={video.personId} />,
      }
    : { title: video?.label || "Video", subtitle: video && formatTaken(video) };
  if (playback && !track.loading)
    return <VideoViewer video={uprightVideo(video)} playback={playback} storedTrack={track.data} {...header} />;

  const problem = error ? messageFor(error) : video?.missing && MISSING;
  return (
    <StagePage {...header}>
      {problem ? (
        <EmptyState onBlack icon="videocam-off" title="Cannot play this video" message={problem} />
      ) : (
        <ActivityIndicator aria-label="Opening video" color={colors.white} style={StyleSheet.absoluteFill} />
      )}
    </StagePage>
  );
}

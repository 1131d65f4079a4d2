import { useState } from "react";
import { StyleSheet } from "react-native";
import Workspace, { Disclaimer } from "../components/measure/Workspace";
import Legend from "../components/stage/Legend";
import EmptyState from "../components/ui/EmptyState";
import StagePage from "../components/ui/StagePage";
import { annotationsOf } from "../overlay/annotations";
import { MeasureContext, now, useOpenPhoto } from "../state/measure/useMeasure";
import useSettings from "../state/useSettings";
import useStored from "../state/useStored";
import { scaled, space } from "../theme";
import { messageFor } from "../utils/errors";

function wordsFor(error, photo) {
  if (error) return { title: "Could not open the photo", message: messageFor(error) };
  if (!photo)
    return { title: "Photo deleted", message: "This photo is no longer in the Library. Go back to choose another." };
  return {
    title: "Photo file missing",
    message: "Its file is no longer on this device, but its measurements are kept. Restore a backup to bring it back.",
  };
}

/** Measure without a photo to show. The angles are still listed, since they do not need the file. */
function UnavailablePhoto({ error, photo, measurements = [] }) {
  const decimals = useSettings((settings) => settings.decimals);
  return (
    <StagePage title={photo?.label || "Measure"} footer={<Disclaimer />}>
      <EmptyState onBlack icon="image-outline" {...wordsFor(error, photo)} />
      {measurements.length > 0 && (
        <Legend entries={annotationsOf(measurements)} photo={photo} decimals={decimals} style={styles.legend} />
      )}
    </StagePage>
  );
}

function OpenPhoto({ stored, children, ...opening }) {
  return <MeasureContext value={useOpenPhoto(stored, opening)}>{children}</MeasureContext>;
}

/** Opens on `measurementId`, or asks for the missing points of each measurement in `place`. */
export default function MeasureScreen({ route }) {
  const { mediaId, measurementId, place } = route.params;
  const [openedAt] = useState(now);
  const { data, error, loading } = useStored(
    async (storage) => ({
      photo: await storage.media.get(mediaId),
      measurements: await storage.measurements.forMedia(mediaId),
    }),
    [mediaId, measurementId, place],
  );

  if (loading) return <StagePage />;
  if (!data?.photo?.uri) return <UnavailablePhoto error={error} {...data} />;
  return (
    <OpenPhoto stored={data} selectedId={measurementId} prompts={place} openedAt={openedAt}>
      <Workspace />
    </OpenPhoto>
  );
}

const styles = StyleSheet.create({
  legend: { width: "100%", maxWidth: scaled(480), maxHeight: "40%", alignSelf: "center", padding: space.s },
});

import { useState } from "react";
import ShownPhoto from "../components/measure/ShownPhoto";
import Workspace from "../components/measure/Workspace";
import StagePage from "../components/ui/StagePage";
import { useApp } from "../state/AppContext";
import { MeasureContext, now, useOpenPhoto } from "../state/measure/useMeasure";
import useStored from "../state/useStored";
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

function OpenPhoto({ stored, children, ...opening }) {
  return <MeasureContext value={useOpenPhoto(stored, opening)}>{children}</MeasureContext>;
}

/** Opens on `measurementId`, or asks for the missing points of each measurement in `place`. */
export default function MeasureScreen({ route }) {
  const { mediaId, measurementId, place } = route.params;
  const { clientId } = useApp();
  const [openedAt] = useState(now);
  const { data, error, loading } = useStored(
    async (storage) => ({
      photo: await storage.media.get(mediaId),
      measurements: await storage.measurements.forMedia(mediaId),
    }),
    [mediaId, measurementId, place],
  );

  if (loading) return <StagePage />;
  if (!data?.photo?.uri) return <ShownPhoto {...data} problem={wordsFor(error, data?.photo)} />;
  if (clientId) return <ShownPhoto {...data} selectedId={measurementId} />;
  return (
    <OpenPhoto stored={data} selectedId={measurementId} prompts={place} openedAt={openedAt}>
      <Workspace />
    </OpenPhoto>
  );
}

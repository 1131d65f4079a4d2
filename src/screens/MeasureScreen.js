import { useState } from "react";
import UnavailablePhoto from "../components/measure/UnavailablePhoto";
import Workspace from "../components/measure/Workspace";
import StagePage from "../components/ui/StagePage";
import { MeasureContext, now, useOpenPhoto } from "../state/measure/useMeasure";
import useStored from "../state/useStored";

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

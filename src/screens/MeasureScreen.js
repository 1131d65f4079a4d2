import Workspace from "../components/measure/Workspace";
import UnavailablePhoto from "../components/measure/UnavailablePhoto";
import StagePage from "../components/ui/StagePage";
import MeasureProvider from "../state/measure/MeasureProvider";
import useStored from "../state/useStored";

/** Opens on `measurementId`, or asks for the points of each measurement in `place` in turn. */
export default function MeasureScreen({ route }) {
  const { mediaId, measurementId, place } = route.params;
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
    <MeasureProvider {...data} selectedId={measurementId} prompts={place}>
      <Workspace />
    </MeasureProvider>
  );
}

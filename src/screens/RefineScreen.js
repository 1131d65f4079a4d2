import { changeBetween } from "../change/changeBetween";
import { refinablePairs } from "../change/refining";
import { countedValues } from "../change/values";
import RefineView from "../components/refine/RefineView";
import EmptyState from "../components/ui/EmptyState";
import StagePage from "../components/ui/StagePage";
import useSettings from "../state/useSettings";
import useStored from "../state/useStored";
import { messageFor } from "../utils/errors";

// All of a photo's points tell which test it shows.
async function readBehind({ measurements }, ids) {
  const behind = await measurements.withPhotos({ ids });
  const allOn = async ({ photo }) =>
    (await measurements.forMedia(photo.id)).map((measurement) => ({ measurement, photo }));
  return (await Promise.all(behind.map(allOn))).flat();
}

/** `measurementIds` are those behind the two values of a change, and `valueKey` says which of their values it is. */
export default function RefineScreen({ route }) {
  const { measurementIds: ids, valueKey } = route.params;
  const decimals = useSettings((settings) => settings.decimals);
  const { data = [], error, loading } = useStored((storage) => readBehind(storage, ids), [ids]);
  const [earlier, later] = countedValues(data).filter(({ key }) => key === valueKey);
  const change = later && changeBetween(earlier, later, decimals);
  if (change && refinablePairs(change).length > 0) return <RefineView change={change} decimals={decimals} />;
  const message = error ? messageFor(error) : "One of its photos or measurements is gone.";
  return (
    <StagePage title="Refine">
      {!loading && <EmptyState onBlack icon="image-outline" title="Could not refine this change" message={message} />}
    </StagePage>
  );
}

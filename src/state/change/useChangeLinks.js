import { useNavigation } from "@react-navigation/native";
import { photoPairs, viewsBehind } from "../../change/values";
import { useApp } from "../AppContext";
import useDialogs from "../useDialogs";

/** The ways from a value, or from a change between two, to the photos or the typed reading behind it. */
export default function useChangeLinks() {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { clientId } = useApp();

  /** The earlier photo goes left, so that a difference is the change over time. */
  function compare(a, b, measurementIds) {
    const [left, right] = (a.capturedAt <= b.capturedAt ? [a, b] : [b, a]).map(({ id }) => ({ id, type: "photo" }));
    navigation.navigate("Compare", { left, right, measurementIds });
  }

  const open = (photo, measurement) =>
    navigation.navigate("Measure", { mediaId: photo.id, measurementId: measurement.id });

  function openValue({ typed, videoId, sources: [source] }) {
    if (videoId) return navigation.navigate("VideoViewer", { mediaId: videoId });
    if (!typed) return open(source.photo, source.measurement);
    return clientId ? dialogs.toast("A goniometer reading has no photo") : dialogs.typeReading({ reading: typed });
  }

  return {
    open,
    openValue,
    compare,

    compareValues({ earlier, later }) {
      const [left, right] = [earlier, later].map(({ videoId }) => ({ id: videoId, type: "video" }));
      if (later.videoId) return navigation.navigate("Compare", { left, right });
      const [[then, now] = []] = photoPairs(earlier, later);
      if (!then) return openValue(later);
      return compare(then.photo, now.photo, [then.measurement.id, now.measurement.id]);
    },

    refine({ earlier, later }) {
      const measurementIds = [earlier, later].flatMap(viewsBehind).map(({ measurement }) => measurement.id);
      navigation.navigate("Refine", { measurementIds, valueKey: later.key });
    },
  };
}

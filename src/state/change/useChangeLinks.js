import { useNavigation } from "@react-navigation/native";
import { photoPairs, viewsBehind } from "../../change/values";

/** The ways from a value, or from a change between two, to the photos behind it. */
export default function useChangeLinks() {
  const navigation = useNavigation();

  /** The earlier photo goes left, so that a difference is the change over time. */
  function compare(a, b, measurementIds) {
    const [left, right] = (a.capturedAt <= b.capturedAt ? [a, b] : [b, a]).map(({ id }) => ({ id, type: "photo" }));
    navigation.navigate("Compare", { left, right, measurementIds });
  }

  return {
    open: (photo, measurement) => navigation.navigate("Measure", { mediaId: photo.id, measurementId: measurement.id }),

    compare,

    compareValues({ earlier, later }) {
      const [[then, now]] = photoPairs(earlier, later);
      compare(then.photo, now.photo, [then.measurement.id, now.measurement.id]);
    },

    refine({ earlier, later }) {
      const measurementIds = [earlier, later].flatMap(viewsBehind).map(({ measurement }) => measurement.id);
      navigation.navigate("Refine", { measurementIds, valueKey: later.key });
    },
  };
}

import { useNavigation } from "@react-navigation/native";

/** The ways from a person's progress to their photos. */
export default function usePhotoLinks() {
  const navigation = useNavigation();
  return {
    open: (photo, measurement) => navigation.navigate("Measure", { mediaId: photo.id, measurementId: measurement.id }),

    /** The earlier photo goes left, so that a difference is the change over time. */
    compare(a, b) {
      const [left, right] = (a.capturedAt <= b.capturedAt ? [a, b] : [b, a]).map(({ id }) => ({ id, type: "photo" }));
      navigation.navigate("Compare", { left, right });
    },
  };
}

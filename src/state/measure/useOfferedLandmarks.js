import { useMemo } from "react";
import { offerOrder } from "../../body/landmarks";
import { poseOf } from "./fromPose";
import { useMeasure } from "./MeasureContext";
import { offersLandmarks } from "./selectors";

/** The landmarks that can be picked now, best first; empty when none can. */
export default function useOfferedLandmarks() {
  const found = useMeasure((state) => offersLandmarks(state) && state.found);
  const chosenView = useMeasure((state) => state.sheet.chosenView);
  const photo = useMeasure((state) => state.photo);
  return useMemo(() => {
    if (!found) return [];
    const { landmarks, view } = poseOf({ chosenView }, found, photo);
    return offerOrder(landmarks, view);
  }, [found, chosenView, photo]);
}

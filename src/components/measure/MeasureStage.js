import { useRef } from "react";
import { useMeasure } from "../../state/measure/MeasureContext";
import usePlacing from "../../state/measure/usePlacing";
import PhotoStage from "../stage/PhotoStage";
import EditOverlay from "./EditOverlay";
import LandmarkLayer from "./LandmarkLayer";
import LevelOverlay from "./LevelOverlay";
import PointTargets from "./PointTargets";

export default function MeasureStage({ insets, detection, levelling }) {
  const photo = useMeasure((state) => state.photo);
  const mode = useMeasure((state) => state.mode);
  const overlay = useRef(null);
  const placing = usePlacing({ overlay, detection, levelling });
  return (
    <PhotoStage photo={photo} insets={insets} label={photo.label || "Photo"} {...placing}>
      {mode === "level" && <LevelOverlay />}
      {mode === "measure" && (
        <>
          <LandmarkLayer />
          <PointTargets />
          <EditOverlay overlayRef={overlay} />
        </>
      )}
    </PhotoStage>
  );
}

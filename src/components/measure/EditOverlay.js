import { useMeasure } from "../../state/measure/MeasureContext";
import { useEntries, useMovingEntry } from "../../state/measure/useEntries";
import useSettings from "../../state/useSettings";
import StageOverlay from "../stage/StageOverlay";
import Loupe from "./Loupe";

export default function EditOverlay({ overlayRef }) {
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const entries = useEntries();
  const bright = entries.find(({ quiet }) => !quiet);
  const moving = useMovingEntry(bright);
  return (
    <>
      <StageOverlay ref={overlayRef} entries={entries} moving={moving} photo={photo} decimals={decimals} />
      <Loupe photo={photo} measurement={bright.measurement} color={bright.color} />
    </>
  );
}

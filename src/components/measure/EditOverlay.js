import { useMeasure } from "../../state/measure/MeasureContext";
import { isComplete } from "../../state/measure/sheet";
import { useEntries, useDragged } from "../../state/measure/useEntries";
import useSettings from "../../state/useSettings";
import StageOverlay from "../stage/StageOverlay";
import Loupe from "../stage/Loupe";

export default function EditOverlay({ overlayRef }) {
  const photo = useMeasure((state) => state.photo);
  const decimals = useSettings((settings) => settings.decimals);
  const entries = useEntries();
  const bright = entries.find(({ quiet }) => !quiet);
  const dragged = useDragged(bright.measurement);
  const moving = dragged && { ...bright, measurement: dragged };
  // Other measurements' numbers could hide the spot that is being looked for.
  const quietLabels = isComplete(bright.measurement);
  return (
    <>
      <StageOverlay
        ref={overlayRef}
        entries={entries}
        moving={moving}
        photo={photo}
        decimals={decimals}
        quietLabels={quietLabels}
      />
      <Loupe photo={photo} measurement={bright.measurement} color={bright.color} />
    </>
  );
}

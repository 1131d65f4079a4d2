import { heightFor } from "../../measure/heights";
import { heightText } from "../../measure/typedLength";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";

/** The line that shows a person's height `at` a time, or their latest, with the function that asks as its `value`. */
export default function useHeightOption(person, at) {
  const { askHeight } = useDialogs();
  const unitId = useSettings((settings) => settings.lengthUnit);
  const height = person && (at ? heightFor(person.heights, { capturedAt: at }) : person.heights.at(-1));
  const words = height
    ? { title: "Height", subtitle: heightText(height.cm, unitId) }
    : { title: "Add height", subtitle: "Shows shifts in centimetres or inches" };
  return { icon: "resize", ...words, value: () => askHeight({ person, at }) };
}

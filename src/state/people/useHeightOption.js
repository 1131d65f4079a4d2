import { heightText } from "../../measure/typedLength";
import useDialogs from "../useDialogs";
import useSettings from "../useSettings";

/** The line of a menu or card that shows a person's height, with the function that asks for it as its `value`. */
export default function useHeightOption(person) {
  const { askHeight } = useDialogs();
  const unitId = useSettings((settings) => settings.lengthUnit);
  const words = person?.heightCm
    ? { title: "Height", subtitle: heightText(person.heightCm, unitId) }
    : { title: "Add height", subtitle: "Shows shifts in centimetres or inches" };
  return { icon: "resize", ...words, value: () => askHeight({ person }) };
}

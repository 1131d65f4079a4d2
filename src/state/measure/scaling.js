import { fieldsFor, heightText, typedText } from "../../measure/typedLength";
import { colors } from "../../theme";
import { hasMarkedLine, isMeasuring } from "./selectors";

/** Giving the photo a scale: its person's height, or a known length that is marked as the `level` line is. */
export default function scaling({ get, storage, dialogs }, level) {
  const keep = (knownLength) => storage.media.update(get().photo.id, { knownLength });
  const mark = () => level.startLine("scale");

  async function finishScale() {
    if (!hasMarkedLine(get())) return false;
    const [from, to] = get().mode.line;
    const isKept = await dialogs.askLength({
      title: "Known length",
      message: "How long is the line? It must lie as far from the camera as the person does.",
      cm: get().photo.knownLength?.cm,
      save: (cm) => keep({ from, to, cm }),
    });
    if (isKept && get().mode.type === "scale") level.leave();
    return Boolean(isKept);
  }

  async function chooseScale() {
    if (!isMeasuring(get())) return;
    const { personId, capturedAt, knownLength, heightCm, lengthUnit = "cm" } = get().photo;
    const person = personId && (await storage.people.get(personId));
    const options = [
      person &&
        !knownLength && {
          value: () => dialogs.askHeight({ person, at: capturedAt }),
          icon: "body",
          title: heightCm ? "Change their height" : "Type their height",
          subtitle: heightCm ? heightText(heightCm, lengthUnit) : "Once, for all their standing photos",
        },
      { value: mark, icon: "resize", title: "Tap a known length", subtitle: "A ruler or tape beside the person" },
      knownLength && {
        value: () => dialogs.run({ failure: "Could not remove the scale" }, () => keep(null)),
        icon: "close",
        color: colors.danger,
        title: "Remove the known length",
      },
    ].filter(Boolean);
    const message = knownLength
      ? `Lengths are scaled by ${typedText(knownLength.cm, fieldsFor(lengthUnit))} marked on the photo.`
      : "A height scales only a photo that shows them standing, from head to feet.";
    const chosen = options.length === 1 ? mark : await dialogs.choose({ title: "Scale", message, options });
    await chosen?.();
  }

  return { chooseScale, finishScale };
}

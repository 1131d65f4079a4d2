import { picker as phonePicker } from "../../src/device/picker";
import { simulation } from "../simulation";
import { temporaryUri } from "./files";

export async function chooseFiles(attributes) {
  const input = Object.assign(document.createElement("input"), { type: "file", hidden: true, ...attributes });
  document.body.append(input);
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  input.remove();
  return [...input.files].map((file) => ({ name: file.name, uri: temporaryUri(file, file.name) }));
}

/** The real picker for one photo, which a browser never refuses by itself, and a file input for the rest. */
export const picker = {
  ...phonePicker,

  async pickMedia(options) {
    if (simulation.getState().photoAccessDenied) {
      throw Object.assign(new Error("User rejected permissions"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
    }
    if (!(options.most > 1)) return phonePicker.pickMedia(options);
    // expo-image-picker's web build drops the whole choice for one file of another type, which a phone never offers.
    return (await chooseFiles({ accept: "image/*", multiple: true })).map((file) => ({ type: "photo", ...file }));
  },
};

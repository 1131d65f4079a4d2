import { picker as phonePicker } from "../../src/device/picker";
import { simulation } from "../simulation";
import { temporaryUri } from "./files";

/** The real photo picker, which a browser never refuses by itself, and a file input for expo-file-system's picker. */
export const picker = {
  ...phonePicker,

  async pickMedia(options) {
    if (!simulation.getState().photoAccessDenied) return phonePicker.pickMedia(options);
    throw Object.assign(new Error("User rejected permissions"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
  },

  async pickFile() {
    const input = Object.assign(document.createElement("input"), { type: "file", hidden: true });
    document.body.append(input);
    await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
    input.remove();
    const [file] = input.files;
    return file ? { uri: temporaryUri(file, file.name) } : null;
  },
};

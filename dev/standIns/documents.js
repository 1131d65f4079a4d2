import { files } from "./files";
import { chooseFiles } from "./picker";
import { download } from "./sharing";

/** A file input stands for the system's picker, and the only folder is the browser's downloads. */
export const documents = {
  async pickFile() {
    const [file] = await chooseFiles();
    return file ? { uri: file.uri, bytes: await files.sizeOf(file.uri), isCopy: false } : null;
  },

  startCopy: async (uri) => ({ uri, finished: Promise.resolve() }),
  pickFolder: async () => "downloads",
  saveInto: (_, uri) => download(uri, "application/octet-stream"),
};

import { Directory, File } from "expo-file-system";
import attempt from "lodash/attempt";
import { files } from "./files";

const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** The user's own files and folders. A picker gives null when nothing was chosen. */
export const documents = {
  /** iOS hands over a temporary copy, and Android the original. */
  async pickFile() {
    const { result } = await File.pickFileAsync({});
    return result && { uri: result.uri, bytes: result.size ?? 0, isCopy: result.uri.startsWith("file:") };
  },

  /** Gives the `uri` of a temporary file that grows until the copy is `finished`. The system cannot stop it. */
  async startCopy(original) {
    const uri = await files.writeTemporary("picked", "");
    return { uri, finished: new File(original).copy(new File(uri), { overwrite: true }) };
  },

  async pickFolder() {
    try {
      return (await Directory.pickDirectoryAsync()).uri;
    } catch (error) {
      if (CANCELLED.includes(error.code)) return null;
      throw error;
    }
  },

  /** Copies a file into a picked folder, under its own name. */
  async saveInto(folderUri, uri) {
    const [file, folder] = [new File(uri), new Directory(folderUri)];
    try {
      // Android cannot copy onto a document: it deletes the target and then writes to it.
      await file.copy(folder);
    } catch (error) {
      const isCutOffCopy = (entry) => decodeURIComponent(entry.uri).endsWith(`/${file.name}`) && entry.size < file.size;
      attempt(() => folder.list().find(isCutOffCopy)?.delete());
      throw error;
    }
  },
};

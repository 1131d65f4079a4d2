import { File } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { files } from "./files";

const pickedAssets = (result) =>
  (result?.assets ?? []).map(({ type, uri, fileName, width, height }) => ({
    type: type === "video" ? "video" : "photo",
    name: fileName ?? undefined,
    ...{ uri, width, height },
  }));

/** The system's pickers need no permission, so none is asked for. */
export const picker = {
  /** Temporary copies of at `most` so many photos or videos, and none if the user cancels. */
  async pickMedia({ videos, most = 1 }) {
    const mediaTypes = videos ? ["images", "videos"] : ["images"];
    const several = most > 1 && { allowsMultipleSelection: true, selectionLimit: most };
    // iOS fetches an original that lives in iCloud only when it is asked to.
    return pickedAssets(await launchImageLibraryAsync({ mediaTypes, ...several, shouldDownloadFromNetwork: true }));
  },

  /** What was picked while Android had closed the app behind the picker. */
  pendingMedia: async () => pickedAssets(await getPendingResultAsync()),

  /** A temporary copy of any document, or null. */
  async pickFile() {
    const { result } = await File.pickFileAsync({});
    if (!result) return null;
    // iOS has made the copy. On Android, a handle on the original can be closed by the garbage collector in mid-read.
    return { uri: result.uri.startsWith("file:") ? result.uri : await files.copyToTemporary(result.uri, "picked") };
  },
};

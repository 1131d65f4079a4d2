import { File } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";
import { files } from "./files";

function pickedAsset(result) {
  const asset = result?.assets?.[0];
  if (!asset) return null;
  return { type: asset.type === "video" ? "video" : "photo", uri: asset.uri, width: asset.width, height: asset.height };
}

/** Each call gives null when nothing was chosen. The system's pickers need no permission, so none is asked for. */
export const picker = {
  async pickMedia({ videos = true } = {}) {
    const mediaTypes = videos ? ["images", "videos"] : ["images"];
    // iOS fetches an original that lives in iCloud only when it is asked to.
    return pickedAsset(await launchImageLibraryAsync({ mediaTypes, shouldDownloadFromNetwork: true }));
  },

  /** What was picked while Android had closed the app behind the picker. */
  pendingMedia: async () => pickedAsset(await getPendingResultAsync()),

  /** A temporary copy of any document. */
  async pickFile() {
    const { result } = await File.pickFileAsync({});
    if (!result) return null;
    // iOS has made the copy. On Android, a handle on the original can be closed by the garbage collector in mid-read.
    return { uri: result.uri.startsWith("file:") ? result.uri : await files.copyToTemporary(result.uri, "picked") };
  },
};

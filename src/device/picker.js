import { File } from "expo-file-system";
import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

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

  async pickFile() {
    const { result } = await File.pickFileAsync({});
    return result && { uri: result.uri };
  },
};

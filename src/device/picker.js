import { getPendingResultAsync, launchImageLibraryAsync } from "expo-image-picker";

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
};

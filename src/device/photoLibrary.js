import { Asset, requestPermissionsAsync } from "expo-media-library";

const WRITE_ONLY = true;

export const photoLibrary = {
  /** Adds an image file to the phone's photos. False where the user refuses the add-only permission. */
  async add(uri) {
    const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
    if (granted) await Asset.create(uri);
    return granted;
  },
};

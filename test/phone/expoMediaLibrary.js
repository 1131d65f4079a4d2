import { Platform } from "react-native";

/** expo-media-library. A test sets whether the user `allows` and Android's `apiLevel`, and reads the rest. */
export const library = {};

export const resetLibrary = () =>
  Object.assign(library, { allows: true, apiLevel: 35, granted: false, prompts: [], assets: [] });
resetLibrary();

export async function requestPermissionsAsync(writeOnly = false) {
  const needsNone = Platform.OS === "android" && library.apiLevel >= 33 && writeOnly;
  if (!needsNone) library.prompts.push(writeOnly ? "add" : "read");
  library.granted = needsNone || library.allows;
  return { granted: library.granted, status: library.granted ? "granted" : "denied" };
}

export const Asset = {
  async create(uri) {
    if (!library.granted) throw new Error("Unable to grant permissions");
    if (!/^file:\/\/.*\/[\w.()%-]+\.\w+$/.test(uri)) throw new Error(`Unsupported media type: ${uri}`);
    library.assets.push(uri);
  },
};

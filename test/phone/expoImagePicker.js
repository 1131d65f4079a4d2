// expo-image-picker. It copies the chosen file into the cache as it is, location included.
import { Platform } from "react-native";
import { cacheFile } from "./expoFileSystem";

/** `choices` are what the user does in turn: `{ bytes, type }`, an Error, or null to cancel. */
export const gallery = { choices: [], interrupted: null, opened: [] };

function resultOf(choice) {
  if (choice instanceof Error) throw choice;
  if (!choice) return { canceled: true, assets: null };
  const { bytes, type = "image" } = choice;
  // Android calls any photo ".jpeg", and iOS may report no size.
  const uri = cacheFile("ImagePicker", type === "video" ? "mov" : "jpeg", bytes);
  return { canceled: false, assets: [{ uri, type, width: 0, height: 0 }] };
}

export async function launchImageLibraryAsync(options) {
  gallery.opened.push(options);
  return resultOf(gallery.choices.shift());
}

export async function getPendingResultAsync() {
  const { interrupted } = gallery;
  gallery.interrupted = null;
  return Platform.OS === "android" && interrupted ? resultOf(interrupted) : null;
}

// expo-image-picker. It copies the chosen file into the cache as it is, location included.
import { Platform } from "react-native";
import { cacheFile } from "./expoFileSystem";

/** `choices` are what the user does in turn: `{ bytes, type, fileName }`, a list of those, an Error, or null to cancel. */
export const gallery = { choices: [], interrupted: null, opened: [] };

function assetOf({ bytes, type = "image", fileName = null }) {
  // Android calls any photo ".jpeg", and iOS may report no size.
  const uri = cacheFile("ImagePicker", type === "video" ? "mov" : "jpeg", bytes);
  return { uri, type, fileName, width: 0, height: 0 };
}

function resultOf(choice, most) {
  if (choice instanceof Error) throw choice;
  if (!choice) return { canceled: true, assets: null };
  return { canceled: false, assets: [choice].flat().slice(0, most).map(assetOf) };
}

export async function launchImageLibraryAsync(options) {
  gallery.opened.push(options);
  const most = options.allowsMultipleSelection ? options.selectionLimit : 1;
  if (Platform.OS === "android" && most > 100) throw new Error("Max items must be less or equals the system's limit");
  return resultOf(gallery.choices.shift(), most);
}

export async function getPendingResultAsync() {
  const { interrupted } = gallery;
  gallery.interrupted = null;
  return Platform.OS === "android" && interrupted ? resultOf(interrupted) : null;
}

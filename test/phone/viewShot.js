import { Platform } from "react-native";

// react-native-view-shot: iOS deals in bare paths and Android in file URIs, and each ignores the other's.
const FOLDERS = { ios: "/private/var/tmp/ReactNative/", android: "file:///data/cache/ReactNative-snapshot-image" };

/** The captures on disk, each with the options that made it. */
export const captures = new Map();
let count = 0;

export async function captureRef(view, options) {
  if (!view) throw new Error("findNodeHandle failed to resolve view=null");
  const place = `${FOLDERS[Platform.OS]}${++count}.${options.format}`;
  captures.set(place, options);
  return place;
}

export function releaseCapture(place) {
  captures.delete(place);
}

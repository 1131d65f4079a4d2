import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

const SCHEME = "file://";

// No width or height: they mean points on iOS but pixels on Android. Without `useRenderInContext`, iOS can report a
// view larger than the screen as captured and leave it blank.
export const CAPTURE_OPTIONS = { format: "jpg", quality: 0.92, result: "tmpfile", useRenderInContext: true };

export const flatten = {
  /** A mounted view as a JPEG file, at the screen's pixel density. */
  async capture(view) {
    const captured = await captureRef(view, CAPTURE_OPTIONS);
    return captured.startsWith("/") ? SCHEME + captured : captured;
  },

  /** Deletes a capture. iOS knows it only by its bare path. */
  release: (uri) => releaseCapture(Platform.OS === "ios" ? uri.slice(SCHEME.length) : uri),
};

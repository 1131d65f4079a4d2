import { Camera, CameraView } from "expo-camera";
import { Directory, Paths } from "expo-file-system";
import { DeviceMotion } from "expo-sensors";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { UserError } from "../utils/errors";

// Android takes the size limit as a 32-bit integer.
const LARGEST_LIMIT_BYTES = 2 ** 31 - 1;

function fail(cause) {
  throw new UserError("The camera was interrupted, or storage is full. Please try again.", { cause });
}

// iOS resolves without a file when it could not write one.
const fileFrom = (capture) => capture.then((file) => (file?.uri ? { uri: file.uri } : fail()), fail);

// On Android, a view that goes unbinds the camera from every view, also from one that has just taken its place.
function useLensFree() {
  const [free, setFree] = useState(Platform.OS !== "android");
  useEffect(() => {
    if (free) return undefined;
    const frame = requestAnimationFrame(() => setFree(true));
    return () => cancelAnimationFrame(frame);
  }, [free]);
  return free;
}

// iOS turns a recording to how the phone is held. Android turns it only to how the screen lay as the view was mounted,
// and a tablet's portrait screen may lie a quarter turn from its sensor. DeviceMotion alone reports that turn.
function useUprightAt(mode) {
  const rollDeg = useRef(null);
  useEffect(() => {
    if (Platform.OS !== "android" || mode !== "video") return undefined;
    const subscription = DeviceMotion.addListener(({ orientation }) => {
      rollDeg.current = -orientation;
      subscription.remove();
    });
    return () => subscription.remove();
  }, [mode]);
  return rollDeg;
}

/**
 * The live picture, filling its parent. `mode` is "photo" (3:4) or "video" (9:16). Mount it anew when `mode` or
 * `facing` changes, since iOS reports readiness once per mount.
 */
function Preview({ ref, mode, facing, onReady, onError }) {
  const view = useRef(null);
  const lensFree = useLensFree();
  const uprightAt = useUprightAt(mode);

  useImperativeHandle(
    ref,
    () => ({
      // Only with `exif` does the file name its lens. Android then leaves the turn to a tag and reports the unturned size.
      takePhoto: () => fileFrom(view.current.takePictureAsync({ quality: 0.95, imageType: "jpg", exif: true })),
      record: ({ maxBytes }) =>
        fileFrom(view.current.recordAsync({ maxFileSize: Math.floor(Math.min(maxBytes, LARGEST_LIMIT_BYTES)) })),
      stopRecording: () => view.current?.stopRecording(),
      uprightAtDeg: () => uprightAt.current,
    }),
    [uprightAt],
  );

  if (!lensFree) return null;
  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      mute
      mode={mode === "video" ? "video" : "picture"}
      ratio={mode === "video" ? "16:9" : "4:3"}
      facing={facing}
      mirror={false}
      videoQuality="1080p"
      // Stabilisation crops the recording and turns the picture from frame to frame.
      videoStabilizationMode="off"
      // Without this, an iPhone with its rotation lock on saves landscape shots on their side.
      responsiveOrientationWhenOrientationLocked
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

// Android lets an app ask a second time after one refusal; iOS does not.
const permissionOf = ({ granted, canAskAgain }) => (granted ? "granted" : canAskAgain ? "askable" : "denied");

export const camera = {
  Preview,
  getPermission: async () => permissionOf(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => permissionOf(await Camera.requestCameraPermissionsAsync()),

  /** The URIs of the files that the camera has written and nobody has moved. */
  async listFiles() {
    const folder = new Directory(Paths.cache, "Camera");
    return folder.exists ? folder.list().map(({ uri }) => uri) : [];
  },
};

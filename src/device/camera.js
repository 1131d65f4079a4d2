import { Camera, CameraView } from "expo-camera";
import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { UserError } from "../utils/errors";

// Android takes the size limit as a 32-bit integer.
const LARGEST_LIMIT_BYTES = 2 ** 31 - 1;

function fail(cause) {
  throw new UserError("The camera was interrupted, or storage is full. Please try again.", { cause });
}

// iOS resolves without a file when it could not write one.
const fileFrom = (capture) => capture.then((file) => (file?.uri ? file : fail()), fail);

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

/**
 * The live picture, filling its parent. `mode` is "photo" (3:4) or "video" (9:16). Mount it anew when `mode` or
 * `facing` changes, since iOS reports readiness once per mount.
 */
function Preview({ ref, mode, facing, onReady, onError }) {
  const view = useRef(null);
  const lensFree = useLensFree();

  useImperativeHandle(
    ref,
    () => ({
      // With `exif` or `skipProcessing`, Android would hand back unrotated pixels.
      takePhoto: () => fileFrom(view.current.takePictureAsync({ quality: 0.95, imageType: "jpg" })),
      record: ({ maxBytes }) =>
        fileFrom(view.current.recordAsync({ maxFileSize: Math.floor(Math.min(maxBytes, LARGEST_LIMIT_BYTES)) })),
      stopRecording: () => view.current?.stopRecording(),
    }),
    [],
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
};

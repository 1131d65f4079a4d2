import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import { UserError } from "../utils/errors";

// Android takes the size limit as a 32-bit integer.
const LARGEST_LIMIT_BYTES = 2 ** 31 - 1;

// iOS resolves without a file when it could not write one.
function withFile(result) {
  if (!result?.uri) throw new UserError("The camera could not write its file. Free some storage and try again.");
  return result;
}

/**
 * The live picture, filling its parent. `mode` is "photo" (3:4) or "video" (9:16). Mount it anew when `mode` or
 * `facing` changes, since iOS reports readiness once per mount.
 */
function Preview({ ref, mode, facing, onReady, onError }) {
  const view = useRef(null);

  useImperativeHandle(
    ref,
    () => ({
      // With `exif` or `skipProcessing`, Android would hand back unrotated pixels.
      takePhoto: async () => withFile(await view.current.takePictureAsync({ quality: 0.95, imageType: "jpg" })),
      record: async ({ maxBytes }) =>
        withFile(await view.current.recordAsync({ maxFileSize: Math.floor(Math.min(maxBytes, LARGEST_LIMIT_BYTES)) })),
      stopRecording: () => view.current?.stopRecording(),
    }),
    [],
  );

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

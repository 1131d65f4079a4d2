// expo-camera, with the habits of its iOS and Android sources.
import { Component } from "react";
import { Platform } from "react-native";

export const lens = {};

export function resetLens() {
  Object.assign(lens, { userAllows: true, granted: false, refusals: 0, diskFull: false, mounted: null });
}
resetLens();

const isAndroid = () => Platform.OS === "android";
const permission = () => ({ granted: lens.granted, canAskAgain: lens.refusals < (isAndroid() ? 2 : 1) });

export const Camera = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    if (!lens.granted && permission().canAskAgain) {
      lens.granted = lens.userAllows;
      lens.refusals += lens.userAllows ? 0 : 1;
    }
    return permission();
  },
};

export class CameraView extends Component {
  // Android can build a view, and bind the camera to it, before the commit that removes the view it replaces.
  constructor(props) {
    super(props);
    lens.mounted = this;
  }

  componentDidMount() {
    if (!isAndroid()) lens.mounted = this;
    if (lens.mounted) this.props.onCameraReady();
  }

  componentWillUnmount() {
    lens.mounted = null;
    if (isAndroid()) this.stopRecording();
    else this.recording?.reject(new Error("Camera unmounted during taking photo process"));
  }

  async takePictureAsync({ exif, skipProcessing }) {
    if (this.props.mode === "video" && isAndroid()) throw new Error("Failed to capture image");
    if (lens.diskFull && isAndroid()) throw new Error("ENOSPC (No space left on device)");
    const [width, height] = isAndroid() && (exif || skipProcessing) ? [4032, 3024] : [3024, 4032];
    const name = this.props.mirror && this.props.facing === "front" ? "mirrored" : "photo";
    return { width, height, uri: lens.diskFull ? undefined : `file:///cache/Camera/${name}.jpg` };
  }

  async recordAsync({ maxFileSize }) {
    if (this.props.mode !== "video") throw new Error("Camera is not ready yet");
    if (!this.props.mute) throw new Error("Missing permissions: RECORD_AUDIO");
    if (isAndroid() && (maxFileSize | 0) !== maxFileSize) throw new Error("Cannot cast maxFileSize to Int");
    return new Promise((resolve, reject) => (this.recording = { resolve, reject, maxFileSize }));
  }

  stopRecording() {
    this.recording?.resolve({ uri: `file:///cache/Camera/video.${isAndroid() ? "mp4" : "mov"}` });
  }

  render() {
    return null;
  }
}

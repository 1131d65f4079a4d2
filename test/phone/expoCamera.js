// expo-camera, with the habits of its iOS and Android sources.
// It looks at a black wall whose top left quarter is white.
import { Component } from "react";
import { Platform } from "react-native";
import sharp from "sharp";
import { cacheFile, File } from "./expoFileSystem";
import { Accelerometer, hand } from "./expoSensors";
import { film } from "./expoVideo";

export const lens = {};

export function resetLens() {
  Object.assign(lens, {
    userAllows: true,
    granted: false,
    refusals: 0,
    diskFull: false,
    equivalentMm: 26,
    mounted: null,
  });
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

const CORNERS = ["top left", "top right", "bottom left", "bottom right"];

/** Where a picture of the wall shows its white quarter, once its orientation tag is applied. */
export async function whiteCornerIn(uri) {
  const shown = await sharp(Buffer.from(new File(uri).bytesSync()))
    .autoOrient()
    .png()
    .toBuffer();
  const greys = await sharp(shown).resize(2, 2, { fit: "fill" }).greyscale().raw().toBuffer();
  return CORNERS[greys.indexOf(Math.max(...greys))];
}

/** The wall as a PNG, from a camera that is held at `rollDeg` and saves as if it were held at `assumedDeg`. */
async function wall({ facing, mirror }, { rollDeg, screenRotation }, assumedDeg) {
  const heldDeg = 90 * Math.round(rollDeg / 90);
  const [width, height] = (heldDeg + screenRotation) % 180 ? [80, 60] : [60, 80];
  const quarter = { create: { width: width / 2, height: height / 2, channels: 3, background: "white" } };
  const upright = await sharp(quarter)
    .extend({ right: width / 2, bottom: height / 2 })
    .png()
    .toBuffer();
  const turnDeg = (facing === "front" ? 1 : -1) * (heldDeg - assumedDeg);
  return sharp(upright)
    .flop(mirror && facing === "front")
    .rotate(turnDeg)
    .png()
    .toBuffer();
}

// Each gives the quarter turn that the system takes the device to be held at, or nothing to keep the last.
const ORIENTATION = {
  ios: ({ x, y }) =>
    [
      [x, 90],
      [-x, -90],
      [-y, 0],
      [y, 180],
    ].find(([share]) => share >= 0.75)?.[1],
  android: ({ x, y, z }) =>
    4 * (x * x + y * y) < z * z ? undefined : 90 * Math.round(Math.atan2(-x, y) / (Math.PI / 2)),
};

export class CameraView extends Component {
  sensedDeg = 0;
  boundAtDeg = -hand.screenRotation;

  // Android can build a view, and bind the camera to it, before the commit that removes the view it replaces.
  constructor(props) {
    super(props);
    lens.mounted = this;
  }

  componentDidMount() {
    this.sensor = Accelerometer.addListener((sample) => {
      this.sensedDeg = ORIENTATION[Platform.OS](sample) ?? this.sensedDeg;
    });
    if (!isAndroid()) lens.mounted = this;
    if (lens.mounted) this.props.onCameraReady();
  }

  componentWillUnmount() {
    this.sensor.remove();
    lens.mounted = null;
    if (isAndroid()) this.stopRecording();
    else this.recording?.reject(new Error("Camera unmounted during taking photo process"));
  }

  async takePictureAsync({ exif, skipProcessing }) {
    if (this.props.mode === "video" && isAndroid()) throw new Error("Failed to capture image");
    const picture = sharp(await wall(this.props, hand, this.sensedDeg));
    const { width, height } = await picture.metadata();
    const keepsTags = exif || (isAndroid() && skipProcessing);
    if (keepsTags || !isAndroid()) picture.rotate(-90).withMetadata({ orientation: 6 });
    if (keepsTags) picture.withExifMerge({ IFD2: { FocalLengthIn35mmFilm: String(lens.equivalentMm) } });
    const bytes = await picture.jpeg().toBuffer();

    if (lens.diskFull && !isAndroid()) return { width, height };
    const uri = cacheFile("Camera", "jpg", lens.diskFull ? bytes.subarray(0, 100) : bytes);
    if (lens.diskFull) throw new Error("ENOSPC (No space left on device)");
    return isAndroid() && keepsTags ? { uri, width: height, height: width } : { uri, width, height };
  }

  async recordAsync({ maxFileSize }) {
    if (this.props.mode !== "video") throw new Error("Camera is not ready yet");
    if (!this.props.mute) throw new Error("Missing permissions: RECORD_AUDIO");
    if (isAndroid() && (maxFileSize | 0) !== maxFileSize) throw new Error("Cannot cast maxFileSize to Int");
    const ended = new Promise((resolve, reject) => (this.recording = { resolve, reject, maxFileSize }));
    // Android turns only photos to how the device is held.
    const filmed = wall(this.props, hand, isAndroid() ? this.boundAtDeg : this.sensedDeg);
    const [{ reason }, { value: still }] = await Promise.allSettled([ended, filmed]);
    const uri = film([100, 100], { still, folder: "Camera", extension: isAndroid() ? "mp4" : "mov" });
    if (reason) throw reason;
    return { uri };
  }

  stopRecording() {
    this.recording?.resolve();
  }

  render() {
    return null;
  }
}

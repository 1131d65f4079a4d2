// react-native-fast-tflite and expo-asset as their sources say that they behave in a release build.
// Each model here gives one output: its input, doubled.
const INPUT_BYTES = 12;
const PIECES = 3;

/** How many pieces of each file in Android's cache are written. */
export const unpacked = new Map();
/** Each piece written and each file read waits for this. A test can make it slow, or make it fail. */
export const disk = { wait: async () => {} };

export const fastTflite = {
  async loadTensorflowModel(source, delegates) {
    if (!source.url?.startsWith("file://")) throw new Error("java.net.MalformedURLException: no protocol");
    if (!Array.isArray(delegates)) throw new Error("TfliteModule.createModel(...): expected an Array");
    await disk.wait();
    if (unpacked.get(source.url) < PIECES) throw new Error("Failed to create TFLite model from data!");
    const [input, output] = [new Float32Array(INPUT_BYTES / 4), new Float32Array(INPUT_BYTES / 4)];
    return {
      async run([buffer]) {
        if (ArrayBuffer.isView(buffer)) throw new Error("TfliteModel.run(...): not an ArrayBuffer");
        // There is no lock, input of the wrong size is ignored, and the output buffer is used again.
        if (buffer.byteLength === INPUT_BYTES) input.set(new Float32Array(buffer));
        await new Promise(setImmediate);
        output.set(input.map((value) => value * 2));
        return [output.buffer];
      },
    };
  },
};

async function unpack(file) {
  if (unpacked.get(file) === PIECES) return;
  for (let written = 0; written < PIECES; written++) {
    unpacked.set(file, written);
    await disk.wait();
  }
  unpacked.set(file, PIECES);
}

/**
 * An asset is a file inside the app on iOS, but only a resource name on Android until it is copied out. Each call
 * gives a new one, which knows nothing of another's copying.
 */
export function bundledAsset(platform) {
  const uri = platform === "ios" ? "file:///Stanceline.app/assets/model.tflite" : "assets_models_model";
  return {
    uri,
    localUri: null,
    async downloadAsync() {
      const localUri = platform === "ios" ? uri : "file:///cache/ExponentAsset-1.tflite";
      if (localUri !== uri) await unpack(localUri);
      return Object.assign(this, { localUri });
    },
  };
}

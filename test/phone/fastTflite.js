// react-native-fast-tflite and expo-asset as their sources say that they behave in a release build.
// Each model here gives one output: its input, doubled.
const INPUT_BYTES = 12;

export const fastTflite = {
  async loadTensorflowModel(source, delegates) {
    if (!source.url?.startsWith("file://")) throw new Error("java.net.MalformedURLException: no protocol");
    if (!Array.isArray(delegates)) throw new Error("TfliteModule.createModel(...): expected an Array");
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

/** An asset is a file inside the app on iOS, but only a resource name on Android until it is copied out. */
export function bundledAsset(platform) {
  const uri = platform === "ios" ? "file:///Stanceline.app/assets/model.tflite" : "assets_models_model";
  return {
    uri,
    localUri: null,
    async downloadAsync() {
      this.localUri = platform === "ios" ? uri : "file:///cache/ExponentAsset-1.tflite";
      return this;
    },
  };
}

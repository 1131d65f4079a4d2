import { Mutex } from "async-mutex";
import { Asset } from "expo-asset";
import { loadLibrary } from "./loadLibrary";
import { MODEL_FILES } from "./modelFiles";

// Every interpreter of a model unpacks it into the same file, which expo-asset does not lock.
const locks = Object.fromEntries(Object.keys(MODEL_FILES).map((name) => [name, new Mutex()]));

async function unpackAndLoad(name) {
  // Importing the library sets up its native side, which start-up does not need.
  const { loadTensorflowModel } = loadLibrary(() => require("react-native-fast-tflite"));
  // It cannot read an Android release build's resources, so expo-asset first copies the file out of the app.
  const { localUri } = await Asset.fromModule(MODEL_FILES[name]).downloadAsync();
  return loadTensorflowModel({ url: localUri }, []);
}

/** A bundled model on the phone's CPU. `run` works off the JavaScript thread, and takes one call at a time. */
export async function loadModel(name) {
  const model = await locks[name].runExclusive(() => unpackAndLoad(name));

  return {
    async run(input) {
      const outputs = await model.run([input.buffer]);
      // The next run overwrites these buffers.
      return outputs.map((buffer) => new Float32Array(buffer.slice(0)));
    },
  };
}

import { Asset } from "expo-asset";
import { MODEL_FILES } from "../../src/device/modelFiles";
import { loadWorkerModel } from "./liteRt/workerModel";

/** Runs the phone's model files on LiteRT.js, each in a Worker, as a phone's interpreters each get a thread. */
export async function loadModel(name) {
  const worker = new Worker(new URL("./liteRt/worker", window.location.href));
  const exchange = (message, transfer) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data }) => resolve(data);
      worker.onerror = (event) => reject(new Error(event.message));
      worker.postMessage(message, transfer);
    });

  const absolute = (path) => new URL(path, window.location.href).href;
  try {
    const source = absolute(Asset.fromModule(MODEL_FILES[name]).uri);
    return await loadWorkerModel(exchange, { wasmFolder: absolute("/vendor"), source });
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

import { once } from "node:events";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { Worker } from "node:worker_threads";
import { loadWorkerModel } from "../../standIns/liteRt/workerModel";

const root = path.resolve(__dirname, "../../..");

/** Runs a model on LiteRT.js in a thread of its own, as a phone's interpreters each get a thread. */
export async function loadModel(name) {
  const source = await readFile(path.join(root, `assets/models/pose_${name}.tflite`));
  const worker = new Worker(path.join(__dirname, "modelWorker.mjs"), { execArgv: [] });

  async function exchange(message, transfer) {
    worker.ref();
    worker.postMessage(message, transfer);
    const [reply] = await once(worker, "message");
    // An idle model must not keep the process alive.
    worker.unref();
    return reply;
  }

  return loadWorkerModel(exchange, { wasmFolder: path.join(root, "dev/public/vendor"), source });
}

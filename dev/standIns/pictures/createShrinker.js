import { Mutex } from "async-mutex";

/** Gives `shrink(blob, options)`, which worker.js does on a thread of its own, as a phone's decoder does. */
export default function createShrinker() {
  const turn = new Mutex();
  const worker = new Worker(new URL("./worker", window.location.href), { name: "pictures" });
  const request = (message) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({ data }) => (data.error ? reject(new Error(data.error)) : resolve(data));
      worker.postMessage(message);
    });
  return (blob, options) => turn.runExclusive(() => request({ blob, ...options }));
}

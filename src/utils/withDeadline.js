import { CancelledError } from "./errors";

/**
 * Settles as `work` does, unless `ms` pass first: then as `onLate()` returns or throws. A cancel rejects at once.
 * The work itself is not stopped.
 */
export default function withDeadline(work, { ms, onLate, signal }) {
  let timer, cancel;
  const stopped = new Promise((resolve, reject) => {
    timer = setTimeout(resolve, ms);
    cancel = () => reject(new CancelledError());
    signal?.addEventListener("abort", cancel);
  });
  return Promise.race([work, stopped.then(onLate)]).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener("abort", cancel);
  });
}

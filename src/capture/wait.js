import { CancelledError } from "../utils/errors";

/** Resolves after `ms`, or rejects as cancelled as soon as the signal is. */
export default function wait(ms, signal) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, ms);
    const cancel = () => {
      clearTimeout(timer);
      reject(new CancelledError());
    };
    if (signal.aborted) cancel();
    else signal.addEventListener("abort", cancel);
  });
}

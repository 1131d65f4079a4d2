import { Mutex } from "async-mutex";
import { least } from "d3-array";
import { CancelledError } from "../../utils/errors";

// An interpreter uses one core. At most three work at once, which is the size of fast-tflite's thread pool.
const INTERPRETERS = ["detector", "full", "heavy", "heavy"];

/**
 * Loads each interpreter at its first use and keeps it. It takes one run at a time, also when the caller has given
 * up on the last one, so runs queue for it while different interpreters work side by side.
 */
export function createModels(loadModel) {
  const lanes = INTERPRETERS.map((name) => ({ name, queue: new Mutex(), waiting: 0, loading: null }));
  const lanesOf = (name) => lanes.filter((lane) => lane.name === name);

  function load(lane) {
    if (!lane.loading) {
      lane.loading = loadModel(lane.name);
      lane.loading.catch(() => (lane.loading = null));
    }
    return lane.loading;
  }

  /** The input is made only when its turn comes, which spreads the pixel work out. */
  async function run(name, makeInput) {
    const lane = least(lanesOf(name), ({ waiting }) => waiting);
    lane.waiting += 1;
    try {
      return await lane.queue.runExclusive(async () => {
        const model = await load(lane);
        return model.run(makeInput());
      });
    } finally {
      lane.waiting -= 1;
    }
  }

  /** Runs for one photo. Those still queued after a cancel or `close()` never touch its pixels, which may be freed. */
  function openSession(signal) {
    let isOpen = true;
    const whileOpen = (makeInput) => () => {
      if (!isOpen || signal?.aborted) throw new CancelledError();
      return makeInput();
    };
    return { run: (name, makeInput) => run(name, whileOpen(makeInput)), close: () => (isOpen = false) };
  }

  return { openSession, startLoading: (name) => lanesOf(name).forEach(load) };
}

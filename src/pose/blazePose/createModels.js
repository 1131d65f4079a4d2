import { Mutex, Semaphore } from "async-mutex";
import { range } from "d3-array";
import attempt from "lodash/attempt";
import mapValues from "lodash/mapValues";
import memoize from "lodash/memoize";
import noop from "lodash/noop";
import { CancelledError } from "../../utils/errors";

// An interpreter uses one core. At most three work at once, which is the size of fast-tflite's thread pool.
const THREADS = 3;
const INTERPRETERS = { detector: 1, full: 3, heavy: 2 };

/**
 * Loads each interpreter at its first use and keeps it. It takes one run at a time, also when the caller has given
 * up on the last one, so runs queue for it while different interpreters work side by side.
 */
export function createModels(loadModel) {
  const threads = new Semaphore(THREADS);
  const preparing = new Mutex();
  const pools = mapValues(INTERPRETERS, (count, name) => ({
    free: new Semaphore(count),
    lanes: range(count).map(() => ({ name, isBusy: false, loading: null })),
  }));

  function load(lane) {
    if (!lane.loading) {
      lane.loading = loadModel(lane.name);
      lane.loading.catch(() => (lane.loading = null));
    }
    return lane.loading;
  }

  async function runOnIdle(lanes, makeInput) {
    const lane = lanes.find(({ isBusy }) => !isBusy);
    lane.isBusy = true;
    try {
      const model = await load(lane);
      return await model.run(makeInput());
    } finally {
      lane.isBusy = false;
    }
  }

  function run(name, makeInput) {
    const { free, lanes } = pools[name];
    // A queued run's input is made meanwhile, so that no interpreter waits for pixels. Each has a task of its own.
    preparing.runExclusive(() => new Promise((resume) => setTimeout(resume)).then(() => void attempt(makeInput)));
    // Timers rest while Android has the app in the background, and must not hold every input until it returns.
    const letGo = () => (makeInput = noop);
    return free.runExclusive(() => threads.runExclusive(() => runOnIdle(lanes, makeInput))).finally(letGo);
  }

  /** Runs for one photo. Those still queued after a cancel or `close()` never touch its pixels, which may be freed. */
  function openSession(signal) {
    let isOpen = true;
    const whileOpen = (makeInput) => () => {
      if (!isOpen || signal?.aborted) throw new CancelledError();
      return makeInput();
    };
    return { run: (name, makeInput) => run(name, whileOpen(memoize(makeInput))), close: () => (isOpen = false) };
  }

  return { openSession, startLoading: (name) => void load(pools[name].lanes[0]) };
}

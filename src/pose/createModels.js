import { Mutex } from "async-mutex";
import { throwIfCancelled } from "../utils/errors";

/**
 * Loads each model at its first use and keeps it. An interpreter takes one run at a time, also when the caller has
 * given up on the last one, so runs queue per model while different models work side by side.
 */
export function createModels(loadModel) {
  const slots = {};
  const slotOf = (name) => (slots[name] ??= { queue: new Mutex(), loading: null });

  function load(name) {
    const slot = slotOf(name);
    if (!slot.loading) {
      slot.loading = loadModel(name);
      slot.loading.catch(() => (slot.loading = null));
    }
    return slot.loading;
  }

  /** The input is made only when its turn comes, which spreads the pixel work out and skips it after a cancel. */
  const run = (name, makeInput, signal) =>
    slotOf(name).queue.runExclusive(async () => {
      const model = await load(name);
      throwIfCancelled(signal);
      return model.run(makeInput());
    });

  return { load, run };
}

import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { explainIfFull, requireRoom } from "../../storage/space";
import { UserError } from "../../utils/errors";
import withDeadline from "../../utils/withDeadline";

const DRAW_LIMIT_MS = 20000;

/** Flattens one element at a time, since each holds full-size photos in memory. `job` is the one to draw now. */
export default function createFlattenStore({ flatten, files }) {
  const queue = new Mutex();
  let lastId = 0;

  return createStore((set) => {
    function draw(element) {
      const drawn = new Promise((onDrawn, onFailure) => set({ job: { id: ++lastId, element, onDrawn, onFailure } }));
      const onLate = () => Promise.reject(new UserError("Drawing the image took too long. Please try again."));
      return withDeadline(drawn, { ms: DRAW_LIMIT_MS, onLate });
    }

    // The library picks a folder of its own; in ours, the file goes whenever temporary files are cleared.
    async function keep(captured) {
      try {
        return await files.copyToTemporary(captured, "flattened.jpg");
      } finally {
        flatten.release(captured);
      }
    }

    async function run(element) {
      try {
        // Android reports a capture that a full disk cut short as a success.
        await requireRoom(files);
        return await keep(await flatten.capture(await draw(element)));
      } catch (error) {
        throw explainIfFull(error);
      } finally {
        set({ job: null });
      }
    }

    return { job: null, flatten: (element) => queue.runExclusive(() => run(element)) };
  });
}

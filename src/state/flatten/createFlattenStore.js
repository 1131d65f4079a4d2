import { Mutex } from "async-mutex";
import { createStore } from "zustand";
import { explainIfFull, requireRoom } from "../../storage/space";
import { UserError } from "../../utils/errors";
import withDeadline from "../../utils/withDeadline";

const DRAW_LIMIT_MS = 20000;

/**
 * `await flatten(name, props)` draws a render (components/flatten/renders.js) out of sight and gives a temporary JPEG,
 * `{ uri, width, height }`, which the caller removes. Each holds full-size photos in memory, so they take turns as `job`.
 */
export default function createFlattenStore({ flatten, files }) {
  const queue = new Mutex();
  let lastId = 0;

  return createStore((set) => {
    function draw(render) {
      const drawn = new Promise((onDrawn, onFailure) => set({ job: { id: ++lastId, ...render, onDrawn, onFailure } }));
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

    async function run(render) {
      try {
        // Android reports a capture that a full disk cut short as a success.
        await requireRoom(files);
        const { view, ...size } = await draw(render);
        return { uri: await keep(await flatten.capture(view)), ...size };
      } catch (error) {
        throw explainIfFull(error);
      } finally {
        set({ job: null });
      }
    }

    return { job: null, flatten: (name, props) => queue.runExclusive(() => run({ name, props })) };
  });
}

import mapValues from "lodash/mapValues";

/**
 * Wraps a test device so that its file and database calls are counted as steps, from `arm(step, fault)` on. At that
 * step a "failure" throws once, a "late failure" throws once after doing the work, and a "stop" ends the process:
 * that call and all later ones do nothing. A file that is being written is left half written.
 */
export default function withFaults(device) {
  const state = { steps: [], at: null, fault: null, stopped: false };

  const step =
    (name, call, halfDo) =>
    async (...args) => {
      if (state.stopped) throw new Error("Stopped");
      if (state.at === null || state.steps.push(`${name} ${String(args[0]).slice(0, 40)}`) - 1 !== state.at) {
        return call(...args);
      }
      await (state.fault === "late failure" ? call(...args) : halfDo?.(...args));
      state.stopped = state.fault === "stop";
      throw new Error("Injected fault");
    };
  const steps = (service) => mapValues(service, (call, name) => (typeof call === "function" ? step(name, call) : call));

  const { files, database } = device;
  const half = (bytes) => bytes.slice(0, bytes.length / 2);
  const halfCopy = async (from, to) => files.move(await files.writeTemporary("half", half(await files.read(from))), to);

  async function openTemporary(name) {
    const file = await files.openTemporary(name);
    return { ...steps(file), write: step("write", file.write, (bytes) => file.write(half(bytes))) };
  }

  return {
    device: {
      ...device,
      resizer: steps(device.resizer),
      files: { ...steps({ ...files, openTemporary }), copy: step("copy", files.copy, halfCopy) },
      database: steps({ ...database, open: async () => steps(await database.open()) }),
    },
    arm: (at, fault) => void Object.assign(state, { at, fault }),
    steps: state.steps,
  };
}

/**
 * Loads a model into a worker that runs serveModel.mjs, and gives the same `{ run }` as src/device/loadModel.js.
 * `exchange(message, transfer)` posts to that worker and resolves with its reply.
 */
export async function loadWorkerModel(exchange, { wasmFolder, source }) {
  async function request(message, transfer = []) {
    const { outputs, error } = await exchange(message, transfer);
    if (error) throw new Error(error);
    return outputs;
  }

  await request({ wasmFolder, source });
  return { run: (input) => request({ input }, [input.buffer]) };
}

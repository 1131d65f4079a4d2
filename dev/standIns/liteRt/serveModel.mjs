import { loadAndCompile, loadLiteRt, Tensor } from "@litertjs/core";

/** Inside a worker, in a browser or Node: holds one model and answers the requests of workerModel.js. */
export function serveModel(port) {
  let model;

  async function load({ wasmFolder, source }) {
    // LiteRT hands this global to its wasm loader, which reports routine start-up lines as errors.
    globalThis.Module = {
      locateFile: (name) => `${wasmFolder}/${name}`,
      printErr: (line) => /^(INFO|WARNING)/.test(line) || console.error(line),
    };
    // It also warns where there is no GPU, which it is never asked to use.
    console.warn = () => {};
    await loadLiteRt(wasmFolder);
    model = await loadAndCompile(source, { accelerator: "wasm" });
    return [];
  }

  async function run({ input }) {
    const tensors = [new Tensor(input, model.getInputDetails()[0].shape)];
    try {
      tensors.push(...(await model.run(tensors)));
      return tensors.slice(1).map((tensor) => tensor.toTypedArray());
    } finally {
      tensors.forEach((tensor) => tensor.delete());
    }
  }

  port.onmessage = async ({ data }) => {
    try {
      const outputs = await (model ? run(data) : load(data));
      port.postMessage(
        { outputs },
        outputs.map(({ buffer }) => buffer),
      );
    } catch (error) {
      port.postMessage({ error: String(error) });
    }
  };
}

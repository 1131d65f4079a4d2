import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname } from "node:path";
import { compileFunction } from "node:vm";
import { parentPort } from "node:worker_threads";
import { serveModel } from "../../standIns/liteRt/serveModel.mjs";

// LiteRT.js expects a browser's worker: these are the two globals that it uses.
globalThis.self = globalThis;
globalThis.importScripts = (file) => {
  const script = compileFunction(`${readFileSync(file, "utf8")}\nreturn ModuleFactory;`, ["require", "__dirname"]);
  globalThis.ModuleFactory = script(createRequire(file), dirname(file));
};

serveModel(parentPort);

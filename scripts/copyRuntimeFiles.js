// Runs after `npm ci`. The pose models and the browser's wasm come in npm packages, so none of them is committed.
const { createHash } = require("node:crypto");
const fs = require("node:fs");
const path = require("node:path");

const MODELS = [
  {
    name: "pose_detector.tflite",
    from: "pose_solution_packed_assets.data",
    sha256: "a63c614bef30d35947f13be361820b1e4e3bec9cfeebf4d11216a18373108e85",
  },
  {
    name: "pose_full.tflite",
    from: "pose_landmark_full.tflite",
    sha256: "e9a5c5cb17f736fafd4c2ec1da3b3d331d6edbe8a0d32395855aeb2cdfd64b9f",
  },
  {
    name: "pose_heavy.tflite",
    from: "pose_landmark_heavy.tflite",
    sha256: "59e42d71bcd44cbdbabc419f0ff76686595fd265419566bd4009ef703ea8e1fe",
  },
];

const BROWSER_FILES = [
  "canvaskit-wasm/bin/full/canvaskit.wasm",
  "@litertjs/core/wasm/litert_wasm_internal.js",
  "@litertjs/core/wasm/litert_wasm_internal.wasm",
  "@litertjs/core/wasm/litert_wasm_compat_internal.js",
  "@litertjs/core/wasm/litert_wasm_compat_internal.wasm",
];

const readFromPackage = (file) => fs.readFileSync(require.resolve(file));

function write(folder, name, bytes) {
  const target = path.resolve(__dirname, "..", folder);
  fs.mkdirSync(target, { recursive: true });
  fs.writeFileSync(path.join(target, name), bytes);
}

for (const { name, from, sha256 } of MODELS) {
  const bytes = readFromPackage(`@mediapipe/pose/${from}`);
  if (createHash("sha256").update(bytes).digest("hex") !== sha256) {
    throw new Error(`@mediapipe/pose/${from} is not the model that the app was measured with.`);
  }
  write("assets/models", name, bytes);
}

for (const file of BROWSER_FILES) write("dev/public/vendor", path.basename(file), readFromPackage(file));

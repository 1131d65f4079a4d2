// Import first: swaps Node's globals for a phone's. jest-expo has put in Expo's TextDecoder, URL and structuredClone.

const ABSENT = [
  ...["BroadcastChannel", "CompressionStream", "DecompressionStream", "MessageChannel", "SharedArrayBuffer"],
  ...["Atomics", "crypto"],
];
// React Native has these, but they take neither bytes nor streams.
const UNUSABLE = ["Blob", "File", "Response"];
const POLYFILLED = ["ReadableStream", "WritableStream", "TransformStream"];
const INTL = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];

const install = (name, value) => Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });

for (const name of [...ABSENT, ...POLYFILLED]) delete globalThis[name];
for (const name of Object.getOwnPropertyNames(Intl)) if (!INTL.includes(name)) delete Intl[name];
delete Array.prototype.toSorted;

for (const name of UNUSABLE) {
  install(name, function refuse() {
    throw new Error(`A phone's ${name} cannot hold bytes.`);
  });
}

// React Native's signal has no `reason` and no `throwIfAborted`.
const { AbortController, AbortSignal } = require("abort-controller/dist/abort-controller");
install("AbortController", AbortController);
install("AbortSignal", AbortSignal);
install("navigator", { product: "ReactNative" });

// Metro runs this script before the app.
new Function("exports", "module", require("node:fs").readFileSync(require.resolve("expo/virtual/streams"), "utf8"))();

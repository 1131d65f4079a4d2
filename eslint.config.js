const { readdirSync } = require("node:fs");
const { defineConfig, globalIgnores } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const workletCalls = require("./scripts/workletCallsRule");

const UPPER_LAYERS = [["screens"], ["components"], ["state"], ["storage", "backup", "reports", "pose", "movement"]];
// Every other folder, also a new one, holds rules of the field on plain data. They know neither React nor Expo.
const RULES = readdirSync(`${__dirname}/src`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && ![...UPPER_LAYERS.flat(), "device"].includes(entry.name))
  .map(({ name }) => name);
// Imports run downward: a folder may import its own layer and the ones below it.
const LAYERS = [...UPPER_LAYERS, RULES];
const inSrc = (folders) => folders.map((folder) => `./src/${folder}`);
const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(LAYERS.slice(0, index + 1).flat()),
    message: "Imports run downward (docs/dev/architecture.md).",
  })),
  {
    target: [...inSrc(LAYERS.flat()), "./App.js"],
    from: "./src/device",
    message: "Phone services are handed in by an entry.",
  },
  { target: "./src/device", from: inSrc(["screens", "components", "state"]), message: "A service knows no screen." },
  { target: inSrc(RULES), from: "./src/theme.js", message: "The theme needs React Native." },
  { target: ["./src", "./App.js", "./index.js"], from: ["./dev", "./test"], message: "This must not ship." },
];

const BROWSER_ONLY = [
  ...["window", "document", "navigator", "location", "self", "localStorage", "indexedDB", "Worker"],
  ...["OffscreenCanvas", "createImageBitmap", "WebAssembly", "crypto"],
];
const NETWORK = ["fetch", "XMLHttpRequest", "WebSocket"];
// Each of these works in a browser and fails on a phone, so the UI kit does it once.
const KIT_ONLY = [
  {
    selector: "ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name='TextInput']",
    message: "Use ui/TextField: in a dialog, a bare TextInput has each keystroke undone and redone.",
  },
  {
    selector: "JSXOpeningElement[name.name!='Text'] > JSXAttribute[name.name='aria-live']",
    message: "Put aria-live on ui/Text: VoiceOver has no live regions.",
  },
  {
    selector: "JSXAttribute[name.name='accessibilityLiveRegion']",
    message: "Put aria-live on ui/Text: VoiceOver has no live regions.",
  },
];
const TESTS = ["**/*.test.js", "test/**"];

module.exports = defineConfig([
  globalIgnores(["dev/dist", "dev/public/vendor", "dist", "android", "ios", "**/.expo", "test-results"]),
  expo,
  {
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/named": "error",
      "import/default": "error",
    },
  },
  {
    files: ["src/**", "App.js", "index.js"],
    ignores: TESTS,
    plugins: { stanceline: { rules: { "worklet-calls": workletCalls } } },
    rules: {
      "stanceline/worklet-calls": "error",
      "import/no-restricted-paths": ["error", { zones }],
      "no-restricted-globals": ["error", ...BROWSER_ONLY, ...NETWORK],
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks it." }],
    },
  },
  {
    files: ["src/**"],
    ignores: [...TESTS, "src/components/ui/{Text,TextField}.js"],
    rules: { "no-restricted-syntax": ["error", ...KIT_ONLY] },
  },
  {
    files: [`src/{${RULES}}/**`],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }] },
  },
  {
    files: ["*.config.js", "dev/**", "plugins/**", "scripts/**", "bench/**", "e2e/**", ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, languageOptions: { globals: globals.jest }, rules: { "import/no-named-as-default-member": "off" } },
]);

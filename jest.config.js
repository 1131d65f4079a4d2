// Packages that ship only ES modules or untranspiled React Native code.
const TRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "d3-",
  "internmap",
  "exifreader",
];

const common = {
  resolver: "react-native-worklets/jest/resolver.js",
  modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
  moduleNameMapper: { "\\.tflite$": "<rootDir>/test/phone/modelFile.js" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED.join("|")}))`],
};

const PHONE_ENTRY = "**/test/phoneEntry.test.js";
const IOS = [PHONE_ENTRY, "**/test/layout/{iPhone,iPad}.test.js"];
const ANDROID = [PHONE_ENTRY, "**/test/layout/{android,layoutFaults}.test.js"];
const BUNDLES = "**/test/phoneBundles.test.js";

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...common,
      displayName: "unit",
      preset: "jest-expo",
      testMatch: ["**/*.test.js", ...[...IOS, ...ANDROID, BUNDLES].map((others) => `!${others}`)],
    },
    { ...common, displayName: "ios", preset: "jest-expo/ios", testMatch: IOS },
    { ...common, displayName: "android", preset: "jest-expo/android", testMatch: ANDROID },
    { ...common, displayName: "bundles", preset: "jest-expo", testMatch: [BUNDLES] },
  ],
};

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

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: ["**/*.test.js"],
  modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
  moduleNameMapper: { "\\.tflite$": "<rootDir>/test/phone/modelFile.js" },
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED.join("|")}))`],
  testTimeout: 60000,
};

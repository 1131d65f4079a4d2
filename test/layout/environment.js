const { testEnvironment } = require("jest-expo/jest-preset");

/** Loads two libraries outside the tests' sandbox, which has neither ES modules nor Node's TextDecoder. */
module.exports = class LayoutEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.yoga = await import("yoga-layout");
    this.global.fontkit = require("fontkit");
  }
};

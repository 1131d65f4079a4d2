const base = require("../../playwright.config");

module.exports = {
  ...base,
  testDir: ".",
  testMatch: "strips.js",
  webServer: base.webServer && { ...base.webServer, cwd: "../.." },
};

const { defineConfig } = require("@playwright/test");
const launchOptions = require("./dev/chromium");

const PORT = 8181;
// APP_URL points the tests at a running `npm run dev`; otherwise they serve the build in dev/dist.
const APP_URL = process.env.APP_URL;

module.exports = defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.js",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The list still names a test that passes only when tried again, as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  timeout: 180000,
  expect: { timeout: 30000 },
  use: {
    baseURL: APP_URL ?? `http://localhost:${PORT}`,
    launchOptions,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 30000,
  },
  webServer: APP_URL ? undefined : { command: `node dev/serve.js ${PORT}`, port: PORT },
});

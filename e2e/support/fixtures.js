import { test as base, expect } from "@playwright/test";
import { hasSharedData, NEEDS_SHARED_DATA } from "../../test/sharedData";
import driveApp from "./driveApp";
import { DETECTING } from "./measuring";

export { sharedData } from "../../test/sharedData";
export { expect };

const leavesLocalhost = (url) => /^(http|ws)/.test(url) && !["localhost", "127.0.0.1"].includes(new URL(url).hostname);

export const test = base.extend({
  /** Every test fails on a console error or on a request that leaves localhost. */
  problems: [
    async ({ context }, provide) => {
      const problems = [];
      context.on("console", (message) => message.type() === "error" && problems.push(message.text()));
      context.on("weberror", (error) => problems.push(error.error().stack));
      context.on("request", (request) => leavesLocalhost(request.url()) && problems.push(request.url()));
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  /** The app, freshly installed and open at the Library. */
  app: async ({ page }, provide) => {
    // What the real models find must not hang on the machine's speed. The slow fake detector keeps the app's own limit.
    await page.addInitScript((ms) => (window.detectionLimitMs = ms), DETECTING.timeout);
    const app = driveApp(page);
    await app.open();
    await provide(app);
  },
});

/** Call first in a test, or in a describe block, that reads real photos or clips. */
export const needsSharedData = () => test.skip(!hasSharedData, NEEDS_SHARED_DATA);

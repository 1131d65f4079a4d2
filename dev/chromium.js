const which = require("which");

const NAMES = [
  ...["chromium", "chromium-browser", "google-chrome"],
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];

const executablePath = process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) throw new Error("Chromium was not found. Install it, or set CHROMIUM to its path.");

/** Playwright's launch options for the system's Chromium. */
module.exports = { executablePath };

import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { chromium } from "@playwright/test";
import launchOptions from "../../chromium";

/** The frames service for command-line tools: Chromium decodes through the browser stand-in. URIs are file paths. */
export async function startFrames() {
  const browser = await chromium.launch(launchOptions);
  const folder = mkdtempSync(path.join(tmpdir(), "stanceline-frames-"));
  const page = await browser.newPage();
  // A blank page may not load videos, so Playwright answers for an address. No server runs.
  await page.route("http://localhost/", (route) =>
    route.fulfill({ contentType: "text/html", body: "<input type=file>" }),
  );
  await page.route("**/frames.js", (route) => route.fulfill({ path: require.resolve("../../standIns/frames") }));
  await page.goto("http://localhost/");
  const standIn = await page.evaluateHandle('import("/frames.js")');
  let written = 0;

  async function call(method, file) {
    await page.setInputFiles("input", file);
    return standIn.evaluateHandle(
      ({ frames }, name) => frames[name](URL.createObjectURL(document.querySelector("input").files[0])),
      method,
    );
  }

  async function toFile(handle) {
    const { jpeg, ...size } = await handle.evaluate(({ uri, width, height, release }) =>
      fetch(uri)
        .then((response) => response.bytes())
        .then((bytes) => ({ jpeg: bytes, width, height }))
        .finally(release),
    );
    const uri = path.join(folder, `${++written}.jpg`);
    writeFileSync(uri, jpeg);
    return { uri, ...size, release: () => rmSync(uri) };
  }

  return {
    async open(file) {
      const reader = await call("open", file);
      return {
        ...(await reader.evaluate(({ durationMs, frameRate }) => ({ durationMs, frameRate }))),
        grab: async (...asked) => toFile(await reader.evaluateHandle(({ grab }, all) => grab(all[0], all[1]), asked)),
        close: () => reader.evaluate(({ close }) => close()),
      };
    },
    poster: async (file) => toFile(await call("poster", file)),
    async stop() {
      await browser.close();
      rmSync(folder, { recursive: true });
    },
  };
}

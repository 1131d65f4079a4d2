// npm run docs:pictures: takes the pictures of the README and the guide from the built app, with the drawer's samples.
// Single screens stay in dist/screens, so `-- -g NAME` takes one scene's again.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { test as base } from "../support/fixtures";
import { DETECTING } from "../support/measuring";
import { settled } from "../support/tour";

const PICTURES = {
  overview: ["review", "chart", "changed", "curve"],
  start: ["library", "capture", "selfCheck"],
  visits: ["tests", "visit", "review"],
  change: ["postureSummary", "chart", "thenAndNow"],
  measure: ["angle", "analyzed", "named"],
  movement: ["curve", "twoVideos", "movementReport"],
  compare: ["compare", "overlay", "comparePreview"],
  reports: ["progressReport", "visitReport", "export"],
  records: ["backup", "password", "client"],
};

const PHONE = { width: 390, height: 844 };
const SCALE = 1.5;
const [BEZEL, CORNER, GAP] = [12, 72, 36];
const WITHOUT_TOOLS = "#drawer { display: none } * { outline: none !important }";

const screenFile = (name) => path.join(__dirname, "../../dist/screens", `${name}.png`);
const pictureFile = (name) => path.join(__dirname, "../../docs/images", `${name}.webp`);

/** An SVG of the screens side by side, each in a dark frame. */
function inFrames(files) {
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const [outerWidth, outerHeight] = [width + 2 * BEZEL, height + 2 * BEZEL];
  const phones = files.map(
    (file, index) => `<g transform="translate(${index * (outerWidth + GAP)})">
      <rect width="${outerWidth}" height="${outerHeight}" rx="${CORNER + BEZEL}" fill="#3A3A3C" />
      <image transform="translate(${BEZEL} ${BEZEL})" width="${width}" height="${height}" clip-path="url(#screen)"
        href="data:image/png;base64,${readFileSync(file, "base64")}" />
    </g>`,
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg"
    width="${files.length * (outerWidth + GAP) - GAP}" height="${outerHeight}">
    <clipPath id="screen"><rect width="${width}" height="${height}" rx="${CORNER}" /></clipPath>${phones.join("")}
  </svg>`);
}

const picturesInViewAreLoaded = () =>
  [...document.images].every(
    (one) => one.complete || !one.checkVisibility() || one.getBoundingClientRect().top > window.innerHeight,
  );

const test = base.extend({
  taps: ({ app }, provide) =>
    provide(async (...names) => {
      for (const name of names) await app.button(name).first().click();
    }),
  addSample: ({ app, taps }, provide) =>
    provide(async (label) => {
      await app.simulate({ drawerOpen: true });
      await taps(label);
      await app.text("Done").waitFor(DETECTING);
      await taps("Close drawer");
    }),
  /** `proof` is a locator, or the name of a button, that shows once the screen is ready. */
  take: ({ app, page }, provide) =>
    provide(async (name, proof, waiting) => {
      await (proof.waitFor ? proof : app.button(proof)).first().waitFor(waiting);
      await settled(page);
      await page.waitForFunction(picturesInViewAreLoaded);
      await page.screenshot({ path: screenFile(name), style: WITHOUT_TOOLS, animations: "disabled" });
    }),
});

test.use({
  viewport: PHONE,
  deviceScaleFactor: SCALE,
  contextOptions: { reducedMotion: "reduce" },
  screenshot: "only-on-failure",
});
test.slow();

test.beforeEach(async ({ app }) => {
  await app.simulate({ notch: true });
});

test.afterAll(async () => {
  for (const [name, screens] of Object.entries(PICTURES)) {
    const files = screens.map(screenFile);
    if (files.every(existsSync)) await sharp(inFrames(files)).webp({ smartSubsample: true }).toFile(pictureFile(name));
  }
});

test("photos", async ({ app, page, taps, addSample, take }) => {
  await taps("Check my posture");
  await take("selfCheck", "Start");
  await taps("Back", "Capture");
  await take("capture", app.text("Level"));
  await taps("Back");
  await addSample("Add sample photos");
  await take("library", /^Photo, Squat, after/);
  await taps(/^Photo, Squat, after/);
  await take("angle", "Save image");
  await taps("Back", "Compare", "Choose left photo", /^Photo, Squat, before/);
  await taps("Choose right photo", /^Photo, Squat, after/, "Match");
  await take("compare", "Change pair 1", DETECTING);
  await taps("Export");
  await take("comparePreview", page.getByLabel("Comparison image"));
  await taps("Back", "Overlay");
  await take("overlay", "Wipe");
  await taps("Back", /^Photo, With stickers/, "Named measurement", "Left side view");
  await take("named", /^Head position/);
  await taps("Cancel", "Analyze posture");
  await take("analyzed", "Choose another person", DETECTING);
});

test("movement", async ({ page, taps, addSample, take }) => {
  await addSample("Add a squat video");
  await taps("Videos", /^Video, Squats/, "Analyze movement", "Analyze");
  await take("curve", "Save this angle", DETECTING);
  await taps("Export curve", "PDF");
  await take("movementReport", page.getByTitle("Preview"));
  await taps("Back", "More", "Compare", "Choose right video", /^Video, Squats/, /^Line up the left/, /^Repetition 1/);
  await take("twoVideos", /^Line up the right/);
});

test("knee", async ({ app, page, taps, addSample, take }) => {
  await addSample("Add a sample knee");
  await taps("People", /^Ines Okafor/);
  // Once scrolled under the header, the close-ups would never load.
  await app
    .button(/^Close-up of/)
    .locator("img")
    .first()
    .waitFor();
  await page.waitForFunction(picturesInViewAreLoaded);
  await app.button("Charts").evaluate((tab) => tab.parentElement.scrollIntoView());
  await take("chart", page.getByRole("img", { name: /^Chart of/ }));
  await taps("Progress report");
  await take("progressReport", page.getByTitle("Preview"));
  await taps("Back", "Visits", /^Visit of/);
  await take("review", "Visit report");
  await taps("Back", "More", "Choose other tests");
  await take("tests", "Standing posture");
  await taps("Back", "Repeat");
  await take("visit", page.getByTestId("ghost"));
});

test("posture", async ({ page, taps, addSample, take }) => {
  await addSample("Add a sample person");
  await taps("Settings", "Backup and restore");
  await take("backup", "Whose records");
  await taps("Back up");
  await take("password", "Protect");
  await taps("Cancel", "Back", "Back", "People", /^Maya Lindqvist/);
  await take("postureSummary", "Copy as text");
  await taps(/^Head position: /, "Compare the photos");
  await take("changed", /^Show all/);
  await taps("Back", "Then and now");
  await take("thenAndNow", "Show the upper body", DETECTING);
  await taps("Back", "Export", "Select all");
  await take("export", "CSV");
  await taps("Back", "Visits", /^Visit of/, "Visit report");
  await take("visitReport", page.getByTitle("Preview"));
  await taps("Back", "Back", "More", "Show to client");
  await take("client", "Progress");
});

// npm run screens: saves each stop of the accessibility tour as one strip of screenshots, and lists cut words.
import { mkdirSync } from "node:fs";
import path from "node:path";
import kebabCase from "lodash/kebabCase";
import sharp from "sharp";
import { clippedWords, smallTargets } from "../support/audits";
import { test } from "../support/fixtures";
import tour, { LEGS, settled } from "../support/tour";
import { OWN_TEXTS } from "../support/tour/seed";

// The app starts on the first, and takes a tablet's larger sizes only if that is the tablet.
const DISPLAYS = {
  small: { width: 320, height: 568 },
  large: { width: 320, height: 568, textSize: "200%" },
  phone: { width: 390, height: 844 },
  phoneLarge: { width: 390, height: 844, textSize: "200%" },
  tablet: { width: 820, height: 1180 },
  tabletLarge: { width: 820, height: 1180, textSize: "200%" },
};
const USUAL_DISPLAYS = ["small", "large", "phone", "tablet"];
const STRIP_HEIGHT = 844;
const GAP = 12;

function chosenIn(variable, all, usual = all) {
  const names = process.env[variable]?.split(",") ?? usual;
  const unknown = names.find((name) => !all.includes(name));
  if (unknown) throw new Error(`${variable} has "${unknown}". Choose from: ${all.join(", ")}.`);
  return names;
}

const chosen = chosenIn("CHAPTERS", [...new Set(Object.values(LEGS).flatMap((leg) => leg.map(({ name }) => name)))]);
const displays = chosenIn("DISPLAYS", Object.keys(DISPLAYS), USUAL_DISPLAYS).map((name) => DISPLAYS[name]);
const stops = new RegExp(process.env.STOPS ?? "", "i");
const folder = path.resolve(process.env.OUT ?? "test-results/screens");

async function show(app, { textSize = "100%", ...size }, state) {
  await app.page.setViewportSize(size);
  await app.simulate({ textSize });
  await settled(app.page, state);
}

async function saveStrip(app, name, state) {
  const shots = [];
  let [left, height] = [0, 0];
  for (const display of displays) {
    await show(app, display, state);
    const faults = [...(await smallTargets(app.page)), ...(await clippedWords(app.page, OWN_TEXTS))];
    for (const fault of faults) console.log(`${name} at ${Object.values(display).join(" ")}: ${fault}`);
    const { data, info } = await sharp(await app.page.screenshot())
      .resize({ height: STRIP_HEIGHT, withoutEnlargement: true })
      .toBuffer({ resolveWithObject: true });
    shots.push({ input: data, left, top: 0 });
    [left, height] = [left + info.width + GAP, Math.max(height, info.height)];
  }
  await show(app, displays[0], state);
  mkdirSync(folder, { recursive: true });
  await sharp({ create: { width: left - GAP, height, channels: 3, background: "gray" } })
    .composite(shots)
    .toFile(path.join(folder, `${name}.png`));
}

const [{ width, height }] = displays;
test.use({ viewport: { width, height }, contextOptions: { reducedMotion: "reduce" }, screenshot: "only-on-failure" });

for (const [leg, all] of Object.entries(LEGS)) {
  const chapters = all.slice(0, all.findLastIndex(({ name }) => chosen.includes(name)) + 1);
  if (chapters.length === 0) continue;
  test(leg, async ({ app }) => {
    test.slow();
    for (const chapter of chapters) {
      const wanted = (stop) => chosen.includes(chapter.name) && stops.test(stop);
      await tour(app, (stop, state) => wanted(stop) && saveStrip(app, `${chapter.name}-${kebabCase(stop)}`, state), [
        chapter,
      ]);
    }
  });
}

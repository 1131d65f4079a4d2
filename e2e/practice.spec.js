import { kneeBend } from "../dev/figure/trialScene";
import { capturing } from "./support/capturing";
import { expect, test } from "./support/fixtures";
import { sharedFile } from "./support/pictures";
import tapsIn from "./support/tapsIn";

// The everyday jobs, from the Library, with the real detector on the drawn figure.

test.use({ permissions: ["clipboard-read", "clipboard-write"] });
test.beforeEach(() => test.slow());

// The widest ± that a change in a range may have.
const TOLERANCE_DEG = 6;
const DETECTING = { timeout: 120000 };

const heading = ({ page }, name) => page.getByRole("heading", { name, exact: true });
const sentences = ({ page }) => page.getByTestId("sentence").filter({ visible: true });

async function taps(app, ...buttons) {
  for (const button of buttons) await app.tap(button);
}

async function expectTaps(app, job, most, work) {
  const count = await tapsIn(app, work);
  test.info().annotations.push({ type: "taps", description: `${job}: ${count}` });
  expect(count).toBeLessThanOrEqual(most);
}

/** Dates the only visit a week back, and opens the app again. */
async function letAWeekPass(app) {
  await app.page.evaluate(async () => {
    const { visits } = window.stanceline.storage;
    const [{ id }] = await visits.list();
    await visits.update(id, { startedAt: new Date(Date.now() - 7 * 86400000).toISOString() });
  });
  await app.reload();
}

const setKnee = (app, from, to) =>
  app.simulate({ testAngles: { knee_extension: kneeBend(from), knee_flexion: kneeBend(to) } });

async function photographKnee(app) {
  for (const title of ["Right knee flexion", "Right knee extension"]) {
    await heading(app, title).waitFor();
    await app.tap("Take photo");
  }
  await heading(app, "Visit review").waitFor(DETECTING);
}

test("a weekly knee check is copied as text in at most 7 taps, and a progress report shared in at most 4", async ({
  app,
  page,
}) => {
  await setKnee(app, 3, 72);
  await app.tap("Visit");
  await page.getByRole("textbox", { name: "Search or type a new name" }).fill("Ines");
  await taps(
    app,
    "Add “Ines”",
    "Standing posture",
    "Knee flexion",
    "Left knee flexion",
    "Knee extension",
    "Start visit",
  );
  await photographKnee(app);
  await taps(app, /^Right knee \d/, "Set goal");
  await page.getByRole("textbox", { name: "Goal in degrees" }).fill("120");
  await app.tap("Save");
  await expect(sentences(app)).toContainText("to goal");

  await letAWeekPass(app);
  for (const caption of ["Right knee flexion", "Right knee extension"]) await expect(app.text(caption)).toBeVisible();
  await setKnee(app, 3, 110);
  await expectTaps(app, "knee check", 7, async () => {
    await taps(app, "People", /^Ines/, "Repeat");
    await expect(page.getByTestId("ghost")).toBeVisible();
    await photographKnee(app);
    await app.tap("Copy as text");
    await expect(app.text("Copied")).toBeVisible();
  });

  const sentence = await sentences(app).textContent();
  const [from, to, gain, toGoal] = sentence
    .match(/^Right knee (\d+)–(\d+)°, up (\d+)°, (\d+)° to goal$/)
    .slice(1)
    .map(Number);
  for (const error of [from - 3, to - 110, gain - 38]) expect(Math.abs(error)).toBeLessThanOrEqual(TOLERANCE_DEG);
  expect(to + toGoal).toBe(120);
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(new RegExp(`^${sentence}\\. Changed: .* on .*±`));

  await app.reload();
  await expectTaps(app, "progress report", 4, async () => {
    await taps(app, "People", /^Ines/, "Progress report");
    expect((await sharedFile(app, "Share PDF")).bytes.toString()).toContain(sentence);
  });
});

test("first launch leads to a summary in at most 3 taps, and the next check to charts", async ({ app, page }) => {
  async function checkMyPosture(forwardHead) {
    await app.simulate({ figurePose: { forwardHead } });
    await expectTaps(app, "posture check", 3, async () => {
      await taps(app, "Check my posture", "Start");
      await sentences(app).first().waitFor(DETECTING);
    });
    expect(await sentences(app).count()).toBeLessThanOrEqual(5);
  }

  await expect(app.text("No records yet")).toBeVisible();
  for (const name of ["Capture", "Import"]) await expect(app.button(name)).toBeVisible();
  await checkMyPosture(24);
  expect((await capturing(app).simulated("said")).at(-1)).toBe("Finished");

  await letAWeekPass(app);
  await checkMyPosture(6);
  await expect(app.button(/^Head position.*Changed/)).toBeVisible();
  await app.tap("Charts");
  await heading(app, "Me").waitFor();
  await expect(page.getByRole("heading", { name: /^Head position/ })).toBeVisible();
});

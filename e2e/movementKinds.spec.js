// The kinds of clip that people film, as the Video Viewer shows them.
import { squatPose } from "../dev/figure";
import { paced, THREE_SQUATS } from "../dev/video/exercise";
import { analyze } from "../test/figureClip";
import { expect, needsSharedData, sharedData, test } from "./support/fixtures";

const ANALYZED = { timeout: 150000 };
const SMALL = { frameRate: 10, scale: 0.6, width: 270, height: 480 };

const table = (app) => app.button(/^Choose angle/);
const chips = (app) => app.button(/^(Repetition|Unfinished)/).evaluateAll((all) => all.map((one) => one.ariaLabel));

test.describe("with the real models", () => {
  test.slow();
  for (const [title, file, angle, extremes, within = 5] of [
    ["one leg on the floor is not taken for the other", "heel-slide", /Right knee angle/, [110, 110]],
    ["after turning round, the other knee carries on", "squat-each-side", /nearer side/, [70, 70, 120]],
    ["five stands from a chair are five", "chair-5-stands", /knee angle/, [0, 0, 0, 0, 0], 15],
    ["arm circles are whole turns", "arm-circles", /shoulder angle.*Range 360°/, [360, 360, 360]],
  ]) {
    test(title, async ({ app }) => {
      needsSharedData();
      await app.importFile(sharedData("cases", `${file}.mp4`));
      await app.tap("Analyze movement");
      await app.tap("Analyze");
      await expect(table(app)).toHaveAccessibleName(angle, ANALYZED);
      const degrees = (await chips(app)).map((name) => Number(name.match(/([\d.]+)°/)[1]));
      expect(degrees).toHaveLength(extremes.length);
      extremes.forEach((value, index) => expect(Math.abs(degrees[index] - value)).toBeLessThan(within));
    });
  }
});

/** Stores a video of the drawn figure with a track from its true joints, as `disturb` changes them. */
async function addAnalyzed(app, exercise, disturb, fields = {}) {
  const { track } = await analyze({ ...exercise, ...SMALL }, disturb);
  await app.page.evaluate(
    async (given) => {
      const { videoTools, storage } = window.stanceline;
      const { id } = await videoTools.addSampleVideo(window.stanceline, given.exercise);
      await storage.tracks.save(id, given.track);
      await storage.media.update(id, given.fields);
    },
    { exercise: { ...exercise, ...SMALL }, track, fields: { label: "Squats", ...fields } },
  );
}

async function openVideo(app, index = 0) {
  await app.tap("Videos");
  await app
    .button(/^Video, /)
    .nth(index)
    .click();
  await table(app).waitFor();
}

test("a hidden extreme is a bound that cannot be saved, and a clip that ends on the way says so", async ({ app }) => {
  await addAnalyzed(app, { ...THREE_SQUATS, seconds: 4.7 }, ({ second }) =>
    second > 2.75 && second < 3.3 ? null : {},
  );
  await openVideo(app);
  await expect(table(app)).toHaveAccessibleName(/Maximum ≥ \d+°, Range ≥ \d+°, Repetitions 2/);
  expect(await chips(app)).toEqual(
    [/^Repetition 1, 8\d\.\d°/, /^Repetition 2, ≥/, /^Unfinished, ≥/].map(expect.stringMatching),
  );
  await app.tap(/^Repetition 2/);
  await app.tap("Previous frame");
  await expect(app.button("Save this angle")).toBeDisabled();
  await expect(app.text("Gaps: a joint was unclear.")).toBeVisible();
});

test("from the front, each bottom gives the knee's alignment and the trunk's lean", async ({ app }) => {
  const exercise = { ...THREE_SQUATS, ...paced({ perMinute: 30, count: 2, degrees: 60 }), view: "front" };
  await addAnalyzed(app, exercise, ({ pose: { kneeFlexion: knee } }) => ({
    figure: { pose: { ...squatPose(knee), kneeValgus: knee / 5, sideLean: knee / 12 } },
  }));
  await openVideo(app);
  expect(await chips(app)).toEqual(
    Array(2).fill(expect.stringMatching(/Knee valgus 12\.\d°, Trunk leans right 5\.0°/)),
  );
});

test("two days' clips of a test put their range and count on the person's charts", async ({ app, page }) => {
  const { id: personId } = await page.evaluate(() => window.stanceline.storage.people.add({ name: "Ada" }));
  for (const [capturedAt, count, degrees] of [
    ["2025-09-22T12:00:00.000Z", 1, 70],
    ["2025-11-24T12:00:00.000Z", 2, 110],
  ]) {
    const exercise = { ...THREE_SQUATS, ...paced({ perMinute: 30, count, degrees }) };
    await addAnalyzed(app, exercise, undefined, { personId, capturedAt, undated: false });
  }
  for (const index of [0, 1]) {
    await openVideo(app, index);
    for (const name of ["More", "Add to charts", "Squat", "Back"]) await app.tap(name);
  }
  await app.tap("People");
  await app.tap(/^Ada/);
  await expect(page.getByRole("img", { name: "Chart of Squat range" })).toBeVisible();
  await expect(page.getByRole("img", { name: "Chart of Squat repetitions" })).toBeVisible();
});

test("an undated clip is asked for its date on its way to the charts", async ({ app, page }) => {
  const { id: personId } = await page.evaluate(() => window.stanceline.storage.people.add({ name: "Ada" }));
  await page.evaluate(() => {
    const { media } = window.stanceline.storage;
    const { addVideo } = media;
    media.addVideo = (video, fields) => addVideo({ ...video, takenAt: null }, { ...fields, undated: true });
  });
  await addAnalyzed(app, THREE_SQUATS, undefined, { personId });
  await openVideo(app);
  for (const name of ["More", "Add to charts", "Squat"]) await app.tap(name);
  for (const [label, text] of Object.entries({ Day: "22", Month: "9", Year: "2025" })) {
    await app.dialog("Set date").getByLabel(label).fill(text);
  }
  await app.tap("Save");
  await expect(app.text("Added to the charts")).toBeVisible();
  await app.tap("More");
  await expect(app.button("On the charts")).toBeVisible();
});

test("one video in both slots opens on its first repetition beside its last", async ({ app }) => {
  await addAnalyzed(app, THREE_SQUATS);
  await openVideo(app);
  for (const name of ["More", "Hide movement", "More", "Compare", "Choose right video", /^Video, /])
    await app.tap(name);
  await expect(app.button("Line up the left video at: Rep 1")).toBeVisible();
  await expect(app.button("Line up the right video at: Rep 3")).toBeVisible();
});

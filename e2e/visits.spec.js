import { drawFigure } from "../dev/figure";
import { capturing } from "./support/capturing";
import { expect, test } from "./support/fixtures";
import { figurePhoto, measuring } from "./support/measuring";
import { sharedFile } from "./support/pictures";
import tapsIn from "./support/tapsIn";

const TITLES = { front: "Front", right: "Right side", back: "Back", left: "Left side" };
const VIEWS = Object.keys(TITLES);

const heading = (app, name) => app.page.getByRole("heading", { name, exact: true });
const visitsOf = (app) => app.page.evaluate(() => window.stanceline.storage.visits.list());

/** Poses the figure, and makes detection give its true joints, so that the angles are known. */
async function poseFigure(app, pose) {
  await app.simulate({ figurePose: pose });
  const landmarks = Object.fromEntries(VIEWS.map((view) => [view, drawFigure({ view, pose }).landmarks]));
  await app.page.evaluate((byView) => {
    const { device, storage } = window.stanceline;
    window.shown = [];
    device.pose.detectPose = async (uri) => {
      const photo = (await storage.library.page({})).items.find((one) => one.uri === uri);
      return byView[window.shown.shift() ?? photo.analysis?.seen ?? photo.view ?? "back"] ?? [];
    };
  }, landmarks);
}

/** What the next photos show, whichever view was asked for. */
const showNext = (app, ...views) => app.page.evaluate((shown) => window.shown.push(...shown), views);

async function atEach(app, views, button) {
  for (const view of views) {
    await heading(app, `${TITLES[view]} view`).waitFor();
    await expect(capturing(app).viewfinder.getByTestId(`outline-${view}`)).toBeVisible();
    await app.tap(button);
  }
}

async function expectMeasured(app, views) {
  for (const view of views) await expect(app.button(`${TITLES[view]}: Measured`)).toBeVisible();
}

async function startForNewPerson(app) {
  await app.tap("People");
  await app.tap("Add person");
  await app.page.getByRole("textbox", { name: "Name" }).fill("Maya");
  await app.tap("Add");
  await app.tap("Start visit");
  await heading(app, "Choose tests").waitFor();
  await app.tap("Start visit");
}

async function startForNobody(app) {
  for (const button of ["Visit", "Not now", "Start visit"]) await app.tap(button);
}

async function frontOnly(app) {
  await atEach(app, ["front"], "Take photo");
  await atEach(app, VIEWS.slice(1), "Skip");
  await heading(app, "Visit review").waitFor();
}

async function sharedReport(app) {
  await app.tap("Visit report");
  return (await sharedFile(app, "Share PDF")).bytes.toString();
}

test("from the Library to the shared report, a first visit takes at most 15 taps and a follow-up at most 12", async ({
  app,
  page,
}) => {
  const shoulders = page.getByTestId("change-row").filter({ hasText: "Shoulder level" });

  await poseFigure(app, { shoulderLevel: 12.5 });
  const first = await tapsIn(app, async () => {
    await startForNewPerson(app);
    await atEach(app, VIEWS, "Take photo");
    await expectMeasured(app, VIEWS);
    await app.tap(/^All \d+ measurements/);
    const [value] = (await shoulders.textContent()).match(/Right shoulder lower 1[23]\.\d°/);
    expect(await sharedReport(app)).toContain(value);
  });

  await app.reload();
  await poseFigure(app, { shoulderLevel: 2 });
  const followUp = await tapsIn(app, async () => {
    await app.tap("People");
    await page.getByRole("button", { name: /^Maya/ }).click();
    await app.tap("Repeat");
    await atEach(app, VIEWS, "Take photo");
    await expectMeasured(app, VIEWS);
    await expect(page.getByTestId("answer").last()).toContainText("Changed in 1 of");
    await app.tap(/^All \d+ measurements/);
    const [change] = (await shoulders.getByTestId("change").textContent()).match(/^1[01]\.\d° [a-z ]+[a-z]/);
    expect(await sharedReport(app)).toContain(change);
  });

  test.info().annotations.push({ type: "taps", description: `first visit ${first}, follow-up ${followUp}` });
  expect(first).toBeLessThanOrEqual(15);
  expect(followUp).toBeLessThanOrEqual(12);
});

test("hands-free takes four views with no tap after the start, and sounds each turn", async ({ app, page }) => {
  await poseFigure(app, {});
  await page.clock.install();
  await startForNobody(app);
  await app.tap("Hands-free");
  const taps = await tapsIn(app, async () => {
    while (!(await heading(app, "Visit review").isVisible())) await page.clock.fastForward(1000);
    await expectMeasured(app, VIEWS);
  });

  expect(taps).toBe(0);
  const cues = (await capturing(app).simulated("played")).filter((sound) => sound !== "tick");
  expect(cues).toEqual(["go", "turn", "go", "turn", "go", "turn", "go", "done"]);
  expect((await capturing(app).simulated("said")).slice(-2)).toEqual(["Left shoulder toward the camera", "Finished"]);
});

test("an interrupted visit resumes, and a view can be skipped, imported and retaken", async ({ app, page }) => {
  await poseFigure(app, {});
  await startForNewPerson(app);
  await atEach(app, ["front"], "Take photo");
  await atEach(app, ["right"], "Skip");
  await heading(app, "Back view").waitFor();

  await app.reload();
  await poseFigure(app, {});
  await page.getByRole("button", { name: "Resume visit" }).click();
  await heading(app, "Back view").waitFor();
  await app.importFile((await figurePhoto({ view: "back" })).file);
  await atEach(app, ["left"], "Take photo");
  await expectMeasured(app, ["front", "back", "left"]);
  await expect(app.button("Right side: Skipped")).toBeVisible();

  await app.tap("Front: Measured");
  await app.tap("Retake");
  await atEach(app, ["front"], "Take photo");
  await expectMeasured(app, ["front"]);
  expect(await visitsOf(app)).toMatchObject([
    { finishedAt: expect.any(String), photos: [{ view: "back" }, { view: "left" }, { view: "front" }] },
  ]);
  expect(await capturing(app).stored()).toHaveLength(3);
});

test("the ghost is mirrored with the front camera's preview and is never saved", async ({ app, page }) => {
  const { stored, bytesOf } = capturing(app);
  const ghost = page.getByTestId("ghost");
  const isMirrored = (locator) =>
    locator.evaluate((element) => new DOMMatrix(getComputedStyle(element.parentElement).transform).a < 0);

  await poseFigure(app, { sideLean: 8 });
  await startForNewPerson(app);
  await frontOnly(app);
  await app.tap("Back");

  await poseFigure(app, {});
  await app.tap("Repeat");
  await expect(ghost.locator("img")).toHaveAttribute("src", (await stored())[0].uri);
  expect(await isMirrored(ghost)).toBe(false);
  await app.tap("Switch to front camera");
  expect([await isMirrored(ghost), await isMirrored(page.getByTestId("outline-front"))]).toEqual([true, true]);
  await atEach(app, ["front"], "Take photo");
  await expectMeasured(app, ["front"]);
  const withGhost = await bytesOf((await stored())[0]);

  await app.tap("Front: Measured");
  await app.tap("Retake");
  await app.tap("Show last visit");
  await expect(ghost).toBeHidden();
  await app.tap("Take photo");
  await expectMeasured(app, ["front"]);
  expect((await bytesOf((await stored())[0])).equals(withGhost)).toBe(true);
});

test("a follow-up prompts for the points that were placed by hand", async ({ app, page }) => {
  const pelvisOf = (pose) => ["right_asis", "left_asis"].map((name) => drawFigure({ pose }).points[name]);
  await poseFigure(app, {});
  await startForNewPerson(app);
  await frontOnly(app);
  await expectMeasured(app, ["front"]);
  await page.evaluate((measurement) => window.stanceline.storage.measurements.save([measurement]), {
    ...{ name: "pelvic_level", view: "front", kind: "line", reference: "horizontal" },
    mediaId: (await capturing(app).stored())[0].id,
    points: pelvisOf({}).map((point) => ({ ...point, source: "manual" })),
  });
  await app.tap("Back");

  await poseFigure(app, { hipLevel: 15 });
  await app.tap("Repeat");
  await atEach(app, ["front"], "Take photo");
  await expect(app.button("Front: 1 to place")).toBeVisible();
  await app.tap("Place points");
  await expect(page.getByText("Tap the right ASIS")).toBeVisible();
  await measuring(app).tapAt(...pelvisOf({ hipLevel: 15 }));
  await measuring(app).save();
  await expectMeasured(app, ["front"]);
  await expect(app.button(/^Pelvic level.*Changed.*Right pelvis lower 15/)).toBeVisible();
});

test("a point that is corrected at a follow-up is asked for on the earlier photo too", async ({ app, page }) => {
  await poseFigure(app, { headTilt: 15 });
  await startForNewPerson(app);
  await frontOnly(app);
  await expectMeasured(app, ["front"]);
  await app.tap("Back");

  await poseFigure(app, {});
  await app.tap("Repeat");
  await atEach(app, ["front"], "Take photo");
  await expectMeasured(app, ["front"]);
  await page.evaluate(
    async ({ id }) => {
      const { measurements } = window.stanceline.storage;
      const tilt = (await measurements.forMedia(id)).find(({ name }) => name === "head_tilt");
      const [{ x, y }, other] = tilt.points;
      await measurements.save([{ ...tilt, points: [{ x, y, source: "manual" }, other] }]);
    },
    (await capturing(app).stored())[0],
  );

  await app.tap("Open the earlier photo");
  await expect(page.getByText("Right ear by hand")).toBeVisible();
  await measuring(app).tapAt(drawFigure({ pose: { headTilt: 15 } }).points.right_ear);
  await measuring(app).save();
  await expect(app.button(/^Head tilt.*Changed/)).toBeVisible();
  await expect(page.getByTestId("visit-task")).toHaveCount(0);
});

test("a double tap moves on by one view, and a photo that missed the person is brought up at the camera", async ({
  app,
}) => {
  await poseFigure(app, {});
  await startForNobody(app);
  await app.button("Skip").dblclick({ delay: 60 });
  await app.button("Take photo").dblclick({ delay: 60 });
  await atEach(app, ["back"], "Skip");
  await showNext(app, "nobody");
  await atEach(app, ["left"], "Take photo");
  await expect(app.dialog("Check the photo from the left")).toContainText("No pose found");
  await app.tap("Retake");
  await atEach(app, ["left"], "Take photo");
  await expectMeasured(app, ["right", "left"]);
  expect(await visitsOf(app)).toMatchObject([{ skipped: ["front", "back"] }]);
  expect(await capturing(app).stored()).toHaveLength(2);
});

test("a doubt comes up before an export and is answered in Measure; a Library photo and a date follow", async ({
  app,
  page,
}) => {
  await poseFigure(app, { shoulderLevel: 12 });
  await app.importFile((await figurePhoto({ view: "front" })).file);
  await app.tap("Back");
  await startForNobody(app);
  await showNext(app, "back");
  await atEach(app, ["front"], "Take photo");
  await app.tap(/^Review so far/);
  await expect(app.button("Front: Check")).toBeVisible();

  await app.reload();
  await poseFigure(app, { shoulderLevel: 12 });
  for (const button of ["Export", "Select all", "Preview PDF"]) await app.tap(button);
  await expect(app.dialog("Check 1 photo first?")).toContainText("may be taken from the back");
  for (const button of ["Check now", "Front: Check", "Adjust", "Analyze posture", "Back view"]) await app.tap(button);
  await measuring(app).save();
  await app.tap("Back");
  await expectMeasured(app, ["back"]);
  await expect(app.button(/^Shoulder level: right shoulder lower/)).toBeVisible();

  await showNext(app, "front");
  await app.tap("Library");
  await app.tap(/^Photo, No date/);
  await expectMeasured(app, ["front", "back"]);
  await app.tap(/^Change date/);
  await page.getByRole("textbox", { name: "Year" }).fill("2020");
  await app.tap("Save");
  expect(await sharedReport(app)).toMatch(/ 2020/);
  await app.tap("Back");
  await app.tap("Delete visit");
  await app.tap("Delete");
  await expect.poll(() => visitsOf(app)).toEqual([]);
});

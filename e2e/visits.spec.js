import { drawFigure } from "../dev/figure";
import { capturing } from "./support/capturing";
import { expect, test } from "./support/fixtures";
import { figurePhoto, measuring } from "./support/measuring";
import { sharedFile } from "./support/pictures";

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
    device.pose.detectPose = async (uri) => {
      const photos = (await storage.visits.list()).flatMap((visit) => visit.photos);
      return byView[photos.find((photo) => photo.uri === uri).view];
    };
  }, landmarks);
}

/** Counts every press on the page while `work` runs. */
async function tapsIn({ page }, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    window.addEventListener("pointerdown", window.countTap, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}

async function atEach(app, views, button) {
  for (const view of views) {
    await heading(app, TITLES[view]).waitFor();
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
  const shoulders = page.getByTestId("visit-measurement").filter({ hasText: "Shoulder level" });

  await poseFigure(app, { shoulderLevel: 5 });
  const first = await tapsIn(app, async () => {
    await startForNewPerson(app);
    await atEach(app, VIEWS, "Take photo");
    await expectMeasured(app, VIEWS);
    await expect(shoulders).toContainText("Right shoulder lower 5.0°");
    expect(await sharedReport(app)).toContain("Right shoulder lower 5.0°");
  });

  await app.reload();
  await poseFigure(app, { shoulderLevel: 2 });
  const followUp = await tapsIn(app, async () => {
    await app.tap("People");
    await page.getByRole("button", { name: /^Maya/ }).click();
    await app.tap("Start follow-up");
    await atEach(app, VIEWS, "Take photo");
    await expectMeasured(app, VIEWS);
    await expect(shoulders.getByTestId("change")).toContainText("-3.0°");
    expect(await sharedReport(app)).toContain("-3.0°");
  });

  test.info().annotations.push({ type: "taps", description: `first visit ${first}, follow-up ${followUp}` });
  expect(first).toBeLessThanOrEqual(15);
  expect(followUp).toBeLessThanOrEqual(12);
});

test("hands-free takes four views with no tap after the start, and sounds each turn", async ({ app, page }) => {
  await poseFigure(app, {});
  await page.clock.install();
  await app.tap("Visit");
  await app.tap("Hands-free");
  const taps = await tapsIn(app, async () => {
    while (!(await heading(app, "Visit review").isVisible())) await page.clock.fastForward(1000);
    await expectMeasured(app, VIEWS);
  });

  expect(taps).toBe(0);
  const cues = (await capturing(app).simulated("played")).filter((sound) => sound !== "tick");
  expect(cues).toEqual(["go", "turn", "go", "turn", "go", "turn", "go", "done"]);
});

test("an interrupted visit resumes, and a view can be skipped, imported and retaken", async ({ app, page }) => {
  await poseFigure(app, {});
  await startForNewPerson(app);
  await atEach(app, ["front"], "Take photo");
  await atEach(app, ["right"], "Skip");
  await heading(app, "Back").waitFor();

  await app.reload();
  await poseFigure(app, {});
  await page.getByRole("button", { name: "Resume visit" }).click();
  await heading(app, "Back").waitFor();
  await app.importFile((await figurePhoto({ view: "back" })).file);
  await atEach(app, ["left"], "Take photo");
  await expectMeasured(app, ["front", "back", "left"]);
  await expect(app.button("Right side: Skipped")).toBeVisible();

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
  await app.tap("Start follow-up");
  await expect(ghost.locator("img")).toHaveAttribute("src", (await stored())[0].uri);
  expect(await isMirrored(ghost)).toBe(false);
  await app.tap("Switch to front camera");
  expect([await isMirrored(ghost), await isMirrored(page.getByTestId("outline-front"))]).toEqual([true, true]);
  await frontOnly(app);
  const withGhost = await bytesOf((await stored())[0]);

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

  await poseFigure(app, { hipLevel: 6 });
  await app.tap("Start follow-up");
  await frontOnly(app);
  await expect(app.button("Front: 1 to place")).toBeVisible();
  await app.tap("Place points");
  await expect(page.getByText("Tap the right ASIS")).toBeVisible();
  await measuring(app).tapAt(...pelvisOf({ hipLevel: 6 }));
  await measuring(app).save();
  await app.tap("Back");
  await expectMeasured(app, ["front"]);
  await expect(page.getByTestId("visit-measurement").last()).toContainText("Right pelvis lower");
});

test("a view and a date that are corrected afterwards move the photo and the visit", async ({ app, page }) => {
  const shoulders = page.getByTestId("visit-measurement").filter({ hasText: "Shoulder level" });
  await poseFigure(app, { shoulderLevel: 5 });
  await app.tap("Visit");
  await frontOnly(app);
  await expect(shoulders).toContainText("Right shoulder lower 5.0°");

  for (const button of ["Adjust", "Analyze posture", "Back view"]) await app.tap(button);
  await measuring(app).save();
  await app.tap("Back");
  await expectMeasured(app, ["back"]);
  await expect(shoulders).toContainText("Left shoulder lower 5.0°");

  await app.tap(/^Change date/);
  await page.getByRole("textbox", { name: "Year" }).fill("2020");
  await app.tap("Save");
  expect(await sharedReport(app)).toMatch(/ 2020, \d/);
});

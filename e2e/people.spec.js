import { THREE_SQUATS } from "../dev/video/exercise";
import addPerson, { kneePhotos } from "./support/addPerson";
import { expect, test } from "./support/fixtures";
import { measuring } from "./support/measuring";
import { near, pixelsOf, saveImage, sharedFile } from "./support/pictures";
import { csvRows, printed } from "./support/reports";

const ZOE = {
  name: "Zoë Martín",
  note: "Desk work",
  visits: [
    { date: "2026-10-01", views: ["front"], pose: { shoulderLevel: 12 }, uncorrected: true },
    { date: "2026-12-01", views: ["front"], pose: { shoulderLevel: -1 }, uncorrected: true },
  ],
  photos: [{ date: "2026-11-01", view: "back", pose: { shoulderLevel: -0.5 }, uncorrected: true }],
};

async function openPerson(app, person = ZOE) {
  const personId = await addPerson(app.page, person);
  await app.tap("People");
  await app.tap(person.name);
  return personId;
}

const point = (page, date) => page.getByRole("button", { name: `Shoulder level, ${date}` });

const change = (page, date) => page.getByRole("button", { name: `Shoulder level, since ${date}` }).first();

/** Touches the chart beside a point, not on it. */
async function tapPoint(page, date) {
  await point(page, date).evaluate((dot) => dot.scrollIntoView({ block: "center" }));
  await (await point(page, date).elementHandle()).waitForElementState("stable");
  const { x, y, width, height } = await point(page, date).boundingBox();
  await page.touchscreen.tap(x + width / 2 - 15, y + height / 2 - 13);
}

const photoCount = (page) => page.evaluate(() => window.stanceline.storage.library.count({ type: "photo" }));

test("a person is added, renamed, given a note and found again", async ({ app, page }) => {
  await app.tap("People");
  await expect(app.text("No people yet")).toBeVisible();
  await app.tap("Add person");
  await app.tap("Add");
  await expect(app.text("Enter a name.")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("Rene");
  await app.tap("Add");
  await expect(app.text("Nothing to chart yet")).toBeVisible();

  for (const [action, field, text] of [
    ["Rename", "Name", "René O'Neil <b>"],
    ["Add note", "Note", "Rower"],
  ]) {
    await app.tap("More");
    await app.tap(action);
    await page.getByRole("textbox", { name: field }).fill(text);
    await app.tap("Save");
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(app.text(text)).toBeVisible();
  }

  await app.reload();
  await app.tap("People");
  await page.getByLabel("Search people").fill("swimmer");
  await expect(app.text("Nobody found")).toBeVisible();
  await page.getByLabel("Search people").fill("RENE row");
  await expect(app.button("René O'Neil <b>")).toBeVisible();

  await app.tap("Add person");
  await page.getByRole("textbox", { name: "Name" }).fill("rene o'neil <B>");
  await app.tap("Add");
  await app.tap("Change the name");
  await expect(app.text("Someone else has this name.")).toBeVisible();
  await app.tap("Add");
  await app.tap("Keep both");
  await app.tap("No thanks");
  await expect(app.text("Nothing to chart yet")).toBeVisible();
});

test("a chart covers photos inside and outside visits, and leads to them", async ({ app, page }) => {
  await openPerson(app);
  await expect(app.text("Changed in 1 of 5 measurements")).toBeVisible();
  await expect(change(page, "1 Oct 2026")).toContainText(
    /Right shoulder lower 12\.0°→.*-1\.0°.*Changed, and held13\.0° lower on the left/,
  );
  await app.tap("Since previous");
  await expect(page.getByRole("heading", { name: "Too small to tell from these photos" })).toBeVisible();
  await app.tap("Since first");

  await test.step("a tap near a point opens its photo", async () => {
    await tapPoint(page, "1 Nov 2026");
    await expect(measuring(app).readings.filter({ hasText: "No clear shoulder drop -0.5°" })).toBeVisible();
    await app.tap("Back");
  });

  await test.step("two points open Compare, the earlier at the left", async () => {
    await app.tap("Compare two points of Shoulder level");
    await tapPoint(page, "1 Nov 2026");
    await tapPoint(page, "1 Oct 2026");
    await expect(app.text("4 weeks 3 days later")).toBeVisible();
    await app.tap("Back");
  });

  await test.step("Compare gives the same change as the chart", async () => {
    await change(page, "1 Oct 2026").click();
    await expect(app.text("-13.0°").first()).toBeVisible();
  });
});

test("a chart follows a change made while it was covered", async ({ app, page }) => {
  const personId = await openPerson(app);
  await tapPoint(page, "1 Dec 2026");
  await measuring(app).photo.waitFor();
  await page.evaluate(async (id) => {
    const { library, media } = window.stanceline.storage;
    const { items } = await library.page({ personId: id });
    await media.update(items[0].id, { capturedAt: "2026-09-01T12:00:00Z", levelDeg: 2 });
  }, personId);
  await app.tap("Back");
  await expect(point(page, "1 Sep 2026")).toHaveAccessibleName(/3\.0°$/);
  await expect(change(page, "1 Sep 2026")).toContainText("2.5°");
});

test("a pinned knee with a goal leads the page, is copied as text, and outlives a restart", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const sentences = page.getByTestId("sentence");
  const pin = (name) => page.getByRole("checkbox", { name, exact: true });
  await openPerson(app, { ...ZOE, photos: [...kneePhotos("2026-10-02", 3, 72), ...kneePhotos("2026-11-20", 3, 112)] });

  await app.tap("Pins and goals");
  await pin("Right knee flexion").click();
  await app.tap("Set goal");
  await page.getByRole("textbox", { name: "Goal in degrees" }).fill("1200");
  await app.tap("Save");
  await expect(page.getByText(/^Enter a number from 0 to 360/)).toBeVisible();
  await page.getByRole("textbox", { name: "Goal in degrees" }).fill("120");
  await app.tap("Save");
  for (const name of ["Head tilt", "Trunk side lean", "Shoulder level"]) await pin(name).click();
  await expect(app.dialog("Could not change the pins")).toContainText("At most 3");
  await app.tap("OK");
  await expect(pin("Trunk side lean")).toBeChecked();
  await pin("Trunk side lean").click();
  await expect(pin("Trunk side lean")).not.toBeChecked();

  await app.reload();
  await app.tap("People");
  await app.tap(ZOE.name);
  await expect(sentences).toHaveText(["Right knee 3–112°, up 40°, 8° to goal", /^Head tilt: /, /^Shoulder level: /]);
  await expect(page.getByRole("img", { name: "Chart of Knee flexion" })).toContainText(/2 Oct.*20 Nov.*Goal 120°/);
  await app.tap("Copy as text");
  await expect(app.text("Copied")).toBeVisible();
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  expect(copied).toMatch(
    /^Right knee 3–112°, up 40°, 8° to goal\. Changed: 72\.0° on 2 Oct 2026, 112\.0° on 20 Nov 2026/,
  );
  expect(copied.split("\n")).toHaveLength(4);
  expect(copied).not.toContain("Zoë");

  await app.tap(/^Right knee 3–112°/);
  await app.tap("Unpin");
  await app.dialog("Unpin Right knee flexion?").getByRole("button", { name: "Unpin" }).click();
  await expect(sentences.first()).toHaveText(/^Head tilt: /);
  await expect(app.text("Right knee 3–112°, up 40°")).toBeVisible();
});

test("a progress report is shared in four taps, as its preview shows it and under approved covers", async ({
  app,
  page,
}) => {
  await app.simulate({ detector: "fixed" });
  await openPerson(app);
  await app.tap("Progress report");
  const preview = page.getByTitle("Preview");
  await expect(preview.contentFrame().getByText(/^Shoulder level: .*13\.0° lower on the left/)).toBeVisible();
  const plain = await sharedFile(app, "Share PDF");
  expect(plain.name).toMatch(/^Stanceline Zoë Martín progress [\d-]+\.html$/);
  expect(plain.bytes.toString()).toBe(await preview.getAttribute("srcdoc"));

  for (const [button, text] of Object.entries({ Note: "Keep going", Clinician: "Jo Park" })) {
    await app.tap(button);
    await page.getByRole("dialog").getByRole("textbox").fill(text);
    await app.tap("Save");
    await expect(preview.contentFrame().getByText(text)).toBeAttached();
  }
  await page.getByRole("switch", { name: "Cover faces" }).click();
  await app.tap("Done");
  const { texts, pictures, pageCount } = await printed(page, (await sharedFile(app, "Share PDF")).bytes);
  expect([pageCount, pictures.length]).toEqual([1, 3]);
  expect(texts[0]).toMatch(/Keep going.*Clinician: Jo Park/);
  for (const picture of pictures) {
    const { count, width, height } = await pixelsOf(picture);
    expect(count(near([99, 99, 102], 4), { x: 0, y: 0, width, height: height / 3 })).toBeGreaterThan(2000);
  }
});

test("with the name left out, no report, CSV or image has it, and the consent date is kept", async ({ app, page }) => {
  const personId = await openPerson(app, {
    ...ZOE,
    visits: ZOE.visits.map((visit) => ({ ...visit, note: "Zoe is stiff" })),
  });
  await page.evaluate(async (id) => {
    const { library, media } = window.stanceline.storage;
    for (const photo of (await library.page({ personId: id })).items)
      await media.update(photo.id, { label: "Zoë barefoot" });
  }, personId);
  const taps = async (...buttons) => {
    for (const button of buttons) await app.tap(button);
  };
  async function shared(button) {
    const { name, bytes } = await sharedFile(app, button);
    expect(name).toContain("A-12");
    expect(name + (name.endsWith(".jpg") ? "" : bytes.toString().replace(/base64,[^"]*/g, ""))).not.toMatch(
      /Zo[eë]|Martín/,
    );
    return bytes;
  }

  await taps("More", "Consent date", "Save", "More", "Record number");
  await page.getByRole("switch", { name: "Leave the name out" }).click();
  await app.tap("Save");
  await expect(app.text("Enter the number that stands in for the name.")).toBeVisible();
  await page.getByRole("textbox", { name: "Record number" }).fill("A-12");
  await app.tap("Save");
  await expect(page.getByText(/^Consent given on /)).toBeVisible();

  await taps("Progress report");
  await shared("Share PDF");
  await taps("Back", "Export", "Select all");
  expect(csvRows(await shared("Share CSV"))[0]).toMatchObject({ person: "A-12", label: "A-12 barefoot" });
  await taps("PDF", "Preview PDF");
  await shared("Share PDF");
  await taps("Back", "Back", "Compare first and latest: Front", "Export");
  await shared("Share");
  await taps("Back", "Back", "Visits", "Visit of 1 Dec 2026", "Visit report");
  expect((await shared("Share PDF")).toString()).toContain("A-12 is stiff");
  await taps("Back", "Back", "Charts");
  await tapPoint(page, "1 Nov 2026");
  await saveImage(app);
  await taps("Back", "Back");
  await page.getByLabel("Search people").fill("a-12");
  await expect(app.button(ZOE.name)).toBeVisible();
  await taps("Back", "Measurement images", /^Measurement image,/);
  await shared("Share");
});

test("a person's videos are listed, and open", async ({ app, page }) => {
  const personId = await openPerson(app, { name: "Sam" });
  await expect(app.text("Nothing to chart yet")).toBeVisible();
  await page.evaluate(
    async ({ exercise, fields }) => {
      const { videoTools, storage } = window.stanceline;
      await storage.media.update((await videoTools.addSampleVideo(window.stanceline, exercise)).id, fields);
    },
    {
      exercise: { ...THREE_SQUATS, frameRate: 2, width: 180, height: 320 },
      fields: { personId, label: "Squats", capturedAt: "2026-10-01T12:00:00Z" },
    },
  );
  await app.tap("Squats, 1 Oct 2026");
  await expect(app.button("Use this frame")).toBeVisible();
});

const visitsOf = (...fields) => fields.map((own, index) => ({ date: `2026-1${index}-01`, views: ["front"], ...own }));

test("Refine shows a change that detection could not, and saves nothing halfway", async ({ app, page }) => {
  await openPerson(app, {
    name: "Sam",
    visits: visitsOf({ pose: { shoulderLevel: 1 } }, { pose: { shoulderLevel: 0 } }),
  });
  const before = await measuring(app).stored();
  async function place(photo, down = 0) {
    await measuring(app).box();
    const { x, y, width, height } = await page.getByRole("button", { name: `on the ${photo} photo, ` }).boundingBox();
    await page.touchscreen.tap(x + width / 2, y + height / 2 + down);
    await expect(page.getByRole("button", { name: `on the ${photo} photo, placed` })).toBeVisible();
  }

  await app.tap("All 5 measurements");
  const refine = () => app.button("Refine Shoulder level").first().click();
  await refine();
  await place("earlier");
  await expect(app.button("Next")).toBeDisabled();
  await app.tap("Back");
  await app.tap("Discard");
  await expect(page.getByRole("heading", { name: "Too small to tell from these photos" })).toBeVisible();
  expect(await measuring(app).stored()).toEqual(before);

  await refine();
  for (const down of [40, 0]) {
    await place("earlier", down);
    await place("later");
    await app.tap("Next");
  }
  const [wide, narrow] = (await page.getByText(/^The ± of this change/).textContent()).match(/[\d.]+/g).map(Number);
  expect(narrow).toBeLessThan(wide);
  const detail = await page.getByTestId("change").filter({ visible: true }).textContent();
  await app.tap("Save");
  await expect(app.text("Changed in 1 of 5 measurements")).toBeVisible();
  await expect(change(page, "1 Oct 2026")).toContainText(detail);
});

test("a visit of an older method is compared only once it has been analyzed again", async ({ app, page }) => {
  await openPerson(app, { name: "Sam", visits: visitsOf({ uncorrected: true }, { pose: { shoulderLevel: 10 } }) });
  await app.simulate({ detector: "slow" });
  await app.tap("Analyze again");
  await app.dialog("Analyzing again").getByRole("button", { name: "Cancel" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(app.text("Cannot be compared yet")).toBeVisible();

  await app.simulate({ detector: "fixed" });
  await app.tap("Analyze again");
  await expect(app.text("Changed in 1 of 5 measurements")).toBeVisible();
  await expect(app.button("Analyze again")).toBeHidden();
});

for (const [answer, photosLeft] of [
  ["Delete person, keep records", 3],
  ["Delete person and records", 0],
]) {
  test(`"${answer}" does what its question says`, async ({ app, page }) => {
    await openPerson(app);
    await app.tap("More");
    await app.tap("Delete person");
    await expect(app.dialog("Delete Zoë Martín?")).toContainText(
      "Their name, note and 2 visits will be deleted for good. Their 3 photos and 14 measurements can stay",
    );
    await app.tap(answer);
    await expect(app.text("No people yet")).toBeVisible();
    expect(await photoCount(page)).toBe(photosLeft);
  });
}

test("a visit opens its review, and an interrupted one resumes", async ({ app, page }) => {
  const visits = [ZOE.visits[0], { ...ZOE.visits[1], unfinished: true }];
  await openPerson(app, { name: "Sam", visits });
  await app.tap("Visits");
  await app.tap("Unfinished visit of 1 Dec 2026");
  await expect(page.getByRole("heading", { name: "Visit review" })).toBeVisible();
  await app.tap("Back");
  await app.tap("Repeat");
  await app.tap("Continue the old visit");
  await expect(page.getByRole("heading", { name: "Right side" })).toBeVisible();
});

import addPerson from "./support/addPerson";
import { expect, test } from "./support/fixtures";
import { measuring } from "./support/measuring";
import { sharedFile } from "./support/pictures";
import { csvRows } from "./support/reports";

const field = (app, name) => app.page.getByRole("textbox", { name });
const shown = (app, words) => app.page.getByText(words).filter({ visible: true }).first();

async function openMaya(app, records) {
  const personId = await addPerson(app.page, { name: "Maya", ...records });
  await app.tap("People");
  await app.tap(/^Maya/);
  return personId;
}

test("goniometer readings are typed without a photo, charted, corrected and exported", async ({ app }) => {
  async function typeReading(title, degrees) {
    await app.tap("More");
    await app.tap("Type a goniometer reading");
    await app.tap(title);
    await field(app, "Degrees by goniometer").fill(degrees);
  }
  await openMaya(app);
  await typeReading("Right knee flexion", "720");
  await app.tap("Save");
  await expect(app.text("That is more than 200°.")).toBeVisible();
  await field(app, "Degrees by goniometer").fill("72");
  await app.tap(/^\d+ \w+ \d{4}$/);
  for (const [name, digits] of Object.entries({ Day: "2", Month: "3", Year: "2025" }))
    await field(app, name).fill(digits);
  await app.dialog("Change date").getByRole("button", { name: "Save" }).click();
  await expect(app.button("2 Mar 2025")).toBeVisible();
  await app.tap("Save");
  await typeReading("Right knee flexion", "112");
  await app.tap("Save");
  await typeReading("Right knee extension", "3");
  await app.tap("Past straight");
  await app.tap("Save");
  await expect(shown(app, "Right knee (goniometer) 3–0–112°, up 40°")).toBeVisible();

  await app.button(/^Right knee flexion \(goniometer\), 2 Mar 2025/).press("Enter");
  await field(app, "Degrees by goniometer").fill("105,5");
  await app.tap("Save");
  await expect(app.page.getByRole("heading", { name: "Too small to tell with a goniometer" })).toBeVisible();

  await app.tap("Export");
  const rows = csvRows((await sharedFile(app, "Share CSV")).bytes);
  expect(rows.map((row) => `${row.angle_deg} ${row.method}`)).toEqual([
    "-3.0 goniometer",
    "112.0 goniometer",
    "105.5 goniometer",
  ]);

  for (const name of ["Back", "More", "Show to client", "Progress"]) await app.tap(name);
  await app.button(/^Right knee flexion \(goniometer\), 2 Mar 2025/).press("Enter");
  await expect(app.text("A goniometer reading has no photo")).toBeVisible();
  await expect(field(app, "Degrees by goniometer")).toBeHidden();
});

test("Select all takes the goniometer readings along", async ({ app }) => {
  const personId = await addPerson(app.page, { name: "Maya", visits: [{ date: "2025-03-02", views: ["front"] }] });
  const reading = { personId, test: "knee_flexion", testSide: "right", degrees: 95, takenAt: "2025-03-09T10:00:00Z" };
  await app.page.evaluate((fields) => window.stanceline.storage.typed.save(fields), reading);
  for (const name of ["Export", "Select all", "CSV", "Row per angle"]) await app.tap(name);
  const rows = csvRows((await sharedFile(app, "Share CSV")).bytes);
  expect(rows.filter(({ method }) => method === "goniometer")).toMatchObject([{ angle_deg: "95.0" }]);
});

test("a point that is asked for as on the other photo is shown from close by", async ({ app }) => {
  const measure = measuring(app);
  await openMaya(app, { visits: ["2025-03-02", "2025-04-02"].map((date) => ({ date, views: ["front"] })) });
  const ear = await app.page.evaluate(async () => {
    const { measurements } = window.stanceline.storage;
    const tilts = (await measurements.withPhotos()).filter(({ measurement }) => measurement.name === "head_tilt");
    const { points, ...earlier } = tilts.at(-1).measurement;
    await measurements.save([
      { ...earlier, points: [{ x: points[0].x, y: points[0].y, source: "manual" }, points[1]] },
    ]);
    return points[0];
  });
  for (const name of ["Visits", "Visit of 2 Apr 2025", "Place points"]) await app.tap(name);
  await expect(shown(app, "by hand, as on the other photo")).toBeVisible();
  const close = await measure.box();
  await measure.tapAt(ear);
  await expect(app.button("Save measurement")).toBeEnabled();
  await expect.poll(async () => close.width / (await measure.box()).width).toBeGreaterThan(3);
});

test("a visit's test takes a reading in place of its photo", async ({ app }) => {
  const personId = await openMaya(app);
  const visit = { personId, plan: ["knee_flexion.left:left"] };
  await app.page.evaluate((fields) => window.stanceline.storage.visits.add(fields), visit);
  await app.tap("Resume visit");
  await app.tap("Type a goniometer reading");
  await field(app, "Degrees by goniometer").fill("95");
  await app.tap("Save");
  await expect(shown(app, "Left knee flexion (goniometer) 95°")).toBeVisible();
  await expect(app.button("Left knee flexion: Goniometer")).toBeVisible();
  await app.tap("Visit report");
  await expect(app.page.frameLocator("iframe").first().locator("body")).toContainText("Left knee flexion (goniometer)");
  await app.tap("Back");

  await app.tap("Left knee flexion");
  await app.tap("Delete reading");
  await app.tap("Delete");
  await expect(app.button("Left knee flexion: Not taken")).toBeVisible();
});

test("where nobody is found, a test's own points are asked for, and Save returns to the review", async ({ app }) => {
  const visit = { personId: await openMaya(app), plan: ["knee_flexion.right:right"] };
  await app.page.evaluate((fields) => window.stanceline.storage.visits.add(fields), visit);
  await app.simulate({ detector: "failing" });
  for (const name of ["Resume visit", "Take photo", "Place points"]) await app.tap(name);
  await expect(shown(app, "Tap the right hip")).toBeVisible();
  await measuring(app).tapAt({ x: 0.4, y: 0.55 }, { x: 0.6, y: 0.4 }, { x: 0.8, y: 0.55 });
  await measuring(app).save();
  await expect(app.page.getByTestId("sentence").filter({ visible: true })).toHaveText(
    /^Right knee flexion (89|9[01])°$/,
  );
  await expect(app.button("Right knee flexion: Measured")).toBeVisible();
});

test("a line that the user names returns at the follow-up, and is compared and reported as text", async ({ app }) => {
  const NAME = "<b>Héel</b> & co";
  const measure = measuring(app);
  await openMaya(app, { visits: ["2025-03-02", "2025-04-02"].map((date) => ({ date, views: ["back"] })) });
  await app.tap("Visits");
  await app.tap("Visit of 2 Mar 2025");
  await app.tap("Back: Measured");
  await app.tap("Adjust");
  await app.tap("Named measurement");
  await app.tap("Your own measurement");
  await field(app, "Name").fill(NAME);
  await app.tap("Left");
  await app.tap("Line from vertical");
  await app.tap("Place it");
  await measure.tapAt({ x: 0.4, y: 0.9 }, { x: 0.8, y: 0.6 });
  await measure.save();
  await app.tap("Back");
  await app.tap("Back");

  await app.tap("Visit of 2 Apr 2025");
  await expect(shown(app, `still to place: ${NAME}, left.`)).toBeVisible();
  await app.tap("Place points");
  await expect(app.page.getByRole("img", { name: "Point 1 at the last visit" })).toBeVisible();
  await measure.tapAt({ x: 0.4, y: 0.9 }, { x: 0.4, y: 0.6 });
  await measure.save();
  await expect(shown(app, `${NAME}, left 0.0°, 45.0° further anticlockwise`)).toBeVisible();
  await app.tap("Visit report");
  await expect(app.page.frameLocator("iframe").first().locator("body")).toContainText(`${NAME}, left`);
  await app.tap("Back");
  await app.tap("Back");

  await app.tap("Charts");
  await app.tap(`Refine ${NAME}, left`);
  await expect(app.text("Point 1 of 2")).toBeVisible();
  await app.tap("Back");
  await app.tap(/^<b>Héel<\/b> & co, left, since/);
  await expect(app.text("-45.0°")).toBeVisible();
});

import addPerson from "../addPerson";
import { LONG_NAME } from "./seed";

export async function people({ page, taps, stop, dialog }) {
  await taps("People");
  await stop("People", LONG_NAME);
  await page.getByLabel("Search people").fill("nobody");
  await stop("People, nobody found", page.getByText("Nobody found"));
  await page.getByLabel("Search people").fill("");
  await dialog("Add person", "Add person");
  const { id } = await page.evaluate(() => window.stanceline.storage.people.add({ name: "Noor" }));
  await taps("Noor");
  await stop("Person, no records", "Import several");
  await taps("More", "Type a goniometer reading");
  await stop("Goniometer, which test", "Right knee flexion");
  await taps("Right knee flexion", "Save");
  await stop("Goniometer, refused", page.getByRole("alert"));
  await page.getByRole("textbox", { name: "Degrees" }).fill("95");
  await taps("Save");
  await stop("Person, first values", "Copy as text");
  await taps("Back");
  await page.evaluate((personId) => window.stanceline.storage.people.remove(personId), id);
  await taps(LONG_NAME);
  await stop("Person", "Repeat");
  const chart = page.getByRole("img", { name: /^Chart of/ }).first();
  await chart.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await stop("Person, chart", chart);
  await taps("Progress report");
  await stop("Progress report", page.getByTitle("Preview"));
  await dialog("Record number", "Record number");
  await taps("Back", "More");
  await dialog("Consent date", "Consent date");
  await dialog("Person menu", "More", "Delete person");
  await stop("Delete person question", "Cancel");
  await taps("Cancel", "Back", "Back");
}

export async function change({ page, taps, stop, dialog, button }) {
  await taps("People", "Add person");
  await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
  await dialog("Name in use", "Add", "Change the name");
  await taps("Cancel", LONG_NAME, /^Head position: /);
  await stop("Summary line", "Compare the photos");
  await taps("Set goal", "Save");
  await stop("Goal, refused", page.getByText(/^Enter a number/));
  await page.getByRole("textbox", { name: "Goal in degrees" }).fill("2");
  await taps("Save");
  await dialog("Pins and goals", "Pins and goals", "Done");
  await taps(/^All \d+ measurements/);
  await stop("Person, every change", "Refine Head tilt");

  await taps("Refine Head position");
  await stop("Refine", "Move left");
  for (const point of ["shoulder", "ear"]) {
    await taps("Move left");
    await page.getByRole("button", { name: `${point} on the later photo` }).press("Enter");
    await taps("Move left", "Next");
  }
  await stop("Refine, result", "Save");
  await dialog("Refine, leaving", "Back", "Discard");
  await button("Repeat").waitFor();
  await taps("Back");

  const visits = [
    { date: "2025-03-03", views: ["front"], uncorrected: true },
    { date: "2025-04-07", views: ["front"] },
  ];
  const photos = ["2025-05-05", "2025-05-12"].map((date) => ({ date, view: "left", pose: { elbowFlexion: 90 } }));
  const personId = await addPerson(page, { name: "Sam", visits, photos });
  await taps("Sam");
  await stop("Person, older method and unclear tests", "Analyze again");
  await taps("More", "Type a goniometer reading");
  await dialog("Goniometer reading", "Right knee extension");
  await taps("Back", "Back");
  await page.evaluate((id) => window.stanceline.storage.people.remove(id, { keepRecords: false }), personId);
}

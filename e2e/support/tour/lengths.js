import addPerson from "../addPerson";
import { measuring } from "../measuring";

export default async function lengths(app) {
  const { page, taps, stop, dialog, text } = app;
  const visits = [30, 20, 3].map((forwardHead, month) => ({
    ...{ date: `2024-0${month + 1}-08`, views: ["right"], pose: { forwardHead }, outlined: true },
  }));
  const personId = await addPerson(page, { name: "Kim", visits });
  await taps("People", "Kim", "More", "Add height", "Save");
  await stop("Height, refused", text("Type a number."));
  await page.getByRole("textbox", { name: "Centimetres" }).fill("170");
  await taps("Save", "More", "Height");
  await stop("Heights", "New height");
  await dialog("New height", "New height");
  await taps("Then and now");
  await stop("Then and now", "Show the upper body");
  await dialog("Then and now, dates", /^Then: /);
  await taps("Back", "Visits", /^Visit of/, /^Right side: /, "Adjust");
  await stop("Measure, lengths and plumb line", "Detect pose");
  await taps("More", "Scale");
  await stop("Scale chooser", "Tap a known length");
  await taps("Tap a known length");
  await measuring(app).tapAt({ x: 0.2, y: 0.3 }, { x: 0.2, y: 0.85 });
  await dialog("Known length", "Done");
  await taps("Cancel", "Back", "Back", "Back", "Back");
  await page.evaluate((id) => window.stanceline.storage.people.remove(id, { keepRecords: false }), personId);
}

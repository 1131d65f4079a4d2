import sharp from "sharp";
import { sharedFile } from "../pictures";
import { openProtected, protect } from "../protecting";
import { LONG_NAME } from "./seed";

export async function library({ page, taps, stop, dialog, button, text }) {
  async function openMenu() {
    await button(/^Photo, Standing/).hover();
    await page.mouse.down();
    await button("Rename").waitFor();
    await page.mouse.up();
  }

  await stop("Library", /^Photo, Standing/);
  await openMenu();
  await stop("Record menu", "Rename");
  await dialog("Rename", "Rename");
  await openMenu();
  await dialog("Note", "Add note");
  await openMenu();
  await taps("Change date");
  await page.getByLabel("Month").fill("13");
  await dialog("Change date, refused", "Save");
  await taps("Select", /^Photo, Standing/);
  await stop("Library, selecting", text("1 selected"));
  await dialog("Delete records question", "Delete");
  await taps("Assign to person");
  await page.getByRole("dialog").getByRole("textbox").fill("Max");
  await stop("Assign to person", "Add “Max”");
  await taps("Cancel", "Done");
  await dialog("Filter by person", "Filter by person", LONG_NAME);
  await stop("Library, one person", "Progress");
  await page.getByRole("textbox", { name: "Search" }).fill("elbow");
  await stop("Library, nothing found", "Show all records");
  await page.getByRole("textbox", { name: "Search" }).blur();
  await taps("Show all records");
}

export async function importSeveral({ taps, stop, dialog, text, importFile, simulate }) {
  const grey = (width) =>
    sharp({ create: { width, height: 1600, channels: 3, background: "gray" } })
      .jpeg()
      .toBuffer();
  const buffers = [await grey(1200), await grey(1201), Buffer.from("not a photo")];
  const files = buffers.map((buffer, index) => ({
    name: `IMG-20240304-WA000${index}.jpg`,
    mimeType: "image/jpeg",
    buffer,
  }));

  await taps("Import several");
  await stop("Import several", "Choose photos");
  await importFile(files, "Choose photos");
  await simulate({ detector: "failing" });
  await taps("Analyze all");
  await stop("Import several, with problems", text("Could not analyze (2)"));
  await dialog("Set date", "Set one date for all");
  await simulate({ detector: "fixed" });
  await taps("Done", /without a date/, "Select", /^Photo, No date/);
  await stop("Library, dating", "Set date");
  await taps("Analyze");
  await stop("Analyze photos", text("1 of 1 measured"));
  await taps("Done", /without a date/);
}

export async function exporting({ page, taps, stop }) {
  await taps("Export");
  await stop("Export", "Preview PDF");
  await taps("Select all", "Preview PDF");
  await stop("Measurement report", page.getByTitle("Preview"));
  await taps("Back", "CSV");
  await stop("Export, CSV", "Share CSV");
  await page.getByRole("textbox", { name: "Search" }).fill("zebra");
  await stop("Export, hidden ticks", "Show the whole list");
  await taps("Back");
}

export async function backup(app) {
  const { taps, stop, importFile } = app;
  await taps("Settings", "Backup and restore");
  await stop("Backup", "Whose records");
  await taps("Back up", "Protect");
  await stop("Backup password", app.page.getByRole("alert"));
  await app.dialog("Backup without a password", "Use no password", "Set a password");
  await protect(app);
  await stop("Backup destination", "Save to a folder");
  const { name, bytes } = await sharedFile(app, "Share");
  await stop("Backup question", "Yes, it is saved");
  await taps("Yes, it is saved");
  await app.page.evaluate(async () => {
    const { library, media } = window.stanceline.storage;
    await media.remove((await library.page({ type: "video" })).items.map(({ id }) => id));
  });
  await importFile({ name, mimeType: "application/zip", buffer: bytes }, "Restore from a backup");
  await stop("Restore password", "Open");
  await openProtected(app);
  await stop("Restore", "Restore");
  await taps("Restore");
  await app.text("Backup restored").waitFor();
  await taps("Back", "Back");
}

export async function lockAndClient({ page, taps, stop }) {
  await page.evaluate(() => void window.stanceline.stores.lock.getState().offer());
  await stop("Lock offer", "Turn on the lock");
  await taps("No thanks");
  await page.evaluate(() => window.stanceline.stores.lock.setState({ isLocked: true }));
  await stop("Locked", "Unlock");
  await taps("Unlock", "Pass as the owner", "People", LONG_NAME, "More", "Show to client");
  await stop("Shown to a client", "Progress");
  await taps(/^Photo, /);
  await stop("Measure, shown to a client", page.getByRole("group", { name: "Angles" }));
  await taps("Back");
  await taps("Unlock", "Pass as the owner", "Back");
}

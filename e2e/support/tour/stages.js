import { measuring } from "../measuring";

const KNEE = [
  { x: 0.45, y: 0.5 },
  { x: 0.4, y: 0.68 },
  { x: 0.46, y: 0.84 },
];

export async function measure(app) {
  const { taps, stop, dialog, text, button } = app;
  const { tapAt } = measuring(app);
  await taps(/^Photo, Standing/);
  await stop("Measure, new", text("No points yet"));
  await dialog("View chooser", "Named measurement");
  await tapAt(...KNEE);
  await stop("Measure, angle", text(/unsaved/));
  await button("Point 2").press("Enter");
  await stop("Measure, nudging", "Move left");
  await taps("Done nudging", "Save image");
  await stop("Measure, image saved", text("Image saved in the app"));
  await dialog("Own name", "Name this measurement");
  await taps("More");
  await dialog("Test chooser", "Change test");
  await dialog("Delete question", "Delete measurement");
  await dialog("Measure menu", "More", "Done");
  await taps("Tilt", "Detect pose");
  await stop("Measure, landmarks", "Landmark list");
  await dialog("Landmark list", "Landmark list", "Done");
  await dialog("Named measurements", "Named measurement");
  await taps("Set level", "Add the line");
  await stop("Measure, level line added", "Remove the line");
  await button("End 1 of the line").press("Enter");
  await stop("Measure, nudging an end", "Move left");
  await taps("Done nudging", "Remove the line");
  await tapAt({ x: 0.2, y: 0.3 }, { x: 0.21, y: 0.85 });
  await stop("Measure, levelling", /^Level /);
  await taps("Done");
  await button("Analyze posture").waitFor();
  await dialog("Level chooser", /^Level /);
  await taps("Analyze posture");
  await stop("Measure, analyzed", /^Save all/);
  await dialog("Leave question", "Back", "Discard");
}

export async function savedImage({ page, taps, stop, dialog, simulate }) {
  await taps("Measurement images", /^Measurement image,/);
  await stop("Image Viewer", "Export to Photos");
  await simulate({ addPhotosPermission: "denied" });
  await dialog("No permission to add photos", "Export to Photos");
  await page.getByRole("switch", { name: "Cover faces" }).click();
  await stop("Cover faces", "Larger");
  await taps("Remove");
  await dialog("No cover question", "Done", "Continue without");
  await taps("Back", "Photos");
}

export async function compare({ page, taps, stop, dialog }) {
  await taps("Compare", "Choose left photo");
  await stop("Compare picker", /^Photo, .*Sep/);
  await taps(/^Photo, .*Sep/, "Choose right photo", /^Photo, Max.*Nov/);
  await stop("Compare", "Change right photo");
  await taps("Match");
  await stop("Compare, matched", "Change pair 1");
  await dialog("Change pair", "Change pair 1");
  await taps("Overlay");
  await stop("Compare, overlaid", "Wipe");
  await taps("Side by side", "Export");
  await stop("Compare Preview", page.getByLabel("Comparison image"));
  await taps("Back", "Back");
}

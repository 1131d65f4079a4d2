import { measuring } from "../measuring";

const KNEE = [
  { x: 0.45, y: 0.5 },
  { x: 0.4, y: 0.68 },
  { x: 0.46, y: 0.84 },
];

export async function capture({ taps, stop, text, simulate }) {
  await taps("Capture");
  await stop("Capture, level", text("Level"));
  await simulate({ rollDeg: 6, pitchDeg: 14 });
  await taps("Video", "Timer: off");
  await stop("Capture, tilted video", text("Tilted"));
  await taps("Timer: 3 s", "Timer: 10 s", "Back");
  await simulate({ rollDeg: 0, pitchDeg: 0, cameraPermission: "denied" });
  await taps("Capture");
  await stop("Capture, no permission", "Open Settings");
  await taps("Back");
  await simulate({ cameraPermission: "granted" });
}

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
  await dialog("Test chooser", /^(Which test|Test: )/);
  await dialog("Delete question", "Delete measurement");
  await dialog("Measure menu", "More", "Done");
  await taps("Tilt", "Detect pose");
  await stop("Measure, landmarks", "Landmark list");
  await dialog("Landmark list", "Landmark list", "Done");
  await dialog("Named measurements", "Named measurement");
  await taps("Set level");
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

export async function video({ taps, stop, dialog }) {
  await taps("Videos", /^Video, Squats/, /^Repetition 2/);
  await stop("Movement", "Save this angle");
  await dialog("Choose angle", /^Choose angle/);
  await dialog("Export curve", "Export curve");
  await dialog("Video menu", "More", "Hide movement");
  await stop("Video Viewer", "Show movement");
  await taps("Show movement", "More", "Analyze again");
  await stop("Movement, stretch", "Start here");
  await taps("Cancel", "More", "Level");
  await stop("Video, level", "Done");
  await taps("Cancel", "More", "Compare");
  await stop("Compare, one video", "Choose right video");
  await taps("Choose right video", /^Video, Squats/);
  await stop("Compare, two videos", /^Line up the right/);
  await taps("Overlay");
  await stop("Compare, videos overlaid", "Side by side");
  await taps("Back", "Back", "Photos");
}

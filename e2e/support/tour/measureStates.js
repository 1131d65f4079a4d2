import { addMeasuredPhoto, byHand } from "../comparing";
import { figurePhoto, measuring, RIGHT_ANGLE } from "../measuring";

async function addFigure({ page }, label, measurements) {
  const figure = await figurePhoto({ view: "front" });
  return { ...figure, photo: await addMeasuredPhoto(page, figure.file, { label }, measurements) };
}

export async function placing(app) {
  const { taps, stop, text, page } = app;
  const { tapAt } = measuring(app);
  const { points } = await addFigure(app, "By hand");
  await taps(/^Photo, By hand/);
  await page.getByRole("switch", { name: "Stickers" }).click();
  await stop("Stickers on", text("Points snap to round stickers"));
  await page.getByRole("switch", { name: "Stickers" }).click();
  await taps("Named measurement", "Front view", "Right knee alignment");
  await stop("First named point", text(/^Tap the right hip/));
  await tapAt(points.right_hip, points.right_knee, points.right_ankle);
  await stop("Named, placed", text(/unsaved/));
  await taps("Named measurement", "Distance");
  await stop("Distance without a scale", "Set scale");
  await taps("Consecutive");
  await tapAt({ x: 0.2, y: 0.3 }, { x: 0.3, y: 0.5 }, { x: 0.2, y: 0.6 }, { x: 0.15, y: 0.8 }, { x: 0.3, y: 0.9 });
  await stop("Five points", /^Save all/);
  await taps("All measurements");
  await stop("The list, toggled", "All measurements");
  await taps("Undo");
  await stop("After Undo", "Redo");
  await taps("Back", "Discard");
}

export async function detecting(app) {
  const { taps, stop, text, page, simulate } = app;
  await addFigure(app, "Detected");
  await taps(/^Photo, Detected/);
  const release = await page.evaluateHandle(() => {
    const { pose } = window.stanceline.device;
    const { detectPose } = pose;
    pose.detectPose = () => new Promise(() => {});
    return () => (pose.detectPose = detectPose);
  });
  await taps("Analyze posture");
  await stop("Finding the pose", "Stop detecting", { staysBusy: true });
  await taps("Stop detecting");
  await release.evaluate((run) => void run());

  await simulate({ detector: "empty" });
  await taps("Detect pose");
  await stop("No pose", text("No pose found — place points manually"));
  await simulate({ detector: "failing" });
  await taps("Detect pose");
  await stop("Detection failed", text(/Detection could not run/));
  await simulate({ detector: "fixed" });
  await taps("More", "Change test", "Left side tested", "Left shoulder abduction", "Analyze posture");
  await stop("Unclear points", "Choose another person");
  await taps("Choose another person");
  await stop("Another person", text("Tap the person to measure"));
  await taps("Cancel", "Back");
}

export async function failures(app) {
  const { taps, stop, dialog, text, page, simulate } = app;
  const { photo } = await addFigure(app, "Failing", [byHand(RIGHT_ANGLE)]);
  await taps(/^Photo, Failing/);
  await simulate({ storageFull: true });
  await dialog("Storage full", "Save image", "OK");
  await simulate({ storageFull: false });
  await taps("Back");
  await page.evaluate((path) => window.stanceline.device.files.remove(path), photo.fileUri);
  await taps(/^Photo, Failing/);
  await stop("File missing", text("Photo file missing"));
  await page.evaluate((id) => window.stanceline.storage.media.remove(id), photo.id);
  await stop("Photo deleted", text("Photo deleted"));
  await taps("Back");
}

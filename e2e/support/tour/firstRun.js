export async function firstRun({ page, taps, stop, text, importFile, simulate, dialog }) {
  await stop("Library, empty", text("No records yet"));
  await taps("Check my posture");
  await stop("Check my posture", "Start");
  await taps("Back", "Compare");
  await stop("Compare, empty", "Choose left photo");
  await taps("Back", "Export");
  await stop("Export, empty", text("No measurements yet"));
  await taps("Back", "People");
  await stop("People, empty", text("No people yet"));
  await taps("Back", "Restore backup");
  await stop("Backup, empty", text("Nothing to back up yet"));
  await taps("Back");
  await importFile({ name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") });
  await stop("Import refused", "OK");
  await taps("OK");
  await simulate({ photoAccessDenied: true });
  await dialog("No access to photos", "Import");
  await simulate({ photoAccessDenied: false });
  // Real work ends too soon to be looked at.
  await page.evaluate(() => {
    const halfDone = ({ signal, onProgress }) =>
      new Promise((resolve) => {
        onProgress(0.5);
        signal.addEventListener("abort", resolve);
      });
    window.stanceline.stores.dialogs.getState().actions.run({ busy: "Making the backup", cancellable: true }, halfDone);
  });
  await stop("Progress", "Cancel");
  await taps("Cancel");
}

export async function settings({ taps, stop, dialog }) {
  await taps("Settings");
  await stop("Settings", "About");
  await taps("Help");
  await dialog("Help", "Read the answer", "Done");
  await taps("About");
  await stop("About", "Licences");
  await taps("Licences");
  await stop("Licences", /inter/i);
  await dialog("Licence", /inter/i, "Done");
  await taps("Back", "Back", "Back");
}

export async function capture({ page, taps, stop, dialog, text, simulate }) {
  await taps("Capture");
  await stop("Capture, level", text("Level"));
  await taps("Help");
  await dialog("Camera help", "Distance", "Done");
  await simulate({ rollDeg: 6, pitchDeg: 14 });
  await taps("Video", "Timer: off");
  await stop("Capture, tilted video", text("Tilted"));
  await taps("Timer: 3 s", "Timer: 10 s", "Photo");
  await page.evaluate(() => Promise.all(["Ana", "Ben"].map((name) => window.stanceline.storage.people.add({ name }))));
  await simulate({ storageFull: true });
  await dialog("Storage full", "Take photo", "OK");
  await taps("Back");
  await stop("Library, reminders", "Lock these records");
  await dialog("Unsaved photo", "Photo not saved yet");
  await simulate({ storageFull: false, rollDeg: 0, pitchDeg: 0, cameraPermission: "denied" });
  await taps("Capture");
  await stop("Capture, no permission", "Open Settings");
  await taps("Back");
  await simulate({ cameraPermission: "granted" });
}

export async function recovery({ page, stop, dialog, reload, simulate }) {
  const screen = await page.evaluate(async () => {
    const { storage, device, simulation } = window.stanceline;
    await storage.close();
    await device.database.discard();
    const { textSize, notch } = simulation.getState();
    return { textSize, notch };
  });
  await reload();
  await simulate(screen);
  await stop("Recovery", "Save my files");
  await dialog("Rebuild question", "Rebuild the Library");
}

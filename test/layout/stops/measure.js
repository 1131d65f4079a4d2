import { addImage, addPerson, addPhoto, LABEL } from "../records";

export async function savedAngle({ app, open, press, see }) {
  await open("Measure", { mediaId: (await addImage(app)).sourceMediaId });
  await press("Point 2", "Done nudging", "Name this measurement");
  await see("Your own measurement");
  await press("Cancel", "More", "Change test", "Cancel", "Delete measurement", "Cancel", "More");
  await see("Done");
}

export async function kindsAndDetection({ app, open, press, see }) {
  await open("Measure", { mediaId: (await addPhoto(app)).id });
  await press("Named measurement", "Cancel", "Consecutive", "Tilt", "Detect pose", "Landmark list", "Done");
  await press("Named measurement", "Cancel", "Analyze posture");
  await see(/^Save all/);
  await press("Back");
  await see("Discard");
}

export async function failedDetection({ app, open, press, see }) {
  app.device.pose.detectPose.mockRejectedValue(new Error("Native Skia Module failed to install JSI Bindings"));
  await open("Measure", { mediaId: (await addPhoto(app)).id });
  await press("Detect pose");
  await see(/^No pose found — place points manually\s+Detection could not run \(Native Skia/);
}

export async function visitPhoto({ app, open, see }) {
  await open("Measure", { mediaId: (await addPerson(app)).visits[0].photos[0].id });
  await see("Detect pose");
}

export async function levelling({ app, open, press, see }) {
  await open("Measure", { mediaId: (await addPhoto(app)).id });
  await press("Set level", "Cancel", "Back");
  await open("Measure", { mediaId: (await addPhoto(app, { label: LABEL, levelDeg: 2, levelSource: "sensor" })).id });
  await press(/^Level /);
  await see("Cancel");
}

export async function namedAndWaiting({ app, open, press, see }) {
  app.device.pose.detectPose.mockReturnValue(new Promise(() => {}));
  await open("Measure", { mediaId: (await addPhoto(app)).id });
  await press("Named measurement", "Front view", "Right knee alignment");
  await see(/^Tap the right hip/);
  await press("Analyze posture");
  await see("Finding the pose…");
}

export async function missingFile({ app, open, see }) {
  const photo = await app.storage.media.get((await addImage(app)).sourceMediaId);
  await app.device.files.remove(photo.fileUri);
  await open("Measure", { mediaId: photo.id });
  await see("Photo file missing");
}

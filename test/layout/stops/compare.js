import { addImage, addPerson } from "../records";

export async function twoVisits({ app, press, see }) {
  await addPerson(app);
  await press("Compare", "Choose left photo", /^Photo, .*Sep/, "Choose right photo", /^Photo, .*Nov/);
  await press("Match", "Change pair 1", "Cancel", "Overlay", "Wipe", "Side by side", "Export");
  await see("Comparison image");
}

export async function savedImage({ app, open, press, see }) {
  await open("ImageViewer", { imageId: (await addImage(app)).id });
  await press("Cover faces");
  await see("Larger");
}

export async function exporting({ app, press, see }) {
  await addPerson(app);
  await press("Export", "Select all", "CSV");
  await see("Share CSV");
}

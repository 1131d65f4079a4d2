import { plainJpeg } from "../../createTestStorage";
import { gallery } from "../../phone/expoImagePicker";
import { addImage, addPerson, addPhoto, NAME } from "../records";

const TILE = /^Photo, Standing/;

export async function empty({ press, see }) {
  await see("No records yet");
  await press("Export");
  await see("No measurements yet");
  await press("Back", "People");
  await see("No people yet");
  await press("Back", "Restore backup");
  await see("Nothing to back up yet");
}

export async function recordMenu({ app, hold, press, see, type }) {
  await addPhoto(app);
  for (const option of ["Rename", "Add note"]) {
    await hold(TILE);
    await press(option);
    await see("Save");
    await press("Cancel");
  }
  await hold(TILE);
  await press("Change date");
  await type("Month", "13");
  await press("Save");
  await see("There is no such date.");
}

export async function selectingAndFiltering({ app, press, see, type }) {
  await addPerson(app);
  await addImage(app);
  await press("Select", TILE, "Delete", "Cancel", "Assign to person");
  await type(/^Search/, "Max");
  await see("Add “Max”");
  await press("Cancel", "Done", "Measurement images");
  await see(/^Measurement image,/);
  await press("Filter by person", NAME);
  await type("Search", "elbow");
  await see("Show all records");
}

export async function importSeveral({ press, see }) {
  const photoOf = async (width) => ({ bytes: await plainJpeg({ width, height: 600 }), fileName: `Scan ${width}.jpg` });
  gallery.choices = [[await photoOf(450), await photoOf(451), { bytes: Buffer.from("not a photo") }]];
  await press("Import several", "Choose photos", "Analyze all", "Set one date for all");
  await see("Save");
}

export async function analyzeSeveral({ app, open, see }) {
  await open("AnalyzeSeveral", { mediaIds: [(await addPhoto(app)).id] });
  await see("1 of 1 measured");
}

import { addPerson, addUnclearPhotos, NAME } from "../records";

export async function person({ app, press, see }) {
  await addPerson(app);
  await press("People");
  await see(NAME);
  await press("Add person");
  await see("Cancel");
  await press("Cancel", NAME);
  await see(/^Chart of/);
  await press("Visits", "More", "Consent date", "Save", "More", "Consent date");
  await see("Remove the date");
  await press("Cancel", "More", "Delete person", "Cancel");
}

export async function withoutRecords({ app, open, see }) {
  await open("Person", { personId: (await app.storage.people.add({ name: NAME })).id });
  await see("Nothing to chart yet");
}

export async function goals({ app, open, press, type, see }) {
  await open("Person", { personId: (await addPerson(app)).id });
  await press(/^Head position: /);
  await see("Compare the photos");
  await press("Set goal", "Save");
  await see(/^Enter a number/);
  await type("Goal in degrees", "2");
  await press("Save", "Copy as text", "Pins and goals");
  await see(/^Goal: at /);
}

export async function reports({ app, open, press, see }) {
  await open("Person", { personId: (await addPerson(app)).id });
  await press("Progress report");
  await see("Preview");
  await press("Record number");
  await see("Leave the name out");
  await press("Cancel", "Back", "Export", "Select all", "PDF", "Preview PDF");
  await see("Preview");
  await open("MovementReport", { html: "<head></head>", nameParts: [] });
  await see("Movement report");
}

export async function refine({ app, open, press, see }) {
  await open("Person", { personId: (await addPerson(app)).id });
  await press(/^Head position: /, "Refine");
  for (const later of [/shoulder on the later/, /ear on the later/])
    await press("Move left", later, "Move left", "Next");
  await see("Save");
}

export async function unclearTests({ app, open, press, see }) {
  const { id: personId } = await app.storage.people.add({ name: NAME });
  await addUnclearPhotos(app, personId);
  await open("Person", { personId });
  await see("Left elbow flexion");
  await press("Another test", "Cancel");
}

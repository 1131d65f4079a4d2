import { addPerson, NAME } from "../records";

export async function person({ app, press, see }) {
  await addPerson(app);
  await press("People");
  await see(NAME);
  await press("Add person");
  await see("Cancel");
  await press("Cancel", NAME, "Side");
  await see(/^Chart of/);
  await press("Visits", "More", "Delete person", "Cancel");
}

export async function refine({ app, open, press, see }) {
  await open("Person", { personId: (await addPerson(app)).id });
  await press("Refine Head position");
  for (const later of [/shoulder on the later/, /ear on the later/])
    await press("Move left", later, "Move left", "Next");
  await see("Save");
}

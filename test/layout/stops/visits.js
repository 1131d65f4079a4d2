import { addPerson, addPhoto, NAME } from "../records";

export async function review({ app, open, press, see }) {
  const { visits } = await addPerson(app);
  await open("VisitReview", { visitId: visits[1].id });
  await press("Delete visit", "Cancel", "Visit report");
  await see("Share PDF");
}

export async function followUp({ app, open, see }) {
  await open("Visit", { personId: (await addPerson(app)).id });
  await see("Show last visit");
}

export async function photoFromLibrary({ app, open, see }) {
  const { visits } = await addPerson(app);
  await addPhoto(app);
  await open("VisitPhotoPicker", { visitId: visits[1].id, view: "back" });
  await see(/Photo from the back/);
}

export async function emptyRoom({ app, open, press, see }) {
  app.device.pose.detectPose.mockResolvedValue([]);
  await open("Visit", { personId: (await app.storage.people.add({ name: NAME })).id });
  await press("Take photo");
  await see(/^Check the photo/);
}

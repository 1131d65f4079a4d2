import { act } from "@testing-library/react-native";
import { placesOfTest } from "../../../src/visits/places";
import { addPerson, addPhoto, NAME } from "../records";

export async function review({ app, open, press, see }) {
  const { visits } = await addPerson(app);
  await open("VisitReview", { visitId: visits[1].id });
  await press(/^Front:/, "Delete visit", "Cancel", "Visit report");
  await see("Share PDF");
}

export async function typedReading({ app, press, see }) {
  const reading = { personId: (await app.storage.people.add({ name: NAME })).id };
  await act(async () => void app.stores.dialogs.getState().actions.typeReading({ reading }));
  await press(/^Right knee flexion/, "Save");
  await see("Change test");
}

export async function selfCheckAndPlan({ press, see }) {
  await press("Check my posture", "Back", "Visit");
  await see("Not now");
  await press("Not now", "Standing posture", "Knee flexion", "Left knee flexion", "Start visit");
  await see("Hands-free");
}

export async function longTests({ app, open, press, see }) {
  const plan = ["shoulder_external_rotation", "elbow_extension", "straight_leg_raise"].flatMap(placesOfTest);
  const { id } = await app.storage.visits.add({ plan });
  await open("VisitReview", { visitId: id });
  await press(/^Left shoulder external rotation/, "Resume visit", "Hands-free");
  await see(/^Hold still/);
}

export async function followUp({ app, open, see }) {
  await open("Visit", { personId: (await addPerson(app)).id });
  await see("Show last visit");
}

export async function photoFromLibrary({ app, open, see }) {
  const { visits } = await addPerson(app);
  await addPhoto(app);
  await open("VisitPhotoPicker", { visitId: visits[1].id, place: "back" });
  await see(/^Photo, Standing/);
}

export async function emptyRoom({ app, open, press, see }) {
  app.device.pose.detectPose.mockResolvedValue([]);
  await open("Visit", { personId: (await app.storage.people.add({ name: NAME })).id });
  await press("Take photo");
  await see(/^Check the photo/);
}

import { drawFigure } from "../../../dev/figure";
import { addPerson, addPhoto } from "../records";

export async function height({ app, open, press, type, see }) {
  const { id: personId, visits } = await addPerson(app, { outlined: true });
  await open("VisitReview", { visitId: visits[1].id });
  await press("Add height", "Inches", "Save");
  await see("Type a number.");
  await type("Feet", "6");
  await press("Save");
  await open("Person", { personId });
  await press(/^All \d+ measurements/, "More", "Height", "New height", /^From /, "Cancel");
  await type("Feet", "7");
  await press("Save", "More", "Height", /^Correct 7 ft/);
  await see("Remove the height");
  await press("Cancel");
  await open("Measure", { mediaId: visits[0].photos[1].id });
  await press("More", "Scale");
  await see("Change their height");
}

export async function distance({ app, open, press, see }) {
  await open("Measure", { mediaId: (await addPhoto(app)).id });
  await press("Named measurement", "Distance", "Set scale");
  await see("Tap one end of a known length");
}

export async function thenAndNow({ app, open, press, see }) {
  const { landmarks, ends } = drawFigure({ view: "right" });
  app.device.pose.detectPose.mockRejectedValue(new Error("the model did not load"));
  await open("Person", { personId: (await addPerson(app, { outlined: true, heights: [{ cm: 170 }] })).id });
  await press("Then and now");
  await see("Try again");
  app.device.pose.detectPose.mockImplementation(async (_, { onOutline }) => {
    onOutline([landmarks]);
    return [...landmarks, ...ends];
  });
  await press("Try again", "Show the upper body");
  await see("Show the whole body");
}

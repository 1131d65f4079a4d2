// What a screen reader can do on a photo, through the actions that its controls offer.
import { addAnalyzedVideo, addImage, addPhoto } from "../records";

const [TOP, BOTTOM] = ["End 1 of the line", "End 2 of the line"];

export async function levelLine({ app, open, press, perform, see }) {
  const { id: mediaId } = await addPhoto(app);
  await open("Measure", { mediaId });
  await press("Set level", "Add the line");
  await perform(TOP, "Remove the line");
  await press("Add the line");
  await see("Move each end of the line into place");
  await perform(TOP, "Jump left");
  await perform(BOTTOM, "Move right");
  // 12 pixels one way and 1 the other, over 300.
  await see("Corrected by +2.5°");
  await press("Done");
  await see("Detect pose");
  expect(await app.storage.media.get(mediaId)).toMatchObject({ levelDeg: expect.closeTo(2.48), levelSource: "line" });
}

export async function knownLength({ app, open, press, perform, see }) {
  await open("Measure", { mediaId: (await addPhoto(app)).id });
  await press("More", "Scale", "Add the line");
  for (const end of [TOP, BOTTOM]) await perform(end, "Jump up");
  await press("Done");
  await see("Known length");
}

export async function videoLevel({ app, open, press, perform, see }) {
  const mediaId = await addAnalyzedVideo(app);
  await open("VideoViewer", { mediaId });
  await press("More", "Level", "Add the line");
  await perform(TOP, "Jump right");
  await perform(BOTTOM, "Move left");
  await press("Done");
  await see("More");
  expect((await app.storage.media.get(mediaId)).levelDeg).toBeLessThan(-2);
}

export async function faceCover({ app, open, press, perform, see }) {
  const { id: imageId } = await addImage(app);
  await open("ImageViewer", { imageId });
  await press("Cover faces", "Add a cover");
  await perform(/^Cover 1/, "Remove");
  for (const action of ["Jump down", "Move up", "Larger"]) await perform(/^Cover 1/, action);
  await press("Done");
  await see("Share");
  const [y, radius] = [0.15 + 0.1 - 0.01, 0.07 * 1.2].map((value) => expect.closeTo(value, 5));
  expect(app.stores.covers.getState().approved[imageId].covers).toEqual([{ x: 0.5, y, radius }]);
}

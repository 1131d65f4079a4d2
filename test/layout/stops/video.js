import { addAnalyzedVideo, NAME } from "../records";

export async function movement({ app, open, press, see }) {
  const { id: personId } = await app.storage.people.add({ name: NAME });
  await open("VideoViewer", { mediaId: await addAnalyzedVideo(app, { personId }) });
  await press(/^Repetition 2/, /^Choose angle/, "Cancel", "Export curve", "Cancel");
  await press("More", "Add to charts", "Squat");
  await press("More", "Hide movement", "Show movement", "More", "Analyze again");
  await see("Start here");
  await press("Cancel", "More", "Level");
  await see("Done");
}

export async function twoVideos({ app, open, press, see }) {
  await open("Compare", { left: { id: await addAnalyzedVideo(app), type: "video" } });
  await press("Choose right video", /^Video, /, /^Line up the right/, "Repetition 1", "Overlay");
  await see("Side by side");
}

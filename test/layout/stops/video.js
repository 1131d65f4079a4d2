import { THREE_SQUATS } from "../../../dev/video/exercise";
import trackMovement from "../../../src/movement/trackMovement";
import storeVideo from "../../../src/state/video/storeVideo";
import figureClip from "../../figureClip";
import { film } from "../../phone/expoVideo";
import { LABEL } from "../records";

const SQUATS = { ...THREE_SQUATS, frameRate: 4 };

async function addAnalyzed(app) {
  const { device, clip, video } = figureClip(SQUATS);
  const track = await trackMovement(device, clip, video, { fromMs: 0, toMs: SQUATS.seconds * 1000 });
  const { id } = await storeVideo(app, film(Array(4 * SQUATS.seconds).fill(250)), { label: LABEL });
  await app.storage.tracks.save(id, track);
  return id;
}

export async function movement({ app, open, press, see }) {
  await open("VideoViewer", { mediaId: await addAnalyzed(app) });
  await press(/^Repetition 2/, /^Choose angle/, "Cancel", "Export curve", "Cancel");
  await press("More", "Hide movement", "Show movement", "More", "Analyze again");
  await see("Start here");
  await press("Cancel", "More", "Level");
  await see("Done");
}

export async function twoVideos({ app, open, press, see }) {
  await open("Compare", { left: { id: await addAnalyzed(app), type: "video" } });
  await press("Choose right video", /^Video, /, /^Line up the right/, "Repetition 1", "Overlay");
  await see("Side by side");
}

import { THREE_SQUATS } from "../../../dev/video/exercise";
import trackMovement from "../../../src/movement/trackMovement";
import storeVideo from "../../../src/state/video/storeVideo";
import figureClip from "../../figureClip";
import { film } from "../../phone/expoVideo";
import { LABEL } from "../records";

const SQUATS = { ...THREE_SQUATS, frameRate: 4 };

export async function movement({ app, open, press, see }) {
  const { device, clip, video } = figureClip(SQUATS);
  const track = await trackMovement(device, clip, video, { fromMs: 0, toMs: SQUATS.seconds * 1000 });
  const { id } = await storeVideo(app, film(Array(4 * SQUATS.seconds).fill(250)), { label: LABEL });
  await app.storage.tracks.save(id, track);

  await open("VideoViewer", { mediaId: id });
  await press(/^Repetition 2/, /^Choose angle/, "Cancel", "Export curve", "Cancel");
  await press("More", "Hide movement", "Show movement", "More", "Analyze again");
  await see("Start here");
}

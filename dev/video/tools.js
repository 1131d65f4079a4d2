import storeVideo from "../../src/state/video/storeVideo";
import { temporaryUri } from "../standIns/files";
import encodeClip from "./encodeClip";
import { THREE_SQUATS } from "./exercise";
import filmExercise from "./filmExercise";
import followJoint from "./followJoint";

const film = async (exercise) => temporaryUri(await filmExercise(exercise), "exercise.mp4");

/** A clip whose frames are the pictures at `urls`, in which any may come again. */
async function filmPictures(urls, frameRate) {
  const pictures = new Map();
  for (const url of new Set(urls)) pictures.set(url, await createImageBitmap(await (await fetch(url)).blob()));
  const { width, height } = pictures.get(urls[0]);
  const paint = (canvas, second) =>
    canvas.getContext("2d").drawImage(pictures.get(urls[Math.round(second * frameRate)]), 0, 0);
  return temporaryUri(
    await encodeClip({ width, height, frameRate, seconds: urls.length / frameRate }, paint),
    "clip.mp4",
  );
}

/** Films the drawn figure and adds the video to the Library. */
export const addSampleVideo = async (app, exercise = THREE_SQUATS) =>
  storeVideo(app, await film(exercise), { label: "Squats" });

/** For browser tests and benchmarks. */
export const videoTools = { film, filmPictures, followJoint, addSampleVideo };

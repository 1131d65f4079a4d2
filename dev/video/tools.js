import storeVideo from "../../src/state/video/storeVideo";
import { temporaryUri } from "../standIns/files";
import { THREE_SQUATS } from "./exercise";
import filmExercise from "./filmExercise";
import followJoint from "./followJoint";

const film = async (exercise) => temporaryUri(await filmExercise(exercise), "exercise.mp4");

/** Films the drawn figure and adds the video to the Library. */
export const addSampleVideo = async (app, exercise = THREE_SQUATS) =>
  storeVideo(app, await film(exercise), { label: "Squats" });

/** For browser tests and benchmarks. */
export const videoTools = { film, followJoint, addSampleVideo };

import { betterSeen } from "../../src/movement/namings";
import curveOf from "../../src/movement/curve";
import { longestStretch } from "../../src/movement/stretch";
import trackMovement from "../../src/movement/trackMovement";
import openClip from "../../src/video/openClip";

/** The app's analysis of a video file's first minute, without its screens, for the better-seen side of a named joint. */
export default async function followJoint(device, uri, name) {
  const clip = await openClip(device, uri);
  try {
    const { timeline } = clip;
    const { width, height, release } = await clip.poster();
    release();
    const video = { width, height };
    const track = await trackMovement(device, clip, video, {
      ...longestStretch(0, timeline.durationMs),
      chooseAngle: (swept) => betterSeen(swept, { name, side: "left", view: swept.facing.sagittal, index: 0 }),
    });
    return { track, timeline, curve: curveOf(track, track.naming, { video, timeline }) };
  } finally {
    await clip.close();
  }
}

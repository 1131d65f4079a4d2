import curveOf from "../../src/movement/curve";
import { leadingSide, sameAngleIn } from "../../src/movement/namings";
import { longestStretch } from "../../src/movement/stretch";
import trackMovement from "../../src/movement/trackMovement";
import openClip from "../../src/video/openClip";

/**
 * The app's analysis of a video file's first minute, without its screens. Given a `name`, it is about the leading side
 * of that joint. Given `{ name, side }`, that angle is chosen afterwards, and `curve` is null if the view cannot give it.
 */
export default async function followJoint(device, uri, angle) {
  const clip = await openClip(device, uri);
  try {
    const { timeline } = clip;
    const { width, height, release } = await clip.poster();
    release();
    const video = { width, height };
    const chooseAngle = angle.name ? undefined : (swept) => leadingSide(swept, angle, video);
    const track = await trackMovement(device, clip, video, { ...longestStretch(0, timeline.durationMs), chooseAngle });
    const naming = angle.name ? sameAngleIn(track, { index: 0, ...angle }) : track.naming;
    return { track, timeline, curve: naming ? curveOf(track, naming, { video, timeline }) : null };
  } finally {
    await clip.close();
  }
}

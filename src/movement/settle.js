import { mode } from "d3-array";
import { isSquare, viewsOf } from "../measure/named/orientation";
import { LIMBS, toLandmarks, withSidesSwapped } from "./joints";
import runsOf from "./runs";
import { steadySides } from "./sides";

/** The model sometimes takes a front for a back. Nobody turns round without showing their side on the way. */
function steadyFront(run, video) {
  const looks = run.map((sample) => ({ sample, ...viewsOf(toLandmarks(sample.joints), video) }));
  const mistaken = runsOf(looks, ({ plane }) => plane === "frontal").flatMap((stretch) => {
    const usual = mode(stretch, ({ frontal }) => frontal);
    return stretch.filter(({ frontal }) => frontal !== usual).map(({ sample }) => sample);
  });
  const turned = (sample) => ({ ...sample, joints: withSidesSwapped(sample.joints, LIMBS.flat()) });
  return run.map((sample) => (mistaken.includes(sample) ? turned(sample) : sample));
}

/**
 * Gives raw samples steady sides and, by majority, one `view` for the clip. Someone who is not `square` to the camera
 * shows a little of both planes, so `facing` has a view for each. Where the person has turned round, every sign would
 * be wrong, so those samples become a gap. Null until somebody has been seen twice.
 */
export default function settle(raw, video) {
  const steady = runsOf(raw, ({ joints }) => joints).flatMap((run) => steadySides(steadyFront(run, video), video));
  if (steady.length < 2) return null;
  const landmarks = steady.map(({ joints }) => toLandmarks(joints));
  const looks = landmarks.map((points) => viewsOf(points, video));
  const [plane, frontal, sagittal] = ["plane", "frontal", "sagittal"].map((key) => mode(looks, (look) => look[key]));
  const facing = { frontal, sagittal };
  const view = facing[plane];
  const square = mode(landmarks, (points) => isSquare(points, video, view));

  const unturned = steady.filter((_, index) => looks[index].plane !== plane || looks[index][plane] === view);
  const jointsByTime = new Map(unturned.map(({ timeMs, joints }) => [timeMs, joints]));
  return {
    view,
    facing,
    square,
    samples: raw.map(({ timeMs }) => ({ timeMs, joints: jointsByTime.get(timeMs) ?? null })),
  };
}

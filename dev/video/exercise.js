import { squatPose } from "../figure";

// An exercise is plain data: `{ move, view, seconds, frameRate, rest, repetitions }`, with the figure's `x` and `scale`
// if they differ. A repetition reaches `degrees` at the second `at`, taking `out` seconds there and `back` to return.

const onNearSide = (view, degrees) => ({ left: 0, right: 0, [view]: degrees });

/** Each move with the named measurement that it drives. */
export const MOVES = {
  squat: { name: "knee_angle", pose: squatPose },
  armRaise: { name: "shoulder_angle", pose: (degrees, view) => ({ shoulderFlexion: onNearSide(view, degrees) }) },
  curl: {
    name: "elbow_angle",
    pose: (degrees, view) => ({ shoulderFlexion: onNearSide(view, 25), elbowFlexion: onNearSide(view, degrees) }),
  },
};

export const THREE_SQUATS = {
  move: "squat",
  view: "right",
  seconds: 6,
  frameRate: 30,
  rest: 4,
  repetitions: [
    { at: 1.1, out: 0.9, back: 0.9, degrees: 85 },
    { at: 3.0333, out: 1, back: 0.9, degrees: 115 },
    { at: 4.9667, out: 0.9, back: 0.8, degrees: 100 },
  ],
};

/** The true angle at a moment. */
export function degreesAt({ rest, repetitions }, second) {
  return repetitions.reduce((total, { at, out, back, degrees }) => {
    const phase = Math.min(1, Math.abs(second - at) / (second < at ? out : back));
    return total + ((degrees - rest) * (1 + Math.cos(Math.PI * phase))) / 2;
  }, rest);
}

/** `count` whole repetitions at an even pace, joined `phase` of the way through one: 0 at rest, 0.5 at its extreme. */
export function paced({ perMinute, count, phase = 0, degrees }) {
  const period = 60 / perMinute;
  const repetitions = Array.from({ length: count + 1 }, (_, index) => ({
    ...{ at: (index + 0.5 - phase) * period, degrees },
    ...{ out: period / 2, back: period / 2 },
  }));
  return { seconds: count * period, repetitions };
}

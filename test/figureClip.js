import { mean } from "d3-array";
import { drawFigure } from "../dev/figure";
import { degreesAt, MOVES } from "../dev/video/exercise";
import { partOf, sideOf } from "../src/body/landmarks";
import { PARTS } from "../src/body/parts";
import { moved, rotated, vector } from "../src/measure/geometry";
import curveOf from "../src/movement/curve";
import trackMovement from "../src/movement/trackMovement";
import { steadyTimeline } from "../src/video/timeline";

const video = { width: 540, height: 960 };
const small = { width: 54, height: 96 };

const [STATURE, DISTANCE] = [1.7, 2.4];

/**
 * A figure's landmarks with their depth in metres. With `yawDeg`, one drawn from the right is seen through a lens, from
 * that far round from its front.
 */
function landmarksOf(figure, yawDeg) {
  const perMetre = (figure.scale * video.height) / STATURE;
  const { landmarks, points } = drawFigure(figure);
  // The drawing lets its far side peep out, which under a real lens would be a twisted body.
  const peep = vector(points.right_hip, points.left_hip);
  const untwisted = (point) => (sideOf(point.landmark) === "left" ? { ...point, ...moved(point, peep, -1) } : point);
  return (yawDeg === undefined ? landmarks : landmarks.map(untwisted)).map((point) => {
    const toLeft = STATURE * (PARTS[partOf(point.landmark)]?.out ?? 0) * (sideOf(point.landmark) === "left" ? 1 : -1);
    if (yawDeg === undefined) return { ...point, depth: toLeft * ({ right: 1, left: -1 }[figure.view] ?? 0) };
    const { x, y: depth } = rotated({ x: ((point.x - 0.5) * video.width) / perMetre, y: toLeft }, yawDeg - 90);
    const scale = DISTANCE / (DISTANCE + depth);
    return { ...point, x: 0.5 + (scale * x * perMetre) / video.width, y: 0.5 + scale * (point.y - 0.5), depth };
  });
}

/**
 * An exercise as a clip, with a device whose detector reads the figure's true joints in place of pixels.
 * `disturb({ second, pose, options })` may return `{ figure, yawDeg, red, edit }` to change what a frame shows, or null for
 * nobody: options for `drawFigure`, a slant, how red the whole picture is, and a function over the landmarks.
 */
export default function figureClip(exercise, disturb = () => ({})) {
  const timeline = steadyTimeline(exercise.seconds * 1000, exercise.frameRate);
  const frames = { read: 0, held: 0 };

  function sceneAt(frame, options) {
    const second = frame / exercise.frameRate;
    const pose = MOVES[exercise.move].pose(degreesAt(exercise, second), exercise.view);
    const changes = disturb({ second, pose, options });
    return (
      changes && {
        red: 100,
        ...changes,
        figure: { ...video, view: exercise.view, scale: 0.6, pose, ...changes.figure },
      }
    );
  }

  const clip = {
    timeline,
    async grab(frame) {
      frames.read++;
      frames.held++;
      return { uri: frame, release: () => frames.held-- };
    },
  };
  const pixelsOf = (frame) =>
    Object.assign(new Uint8Array(new Uint32Array(small.width * small.height).fill(sceneAt(frame, {})?.red).buffer), {
      frame,
    });
  const device = {
    pixels: { open: async (frame) => ({ ...small, readRect: () => pixelsOf(frame), close() {} }) },
    pose: {
      async trackPose({ data }, options) {
        const scene = sceneAt(data.frame, options);
        if (!scene) return null;
        const pipeline = options.precise ? "precise" : "quick";
        const seen = landmarksOf(scene.figure, scene.yawDeg);
        const hipDepth = mean(seen, ({ landmark, depth }) => (partOf(landmark) === "hip" ? depth : undefined));
        const landmarks = seen.map((point) => ({ ...point, depth: point.depth - hipDepth, pipeline }));
        return { landmarks: scene.edit ? landmarks.map(scene.edit) : landmarks };
      },
    },
  };
  return { device, clip, video, timeline, frames };
}

/** That clip with its `track`, as storage would give it back, and the `curve` that it opens on. */
export async function analyze(exercise, disturb, options) {
  const source = figureClip(exercise, disturb);
  const stretch = { fromMs: 0, toMs: exercise.seconds * 1000 };
  const made = await trackMovement(source.device, source.clip, source.video, { ...stretch, ...options });
  const track = JSON.parse(JSON.stringify(made));
  return { ...source, track, curve: curveOf(track, track.naming, source) };
}

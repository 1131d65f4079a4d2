import { drawFigure } from "../dev/figure";
import { degreesAt, MOVES } from "../dev/video/exercise";
import { steadyTimeline } from "../src/video/timeline";

const video = { width: 540, height: 960 };
const small = { width: 54, height: 96 };

/**
 * An exercise as a clip, with a device whose detector reads the figure's true joints in place of pixels.
 * `disturb({ second, pose, options })` may return `{ figure, red, edit }` to change what a frame shows, or null for
 * nobody: options for `drawFigure`, how red the whole picture is, and a function over the landmarks.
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
        const landmarks = drawFigure(scene.figure).landmarks.map((point) => ({ ...point, pipeline }));
        return { landmarks: scene.edit ? landmarks.map(scene.edit) : landmarks };
      },
    },
  };
  return { device, clip, video, timeline, frames };
}

import { drawFigure } from "../figure";
import { paintFigure } from "../figure/inBrowser";
import encodeClip from "./encodeClip";
import { degreesAt, MOVES } from "./exercise";

/** Someone in other colours who walks through the picture, nearer to the camera, between two seconds. */
async function paintPasser(canvas, [from, to], second) {
  if (second < from || second > to) return;
  const swing = 22 * Math.sin(second * 6);
  const pose = { hipFlexion: { left: swing, right: -swing }, kneeFlexion: 12 };
  const context = canvas.getContext("2d");
  context.filter = "hue-rotate(150deg)";
  const x = 1.3 - (1.6 * (second - from)) / (to - from);
  const passer = { view: "left", pose, y: 0.54, scale: 0.8, room: false, width: canvas.width, height: canvas.height };
  // The figure is placed by its feet, but a walker's hips are what move evenly.
  await paintFigure(canvas, { ...passer, x: x - drawFigure({ ...passer, x: 0 }).points.left_hip.x });
  context.filter = "none";
}

/** An MP4 blob of the drawn figure doing an exercise. `person: false` films the empty room. */
export default function filmExercise(exercise) {
  const { move, view, x, scale = 0.72, person, passer, width = 540, height = 960 } = exercise;
  return encodeClip({ ...exercise, width, height }, async (canvas, second) => {
    await paintFigure(canvas, { view, x, scale, person, pose: MOVES[move].pose(degreesAt(exercise, second), view) });
    if (passer) await paintPasser(canvas, passer, second);
  });
}

import fieldOfView from "../../../src/capture/fieldOfView";
import { toRadians } from "../../../src/measure/geometry";
import { clamp } from "../../../src/utils/clamp";
import { paintFigure } from "../../figure/inBrowser";

const USUAL_LENS_MM = 26;
// Any steeper, and the picture would run off the drawing.
const STEEPEST_DEG = 20;

const canvasOf = (width, height) => Object.assign(document.createElement("canvas"), { width, height });

/** Paints the figure, which is flat, as a camera sees it that is tipped by the phone's `pitchDeg` and still aimed at it. */
export async function paintThroughLens(canvas, { pitchDeg, lensMm, ...scene }) {
  if (!pitchDeg) return void (await paintFigure(canvas, scene));
  const { width, height } = canvas;
  const flat = canvasOf(4 * width, 2 * height);
  const { x = 0.5, y = 0.52, scale = 0.78 } = scene;
  await paintFigure(flat, { ...scene, rollDeg: 0, x: (x + 1.5) / 4, y: (y + 0.5) / 2, scale: scale / 2 });

  const sign = scene.camera === "front" ? -1 : 1;
  const down = toRadians(sign * clamp(pitchDeg, -STEEPEST_DEG, STEEPEST_DEG));
  const fovDeg = fieldOfView({ equivalentMm: lensMm || USUAL_LENS_MM, width: 4, height: 3 });
  const focal = Math.max(width, height) / 2 / Math.tan(toRadians(fovDeg / 2));
  const side = Math.ceil(Math.hypot(width, height));
  const tipped = canvasOf(side, side);
  for (let row = 0; row < side; row++) {
    const up = side / 2 - row;
    const depth = 1 / (1 + (up / focal) * Math.tan(down));
    const from = [(flat.width - side * depth) / 2, height - (depth * up) / Math.cos(down), side * depth, 1];
    tipped.getContext("2d").drawImage(flat, ...from, 0, row, side, 1);
  }

  const context = canvas.getContext("2d");
  context.translate(width / 2, height / 2);
  context.rotate(toRadians(-sign * scene.rollDeg));
  context.drawImage(tipped, -side / 2, -side / 2);
  context.resetTransform();
}

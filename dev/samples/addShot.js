import set from "date-fns/set";
import subDays from "date-fns/subDays";
import { analyzePosture } from "../../src/measure/named/proposals";
import { PIPELINE } from "../../src/pose/detect";
import { placedOnFigure } from "../../test/figureMeasurements";
import { photographFigure } from "../figure/inBrowser";

export const morningOf = (daysAgo, minutes = 0) =>
  set(subDays(new Date(), daysAgo), { hours: 10, minutes, seconds: 0, milliseconds: 0 }).toISOString();

/** The figure's true joints, as if the app's own detector had found them. */
export const detectedOn = (figure) => figure.landmarks.map((point) => ({ ...point, pipeline: PIPELINE }));

// Ways to measure a shot. Each takes the drawn figure and its stored photo, and gives measurements.

export const analyzed = (figure, photo) => analyzePosture(detectedOn(figure), photo, { view: photo.view }).measurements;

export const tapped =
  (kind, names, reference = null) =>
  (figure) => ({
    kind,
    reference,
    points: names.map((name) => ({ ...figure.points[name], source: "manual" })),
  });

export const onStickers = (name) => (figure, photo) => placedOnFigure({ name, view: photo.view }, figure);

/** Where a practitioner puts stickers for a photo from one side. */
export const sideStickers = (side) => ["c7", "thoracic_apex", "t12", `${side}_ear`, `${side}_asis`, `${side}_psis`];

/** Stores a photo of the figure as the back camera would have taken it, with its measurements. */
export async function addShot(storage, { scene, measures = [], ...fields }) {
  const { view, rollDeg = 0 } = scene;
  const figure = await photographFigure(scene);
  const atCapture = { view, camera: "back", deviceRollDeg: rollDeg, levelDeg: rollDeg, levelSource: "sensor" };
  const photo = await storage.media.addPhoto({ uri: figure.uri }, { ...atCapture, ...fields });
  const measurements = measures.flatMap((measure) => measure(figure, photo));
  await storage.measurements.save(measurements.map((measurement) => ({ ...measurement, mediaId: photo.id })));
  return { figure, photo };
}

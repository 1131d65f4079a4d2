import { drawFigure } from "../dev/figure";
import { trialOf } from "../src/bodyTests/catalog";
import { STANDING_POSTURE } from "../src/bodyTests/table";
import { landmarkNamesOf } from "../src/measure/named/proposals";
import { placedOnFigure } from "./figureMeasurements";

/**
 * A `{ measurement, photo }` of the drawn figure at a visit on a `day` of March 2026. `by` says how its points were
 * placed, for all or for each: "hand", or the name of a pipeline. Other options are fields of the photo.
 */
export default function measuredFigure(day, naming, pose, { by = "hand", savedAt = 1, ...fields } = {}) {
  const figure = drawFigure({ view: naming.view, pose });
  const photo = {
    id: `${day} ${naming.view}`,
    uri: "photo.jpg",
    personId: "ada",
    visitId: `visit ${day}`,
    view: naming.view,
    width: figure.width,
    height: figure.height,
    capturedAt: new Date(2026, 2, day, 12).toISOString(),
    ...trialOf(STANDING_POSTURE),
    ...fields,
  };
  const placed = placedOnFigure(naming, figure);
  const points = placed.points.map(({ x, y, ...point }, index) => {
    const pipeline = Array.isArray(by) ? by[index] : by;
    const detected = () => ({ source: "pose", landmark: landmarkNamesOf(placed)[index], confidence: 1, pipeline });
    return { x, y, ...(pipeline === "hand" ? point : detected()) };
  });
  const id = [photo.id, naming.name, naming.side, savedAt].join();
  return { photo, measurement: { ...placed, points, id, mediaId: photo.id, updatedAt: String(savedAt) } };
}

export const shoulders = (day, view, shoulderLevel, options) =>
  measuredFigure(day, { name: "shoulder_level", view }, { shoulderLevel }, options);

export const head = (day, view, forwardHead, options) =>
  measuredFigure(day, { name: "head_position", view }, { forwardHead }, options);

export const knee = (day, side, kneeFlexion, options) =>
  measuredFigure(day, { name: "knee_angle", side, view: side }, { kneeFlexion }, options);

/** A visit's two photos of a knee: as straight and as bent as it goes. */
export const kneeCheck = (day, straightest, furthest, side = "right") =>
  Object.entries({ knee_extension: straightest, knee_flexion: furthest }).map(([test, degrees]) =>
    knee(day, side, degrees, { id: `${day} ${test} ${side}`, ...trialOf(test, side) }),
  );

import { greatest, mean, sort } from "d3-array";
import { isInside, midpoint, moved, vector } from "../../measure/geometry";
import { partOf } from "../../body/landmarks";
import { LANDMARKS, PIPELINES } from "./landmarks";

const JOINTS = ["elbow", "wrist", "hip", "knee", "ankle"];
// In a side view about half of the joints are hidden, and a photo of the legs holds only six.
const JOINTS_JUDGED = 6;
// A close-up may show no more than these. Toys and pets have them too, so they count for less.
const PORTRAIT = { parts: ["eye", "ear", "shoulder"], worth: 0.8 };
// The model puts the ears on the cheeks, by about this share of the way from the nose.
const EAR_SHORTFALL = 0.38;

export const pairOf = ({ points }, part) =>
  ["left", "right"].map((side) => points[LANDMARKS.indexOf(`${side}_${part}`)]);

export const middleOf = (sighting, part) => midpoint(...pairOf(sighting, part));

export const isHeadless = (sighting) => middleOf(sighting, "ear").y < 0;

const heatOf = ({ heat }) => heat;

const shown = (sighting, parts, photo) =>
  parts.flatMap((part) => pairOf(sighting, part)).filter((point) => isInside(point, photo));

const judged = (points, worth) => ({ points, heat: points.length < 4 ? 0 : worth * mean(points, heatOf) });

export const portraitOf = (sighting, photo) => judged(shown(sighting, PORTRAIT.parts, photo), PORTRAIT.worth);

/** The `points` inside the photo that speak best for a person being there, and their `heat`. */
export function evidenceOf(sighting, photo) {
  // The model sees shoulders under the mannequin's head whatever the photo shows.
  const parts = isHeadless(sighting) ? JOINTS : ["shoulder", ...JOINTS];
  const joints = sort(shown(sighting, parts, photo), heatOf).slice(-JOINTS_JUDGED);
  return greatest([judged(joints, 1), portraitOf(sighting, photo)], heatOf);
}

/** How clearly a sighting shows a person, from 0 to 1. */
export const clarityOf = (sighting, photo) => sighting.presence * evidenceOf(sighting, photo).heat;

/** A sighting's points as the app knows them: named, in fractions of the photo, and with no confidence outside it. */
export function toLandmarks(sighting, photo) {
  const backward = vector(sighting.points[LANDMARKS.indexOf("nose")], middleOf(sighting, "ear"));
  const joints = LANDMARKS.map((landmark, index) => {
    const point = sighting.points[index];
    const place = moved(point, backward, partOf(landmark) === "ear" ? EAR_SHORTFALL : 0);
    return { landmark, ...place, confidence: point.confidence ?? point.visibility };
  });
  return [...joints, ...(sighting.marks ?? [])].map((point) => ({
    ...point,
    x: point.x / photo.width,
    y: point.y / photo.height,
    confidence: isInside(point, photo) ? point.confidence : 0,
    pipeline: sighting.pipeline ?? PIPELINES.quick,
  }));
}

import { capitalise } from "../../utils/capitalise";
import { PARTS } from "../../body/parts";
import { ownIdentityOf } from "../own";
import { NAMED } from "./table";
import { planeOf, SIDES, VIEWS } from "./views";

// A "naming" is `{ name, side, view }`: which measurement, on which limb, seen from where. A measurement is one too.

/** The body points of a naming in placing order, as `{ part, side }`; `side` is left, right, mid or null. */
export function bodyPointsOf({ name, side, view }) {
  const { points } = NAMED[name];
  return (points[view] ?? points).map((key) => {
    const [, ownSide, part] = key.match(/^(?:(left|right|mid)_)?(.+)$/);
    return { part, side: PARTS[part].midline ? null : (ownSide ?? side ?? view) };
  });
}

/** Whether detected points can give the measurement: in that `view` or, without one, in any. */
export function isDetectable(name, view) {
  const { views, detectedFrom = views } = NAMED[name];
  const hasPoints = bodyPointsOf({ name, view: views[0] }).every(({ part }) => PARTS[part].detected);
  return hasPoints && (view ? detectedFrom.includes(view) : detectedFrom.length > 0);
}

/** The names that a view allows. Those that belong to one test of the body are left out unless asked for. */
export const namesFor = (view, { testOnly = false } = {}) =>
  Object.keys(NAMED).filter((name) => NAMED[name].views.includes(view) && (testOnly || !NAMED[name].testOnly));

/** Every naming that a view allows, a near limb before the far one. */
export function namingsFor(view, options) {
  const sides = view === "right" ? ["right", "left"] : ["left", "right"];
  return namesFor(view, options).flatMap((name) =>
    (NAMED[name].sided ? sides : [null]).map((side) => ({ name, side, view })),
  );
}

export const isFarLimb = ({ side, view }) => side === VIEWS[view].opposite;

/** A naming as a measurement with no points yet. */
export function namedMeasurement({ name, side, view }) {
  const { kind, reference, sided } = NAMED[name];
  return { kind, reference, points: [], name, side: sided ? side : null, view };
}

/** The view on which a photo's named measurements agree, or null. */
export function agreedView(measurements) {
  const views = [...new Set(measurements.map(({ view }) => view).filter(Boolean))];
  return views.length === 1 ? views[0] : null;
}

/** Why a measurement does not fit its row of the table, in words for the user, or null. */
export function namingProblem({ name, side, view, kind, reference, points }) {
  if (!Object.keys(NAMED).includes(name)) return "This measurement’s name is not known";
  const row = NAMED[name];
  if (!row.views.includes(view)) return `${row.title} cannot be measured in this view`;
  if (row.sided && !Object.keys(SIDES).includes(side)) return "Choose left or right";
  if (kind !== row.kind || (reference ?? null) !== row.reference) return `${row.title} has another shape`;
  return promptsOf({ name, side, view })[points.length]?.text ?? null;
}

/** Equal for measurements of the same thing: the same name, side and plane. Null for an unnamed one. */
export function identityOf(measurement) {
  if (measurement.name) return [measurement.name, measurement.side ?? "", planeOf(measurement)].join(":");
  return measurement.ownName ? ownIdentityOf(measurement) : null;
}

/** "Head tilt", "Right knee angle" */
export const namedTitle = ({ name, side }) => NAMED[name].titles?.[side] ?? NAMED[name].title;

/** The title of one value in a list of them all: "Right knee angle", "Plumb chain, knee to hip". */
export const valueTitle = ({ name, side, index }) => NAMED[name].parts?.[index].title ?? namedTitle({ name, side });

const POINT_PHRASES = {
  left: (noun, where) => ({ label: `Left ${noun}`, text: `Tap the left ${noun}: ${where}` }),
  right: (noun, where) => ({ label: `Right ${noun}`, text: `Tap the right ${noun}: ${where}` }),
  mid: (noun) => ({ label: `Mid-${noun}s`, text: `Tap halfway between the ${noun} joints` }),
  midline: (noun, where) => ({ label: capitalise(noun), text: `Tap the ${noun}: ${where}` }),
};

/** For each point, its `label` ("Right knee") and the `text` that asks for it. Left and right are the person's. */
export function promptsOf(naming) {
  if (!naming.name)
    return naming.points.map((_, index) => ({ label: `Point ${index + 1}`, text: `Tap point ${index + 1}` }));
  return bodyPointsOf(naming).map(({ part, side }) => {
    const { noun, where } = PARTS[part];
    return POINT_PHRASES[side ?? "midline"](noun, where[naming.view] ?? where[planeOf(naming)] ?? where);
  });
}

import { formOf, KINDS } from "../../measure/kinds";
import { handlesOf } from "../../overlay/steps";

// A draft is everything on a photo that Undo steps through.
//   measurements  what is drawn and listed; `selectedId` is always one of them
//   aside         named measurements that do not fit the view or the subject. They return when they fit again
//   view          the photo's one view; null while it is unknown, or while stored measurements disagree about it
//   viewChosen    the user picked that view since the last save
//   trial         the test or position that the user picked since the last save, with the view that it was picked in
//   pose          null, or the detected person: { landmarks, rough, tapped, offered }
//   strangers     the ids of named measurements that are not on the person who was tapped
//   prompts       measurements without points that are still to be asked for
//
// Beside its stored fields, a measurement in a draft may have:
//   proposed      detection made it, and the user has not touched it
//   askIndex      the point that is only a guess, until the user places it
//   spare         points that its kind has no room for, kept for a change back
//   prompt        what a visit asked for. If that has an id, this one takes the place of that stored measurement
//   earlier       where its points lay at the last visit
//
// Nothing is changed in place, so a measurement is unsaved exactly when it is not the object that was saved.

export const selectedOf = ({ measurements, selectedId }) => measurements.find(({ id }) => id === selectedId);
export const allOf = ({ measurements, aside }) => [...measurements, ...aside];

export const isAsked = ({ askIndex }) => askIndex !== undefined;
export const hasRoom = (one) => isAsked(one) || one.points.length < KINDS[one.kind].maxPoints;
export const isComplete = (one) => !isAsked(one) && one.points.length >= KINDS[one.kind].minPoints;
export const nextIndexOf = ({ askIndex, points }) => askIndex ?? points.length;
export const isManual = (point) => point?.source === "manual";

/** The points that can be moved. An estimate comes from a whole video, so its points do not make its value. */
export const movableOf = (one) => (one.estimate ? [] : handlesOf(one));

/** Whether the user placed, asked for or saved it, so that it must not go without their word. */
export const isWork = ({ proposed, points }) => !proposed && points.length > 0;

/** A measurement without points lasts only while it is selected. */
export const select = (draft, selectedId) => ({
  ...draft,
  selectedId,
  measurements: draft.measurements.filter(({ id, points }) => points.length > 0 || id === selectedId),
});

export const add = (draft, measurement) =>
  select({ ...draft, measurements: [...draft.measurements, measurement] }, measurement.id);

export const changeEach = (draft, change) => ({ ...draft, measurements: draft.measurements.map(change) });

export const replace = (draft, measurement) =>
  changeEach(draft, (one) => (one.id === measurement.id ? measurement : one));

export const without = (draft, isUnwanted) => ({
  ...draft,
  measurements: draft.measurements.filter((one) => !isUnwanted(one)),
});

export const withoutProposals = (draft) => without(draft, ({ proposed }) => proposed);

/** A measurement with one point set by the user, whose own it then is. */
export function withPoint({ proposed, askIndex, ...measurement }, index, point) {
  const points = Object.assign([...measurement.points], { [index]: point });
  return { ...measurement, points, ...(askIndex !== undefined && askIndex !== index && { askIndex }) };
}

/** The measurements that wait for the same landmark as this one, which is among them. */
export const askingAlike = (draft, { points, askIndex }) =>
  draft.measurements.filter((one) => isAsked(one) && one.points[one.askIndex].landmark === points[askIndex].landmark);

/** Replaces a point in every measurement that shares it. Curves through one spot are one outline, and stay joined. */
export function movePoint(draft, from, to) {
  const isOnCurve = draft.measurements.some((one) => formOf(one).smooth && one.points.includes(from));
  return changeEach(draft, (one) => {
    const joins = ({ x, y }) => isOnCurve && formOf(one).smooth && x === from.x && y === from.y;
    const index = one.points.includes(from) ? one.points.indexOf(from) : one.points.findIndex(joins);
    return index < 0 ? one : withPoint(one, index, to);
  });
}

/** Sets a point of the selected measurement. One that was asked for goes to all that waited for it. */
export function setPoint(draft, index, point) {
  const current = selectedOf(draft);
  if (index === current.points.length) return replace(draft, withPoint(current, index, point));
  if (index !== current.askIndex) return movePoint(draft, current.points[index], point);
  const waiting = askingAlike(draft, current);
  const next = changeEach(draft, (one) => (waiting.includes(one) ? withPoint(one, one.askIndex, point) : one));
  return select(next, (next.measurements.find(isAsked) ?? current).id);
}

import { mean, sum } from "d3-array";
import { AXES, distance, toDegrees, turnBetween, vector } from "../geometry";
import { bodyOf, torsoLength } from "../../body/landmarks";
import { SIDES, VIEWS } from "./views";

// Seen square-on, in torsos: the width between paired landmarks, and how far the nose and toes point ahead.
const WIDTHS = { shoulder: 0.68, hip: 0.38 };
const NOSE_AHEAD = 0.22;
const TOES_AHEAD = 0.35;

const FRONTAL_BREADTH = 0.55;
const SQUARE_BREADTH = 0.75;
// On real bodies the nose and toes show less of a turn than the breadth does, so their limit is the lower one.
const SQUARE_DEG = { sagittal: 20, frontal: 17 };
const UPRIGHT_DEG = 45;

const SPINES = [
  ["mid_hip", "mid_shoulder"],
  ["mid_shoulder", "mid_ear"],
  ["mid_knee", "mid_hip"],
  ["mid_ankle", "mid_knee"],
];

/** Two points that run up the body, from whichever part of it is in the photo. */
const spineOf = (body) =>
  SPINES.map((names) => names.map((name) => body[name])).find((ends) => ends.every(Boolean)) ?? [
    { x: 0, y: 0 },
    AXES.vertical,
  ];

/** How far `to` lies to the right of `from`, were the picture turned so that the axis runs upward. */
function rightOf([low, high], from, to) {
  if (![low, high, from, to].every(Boolean)) return undefined;
  const [up, step] = [vector(low, high), vector(from, to)];
  return (up.x * step.y - up.y * step.x) / Math.max(distance(low, high), 1);
}

/** The body's width in the picture: about 1 from the back, −1 from the front and 0 from the side. */
function breadthOf(body) {
  const across = (part, width) =>
    rightOf(spineOf(body), body[`left_${part}`], body[`right_${part}`]) / (width * torsoLength(body));
  return mean(Object.entries(WIDTHS), ([part, width]) => across(part, width)) ?? (across("knee", WIDTHS.hip) || 0);
}

/** Where the head and the feet point: about 1 for someone seen from their right, −1 from their left. */
function pointingOf(body) {
  const torso = torsoLength(body);
  const foot = (side) =>
    rightOf([body[`${side}_ankle`], body[`${side}_knee`]], body[`${side}_heel`], body[`${side}_foot_index`]);
  return {
    head: rightOf(spineOf(body), body.mid_ear, body.nose) / (NOSE_AHEAD * torso),
    feet: mean(Object.keys(SIDES), foot) / (TOES_AHEAD * torso),
  };
}

/** Bent knees point forward as well. Deeply bent, they outweigh a turned head or trunk. */
function kneeBendOf(body) {
  const ahead = (side) =>
    rightOf([body[`${side}_ankle`], body[`${side}_hip`]], body[`${side}_hip`], body[`${side}_knee`]);
  return mean(Object.keys(SIDES), ahead) / (TOES_AHEAD * torsoLength(body));
}

/** The likelier view in each plane, and the `plane` that the camera is nearer to facing. */
export function viewsOf(landmarks, photo) {
  const body = bodyOf(landmarks, photo);
  const breadth = breadthOf(body);
  const { head, feet } = pointingOf(body);
  const knees = kneeBendOf(body) || 0;
  return {
    frontal: breadth > 0 ? "back" : "front",
    sagittal: sum([head, feet, knees]) >= 0 ? "right" : "left",
    plane: Math.abs(breadth) >= Math.max(FRONTAL_BREADTH, Math.abs(knees)) ? "frontal" : "sagittal",
  };
}

/** The side of the body that the camera sees, however the body is turned in the picture. */
export function viewOf(landmarks, photo) {
  const views = viewsOf(landmarks, photo);
  return views[views.plane];
}

const turnDeg = (share) => toDegrees(Math.asin(Math.min(Math.abs(share), 1)));

/** Whether the person stands square to the camera for that view, as far as a flat picture tells. */
export function isSquare(landmarks, photo, view) {
  const body = bodyOf(landmarks, photo);
  const breadth = Math.abs(breadthOf(body));
  if (VIEWS[view].plane === "sagittal") return turnDeg(breadth) <= SQUARE_DEG.sagittal;
  // Breadth hardly changes over the first 30° and varies with build, but the nose and toes swing aside at once.
  return breadth >= SQUARE_BREADTH && turnDeg(mean(Object.values(pointingOf(body))) ?? 0) <= SQUARE_DEG.frontal;
}

export function isUpright(landmarks, photo) {
  const lean = turnBetween(AXES.vertical, vector(...spineOf(bodyOf(landmarks, photo))));
  return Math.abs(lean + (photo.levelDeg ?? 0)) <= UPRIGHT_DEG;
}

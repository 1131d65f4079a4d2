/** One point of a measurement. A field that does not apply to it is left out. */
export const POINT = {
  x: { type: "number", required: true, means: "From the left, as a fraction of the photo's width" },
  y: { type: "number", required: true, means: "From the top, as a fraction of its height" },
  source: { type: "text", oneOf: ["manual", "pose"], means: "Whether a finger or detection placed it" },
  landmark: { type: "text", max: 100, means: "The detected landmark that it is, such as left_knee" },
  confidence: { type: "number", means: "How sure detection was" },
  torsoPx: { type: "number", min: 0, means: "The length of the detected torso, by which its error scales" },
  pipeline: { type: "text", max: 100, means: "How it was detected. Points stored in database 1 have none" },
  zoom: { type: "number", min: 0.001, means: "Screen points a photo pixel when a finger placed it" },
  nudged: { type: "boolean", means: "It was only nudged from where detection put it, and keeps that ±" },
  sticker: { type: "boolean", means: "It snapped to the centre of a sticker" },
};

const number = (means) => ({ type: "number", required: true, means });

/** Where the camera stood against the body whose points were detected (viewpoint/camera.js). */
export const VIEWPOINT = {
  pitchDeg: number("The camera's pitch; negative looks down"),
  fovDeg: { ...number("Its field of view across the long side"), min: 0.01, max: 179 },
  assumed: { type: "boolean", means: "The photo does not record both of those" },
  turnDeg: number("How far the body is turned to its own right, from square to the camera's heading"),
  turnSdDeg: { ...number("The standard deviation of that estimate"), min: 0 },
  centre: { type: "object", fields: { x: number(), y: number() }, required: true, means: "The body's middle" },
  stature: { ...number("The body's height, in distances to the camera"), min: 0.0001 },
  tall: { type: "number", min: 0.1, means: "From the crown to the floor, in such statures, if both are seen" },
  feet: { type: "object", fields: { x: number(), y: number() }, means: "Where the plumb line of such a body stands" },
};

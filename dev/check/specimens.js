// What the checks look at. `dev/cli/makeSpecimens.js` draws them from these tables into specimens.json.

/** A picture in four colours, listed clockwise from the top left. */
export const CARD = {
  width: 480,
  height: 640,
  colors: { red: [220, 40, 40], yellow: [240, 220, 40], blue: [30, 40, 200], white: [250, 250, 250] },
};

export const FIGURE = { width: 480, height: 640, view: "front", pose: { shoulderLevel: 5 } };

/**
 * A portrait clip that is stored on its side, as phones store theirs, with one keyframe and a rate that doubles. Its top
 * half shows the frame's number in `bits` white or black bars, and its bottom half the card's blue and white.
 */
export const CLIP = { width: 192, height: 320, frames: 40, bits: 6 };

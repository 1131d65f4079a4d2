/**
 * A view is the side of the body that the camera sees, so someone seen from their right faces right in the picture.
 * Signs are defined for the back and right views; `mirror` carries them to the other two, however the body is turned.
 */
export const VIEWS = {
  front: {
    title: "Front",
    noun: "front",
    short: "Front",
    phrase: "from the front",
    facing: "Facing the camera",
    plane: "frontal",
    mirror: -1,
    opposite: "back",
  },
  right: {
    title: "Right side",
    noun: "right side",
    short: "Right",
    phrase: "from the right",
    facing: "Facing right in the photo",
    plane: "sagittal",
    mirror: 1,
    opposite: "left",
  },
  back: {
    title: "Back",
    noun: "back",
    short: "Back",
    phrase: "from the back",
    facing: "Facing away",
    plane: "frontal",
    mirror: 1,
    opposite: "front",
  },
  left: {
    title: "Left side",
    noun: "left side",
    short: "Left",
    phrase: "from the left",
    facing: "Facing left in the photo",
    plane: "sagittal",
    mirror: -1,
    opposite: "right",
  },
};

export const PLANES = {
  frontal: "From the front or back",
  sagittal: "From the side",
  estimated: "Estimated from video",
};

export const SIDES = { left: "Left", right: "Right" };

/** An estimate was seen in neither plane, so it is never set beside a measured value. */
export const planeOf = ({ view, estimate }) => (estimate ? "estimated" : (VIEWS[view]?.plane ?? null));

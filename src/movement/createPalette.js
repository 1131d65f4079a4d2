import { least, median, range, sum } from "d3-array";
import { isSure, partOf } from "../body/landmarks";
import { BONES } from "../body/parts";
import { directionTo, isInside, turnBetween } from "../measure/geometry";

const endsOf = (...bones) => bones.flat().map(({ ends }) => ends);
// Arms are too thin to judge by, but lend their colours, as they lie over the trunk and thighs.
export const ARMS = endsOf(BONES.upperArm, BONES.forearm);
export const TRUNK = endsOf(BONES.trunk);
export const LEGS = endsOf(BONES.thigh, BONES.shin);

// By the joint that a segment ends in: whose colours it may show. The trunk may show any.
const LENDERS = { knee: ["knee", "ankle", "wrist"], ankle: ["ankle"] };

const STOPS = [0.15, 0.3, 0.45, 0.6, 0.75];
const STRANGE_STOPS = 4;
// A distance in RGB, each 0 to 255.
const SAME_COLOUR = 50;
// A limb that has turned this far catches the light differently, by up to these factors.
const TURNED = { degrees: 20, shades: [0.5, 0.7, 1, 1.4] };
// A colour that stays on the person for about two seconds is theirs, and was only hidden before.
const FRAMES_TO_ADOPT = 10;

const apart = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

const LIGHT_PROBES = 199;
const lightIn = ({ data }) =>
  median(range(LIGHT_PROBES), (n) => data[4 * Math.floor((n * data.length) / 4 / LIGHT_PROBES) + 1]);

/** The colours along each of a body's `segments` that is seen, with the picture's `light`. The body is in pixels. */
export function swatchesOf(body, segments, picture) {
  const light = lightIn(picture);
  const seen = segments.filter((ends) => ends.every((name) => isSure(body[name]) && isInside(body[name], picture)));
  return seen.map(([start, end]) => {
    const colours = STOPS.map((share) => {
      const [x, y] = ["x", "y"].map((axis) => Math.floor((1 - share) * body[start][axis] + share * body[end][axis]));
      const offset = 4 * (y * picture.width + x);
      return [...picture.data.subarray(offset, offset + 3)];
    });
    return { end, part: partOf(end), colours, light, way: directionTo(body[start], body[end]) };
  });
}

/** The colours that one person wears. */
export default function createPalette() {
  const own = [];
  let strangeFrames = 0;

  // The camera's exposure may have changed since, which lifts some colours as much as the room and others less.
  const matches = (known, colour, light, shade) =>
    [0, 0.5, 1].some(
      (share) =>
        apart(
          colour,
          known.colour.map((value) => shade * (value + share * (light - known.light))),
        ) <
        Math.min(1, shade) * SAME_COLOUR,
    );

  function isStrange({ part, colours, light, way }) {
    if (!own.some((known) => known.part === part)) return false;
    const lent = own.filter((known) => LENDERS[part]?.includes(known.part) ?? true);
    const shadesOf = (known) => (Math.abs(turnBetween(known.way, way)) > TURNED.degrees ? TURNED.shades : [1]);
    const isKnown = (colour) =>
      lent.some((known) => shadesOf(known).some((shade) => matches(known, colour, light, shade)));
    return colours.filter((colour) => !isKnown(colour)).length >= STRANGE_STOPS;
  }

  function learn({ swatches, strange }) {
    strangeFrames = strange.length > 0 ? strangeFrames + 1 : 0;
    if (strangeFrames > 0 && strangeFrames < FRAMES_TO_ADOPT) return;
    for (const { part, colours, light, way } of swatches) {
      // Only the typical colour: the odd one out is often the wall behind.
      const colour = least(colours, (one) => sum(colours, (other) => apart(one, other)));
      const isNew = !own.some((known) => known.part === part && apart(known.colour, colour) < SAME_COLOUR / 2);
      if (isNew) own.push({ part, colour, light, way });
    }
  }

  return { isStrange, learn };
}

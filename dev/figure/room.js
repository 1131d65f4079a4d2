import { knots, line, patch } from "./brush";
import { rigid } from "./warps";

// Centimetres, y up, with the figure's feet at the origin. Walls run far enough for any framing.
const FAR = 2000;
const WALL_FOOT = 22;
/** The outer edge of the door frame, from top to bottom: a true vertical. */
export const DOOR_EDGE = [170, 40].map((y) => [-46, y]);

const box = (left, bottom, right, top, colour, opacity = 1) =>
  `<path d="M${left} ${bottom}H${right}V${top}H${left}Z" fill="${colour}" fill-opacity="${opacity}"/>`;

export const SHADOW_FILL =
  '<radialGradient id="shadow"><stop offset="0.3" stop-opacity="0.22"/><stop offset="1" stop-opacity="0"/></radialGradient>';
export const floorShadow = (x, y, radius) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius / 5}" fill="url(#shadow)"/>`;

const floorboards = Array.from({ length: 41 }, (_, index) => (index - 20) * 15 + 6).map((x) =>
  line(knots(`${x},${WALL_FOOT} ${x * 3},-150`), "#BFA98C", 0.22, 0.55),
);

const door = [
  box(-128, WALL_FOOT, -45.4, 188.6, "#B9BFB9"),
  box(-127.4, WALL_FOOT, DOOR_EDGE[0][0], 188, "#FBFAF7"),
  box(-122, WALL_FOOT, -51.4, 182.6, "#A8957B"),
  box(-121.4, WALL_FOOT + 0.8, -52, 182, "#DCC8AA"),
  box(-110, 112, -64, 171, "#C9B493"),
  box(-109, 113, -65, 170, "#E9F0F0"),
  box(-121.4, WALL_FOOT + 0.8, -52, 36, "#D3D4D2"),
  `<circle cx="-57" cy="99" r="2" fill="#A3A8AC"/>`,
  line(knots("-57,99 -66,99"), "#858B90", 1.4),
];

const LEAF = "0,0! 3.6,5 3.8,11 0,19! -3.8,11 -3.6,5";
const LEAVES = [
  [57, 62, 48, "#6F9479"],
  [68, 60, -52, "#6F9479"],
  [60, 78, 24, "#5E856B"],
  [66, 75, -30, "#7FA487"],
  [63, 88, -4, "#7FA487"],
  [60, 52, 30, "#8FB195"],
  [64, 57, -12, "#5E856B"],
];
const plant = [
  floorShadow(62, 16, 14),
  ...LEAVES.map(([x, y]) => line(knots(`62.5,36 ${(62.5 * 2 + x) / 3},${y - 9} ${x},${y}`), "#587A62", 0.6)),
  ...LEAVES.flatMap(([x, y, deg, colour]) => {
    const warp = rigid([0, 0], [x, y], deg);
    return [patch(knots(LEAF, warp), colour), line(knots("0,0 0,16", warp), "#DCE8DC", 0.2, 0.5)];
  }),
  patch(knots("53,38! 72,38! 70,16.4! 62.5,15.2 55,16.4!"), "#F8F6F1"),
  patch(knots("53,38! 57.4,38! 58.6,15.6! 55,16.4!"), "#DDD9D0", 0.7),
];

const print = [
  box(45.4, 133.2, 75.4, 171.4, "#000", 0.07),
  box(46, 134, 76, 172, "#C9B493"),
  box(47, 135, 75, 171, "#FBFAF7"),
  `<circle cx="65" cy="160" r="4" fill="#E8C9A0"/>`,
  patch(knots("50,139! 50,151! 56,154 64,148.6 72,150! 72,139!"), "#BCCDC4"),
  patch(knots("50,139! 50,143! 58,143.6 66,147 72,144.6! 72,139!"), "#93AEA6"),
];

const STEEL = "#858B90";

/** For a figure that faces +x: one that is laid down, or one that sits with its knees bent square. */
export const FURNITURE = {
  couch: [
    ...[-76, 72].map((x) => box(x, 0, x + 4, 64, STEEL)),
    box(-88, 61, 88, 65, STEEL),
    box(-93, 65, 93, 76, "#4F6D7A"),
  ].join(""),
  desk: [
    floorShadow(-12, 0, 55),
    ...[-56, -18].map((x) => box(x, 0, x + 3, 37, STEEL)),
    box(-57, 36, -13, 41, "#4F6D7A"),
    box(-57, 36, -52.5, 86, "#4F6D7A"),
    box(42, 0, 45, 63, STEEL),
    box(-10, 62.5, 50, 66, "#A8957B"),
  ].join(""),
};

export const ROOM = [
  box(-FAR, WALL_FOOT, FAR, FAR, "#E4E9E5"),
  box(-FAR, -FAR, FAR, WALL_FOOT, "#DBCAB1"),
  ...floorboards,
  box(-FAR, WALL_FOOT - 1, FAR, WALL_FOOT + 8.4, "#000", 0.07),
  box(-FAR, WALL_FOOT, FAR, WALL_FOOT + 8, "#F8F7F3"),
  ...door,
  ...print,
  ...plant,
].join("");

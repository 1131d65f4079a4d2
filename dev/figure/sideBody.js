import { knots, line, patch, solid } from "./brush";
import { profile } from "./heads";
import { FAR_SKIN, GLOW, SEAM, SHIRT, SHORTS, SKIN } from "./tones";

const LEG = `8.5,72! 7.6,63 5.9,55 5.4,51.5 5.4,48.5 4.7,45.5 3.9,42 3.4,34 2.8,23 2.7,14 3.2,10.5 5,7.6 8.6,4.9 13,3.1
  16.4,2.5 18.4,1.7 18.4,0.4 16,0 11.5,0 5,0.5 -1,0 -4.4,0.3 -5.6,2.4 -4.8,5.4 -3.7,8.5 -3.4,13 -4.4,21 -6.7,30
  -7.2,36 -6.3,40.5 -5.4,48 -5.8,55.5 -7,63 -8,72!`;
const SHORTS_LEG = `7,104! 7.6,99 7.9,93 8.2,87 8.9,80 8.9,73 8.2,65! -7.6,65! -8.5,72 -9.2,77 -10.7,81 -11.9,85.5 -11.9,90
  -10.7,95 -8.4,100 -6.8,104!`;
const ARM = `3.9,130! 4.1,121 3.8,114 3.3,110.5 3.3,107 3.6,103 3.3,97 2.4,89 2.1,84 2.7,81.4 4.3,78.6 5.1,75.6 5.6,73
  4.8,72.4 3.9,74.2 3.2,76! 3.3,72 3.3,68 2.7,66.6 1.9,67! 1.3,65.6 0.2,66.2! -0.6,66 -1.3,67.4! -2.2,67.8 -2.9,71
  -3.3,75 -2.9,80 -2.2,83.5 -2.5,89 -3.6,98 -3.8,103 -3.9,105.5 -4,108 -3.9,111 -4.5,120 -4.5,130!`;
const SLEEVE = "-0.4,140.4 3.2,139 5,134.6 5.1,129 4.8,123.4! 0,122.6 -5.2,122.8! -5.6,129 -5.4,134.6 -3.8,139";
const NECK = "5.4,152! 4.2,147.6 4.2,144 5.4,140.6 7,137! -7.4,139! -6.1,144.5 -5,149 -5.4,154! 0,157!";
const TEE = `-6.6,143.6! -2,142.6 2.4,140.6 5.9,139.4! 8.2,135 11.2,129.6 12.8,125 12.4,120.6 10.9,116 9.6,110 9.7,104
  10,99.4! 1,99 -9,100.6! -7.3,106 -7.2,112 -8.8,120 -10.3,129 -9.6,136.6`;

function leg(side, warp, skin) {
  const on = (contour) => knots(contour, warp);
  return [
    solid(`${side}-leg`, on(LEG), skin, 3.6, [
      patch(on("9,66! 9,63.8! -9,62.6! -9,66!"), skin.line, 0.25),
      patch(on("-1,42! -2.6,33 -1.4,17! -1.2,30"), skin.shade, 0.3),
      patch(on("1.8,41! 2,30 1.4,17! 0.7,30"), GLOW, 0.22),
      patch(on("-1.6,62! -2.8,55 -2.4,48.5! -1.7,55"), skin.shade, 0.35),
      line(on("3.2,51 2.6,48.6 3.2,46.2"), skin.line, 0.18, 0.45),
      line(on("-1.3,8.8 -1.3,6.8 0.2,5.9 1.3,6.5"), skin.line, 0.18, 0.6),
      ["14.6,1.9 16.6,1.5 17.1,0.4", "13.4,1.4 15.2,1.1 15.7,0.2", "12.2,1 13.7,0.8 14.1,0.1"].map((toe) =>
        line(on(toe), skin.line, 0.14, 0.8),
      ),
    ]),
    solid(`${side}-shorts`, on(SHORTS_LEG), SHORTS, 5, [
      line(on("0,103 0,88.5 0,65"), SEAM, 0.3),
      line(on("9,66.8 -8,66.8"), SEAM, 0.16),
    ]),
  ];
}

function arm(side, warp, skin) {
  const on = (contour) => knots(contour, warp);
  return [
    solid(`${side}-arm`, on(ARM), skin, 2.6, [
      patch(on("5,124! 5,122! -5,120.6! -5,124!"), skin.line, 0.25),
      patch(on("1.4,105! 1.9,99 0.7,88! 0.4,98"), GLOW, 0.22),
      line(on("-2,108.4 -2.4,107 -2,105.6"), skin.line, 0.16, 0.45),
      ["1.9,67 1.8,70 1.6,73", "0.2,66.2 0.1,70 0,72.8", "-1.3,67.4 -1.5,70.4 -1.6,73.2"].map((finger) =>
        line(on(finger), skin.line, 0.15, 0.85),
      ),
    ]),
    solid(`${side}-sleeve`, on(SLEEVE), SHIRT, 3.4, [line(on("5,124.6 0,123.8 -5.4,124"), SHIRT.line, 0.14, 0.6)]),
  ];
}

export default function sideBody(skeleton, near) {
  const far = near === "left" ? "right" : "left";
  const on = (contour) => knots(contour, skeleton.torso);
  return [
    arm(far, skeleton[far].arm, FAR_SKIN),
    leg(far, skeleton[far].leg, FAR_SKIN),
    leg(near, skeleton[near].leg, SKIN),
    solid("neck", on(NECK), SKIN, 3, [
      patch(on("-1,155! 0.4,149.6 4.6,145.6! 7,150!"), SKIN.line, 0.3),
      line(on("-1.2,151 1.2,146 4,141.6"), SKIN.line, 0.18, 0.3),
    ]),
    solid("tee", on(TEE), SHIRT, 6, [
      line(on("-7,142.5 -2.2,141.5 2.2,139.5 6.4,138.3"), SHIRT.line, 0.16, 0.7),
      line(on("10,101 1,100.5 -9,102.1"), SHIRT.line, 0.14, 0.6),
      patch(on("13,120.6! 9,118.8 4,120.4! 8,117 11,115.4!"), SHIRT.shade, 0.4),
      patch(on("-7,111! -1,108.4 7,108! -1,107.4"), SHIRT.shade, 0.45),
    ]),
    profile(skeleton.head),
    arm(near, skeleton[near].arm, SKIN),
  ];
}

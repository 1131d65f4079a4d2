import { disc, knots, line, patch, solid } from "./brush";
import { BLUSH, EYE, HAIR, HAIR_SHINE, LIPS, SKIN } from "./tones";

const blush = (centre) => [1.1, 1.5, 1.9].map((radius) => disc(centre, radius, BLUSH, 0.07)).join("");
const strands = (warp, contours) => contours.map((contour) => line(knots(contour, warp), HAIR_SHINE, 0.2, 0.6));

const FACE = "0,168 5.4,166 7,161 6.8,156 5.8,151.6 3.2,148.5 0,147.5 -3.2,148.5 -5.8,151.6 -6.8,156 -7,161 -5.4,166";
const CROWN = "-7.2,158.6! -8.1,162.4 -7.2,167 -4,169.9 0,170.6 4,169.9 7.2,167 8.1,162.4 7.2,158.6!";

function ears(skeleton) {
  return ["left", "right"].map((side) => {
    const on = (contour) => knots(contour, skeleton[side].head);
    return solid(`${side}-ear`, on("6.4,159 7.6,160 8.3,158.6 7.9,156.2 7,154.7 6.2,155.2"), SKIN, 0.6, [
      line(on("7.2,158.9 7.7,158.6 7.3,156.4"), SKIN.line, 0.16, 0.7),
    ]);
  });
}

function halfFace(warp) {
  const on = (contour) => knots(contour, warp);
  return [
    blush(warp([4.2, 155.2])),
    patch(on("1.6,159! 2.6,160.2 4,160.2 4.9,159.2!"), SKIN.shade, 0.45),
    patch(on("1.7,158.8! 2.6,159.6 3.7,159.6 4.6,159! 3.7,158.4 2.6,158.4"), EYE.white),
    disc(warp([3.1, 159.05]), 0.64, EYE.iris),
    disc(warp([3.1, 159.05]), 0.3, EYE.lash),
    line(on("1.7,158.85 2.6,159.62 3.7,159.62 4.8,159.05"), EYE.lash, 0.24),
    patch(on("1.3,160.9! 1.5,161.4! 3.9,161.8 5.5,160.8! 3.8,161.3"), HAIR.light),
    line(on("0,154.3 0.6,154.5 1.2,154.5 1.35,155.1"), SKIN.line, 0.17, 0.85),
    patch(on("-0.1,151.9! 2.3,152.25! 1.3,151.25 -0.1,150.95!"), LIPS.lower),
    patch(on("-0.1,152.4! 0.7,152.55 2.3,152.25! 1,151.8 -0.1,151.75!"), LIPS.upper),
    line(on("0,151.8 1.2,151.87 2.45,152.35"), LIPS.line, 0.13),
  ];
}

export function face(skeleton) {
  const { head } = skeleton;
  const on = (contour) => knots(contour, head);
  const hairline = "6.4,161.6 4.8,164.4 2.2,166.2! -1.4,164.4 -5,162.6 -6.5,160.6";
  return [
    solid("bun", on("0,174.2 3.2,173 4,170.4 0,168 -4,170.4 -3.2,173"), HAIR, 2, [
      strands(head, ["-2.6,170.6 -1.4,172.6 1,173.4", "0,170.8 1.4,172.2 2.8,172.2"]),
    ]),
    ears(skeleton),
    solid("face", on(FACE), SKIN, 2.2, [
      line(on(hairline), SKIN.line, 1.2, 0.22),
      patch(on("-0.9,159.6! -0.8,157 -1.3,155 0,154.3! -0.5,155.4 -0.4,157.4"), SKIN.shade, 0.55),
      halfFace(skeleton.left.head),
      halfFace(skeleton.right.head),
      [3.35, -2.85].map((x) => disc(head([x, 159.25]), 0.14, EYE.white)),
      line(on("-0.9,150 0,149.85 0.9,150"), SKIN.line, 0.16, 0.35),
    ]),
    solid("hair", on(`${CROWN} ${hairline}`), HAIR, 2, [
      strands(head, ["1.8,167 -2.6,166 -6.6,162.6", "1.6,168.2 -3,167.8 -6.6,165", "3,167 5.6,165.4 7.2,162"]),
    ]),
  ];
}

export function backOfHead(skeleton) {
  const { head } = skeleton;
  const swept = ["1,152.6 1.4,158 0.8,164", "3.6,153.6 4.4,159 2.6,164.6", "6.2,157.6 6.4,162.4 4,166"];
  return [
    ears(skeleton),
    solid("hair", knots(`${CROWN} 6,154.6 3.6,152 0,150.6 -3.6,152 -6,154.6`, head), HAIR, 4, [
      strands(skeleton.left.head, swept),
      strands(skeleton.right.head, swept),
      disc(head([0, 168.4]), 4.6, HAIR.line, 0.5),
    ]),
    solid("bun", knots("0,174.2 3.2,173 4.3,169.6 3,166.2 0,165.2 -3,166.2 -4.3,169.6 -3.2,173", head), HAIR, 2, [
      strands(head, ["-3,168 -2.2,171.8 1.4,173", "-1,166.6 2.4,167.6 2.8,171", "-1,168.6 -0.4,171 1.4,170.4"]),
    ]),
  ];
}

const PROFILE = `0,168 6.4,167 8.8,163.6 9.4,160.8 9.2,159.2 10.2,157.2 11.3,155.4 10.9,154.6 9.7,154.1! 9.8,153.3 10.2,152.6
  9.6,151.9! 9.9,151.2 9.1,150.2 9.1,148.8 7.8,147.6 4.6,148.4 1.4,150.8 -0.4,154.6 -4,158`;
const PROFILE_HAIR = `8.4,165! 7.8,167.2 4.4,169.9 -1,170.6 -6.2,168.4 -9.1,163.6 -8.8,158.4 -6.8,154.2 -5,151.6! -3.2,153.6
  -2,157 0,159.4! 1.4,157.6! 2.4,160.6 4.2,162.6 6,164.2`;

export function profile(head) {
  const on = (contour) => knots(contour, head);
  return [
    solid("bun", on("-8,173.4 -4.6,172 -4,168 -7,164.8 -11,165.4 -12.4,168.8 -11.2,172"), HAIR, 2.4, [
      strands(head, ["-11,167 -10.4,170.6 -7.4,172.4", "-9.2,167 -8.6,169.6 -6.2,171"]),
    ]),
    solid("face", on(PROFILE), SKIN, 1.6, [
      blush(head([6, 155.2])),
      patch(on("6.4,159! 7.4,159.55 8.3,159.5! 8.2,158.45! 7.3,158.55"), EYE.white),
      patch(on("7.9,159.55 8.3,159 8,158.45 7.55,159"), EYE.iris),
      line(on("6.3,159 7.4,159.58 8.6,159.6"), EYE.lash, 0.24),
      patch(on("9,160.9! 8.9,161.4! 7,161.7 5.4,160.8! 7,161.2"), HAIR.light),
      line(on("10.2,154.8 9.3,154.7 9,155.4"), SKIN.line, 0.17, 0.85),
      patch(on("8,152.1! 9.7,151.9! 10.4,151.2 9.4,150.8"), LIPS.lower),
      patch(on("8,152.1! 9.9,153! 10.6,152.4 9.7,151.8!"), LIPS.upper),
      line(on("7.9,152.15 8.8,151.9 9.7,151.9"), LIPS.line, 0.13),
    ]),
    solid("hair", on(PROFILE_HAIR), HAIR, 3, [
      strands(head, ["7,166.4 1.6,168.8 -4.4,168.2", "4.4,164 -0.6,166 -5.6,166.8", "1.4,161 -3,163 -6.6,165.6"]),
      strands(head, ["-4.6,154.6 -6.6,159 -7.6,164"]),
    ]),
    solid("ear", on("0.4,158.8 -0.8,160.3 -2.5,159.6 -2.7,157.4 -1.5,155.2 -0.2,154.6 0.5,156"), SKIN, 0.8, [
      line(on("-0.2,158.6 -1.2,159.5 -2,158.4 -1.2,156.2"), SKIN.line, 0.16, 0.8),
      patch(on("-0.2,158 -1,157.8 -0.8,156.6 -0.1,156.7"), SKIN.line, 0.5),
    ]),
  ];
}

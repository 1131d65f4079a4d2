import { knots, line, patch, solid } from "./brush";
import { backOfHead, face } from "./heads";
import { GLOW, SEAM, SHIRT, SHORTS, SKIN } from "./tones";

const SIDES = ["left", "right"];
const OUTER_LEG = "16.3,72! 15.2,62 14,54 13.7,48 13.7,43 14.4,36 13.9,28 12.3,18 11.5,11.5 11.9,7.6";
const INNER_LEG = "5.6,8.2 6.1,12 5.6,19 4,28 3.5,35 4.3,42 3.8,47.5 3.5,53 2.6,62 1.7,72!";
const TOES = "12,5 13.4,1.8 14.4,-0.4 13.8,-1.5 11.6,-2.1 8.8,-2.4! 7.2,-2.7 5.8,-1.8 5.5,0.6 5.9,4.6";
const HEEL = "11.7,5.4 13.4,3.6 14.2,2 13.2,1.1 11.6,0.4 9,-0.5 6.3,0.1 5.6,2.2 6.1,5.2";
const SHORTS_HALF = "0,104! 12.4,104! 15.2,97 17.2,89 17.6,82 17,73 15.9,65.4! 9,64.6 2,65! 1.2,72 0.7,78 0,79.6!";
const ARM = `20,126! 19.9,121 19.5,113 19.4,110 19.5,107 19.8,103 19.5,97 18.5,89 18.1,84 18.4,81 19,76.5 18.8,72.4
  17.7,68.4 16.2,66.2 15.3,66.4! 14.5,67.2 15,70 14.9,73.4 14.4,75.6! 13.8,73.6 13,72.2 12.3,72.8 12.5,76 13,79.6
  13.9,83.4 13.7,89 12.6,97 12.4,103 12.6,107 12.5,111 12,120 12.2,126!`;
const SLEEVE = "18.2,138.6 20,134.8 20.4,129 20.4,123.4! 16,122.6 11.7,122.8!";
const ARMHOLE = "13.8,126.4! 13.7,132 14.6,140.4!";
const NECK_HALF = "0,156! 5,156! 4.7,150 4.8,146 6.4,143.6 10,141.6! 8,134! 0,134!";
const TEE_HALF =
  "6.6,143.8! 11,141.9 14.8,140.3! 14.5,133 14.4,126 14.2,121 13,114 12.5,109 13.4,104 15.2,99.4! 8,98.5 0,98.2!";
const NECKLINE = { front: "0,137.4! 3.4,138.2 5.7,140.6", back: "0,142.2! 3.6,142.6" };
const COLLAR = { front: "0,136.3 3.9,137.2 6.7,140 7.7,143.4", back: "0,141.1 4,141.5 8,143.2" };

// Marks on the left half: [contour, opacity]. Creases are lines and hollows are patches of shade.
const MARKS = {
  front: {
    legCreases: [
      "6.7,47.4 7.4,45.4 9,44.8 10.6,45.6",
      "7,51.4 8.8,52.1 10.6,51.4",
      ...["8.8,-2.4 8.6,0", "10.4,-2.2 10.1,-0.1", "11.8,-2 11.4,0", "13.1,-1.7 12.6,0.1"],
    ],
    legHollows: ["6.4,42! 6.2,32 7.6,18! 7.3,31", "5,61! 5,55 6.4,51.6! 5.9,56"],
    teeHollows: ["2,120.6! 7,118.4 13.4,121! 11.6,117.6 6.6,116.8", "13,110! 9,106.8 3,105.6! 9,105.8"],
    neckCreases: ["1.2,139.6 3.4,140.5 6.4,140.8"],
    shortsSeams: ["0,99 0,80", "13.2,99 15,87 14.2,65"],
  },
  back: {
    legCreases: ["6,48 8.8,47.4 11.6,48", "7.9,15 8,9 7.4,4.6", "9.7,15 9.6,9 10.2,4.6"],
    legHollows: ["8.8,41! 8.2,31 5.6,25.6! 8.8,29.6"],
    teeHollows: ["4.4,134! 4.8,126 9.6,122.4! 5.9,126.6", "0,136! 0.5,120 0,104!", "13,110! 9,106.8 3,105.6! 9,105.8"],
    neckCreases: [],
    shortsSeams: ["0,99 0,80", "1,81 6,79 12.4,80.6"],
  },
};

/** The figure from the front or the back. */
export default function frontBody(skeleton, view) {
  const marks = MARKS[view];
  const onBoth = (part, contours) => SIDES.flatMap((side) => contours.map((one) => knots(one, skeleton[side][part])));
  const whole = (part, half) => [...knots(half, skeleton.left[part]), ...knots(half, skeleton.right[part]).reverse()];

  const legs = SIDES.map((side) => {
    const on = (contour) => knots(contour, skeleton[side].leg);
    return solid(`${side}-leg`, on(`${OUTER_LEG} ${view === "front" ? TOES : HEEL} ${INNER_LEG}`), SKIN, 3.4, [
      patch(on("0,66! 0,62.6! 18,63.8! 18,66!"), SKIN.line, 0.25),
      patch(on("10.6,42! 11.4,33 9.8,17! 9.6,31"), GLOW, 0.22),
      marks.legHollows.map((hollow) => patch(on(hollow), SKIN.shade, 0.3)),
      marks.legCreases.map((crease) => line(on(crease), SKIN.line, 0.17, 0.5)),
    ]);
  });

  const arms = SIDES.flatMap((side) => {
    const on = (contour) => knots(contour, skeleton[side].arm);
    return [
      solid(`${side}-arm`, on(ARM), SKIN, 2.4, [
        patch(on("11,124! 11,121! 21,121.6! 21,124!"), SKIN.line, 0.25),
        line(on("14.6,107.2 16,106.6 17.4,107.1"), SKIN.line, 0.16, 0.45),
        ["15.3,66.4 16.3,69.8 16.5,73.4", "16.6,66.8 17.6,70.2 17.8,73.4"].map((finger) =>
          line(on(finger), SKIN.line, 0.15, 0.8),
        ),
      ]),
      solid(`${side}-sleeve`, [...on(SLEEVE), ...knots(ARMHOLE, skeleton[side].torso)], SHIRT, 2.6, [
        line(on("11,124 16,123.8 21,124.6"), SHIRT.line, 0.14, 0.6),
      ]),
    ];
  });

  const trunk = [
    solid("shorts", whole("leg", SHORTS_HALF), SHORTS, 5, [
      onBoth("leg", [...marks.shortsSeams, "1.6,66.8 9,66.4 16.4,67.2"]).map((seam) => line(seam, SEAM, 0.18, 0.7)),
    ]),
    solid("neck", whole("torso", NECK_HALF), SKIN, 2.6, [
      view === "front" ? patch(whole("torso", "0,145! 3,146 5.4,149.6! 0,152!"), SKIN.line, 0.33) : "",
      onBoth("torso", marks.neckCreases).map((crease) => line(crease, SKIN.line, 0.18, 0.5)),
    ]),
    solid("tee", whole("torso", `${NECKLINE[view]} ${TEE_HALF}`), SHIRT, 6, [
      onBoth("torso", marks.teeHollows).map((hollow) => patch(hollow, SHIRT.shade, 0.25)),
      onBoth("torso", [COLLAR[view], "0,99.7 8,100 15,100.9"]).map((seam) => line(seam, SHIRT.line, 0.15, 0.65)),
    ]),
  ];

  return view === "front" ? [legs, trunk, face(skeleton), arms] : [legs, arms, trunk, backOfHead(skeleton)];
}

import { sum } from "d3-array";
import { regionAround, toPhoto } from "./region";
import { inputTensor, sigmoid } from "./tensors";

const INPUT = { side: 224, low: -1 };
const VALUES_PER_BOX = 12;
const GRIDS = [
  { cells: 28, perCell: 2 },
  { cells: 14, perCell: 2 },
  { cells: 7, perCell: 6 },
];
const MIN_LOGIT = -1;
const SAME_FACE_OVERLAP = 0.3;

/** The faces that the detector sees in a region, likeliest first: `{ score, face }` and the body's likely `region`. */
export async function findPeople({ photo, run }, within) {
  const [values, logits] = await run("detector", () => inputTensor(photo, within, INPUT));
  const boxes = [];
  logits.forEach((logit, index) => logit >= MIN_LOGIT && boxes.push(readBox(values, index, sigmoid(logit))));
  boxes.sort((a, b) => b.score - a.score);

  return groupByFace(boxes).map((group) => {
    const [{ score, face }] = group;
    const blend = (key) => sum(group, (box) => box[key] * box.score) / sum(group, (box) => box.score);
    const hips = toPhoto(within, blend("hipsX"), blend("hipsY"));
    return {
      score,
      face: { ...toPhoto(within, face.x, face.y), size: face.width * within.size },
      region: regionAround(hips, toPhoto(within, blend("topX"), blend("topY"))),
    };
  });
}

function anchorOf(index) {
  let rest = index;
  for (const { cells, perCell } of GRIDS) {
    const cell = Math.floor(rest / perCell);
    if (cell < cells * cells) return [((cell % cells) + 0.5) / cells, (Math.floor(cell / cells) + 0.5) / cells];
    rest -= cells * cells * perCell;
  }
}

function readBox(values, index, score) {
  const [u, v] = anchorOf(index);
  const at = (offset) => values[index * VALUES_PER_BOX + offset] / INPUT.side;
  const face = { x: u + at(0), y: v + at(1), width: at(2), height: at(3) };
  return { score, face, hipsX: u + at(4), hipsY: v + at(5), topX: u + at(6), topY: v + at(7) };
}

function groupByFace(boxes) {
  const groups = [];
  for (const box of boxes) {
    const group = groups.find(([best]) => overlap(best.face, box.face) > SAME_FACE_OVERLAP);
    if (group) group.push(box);
    else groups.push([box]);
  }
  return groups;
}

function overlap(a, b) {
  const along = (centre, size) =>
    Math.max(0, Math.min(a[size], b[size], (a[size] + b[size]) / 2 - Math.abs(a[centre] - b[centre])));
  const shared = along("x", "width") * along("y", "height");
  return shared / (a.width * a.height + b.width * b.height - shared);
}

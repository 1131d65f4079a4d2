import { displayNameOf, offerOrder } from "./landmarks";
import { LANDMARKS } from "../pose/blazePose/landmarks";

const all = LANDMARKS.map((landmark) => ({ landmark }));
const names = (points) => points.map(({ landmark }) => displayNameOf(landmark));

test("a side view lists the near side's joints first, from head to toe", () => {
  const offered = offerOrder(all, "right");
  const near = ["ear", "shoulder", "elbow", "wrist", "hip", "knee", "ankle", "heel", "toes"];
  expect(names(offered.slice(0, 10))).toEqual([...near.map((part) => `Right ${part}`), "Left ear"]);
  for (const { landmark, far } of offered) expect(far).toBe(landmark.includes("left"));
});

test.each(["front", "back", undefined])("the %s view lists the joints in pairs, none of them far", (view) => {
  const offered = offerOrder(all, view);
  expect(names(offered.slice(0, 4))).toEqual(["Left ear", "Right ear", "Left shoulder", "Right shoulder"]);
  expect(offered.filter(({ far }) => !far)).toHaveLength(33);
});

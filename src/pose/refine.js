import { mean } from "d3-array";
import { lookAt } from "./lookAt";

export async function refine(scene, region) {
  const view = (turn, mirrored) => ({ ...region, size: 0.9 * region.size, turn: region.turn + turn, mirrored });
  const views = await Promise.all([view(0.14, false), view(-0.14, true)].map((each) => lookAt(scene, "heavy", each)));
  const blend = (index, key) => [key, mean(views.map(({ points }) => points[index][key]))];
  return {
    region: views[0].region,
    presence: mean(views.map(({ presence }) => presence)),
    points: views[0].points.map((point, index) =>
      Object.fromEntries(Object.keys(point).map((key) => blend(index, key))),
    ),
  };
}

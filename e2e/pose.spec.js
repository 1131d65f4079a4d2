import { expect, test } from "./support/fixtures";
import { DETECTING, figurePhoto, measuring } from "./support/measuring";

test("the models and Skia load at the first detection, and not before", async ({ app, context }) => {
  const loaded = new Set();
  context.on("request", (request) => {
    const [name] = request.url().match(/pose_[a-z]+|canvaskit/) ?? [];
    if (name) loaded.add(name);
  });
  await app.open();
  await measuring(app).importPhoto((await figurePhoto({ view: "front" })).file);
  expect([...loaded]).toEqual([]);

  await app.tap("Detect pose");
  await expect
    .poll(() => [...loaded].sort(), DETECTING)
    .toEqual(["canvaskit", "pose_detector", "pose_full", "pose_heavy"]);
});

import { captionOf, trialOf, trialPhrase } from "./catalog";
import { TESTS } from "./table";

test.each([
  [{ ...trialOf("knee_flexion", "right"), view: "right" }, "Right knee flexion"],
  [{ ...trialOf("seated_desk"), view: "left" }, "Seated at a desk, left side"],
  [{ ...trialOf("standing_posture"), view: "front" }, "Front"],
  [{ position: "other", view: "right" }, "Right side"],
  [trialOf("knee_flexion", "right"), undefined],
])("a list calls the photo %j %s", (photo, caption) => {
  expect(captionOf(photo)).toBe(caption);
});

test("every test can be named inside a sentence", () => {
  expect(Object.keys(TESTS).filter((test) => !trialPhrase({ test }))).toEqual([]);
});

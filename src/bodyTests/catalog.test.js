import { captionOf, trialOf } from "./catalog";

test.each([
  [{ ...trialOf("knee_flexion", "right"), view: "right" }, "Right knee flexion"],
  [{ ...trialOf("seated_desk"), view: "left" }, "Seated at a desk, left side"],
  [{ ...trialOf("standing_posture"), view: "front" }, "Front"],
  [{ position: "other", view: "right" }, "Right side"],
  [trialOf("knee_flexion", "right"), undefined],
])("a list calls the photo %j %s", (photo, caption) => {
  expect(captionOf(photo)).toBe(caption);
});

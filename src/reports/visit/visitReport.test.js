import { head, kneeCheck, shoulders } from "../../../test/measuredFigure";
import { wordsOf } from "../../../test/reportContents";
import { visitChanges } from "../../change/history";
import { CHANGE_NOTE, shownChange } from "../../change/phrases";
import { A4 } from "../paper";
import { contentsOf } from "./readContents";
import visitReport from "./visitReport";

/** The words of the report on the visit of the last of `measured`. */
function reportOn(...measured) {
  const { visitId: id, capturedAt: startedAt } = measured.at(-1).photo;
  const photos = measured.map(({ photo }) => photo).filter(({ visitId }) => visitId === id);
  const contents = contentsOf({ visit: { id, startedAt, photos, plan: [] } }, measured, 1);
  return wordsOf(visitReport(contents, { sources: [], paper: A4, decimals: 1 }));
}

test("it gives the review's change beside the earlier value, and says when one has held", () => {
  const measured = [head(1, "left", 40), head(8, "left", 20), head(15, "right", 20.2), head(15, "left", 20)];
  const { detail } = shownChange(visitChanges(measured, "visit 15", 1)[0].sincePrevious, 1);
  const words = reportOn(...measured);
  expect(words).toContain("Head position Head forward 20.0° Head forward 20.1°");
  expect(words).toContain(`Too small to tell from these photos ${detail}`);
  expect(words).toContain("Since 1 Mar 2026: the measurement has changed");
  expect(words).toContain("Changed, and held 19.9° further back since 1 Mar 2026");
  expect(words).toContain(CHANGE_NOTE);
});

test("a knee's two photos of one view are both in it, under the summary", () => {
  const words = reportOn(...kneeCheck(1, 3, 72), ...kneeCheck(8, 3, 112));
  expect(words).toMatch(/Right knee 3–112°, up 40°.* Right knee extension .* Right knee flexion .*Range of motion/);
  expect(words).toContain("Right knee flexion 72.0° 112.0°");
  expect(words).toContain("Right knee extension 3.0° short of straight 3.0° short of straight");
});

test("it gives no number between two methods", () => {
  const words = reportOn(head(1, "left", 29.4), head(8, "left", 20, { by: "new" }));
  expect(words).toContain("Measured differently");
  expect(words).not.toMatch(/[ -]9\.4°|Changed/);
});

test("an unanswered doubt reaches it, and the doubted values do not", () => {
  const analysis = { doubts: [{ code: "unsureView", seen: "back" }] };
  const words = reportOn(head(1, "left", 20), shoulders(1, "front", 9, { analysis }));
  expect(words).toMatch(/Still to check Front: .*swap left and right.* left out\./);
  expect(words).not.toContain("shoulder lower");
});

test("a test that was both photographed and read with a goniometer has a row for each", () => {
  const measured = [...kneeCheck(1, 3, 72), ...kneeCheck(8, 3, 112)];
  const { visitId, capturedAt } = measured.at(-1).photo;
  const typed = [{ id: "a", visitId, test: "knee_flexion", testSide: "right", degrees: 118, takenAt: capturedAt }];
  const visit = { id: visitId, startedAt: capturedAt, photos: [], plan: [] };
  const words = wordsOf(
    visitReport(contentsOf({ visit, typed }, measured, 1), { sources: [], paper: A4, decimals: 1 }),
  );
  expect(words).toContain("Right knee flexion 72.0° 112.0°");
  expect(words).toMatch(/Right knee flexion \(goniometer\) [^R]*118\.0°/);
});

test("it says, as the review does, where a tilted camera could make a change", () => {
  const wordsWith = (level) => reportOn(shoulders(1, "front", 0, level), shoulders(8, "front", 9, level));
  expect(wordsWith()).toContain("a tilted camera could make this change");
  expect(wordsWith({ levelDeg: 0, levelSource: "line" })).not.toContain("tilted camera");
});

import { canMatch } from "../compare/pairs";
import { answerOf } from "../change/answer";
import { historyOf, latestChanges } from "../change/history";
import { shownChange } from "../change/phrases";
import { progressCharts } from "../change/progressCharts";
import { trialOf } from "../bodyTests/catalog";
import { toRadians } from "./geometry";

const at = (x, y) => ({ x, y, source: "manual", zoom: 3 });

/** A line that leans clockwise by `degrees`, on a close-up of which nothing else is known. */
function line(day, ownName, degrees, { side = "left", ...fields } = {}) {
  const photo = { id: `${day}`, personId: "ada", width: 900, height: 900, ...fields };
  const top = at(0.5 + 0.6 * Math.sin(toRadians(degrees)), 0.9 - 0.6 * Math.cos(toRadians(degrees)));
  return {
    photo: { ...photo, capturedAt: new Date(2026, 2, day, 12).toISOString() },
    measurement: { kind: "line", reference: "vertical", name: null, ownName, side, points: [at(0.5, 0.9), top] },
  };
}

const changeIn = (...measured) => shownChange(latestChanges(historyOf(measured)[0], 1).sinceFirst, 1);

test("a name is one chart in any case, accents or spacing, under its latest spelling, with a line for each side", () => {
  const history = historyOf([
    line(1, "Tendón line", 20),
    line(8, "TENDON  LINE", 5),
    line(8, "tendon line", 1, { side: "right" }),
    line(8, "Heel", 1),
  ]);
  const charts = progressCharts(history).map(({ title, lines }) => [title, lines.map(({ values }) => values.length)]);
  expect(charts).toEqual([
    ["Heel", [1]],
    ["TENDON  LINE", [2, 1]],
  ]);
  const { changed } = answerOf(history.map((values) => latestChanges(values, 1).sinceFirst));
  expect(shownChange(changed[0], 1)).toMatchObject({
    fromTo: "+20.0° → +5.0°",
    later: { title: "TENDON  LINE, left" },
  });
});

test("a tilted phone is no change in a line", () => {
  const tilted = line(8, "Heel", 12, { levelDeg: 8, levelSource: "sensor" });
  expect(changeIn(line(1, "Heel", 20), tilted)).toMatchObject({ difference: 0, verdict: "tooSmall" });
});

test("no change is claimed across views or tests, though a photo of which neither is known is taken to be alike", () => {
  const first = line(1, "Heel", 20, { view: "back", ...trialOf("standing_posture") });
  const verdictOn = (fields) => changeIn(first, line(8, "Heel", -20, fields)).verdict;
  expect([{ view: "front" }, { position: "lying" }, {}].map(verdictOn)).toEqual([
    "otherMethod",
    "otherMethod",
    "changed",
  ]);
});

test("Compare pairs a name only with the same name and side", () => {
  const others = [line(8, "HEEL", 5), line(8, "Heel", 5, { side: "right" }), line(8, "Shin", 5)];
  expect(others.map(({ measurement }) => canMatch(line(1, "Heel", 20).measurement, measurement))).toEqual([
    true,
    false,
    false,
  ]);
});

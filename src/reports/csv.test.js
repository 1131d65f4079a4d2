import fc from "fast-check";
import Papa from "papaparse";
import createTestStorage, { rightAngleOn } from "../../test/createTestStorage";
import { kneeCheck, shoulders } from "../../test/measuredFigure";
import { measurementAt, PHOTO } from "../../test/measurements";
import { everyNamedOn } from "../../test/reportContents";
import { visitChanges } from "../change/history";
import { VIEWS } from "../measure/named/views";
import { shownReadings } from "../measure/readings";
import { CancelledError } from "../utils/errors";
import { csvLines, csvText, degreesCell } from "./csv";
import { CSV_LAYOUTS } from "./csvLayouts";
import measurementsCsv from "./measurementsCsv";

const parsed = (text) => Papa.parse(text, { header: true, delimiter: ",", newline: "\r\n", skipEmptyLines: true }).data;

function rowsOf(layout, measurement, { decimals = 1, ...photo } = {}) {
  const { header, rowsOf: toRows } = CSV_LAYOUTS[layout];
  return parsed(csvText(header, toRows({ measurement, photo: { ...PHOTO, ...photo } }, decimals)));
}

const anglesIn = (rows) => rows.map((row) => `${row.point_index} ${row.angle_index} ${row.angle_deg}`.trim());
const ZIGZAG = [100, 90, 190, 190].map((y, index) => [100 * (index + 1), y]);
const TILT = measurementAt(ZIGZAG, { kind: "tilt", reference: "horizontal" });

test("a file has a byte order mark, the header, and a line for each point", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const photo = await addPhoto({ label: 'Knee, "left"', capturedAt: "2026-03-04T12:00:00Z" });
  const [{ id }] = await storage.measurements.save([rightAngleOn(photo)]);
  const start = `${id},"Knee, ""left""",2026-03-04T12:00:00.000Z,angle,`;
  expect((await measurementsCsv(storage, [id, "deleted"], { layout: "points", decimals: 1 })).split("\r\n")).toEqual([
    "\uFEFFrecord_id,label,captured_at,kind,reference,point_index,x,y,angle_index,angle_deg",
    `${start},1,0.25,0.25,,`,
    `${start},2,0.25,0.75,1,90.0`,
    `${start},3,0.75,0.75,,`,
    "",
  ]);

  const cancelled = { layout: "points", decimals: 1, signal: { aborted: true } };
  await expect(measurementsCsv(storage, [id], cancelled)).rejects.toThrow(CancelledError);
});

test("an angle stands on the row of its vertex, and a tilt where its segment starts", () => {
  const bends = measurementAt(ZIGZAG, { kind: "consecutive" });
  expect(anglesIn(rowsOf("points", bends))).toEqual(["1", "2 1 129.3", "3 2 135.0", "4"]);
  expect(anglesIn(rowsOf("points", TILT, { levelDeg: 2 }))).toEqual(["1 1 -5.7", "2 2 45.0", "3 3 0.0", "4"]);
  expect(anglesIn(rowsOf("points", TILT, { decimals: 0 }))).toEqual(["1 1 -6", "2 2 45", "3 3 0", "4"]);
});

test("by point, a named angle has its name, its side and the value on screen", () => {
  const knee = everyNamedOn("left", { kneeFlexion: 60.2 }).find(({ name }) => name === "knee_angle");
  expect(rowsOf("points", knee)[1]).toMatchObject({ kind: "knee_angle.left", angle_deg: "60.2" });
  expect(rowsOf("angles", knee)).toMatchObject([
    {
      ...{ title: "Left knee angle", name: "knee_angle", side: "left", view: "left", reading: "Knee flexion 60.2°" },
      ...{ kind: "angle", angle_deg: "60.2", geometric_deg: "119.8", level_correction_deg: "" },
      plus_minus_deg: expect.stringMatching(/^\d+\.\d$/),
    },
  ]);
});

test.each(Object.keys(VIEWS))("both layouts say what the screen says of every named angle from the %s", (view) => {
  const pose = { shoulderLevel: -3, headTilt: 4, forwardHead: 9, trunkLean: -2, kneeFlexion: -5 };
  for (const measurement of everyNamedOn(view, pose)) {
    const onScreen = shownReadings(measurement, { ...PHOTO, levelDeg: 1.5 }, 1).map(({ valueText }) => valueText);
    for (const layout of Object.keys(CSV_LAYOUTS)) {
      const rows = rowsOf(layout, measurement, { levelDeg: 1.5 }).filter((row) => row.angle_deg);
      expect(rows.map((row) => `${row.angle_deg}°`)).toEqual(onScreen);
    }
  }
});

test("an undated photo has no date", () => {
  for (const layout of Object.keys(CSV_LAYOUTS)) {
    expect(rowsOf(layout, TILT, { capturedAt: "2026-03-04T12:00:00Z", undated: true })[0].captured_at).toBe("");
  }
});

test("with semicolons, numbers have decimal commas and text stays as it is", () => {
  const row = ["v1.5; b", "2026-03-04T12:00:00.000Z", 0.25, degreesCell(-5, 1), null, false];
  expect(csvLines([row], "semicolon")).toBe('"v1.5; b";2026-03-04T12:00:00.000Z;0,25;-5,0;;false\r\n');
});

describe("a visit's value", () => {
  /** The rows of the measurements at those places in the list. */
  async function rowsFor(measured, ...places) {
    const among = ({ ids }) => measured.filter(({ measurement }) => ids?.includes(measurement.id) ?? true);
    const storage = {
      typed: { list: async () => [] },
      people: { get: async () => ({ name: "Ada" }) },
      measurements: {
        withPhotos: async (filter) => among(filter),
        outline: async (filter) => among(filter).map((one) => one.measurement),
      },
    };
    const ids = places.map((place) => measured[place].measurement.id);
    return parsed(await measurementsCsv(storage, ids, { layout: "angles", decimals: 1 }));
  }
  const first = [shoulders(1, "front", 10), shoulders(1, "back", 11)];

  test("joins both views, whatever is ticked, and has the change that the review shows", async () => {
    const measured = [...first, shoulders(9, "front", 1), shoulders(9, "back", 2)];
    const [{ value, sincePrevious }] = visitChanges(measured, "visit 9", 1);
    expect(await rowsFor(measured, 3)).toMatchObject([
      {
        ...{ angle_deg: "2.0", visit_id: "visit 9", visit_angle_deg: "1.5", visit_views: "front+back" },
        ...{ visit_method: "hand", visit_noise_deg: value.noise.toFixed(1) },
        ...{ change_since: first[0].photo.capturedAt, change_deg: "-9.0", change_verdict: "Changed" },
        change_plus_minus_deg: sincePrevious.plusMinus.toFixed(1),
      },
    ]);
  });

  test("comes with its test, which tells a bent knee from a straightened one", async () => {
    const rows = await rowsFor([...kneeCheck(1, 3, 112), first[0]], 0, 1, 2);
    expect(rows.map((row) => row.test)).toEqual(["knee_extension.right", "knee_flexion.right", "standing_posture"]);
  });

  test("has no change in degrees against another method", async () => {
    expect(await rowsFor([...first, shoulders(9, "front", 1, { by: ["hand", "p2"] })], 2)).toMatchObject([
      { method: "hand+detected:p2", change_deg: "", change_plus_minus_deg: "", change_verdict: "Measured differently" },
    ]);
  });

  test("is absent for a photo whose view is in doubt, and the row says so", async () => {
    const doubted = shoulders(9, "front", 1, { analysis: { doubts: [{ code: "unsureView" }] } });
    expect(await rowsFor([...first, doubted], 2)).toMatchObject([
      { doubts: "unsureView", visit_angle_deg: "", change_deg: "" },
    ]);
  });

  test("is absent for what does not count", async () => {
    const measured = [...first, shoulders(1, "back", 12, { savedAt: 2 }), shoulders(9, "front", 1, { undated: true })];
    expect((await rowsFor(measured, 1, 2, 3)).map((row) => row.visit_angle_deg)).toEqual(["", "11.0", ""]);
  });
});

test("by angle, a named tilt is levelled, and a plain one has its levelled value beside it", () => {
  const shoulders = everyNamedOn("back", { shoulderLevel: 3 }).find(({ name }) => name === "shoulder_level");
  expect(rowsOf("angles", shoulders, { levelDeg: -2 })).toMatchObject([{ angle_deg: "1.0", geometric_deg: "3.0" }]);
  const [first, ...others] = rowsOf("angles", TILT, { levelDeg: -2 });
  expect(first).toMatchObject({ angle_deg: "-5.7", level_correction_deg: "-2.0", levelled_deg: "-7.7" });
  expect(others).toHaveLength(2);
});

test("any label comes back as it was, behind an apostrophe if it could start a formula", () => {
  const pieces = fc.constantFrom(...'=+-@\t\r\n,;" 5a', "$&", "膝", "🦵");
  fc.assert(
    fc.property(fc.string({ unit: pieces }), (label) => {
      const expected = label && "=+-@\t\r".includes(label[0]) ? `'${label}` : label;
      const text = csvText(["label", "angle"], [[label, degreesCell(-5, 1)]]);
      expect(parsed(text)).toEqual([{ label: expected, angle: "-5.0" }]);
    }),
  );
});

test("the user's own name stays text, and goniometer readings follow in either layout, marked so", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const { id: personId } = await storage.people.add({ name: "Ana" });
  const own = rightAngleOn(await addPhoto({ personId }), { ownName: '=1+1,"x"', side: "left" });
  const [{ id }] = await storage.measurements.save([own]);
  const knee = { personId, test: "knee_flexion", testSide: "right" };
  await storage.typed.save({ ...knee, degrees: 72, takenAt: "2026-03-01T12:00:00Z" });
  await storage.typed.save({ ...knee, degrees: 112, takenAt: "2026-03-08T12:00:00Z" });
  const typed = await storage.typed.list({ personId });
  const fileOf = async (layout) => parsed(await measurementsCsv(storage, [id], { layout, decimals: 1, typed }));

  expect(await fileOf("angles")).toMatchObject([
    { title: `'=1+1,"x", left`, name: `'=1+1,"x"`, side: "left", angle_deg: "90.0", method: "hand" },
    { person: "Ana", title: "Right knee flexion (goniometer)", change_deg: "40.0", change_plus_minus_deg: "10.0" },
    { angle_deg: "72.0", method: "goniometer", change_deg: "" },
  ]);
  expect((await fileOf("points")).slice(2, 4)).toMatchObject([
    { kind: `'=1+1,"x".left` },
    { kind: "goniometer.knee_flexion.right", x: "", angle_deg: "112.0" },
  ]);
});

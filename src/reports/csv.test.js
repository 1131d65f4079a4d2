import fc from "fast-check";
import Papa from "papaparse";
import createTestStorage, { rightAngleOn } from "../../test/createTestStorage";
import { measurementAt, PHOTO } from "../../test/measurements";
import { everyNamedOn } from "../../test/reportContents";
import { CancelledError } from "../utils/errors";
import { csvText, degreesCell } from "./csv";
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

test("a named angle is geometric by point, and signed, named and with its ± by angle", () => {
  const knee = everyNamedOn("left", { kneeFlexion: -5 }).find(({ name }) => name === "knee_angle");
  expect(anglesIn(rowsOf("points", knee))[1]).toBe("2 1 175.0");
  expect(rowsOf("angles", knee)).toMatchObject([
    {
      ...{
        title: "Left knee angle",
        name: "knee_angle",
        side: "left",
        view: "left",
        reading: "No clear knee bend -5.0°",
      },
      ...{ angle_deg: "-5.0", geometric_deg: "175.0", level_correction_deg: "" },
      plus_minus_deg: expect.stringMatching(/^\d+\.\d$/),
    },
  ]);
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

import { valuesOf } from "./fields";
import { withEdit } from "./history";
import mergeRecords from "./mergeRecords";
import { MEDIA } from "./records";

const day = (number) => `2026-03-0${number}T10:00:00.000Z`;
const original = valuesOf(MEDIA, { id: "p", createdAt: day(1), updatedAt: day(1), capturedAt: day(1), label: "Knee" });
const edited = (record, ...patches) => patches.reduce(withEdit, record);
const merged = (ours, theirs) => mergeRecords(MEDIA, ours, theirs).record;

function expectEitherWay(one, other, values) {
  expect(merged(one, other)).toMatchObject(values);
  expect(merged(other, one)).toMatchObject(values);
}

test("a value that was set back to what it had been is still the later one", () => {
  const renamed = edited(original, { label: "Hip" });
  expectEitherWay(renamed, edited(renamed, { label: "Knee" }), { label: "Knee" });
});

test("two texts are both kept once, however often the phones exchange them, and a tidied one stays tidy", () => {
  const [ours, theirs] = [edited(original, { label: "Left" }), edited(original, { label: "Right" })];
  const [here, there] = [merged(ours, theirs), merged(theirs, ours)];

  expect([here.label, merged(here, there).label]).toEqual(["Left / Right", "Left / Right"]);
  expectEitherWay(edited(here, { label: "Both" }), theirs, { label: "Both" });
});

test("a level and its source stay together, and this phone's win a conflict", () => {
  const sensed = { ...original, levelDeg: 1, levelSource: "sensor" };
  const [ours, theirs] = [edited(sensed, { levelDeg: 2 }), edited(sensed, { levelDeg: 3, levelSource: "line" })];

  const { record, overruled } = mergeRecords(MEDIA, ours, theirs);

  expect([record.levelDeg, record.levelSource, overruled]).toEqual([2, "sensor", true]);
  expect(merged(theirs, record)).toMatchObject({ levelDeg: 2, levelSource: "sensor" });
});

describe("records that were edited in database 1, which kept no history", () => {
  const savedOn = (number, patch) => ({ ...original, ...patch, updatedAt: day(number) });

  test("a note outlives a later rename elsewhere", () => {
    expectEitherWay(savedOn(2, { note: "Sore" }), savedOn(3, { label: "Knee, left" }), {
      note: "Sore",
      label: "Knee, left",
    });
  });

  test("any edit replaces a copy that was never edited", () => {
    expectEitherWay(original, savedOn(2, { label: null }), { label: null });
  });

  test("of two dates the one stamped later is taken, as an edit was always stamped after what it changed", () => {
    expectEitherWay(savedOn(2, { capturedAt: day(8) }), savedOn(3, { capturedAt: day(7) }), { capturedAt: day(7) });
  });

  test("a note written since does not wipe one that it never saw", () => {
    const { note } = merged(edited(original, { note: "New" }), savedOn(2, { note: "Old" }));
    expect(note.split(MEDIA.note.separator)).toEqual(["New", "Old"]);
  });

  test("a record that was rebuilt and then renamed gets back the rest", () => {
    const rebuilt = savedOn(6, { createdAt: day(5), capturedAt: day(5), label: "Found" });
    const values = { personId: "ana", levelDeg: 2, levelSource: "line" };
    const expected = { ...values, createdAt: day(1), capturedAt: day(1), rebuilt: false };
    expectEitherWay(rebuilt, { ...original, ...values, label: null }, { ...expected, label: "Found" });
  });
});

test("fingerprints are as they were released, in whatever order an object's keys come", () => {
  const histories = [
    { x: 1, y: 2 },
    { y: 2, x: 1 },
  ].map((at) => withEdit({ points: [at] }, { points: [] }).history);
  expect(histories).toEqual(Array(2).fill({ points: ["95tjl6", "xme3cs"] }));
});

import isEqual from "lodash/isEqual";
import mapValues from "lodash/mapValues";
import createTestStorage from "../../test/createTestStorage";
import createPractice from "../../test/storage/createPractice";
import { dumpStorage } from "../../test/storage/inspectStorage";
import { carry } from "../../test/storage/twoPhones";
import createDatabase from "../storage/createDatabase";
import { fieldsMarked } from "./fields";
import { TABLES } from "./records";
import { SETTINGS } from "./settings";

const { settings, ...RECORDS } = TABLES;

// Fields whose values must agree with others, so that the practice has to set them.
const isBound = (key, field) => field.link || ["name", "side", "view", "reference"].includes(key);

const SAMPLES = {
  id: () => "sample",
  text: () => "Sample",
  time: () => "2026-01-02T03:04:05.678Z",
  number: ({ max = 12.5 }) => max,
  integer: ({ max = 12 }) => max,
  boolean: (field) => !field.default,
  json: () => ({ sample: [1, null] }),
  list: ({ of }) => [filled(of)],
  map: ({ of }) => ({ sample: filled(of) }),
};

const isUnset = (field, value) => [undefined, null, field.default ?? false].some((blank) => isEqual(value, blank));

/** The value with a sample in every field that has none, at any depth. */
function filled(field, value) {
  if (field.fields) {
    const isLeft = (key, inner) => isBound(key, inner) && !inner.required;
    return mapValues(field.fields, (inner, key) => (isLeft(key, inner) ? value?.[key] : filled(inner, value?.[key])));
  }
  if (isUnset(field, value)) return field.oneOf?.find((one) => one !== field.default) ?? SAMPLES[field.type](field);
  return field.type === "list" ? value.map((one) => filled(field.of, one)) : value;
}

test("every declared field of every record, point, track and portable setting survives backup and restore", async () => {
  const practice = await createPractice();
  const { measurement, frame } = practice;
  await practice.storage.measurements.save([
    { ...measurement, id: undefined, kind: "tilt", reference: "vertical" },
    { ...measurement, id: undefined, mediaId: frame.id, name: "knee_angle", side: "left", view: "left" },
  ]);
  const knee = { test: "knee_flexion", testSide: "left", degrees: 112 };
  await practice.storage.typed.save({ ...knee, visitId: practice.visit.id });
  await practice.storage.typed.save({ ...knee, personId: practice.ben.id });
  const sparse = await dumpStorage(practice);
  const full = mapValues(RECORDS, (fields, table) => sparse[table].map((record) => filled({ fields }, record)));
  const database = createDatabase(await practice.device.database.open());
  for (const table in full) await database.write((sql) => sql.put(table, full[table]));
  const [first, second] = [await createTestStorage(practice.device), await createTestStorage()];
  const portable = mapValues(fieldsMarked(SETTINGS, "portable"), (field) => filled(field));
  await first.storage.settings.update({ ...mapValues(SETTINGS, (field) => filled(field)), ...portable });

  await carry(first, second);

  for (const [table, fields] of Object.entries(RECORDS)) {
    const neverSet = Object.keys(fields).filter((key) => full[table].every((one) => isUnset(fields[key], one[key])));
    expect([table, neverSet]).toEqual([table, []]);
    expect((await dumpStorage(second))[table]).toEqual(full[table]);
  }
  const restored = Object.entries(await second.storage.settings.all()).filter(([key]) => key in SETTINGS);
  expect(Object.fromEntries(restored)).toEqual(portable);
});

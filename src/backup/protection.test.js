import fc from "fast-check";
import { unzipSync } from "fflate";
import memoize from "lodash/memoize";
import { ageDecrypt, ageEncrypt, hasAge, NEEDS_AGE } from "../../test/ageTool";
import createTestStorage, { createTestDevice } from "../../test/createTestStorage";
import { backUp, openZip, restoreZip } from "../../test/storage/backupFiles";
import createPractice from "../../test/storage/createPractice";
import { dumpStorage, expectWhole } from "../../test/storage/inspectStorage";
import { cipher as phoneCipher } from "../device/cipher";
import { ageOpenerOf, createAgeKey, startAgeFile } from "./ageFile";
import planBackup from "./planBackup";
import planRescue from "./planRescue";

jest.mock("react-native-quick-crypto", () => require("../../test/phone/quickCrypto"));

const password = "Zoë’s 膝 and three more words";
const [HEADER_BYTES, SEALED_BYTES] = [166, 65552];

// Most cases share a header, and deriving its key is slow on purpose.
const cipher = { ...phoneCipher, scrypt: memoize(phoneCipher.scrypt, (...args) => JSON.stringify(args)) };
const newPhone = () => createTestStorage({ ...createTestDevice(), cipher });
const recordsOf = async (app) => ({ ...(await expectWhole(app)), settings: undefined });

let practice, file, empty;
beforeAll(async () => {
  practice = await createPractice();
  practice.device.cipher = cipher;
  await practice.addVideo({ contents: "several chunks ".repeat(15000) });
  [file] = await backUp(practice, { password });
  empty = await dumpStorage(await newPhone());
});

const flipped = (index) => Object.assign(file.slice(), { [index]: file[index] ^ 1 });
const chunkAt = (index) => file.subarray(HEADER_BYTES + index * SEALED_BYTES).subarray(0, SEALED_BYTES);
const withText = (from, to) => Buffer.from(Buffer.from(file).toString("latin1").replace(from, to), "latin1");

async function refusalOf(bytes, typed = password) {
  const app = await newPhone();
  const error = await restoreZip(app, bytes, { password: typed }).catch((reason) => reason);
  expect(error.name).toBe("UserError");
  expect(await dumpStorage(app)).toEqual(empty);
  return error.message;
}

test("a protected backup restores whole, however a keyboard spells the password's accents", async () => {
  const app = await newPhone();
  await restoreZip(app, file, { password: password.normalize("NFD") });
  expect(await recordsOf(app)).toEqual(await recordsOf(practice));
});

test("an unprotected backup's name has the record number of a person who goes by it", async () => {
  const app = await createPractice();
  await app.storage.people.update(app.ben.id, { recordNumber: "A-12", byNumber: true });
  const { name } = await (await planBackup(app, { personId: app.ben.id })).parts[0]();
  expect(name).toMatch(/^Stanceline backup A-12 [\d -]+\.zip$/);
});

test("nothing readable is in a person's backup, in its name, or in the files saved from a damaged library", async () => {
  const [person] = await practice.storage.people.list();
  const backup = await (await planBackup(practice, { personId: person.id })).parts[0]({ password });
  const rescue = await (await planRescue(practice.device)).parts[0]({ password });

  expect(backup.name).toMatch(/^Stanceline backup of one person [\d -]+\.zip\.age$/);
  const texts = [];
  for (const { uri } of [backup, rescue]) texts.push(Buffer.from(await practice.device.files.read(uri)));
  for (const word of [`"${person.name}"`, person.id, "manifest.json", "media/", "several chunks"]) {
    expect(texts.some((text) => text.includes(word))).toBe(false);
  }
  const salts = [...texts, Buffer.from(file)].map((text) => /scrypt (\S+) 16\n/.exec(text)[1]);
  expect(new Set(salts).size).toBe(3);
});

test("each part has a key of its own, and restores alone", async () => {
  const parts = await backUp(practice, { password, limits: { bytes: 200000, jsonBytes: 8e6 } });
  const salts = parts.map((part) => /scrypt (\S+)/.exec(Buffer.from(part))[1]);
  expect(salts).toEqual([salts[0], expect.not.stringContaining(salts[0])]);
  const app = await newPhone();
  for (const part of parts.reverse()) await restoreZip(app, part, { password });
  expect(await recordsOf(app)).toEqual(await recordsOf(practice));
});

test("a wrong password is refused, and changes nothing", async () => {
  expect(await refusalOf(file, `${password} `)).toContain("Wrong password");
});

test.each([
  ["cut in its header", "cut off", () => file.subarray(0, 100)],
  ["cut in its first line", "cut off", () => file.subarray(0, 9)],
  ["cut between two chunks", "cut off", () => file.subarray(0, HEADER_BYTES + 2 * SEALED_BYTES)],
  ["cut inside a tag", "cut off", () => file.subarray(0, HEADER_BYTES + SEALED_BYTES + 3)],
  ["one byte short", "cut off", () => file.subarray(0, -1)],
  ["one byte longer", "damaged at its end", () => Buffer.concat([file, Buffer.of(0)])],
  ["changed in the middle", "altered or damaged", () => flipped(100000)],
  ["changed in its first line", "altered or damaged", () => flipped(3)],
  ["with another signature", "header is not as it was", () => withText(/--- .{8}/, "--- AAAAAAAA")],
  [
    "with two chunks swapped",
    "altered or damaged",
    () =>
      Buffer.concat([
        file.subarray(0, HEADER_BYTES),
        chunkAt(1),
        chunkAt(0),
        file.subarray(HEADER_BYTES + 2 * SEALED_BYTES),
      ]),
  ],
  ["that asks for more memory than a phone has", "cannot open", () => withText(" 16\n", " 30\n")],
  ["for a key in place of a password", "cannot open", () => withText("scrypt", "X25519")],
])("a file %s is refused with its cause, and changes nothing", async (_, cause, make) => {
  expect(await refusalOf(make())).toContain(cause);
});

test("any changed byte or cut is refused", () =>
  fc.assert(
    fc.asyncProperty(fc.noBias(fc.integer({ min: 1, max: file.length - 1 })), fc.boolean(), async (index, cut) => {
      expect(await refusalOf(cut ? file.subarray(0, index) : flipped(index))).toMatch(/cut off|damaged|Wrong password/);
    }),
    { numRuns: 30 },
  ));

test("damage shows on the phone that made the backup, which needs none of its files", async () => {
  expect(await openZip(practice, file, password)).toMatchObject({ hasEffect: false });
  await expect(openZip(practice, flipped(150000), password)).rejects.toThrow("altered or damaged");
});

test("any length, written in any pieces, reads back from any place", () => {
  const quick = { ...cipher, scrypt: (secret, salt) => phoneCipher.scrypt(secret, salt, { N: 16, r: 8, p: 1 }) };
  const length = fc.oneof(fc.constantFrom(65535, 65536, 65537, 131072), fc.integer({ min: 100, max: 200000 }));
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const content = Buffer.from(Uint8Array.from({ length: 200000 }, (_, at) => at % 251));
  return fc.assert(
    fc.asyncProperty(length, fc.integer({ min: 999, max: 140000 }), share, share, async (size, step, from, most) => {
      const written = [];
      const ageFile = await startAgeFile(quick, await createAgeKey(quick, password), (bytes) => written.push(bytes));
      for (let at = 0; at < size; at += step) await ageFile.write(content.subarray(at, Math.min(size, at + step)));
      await ageFile.end();

      const sealed = Buffer.concat(written);
      const read = async (offset, count) => sealed.subarray(offset, offset + count);
      const inside = await (await ageOpenerOf(quick, { size: sealed.length, read }))(password);
      const offset = Math.floor(from * size);
      const count = Math.floor(most * (size - offset));
      expect(inside.size).toBe(size);
      expect(content.subarray(offset, offset + count).equals(await inside.read(offset, count))).toBe(true);
    }),
    { numRuns: 60 },
  );
});

(hasAge ? describe : describe.skip)(`on a computer (${NEEDS_AGE})`, () => {
  test("age opens a backup, and the app opens what age protects", async () => {
    const zip = await ageDecrypt(file, password);
    const photo = await practice.device.files.read(practice.photo.fileUri);
    expect(Buffer.from(photo).equals(unzipSync(zip)[practice.photo.fileUri])).toBe(true);

    const app = await newPhone();
    await restoreZip(app, await ageEncrypt(zip, "another password"), { password: "another password" });
    expect(await recordsOf(app)).toEqual(await recordsOf(practice));
  });
});

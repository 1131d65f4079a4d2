// The paths through bundled libraries that were written for browsers, run with only the globals that a phone has.
import "./phone/runtime";
import { unzipSync, zipSync } from "fflate";
import sharp from "sharp";
import planBackup from "../src/backup/planBackup";
import { csvText } from "../src/reports/csv";
import inspectPhoto from "../src/storage/photoFile/inspectPhoto";
import { CancelledError } from "../src/utils/errors";
import { readMp4Index } from "../src/video/mp4Index";
import blankMp4 from "./blankMp4";
import createTestStorage from "./createTestStorage";
import { backUp, restoreZip } from "./storage/backupFiles";
import createPractice from "./storage/createPractice";
import { dumpStorage, expectWhole } from "./storage/inspectStorage";
import createMemoryFiles from "./storage/memoryFiles";

test("the globals are a phone's", () => {
  expect(() => new TextDecoder("latin1")).toThrow();
  expect(new AbortController().signal.throwIfAborted).toBeUndefined();
  expect(WritableStream).not.toBe(require("node:stream/web").WritableStream);
  expect(globalThis.DecompressionStream).toBeUndefined();
});

describe("a backup", () => {
  const recordsOf = async (app) => ({ ...(await expectWhole(app)), settings: undefined });
  let practice, zip;
  beforeAll(async () => {
    practice = await createPractice();
    await practice.addVideo({ contents: "several chunks ".repeat(100000) });
    [zip] = await backUp(practice);
  });

  test.each([
    ["as it was written", () => zip],
    ["after another tool has compressed it", () => zipSync(unzipSync(zip))],
  ])("is restored %s", async (_, bytes) => {
    const fresh = await createTestStorage();
    await restoreZip(fresh, bytes());
    expect(await recordsOf(fresh)).toEqual(await recordsOf(practice));
  });

  test("with a changed byte is refused", async () => {
    const damaged = zip.slice();
    damaged[Buffer.from(zip).indexOf("several chunks")] ^= 1;
    await expect(restoreZip(await createTestStorage(), damaged)).rejects.toThrow(/does not match its checksum/);
  });

  test("can be cancelled in mid-file, both ways", async () => {
    const cancelledOnRead = ({ device: { files } }) => {
      const controller = new AbortController();
      const { read } = files;
      files.read = (place, offset, length) => {
        if (offset > 100000 && offset < 1000000) controller.abort();
        return read(place, offset, length);
      };
      return { signal: controller.signal };
    };
    const { parts } = await planBackup(practice);
    await expect(parts[0](cancelledOnRead(practice))).rejects.toThrow(CancelledError);

    const fresh = await createTestStorage();
    const before = await dumpStorage(fresh);
    await expect(restoreZip(fresh, zip, cancelledOnRead(fresh))).rejects.toThrow(CancelledError);
    expect(await dumpStorage(fresh)).toEqual(before);
  });
});

test.each(["jpeg", "png", "webp", "avif"])("the date of a %s photo is read", async (format) => {
  const files = createMemoryFiles();
  const bytes = await sharp({ create: { width: 32, height: 32, channels: 3, background: "gray" } })
    .withExif({
      IFD0: { Artist: "Zoë", XPComment: "膝" },
      IFD2: { DateTimeOriginal: "2026:03:04 05:06:07", OffsetTimeOriginal: "+01:00", UserComment: "膝" },
    })
    .toFormat(format)
    .toBuffer();
  const uri = await files.writeTemporary("photo", bytes);
  expect(await inspectPhoto(files, { uri })).toMatchObject({ format, takenAt: "2026-03-04T04:06:07.000Z" });
});

test("a video's frame times are read", async () => {
  const { bytes, startsMs } = blankMp4([40, 20, 60]);
  const read = async (offset, length) => bytes.slice(offset, offset + length);
  expect(await readMp4Index({ size: bytes.length, read })).toMatchObject({ damaged: false, startsMs });
});

test("a CSV is written", () => {
  expect(csvText(["label"], [['膝, "left"']])).toBe('\uFEFFlabel\r\n"膝, ""left"""\r\n');
});

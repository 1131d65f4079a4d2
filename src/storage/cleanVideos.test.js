import fc from "fast-check";
import { unzipSync } from "fflate";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import which from "which";
import blankMp4 from "../../test/blankMp4";
import createTestStorage from "../../test/createTestStorage";
import describeWithData from "../../test/describeWithData";
import { sharedData } from "../../test/sharedData";
import { backUp, restoreZip } from "../../test/storage/backupFiles";
import createMemoryFiles from "../../test/storage/memoryFiles";
import storeVideo from "../state/video/storeVideo";
import { readMp4Index } from "../video/mp4Index";
import { cleanVideo } from "./cleanVideos";
import rebuildStorage from "./rebuildStorage";

const PLACE = "+48.8584+002.2945/";
const SECRETS = ["48.8584", "48,51.5", "Pearphone", "Ana Author", "GoPro"];
const secretsIn = (bytes) => SECRETS.filter((secret) => Buffer.from(bytes).includes(secret));

function box(type, content) {
  const bytes = Buffer.concat([Buffer.from(`size${type}`, "latin1"), Buffer.from(content)]);
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

/** The file as it is before cleaning, and after each write. */
async function statesOf(bytes) {
  const files = createMemoryFiles();
  await files.move(await files.writeTemporary("clip", bytes), "clip");
  const states = [Buffer.from(bytes)];
  async function overwrite(_, writes) {
    for (const { offset, bytes: written } of writes) {
      states.push(Buffer.from(states.at(-1)));
      states.at(-1).set(written, offset);
    }
  }
  await cleanVideo({ ...files, overwrite }, "clip");
  return states;
}

const cleaned = async (bytes) => (await statesOf(bytes)).at(-1);
const indexOf = (bytes) =>
  readMp4Index({ size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) });

describe("a video loses its location", () => {
  const located = Buffer.concat([blankMp4([40, 40]).bytes, box("udta", box("©xyz", PLACE))]);
  const expectClean = (bytes) => expect([bytes.length, secretsIn(bytes)]).toEqual([located.length, []]);

  /** As an earlier version left it. */
  async function withLocatedVideo() {
    const app = await createTestStorage();
    const { fileUri } = await app.addVideo({ contents: located });
    await app.device.files.overwrite(fileUri, [{ offset: 0, bytes: located }]);
    return { app, fileUri };
  }

  test("when it is imported", async () => {
    const app = await createTestStorage();
    expectClean(await app.device.files.read((await app.addVideo({ contents: located })).fileUri));
  });

  test("when it is recorded", async () => {
    const { device, storage, pictureUri } = await createTestStorage();
    const shot = { id: "shot", type: "video" };
    shot.path = await storage.shots.keep(shot, await device.files.writeTemporary("camera.mov", located));
    const facts = { posterUri: await pictureUri(), width: 3, height: 4, durationMs: 80 };
    const video = await storage.media.addVideo({ uri: await device.files.uriOf(shot.path), shot, ...facts });
    expectClean(await device.files.read(video.fileUri));
  });

  test("when it is restored", async () => {
    const { app, fileUri } = await withLocatedVideo();
    const [zip] = await backUp(app);
    expect(secretsIn(zip)).not.toEqual([]);
    const other = await createTestStorage();
    await restoreZip(other, zip);
    expectClean(await other.device.files.read(fileUri));
  });

  test("when it was stored already, before any backup and also after a failure", async () => {
    const { app, fileUri } = await withLocatedVideo();
    await app.storage.close();
    await rebuildStorage(app.device);
    const started = await createTestStorage(app.device);
    const overwrite = jest.spyOn(app.device.files, "overwrite").mockRejectedValueOnce(new Error("I/O error"));
    await expect(backUp(started)).rejects.toThrow("I/O error");

    expectClean(unzipSync((await backUp(started))[0])[fileUri]);
    await started.storage.cleanOlderVideos();
    expect(overwrite).toHaveBeenCalledTimes(2);
  });

  test("or is refused, if the phone plays it but its format is not one that can be cleaned", async () => {
    const app = await createTestStorage();
    const picture = async () => ({ uri: await app.pictureUri(), width: 3, height: 4, release() {} });
    app.device.frames = {
      poster: picture,
      open: async () => ({ durationMs: 80, frameRate: 25, grab: picture, close() {} }),
    };
    const pick = async (bytes) => storeVideo(app, await app.device.files.writeTemporary("picked", bytes));
    await expect(pick(`RIFF....AVI LIST ${PLACE}`)).rejects.toThrow("cannot take the location out");
    await pick(located);
    expect(await app.storage.library.count({ type: "video" })).toBe(1);
  });

  test("and no damage makes cleaning fail, hang or write outside the file", () =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(located.length - 1)), fc.constantFrom(0, 1, 127, 255), async (at, byte) => {
        expect(await cleaned(Object.assign(Buffer.from(located), { [at]: byte }))).toHaveLength(located.length);
        expect(await cleaned(located.subarray(0, at))).toHaveLength(at);
      }),
      { numRuns: 300 },
    ));
});

const hasTools = ["ffmpeg", "ffprobe", "exiftool"].every((name) => which.sync(name, { nothrow: true }));

(hasTools ? describe : describe.skip)("as other programs read it (needs ffmpeg and exiftool)", () => {
  let cwd;
  beforeAll(() => void (cwd = fs.mkdtempSync(path.join(os.tmpdir(), "stanceline-video-"))));
  afterAll(() => fs.rmSync(cwd, { recursive: true }));

  const run = (tool, ...args) => execFileSync(tool, args.flat(), { cwd, encoding: "utf8", stdio: "pipe" });
  const words = (line) => line.split(" ");
  const write = (name, bytes) => fs.writeFileSync(path.join(cwd, name), bytes);

  const TAGS = [`location=${PLACE}`, "make=Pearphone", "model=Pearphone 9", "artist=Ana Author", "title=Ana Author"];
  const SYNTHETIC = words("-f lavfi -i testsrc=s=64x48:r=10:d=2 -f lavfi -i sine=d=2:r=8000 -map 1 -map 2 -g 5");

  /** With tags, a named handler and a timed track of positions, as a drone writes them. */
  function tagged(name, source, options) {
    write("gps.srt", [0, 1].map((at) => `${at + 1}\n00:00:0${at},000 --> 00:00:0${at},900\nGPS ${PLACE}\n`).join("\n"));
    const tags = [...TAGS.flatMap((tag) => ["-metadata", tag]), "-metadata:s:v", "handler_name=GoPro AVC"];
    run("ffmpeg", words("-v error -y -i gps.srt"), source, words(`-map 0 ${options}`), tags, name);
    if (!/frag|webm|mkv/.test(name)) {
      const more = ["-XMP:Creator=Ana Author", "-XMP:GPSLatitude=48.8584", "-Keys:GPSCoordinates=48.8584, 2.2945"];
      run("exiftool", words("-q -m -overwrite_original -Keys:Model=Pearphone"), more, name);
    }
    return fs.readFileSync(path.join(cwd, name));
  }

  /** Each packet of picture and sound with its time and checksum, and how the picture is turned. */
  function playedOf(bytes) {
    write("probed", bytes);
    const entries =
      "packet=codec_type,pts_time,data_hash:stream=codec_type,extradata_hash:stream_side_data=displaymatrix";
    const found = JSON.parse(
      run("ffprobe", words(`-v error -of json -show_data_hash md5 -show_entries ${entries} probed`)),
    );
    return [...found.streams, ...found.packets].filter(({ codec_type }) => ["video", "audio"].includes(codec_type));
  }

  function toldOf(bytes) {
    write("probed", bytes);
    const told =
      run("ffprobe", words("-v error -show_format -show_streams probed")) + run("exiftool", words("-ee -n probed"));
    return [...secretsIn(told), ...secretsIn(bytes), ...(told.match(/\blocation|GPS|XMP|Lav[fc]/g) ?? [])];
  }

  async function expectOnlySecretsGone(before) {
    const after = await cleaned(before);
    expect(secretsIn(before)).toEqual(expect.arrayContaining(["48.8584", "Ana Author", "GoPro"]));
    expect(toldOf(after)).toEqual([]);
    const played = playedOf(before);
    expect(played.length).toBeGreaterThan(20);
    expect(playedOf(after)).toEqual(played);
    return played;
  }

  const FRAGMENTS = "-c:s mov_text -movflags frag_keyframe";
  test.each([
    ["index-last.mp4", "-c:s mov_text"],
    ["index-first.mp4", "-c:s mov_text -movflags faststart+use_metadata_tags"],
    ["uncompressed-sound.mov", "-c:s mov_text -c:a pcm_s16le -timecode 01:00:00:00"],
    ["fragments.mp4", FRAGMENTS],
    ["fragments-from-their-start.mp4", `${FRAGMENTS}+empty_moov+default_base_moof`],
    ["fragments-without-offsets.mp4", `${FRAGMENTS}+empty_moov+omit_tfhd_offset`],
    ["film.mkv", "-c:s srt"],
    ["live.webm", "-c:v libvpx -c:s webvtt -live 1"],
  ])("%s keeps every packet and nothing else, wherever a crash interrupts", async (name, options) => {
    const before = tagged(name, SYNTHETIC, options);
    const played = await expectOnlySecretsGone(before);

    const states = await statesOf(before);
    for (const state of states) {
      expect((await indexOf(state))?.startsMs).toEqual((await indexOf(before))?.startsMs);
      expect((await cleaned(state)).equals(states.at(-1))).toBe(true);
    }
    expect(playedOf(states[states.length >> 1])).toEqual(played);
  });

  describeWithData("real clips", () => {
    test.each(["pcm-6s.mov", "wrong-sample-count.mp4"])("%s, whose last chunk has no known length", async (name) => {
      const before = fs.readFileSync(sharedData(`cases/${name}`));
      const after = await cleaned(before);
      expect([before, after].map((bytes) => bytes.includes("Lavf"))).toEqual([true, false]);
      expect(playedOf(after)).toEqual(playedOf(before));
    });

    test.each(["squats-portrait.mp4", "balance-front-vp9.mp4", "counter-rotated.mp4"])("%s", async (name) => {
      const source = ["-i", sharedData(`video/${name}`), "-map", "1"];
      const trailer = Buffer.from(`a maker's trailer, ${PLACE}`);
      const before = Buffer.concat([tagged(name, source, "-c copy -c:s mov_text"), trailer]);
      expect(await expectOnlySecretsGone(before)).not.toEqual([]);
    });
  });
});

// Each check takes the app's `{ device, stores }`, and gives a line on what it found or throws what is wrong.
import { max, range } from "d3-array";
import { ageOpenerOf, createAgeKey, startAgeFile } from "../../src/backup/ageFile";
import { landmarksByName } from "../../src/body/landmarks";
import { distance, midpoint, toPixels } from "../../src/measure/geometry";
import { annotationsOf } from "../../src/overlay/annotations";
import detect from "../../src/pose/detect";
import embedPhotos from "../../src/reports/embedPhotos";
import measurementReport from "../../src/reports/measurementReport";
import { A4, LETTER } from "../../src/reports/paper";
import printReport from "../../src/reports/printReport";
import { cleanVideo } from "../../src/storage/cleanVideos";
import openStorage from "../../src/storage/openStorage";
import inspectPhoto from "../../src/storage/photoFile/inspectPhoto";
import { colors } from "../../src/theme";
import { openFile } from "../../src/utils/binaryFile";
import openClip from "../../src/video/openClip";
import { drawFigure } from "../figure";
import withExif from "../figure/withExif";
import {
  colorGap,
  expectSame,
  expectThat,
  readPicture,
  SAME_COLOR,
  Skipped,
  specimenBytes,
  specimenUri,
} from "./probes";
import { emptyFolder, emptySandbox } from "./sandbox";
import { CARD, CLIP, FIGURE } from "./specimens";

const UPRIGHT = Object.keys(CARD.colors);
const RIGHT_ANGLE = {
  kind: "angle",
  points: [
    { x: 0.25, y: 0.15, source: "manual" },
    { x: 0.25, y: 0.65, source: "manual" },
    { x: 0.95, y: 0.65, source: "manual" },
  ],
};

const rgbOf = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const fails = (attempt) =>
  attempt.then(
    () => false,
    () => true,
  );

async function cardPhoto(device) {
  const uri = await specimenUri(device, "card.jpg");
  return { uri, width: CARD.width, height: CARD.height, capturedAt: new Date().toISOString() };
}

async function checkFiles({ device: { files } }) {
  await emptyFolder(files, "files");
  const stream = await files.openTemporary("two words.bin");
  for (const part of [
    [0, 1, 2],
    [253, 254, 255],
  ])
    await stream.write(Uint8Array.from(part));
  await files.move(await stream.close(), "files/first");
  await files.copy("files/first", "files/second");

  expectSame("The folder", (await files.list("files")).sort(), ["first", "second"]);
  expectSame("The copy's size", await files.sizeOf("files/second"), 6);
  expectSame("Bytes 2 and 3", [...(await files.read("files/second", 2, 2))], [2, 253]);
  expectSame("Base64", await files.readBase64(await files.uriOf("files/first")), "AAEC/f7/");
  await files.overwrite("files/second", [{ offset: 2, bytes: Uint8Array.of(7, 8, 9).subarray(0, 2) }]);
  expectSame("The overwritten copy", [...(await files.read("files/second"))], [0, 1, 7, 8, 254, 255]);
  expectThat(await fails(files.move("files/first", "files/second")), "A move overwrote a file.");
  await emptyFolder(files, "files");
  expectSame("A removed file", await files.uriOf("files/first"), null);

  const free = await files.freeBytes();
  expectThat(free > 0 && Number.isFinite(free), `Free space reads ${free}.`);
  return `Written, moved, read and removed. ${(free / 1e9).toFixed(1)} GB free`;
}

async function withStorage(device, work) {
  const storage = await openStorage(device);
  return work(storage).finally(storage.close);
}

async function checkDatabase(app) {
  const device = await emptySandbox(app.device, "scratch");
  const name = "Zoë O’Neil 山田 🙂 '); --";
  const photo = await withStorage(device, async ({ people, media, measurements }) => {
    const added = await media.addPhoto(await cardPhoto(device), { personId: (await people.add({ name })).id });
    const measurement = { ...RIGHT_ANGLE, mediaId: added.id };
    await measurements.save([measurement]);
    expectThat(
      await fails(measurements.save([measurement, { ...measurement, mediaId: "none" }])),
      "A bad save passed.",
    );
    return added;
  });

  await withStorage(device, async ({ people, media, measurements }) => {
    const angles = async () => (await measurements.forMedia(photo.id)).map((saved) => Math.round(saved.angles[0]));
    expectSame("The name after reopening", (await people.get(photo.personId))?.name, name);
    expectSame("The angles after reopening", await angles(), [90]);
    expectSame("The photo", (await readPicture(device, (await media.get(photo.id)).uri)).corners, UPRIGHT);
    await media.remove(photo.id);
    expectSame("Left by a deleted photo", [...(await angles()), ...(await device.files.list("media"))], []);
  });
  await device.database.discard();
  return "Saved, rolled back, reopened and deleted";
}

// The card's corners, clockwise from the top left, as EXIF orientations 1 to 8 show them.
const ORIENTED = ["0123", "1032", "2301", "3210", "0321", "3012", "2103", "1230"];

async function checkResizing({ device }) {
  const { files, resizer } = device;
  for (const [index, order] of ORIENTED.entries()) {
    const orientation = index + 1;
    const tagged = withExif(specimenBytes("card.jpg"), { orientation, equivalentMm: 26 });
    const uri = await files.writeTemporary("tagged.jpg", tagged);
    const resized = await resizer.toJpeg(uri, { longSide: 320, quality: 0.9 });
    const { corners, size } = await readPicture(device, resized.uri);
    const wanted = orientation > 4 ? [320, 240] : [240, 320];
    expectSame(
      `Orientation ${orientation}`,
      corners,
      [...order].map((corner) => UPRIGHT[corner]),
    );
    expectSame(`Sizes in orientation ${orientation}`, [size, [resized.width, resized.height]], [wanted, wanted]);
    expectSame("The tagged field of view", Math.round((await inspectPhoto(files, { uri })).fovDeg), 67);
    expectThat(!(await inspectPhoto(files, resized)).fovDeg, "The resized copy still has the camera's tags.");
  }
  return "All 8 orientations, without their tags";
}

const MAIN_JOINTS = ["shoulder", "hip", "knee", "ankle"].flatMap((part) => [`left_${part}`, `right_${part}`]);
// As a share of the picture's height. A left joint taken for the right one is further off.
const JOINT_LIMIT = 0.035;

async function checkModel({ device }) {
  const uri = await specimenUri(device, "figure.jpg");
  async function timedDetection() {
    const startedAt = Date.now();
    const detection = await detect(device.pose, uri);
    return { ...detection, time: `${((Date.now() - startedAt) / 1000).toFixed(1)} s` };
  }
  // The first one also unpacks and loads the models, so like a visit's it may run out of time.
  const first = await timedDetection();
  expectThat(first.outcome !== "failed", first.cause);
  const { outcome, landmarks, rough, cause, time } = await timedDetection();
  expectThat(outcome === "found", cause ?? "Nobody was found.");
  expectThat(!rough, "Time ran out before the points were refined.");

  const [found, drawn] = [landmarksByName(landmarks), drawFigure(FIGURE).points];
  const missOf = (name) =>
    found[name] ? distance(toPixels(found[name], FIGURE), toPixels(drawn[name], FIGURE)) : Infinity;
  const worst = max(MAIN_JOINTS, missOf) / FIGURE.height;
  const worstText = `${(100 * worst).toFixed(1)}% of the height`;
  expectThat(worst < JOINT_LIMIT, `A joint is off by ${worstText}.`);

  expectSame("The empty room", (await detect(device.pose, await specimenUri(device, "room.jpg"))).outcome, "nobody");
  const firstTime = first.rough || first.cause ? "out of time" : first.time;
  return `Found in ${time} (${firstTime} with loading), joints within ${worstText}`;
}

async function checkFrames({ device }) {
  const { files } = device;
  // Cleaned, as every stored video is.
  await emptyFolder(files, "video");
  await files.move(await specimenUri(device, "clip.mp4"), "video/clip.mp4");
  await cleanVideo(files, "video/clip.mp4");
  const clip = await openClip(device, await files.uriOf("video/clip.mp4"));
  const read = (file) => readPicture(device, file.uri).finally(file.release);

  async function expectFrame(what, file, frame, size) {
    const picture = await read(file);
    const bits = range(CLIP.bits).map((bit) => Number(picture.at((bit + 0.5) / CLIP.bits, 0.25)[1] > 127));
    expectSame(`Size of ${what}`, picture.size, size);
    expectSame(`Bottom of ${what}`, picture.corners.slice(2), UPRIGHT.slice(2));
    expectSame(`Number on ${what}`, parseInt(bits.reverse().join(""), 2), frame);
  }

  try {
    const { width, height, frames } = CLIP;
    const asked = [0, 1, 2, 19, 20, 21, frames - 1, 10];
    expectSame("Frames in the clip", clip.timeline.last + 1, frames);
    await expectFrame("the thumbnail", await clip.poster(), 0, [width, height]);
    for (const frame of asked) {
      await expectFrame("a full frame", await clip.grab(frame), frame, [width, height]);
      await expectFrame("a small frame", await clip.grab(frame, { longSide: height / 2 }), frame, [
        width / 2,
        height / 2,
      ]);
    }
    const turned = await read(await clip.grab(0, { turnDeg: 90 }));
    expectSame("A rotated frame", [turned.size, turned.corners[3]], [[height, width], "blue"]);
    return `${asked.length} frames at two sizes, upright and rotated`;
  } finally {
    await clip.close();
  }
}

async function checkFlattening({ device, stores, startupError }) {
  if (startupError) throw startupError;
  const photo = await cardPhoto(device);

  async function draw(name, props, width, height) {
    const { uri } = await stores.flatten.getState().flatten(name, { ...props, width, height });
    const picture = await readPicture(device, uri);
    const slack = Math.hypot(picture.size[0] - width, picture.size[1] - height);
    expectThat(slack < 3, `The image is ${picture.size.join(" × ")} pixels, not ${width} × ${height}.`);
    expectSame("The image's corners", picture.corners, UPRIGHT);
    return picture;
  }

  const entries = annotationsOf([RIGHT_ANGLE]);
  const cover = { x: 0.7, y: 0.3, radius: 0.08 };
  const { at, nameAt } = await draw("photo", { photo, entries, covers: [cover], decimals: 1 }, 1500, 2000);
  const expectColor = (what, { x, y }, hex, slack) =>
    expectThat(colorGap(at(x, y), rgbOf(hex)) < slack, `${what} is rgb(${at(x, y)}), not rgb(${rgbOf(hex)}).`);
  const [top, vertex, end] = RIGHT_ANGLE.points;
  for (const tip of [top, end]) expectColor("A line", midpoint(vertex, tip), entries[0].color, SAME_COLOR);
  // Tighter, since a cover must let nothing through.
  for (const down of [-0.07, 0, 0.07]) expectColor("The face cover", { ...cover, y: cover.y + down }, colors.muted, 12);
  expectSame("Just under the cover", nameAt(cover.x, cover.y + 0.09), "yellow");

  const shot = await draw("shot", { uri: photo.uri, overlaysBaked: { grid: true } }, 1800, 2400);
  expectThat(shot.at(2 / 3, 0.8)[0] > 120 && shot.nameAt(0.7, 0.8) === "blue", "The saved grid is not in its place.");
  return "Lines, a face cover and a saved grid, at full size";
}

const PAGES = 3;

async function checkPdf({ device }) {
  const photo = await cardPhoto(device);
  const measured = Array(PAGES).fill({ photo, measurement: { ...RIGHT_ANGLE, updatedAt: photo.capturedAt } });
  const sources = await embedPhotos(device, Array(PAGES).fill(photo), {});
  for (const paper of [A4, LETTER]) {
    const html = measurementReport(measured, { sources, paper, decimals: 1 });
    const { uri, name } = await printReport(device, { html, paper, nameParts: ["Check"] });
    if (name.endsWith(".html")) throw new Skipped("A web page cannot make a PDF.");
    const pdf = atob(await device.files.readBase64(uri));
    expectSame(`Pages on ${paper.name}`, pdf.match(/\/Type\s*\/Page\b/g)?.length ?? 0, PAGES);
    expectThat(/\/Subtype\s*\/Image\b/.test(pdf), `The PDF on ${paper.name} has no photo.`);
  }
  return `${PAGES} measurements on ${PAGES} pages, A4 and Letter`;
}

const PASSWORD = "Zoë’s check";
// Of the file that the check writes, which the age command opens.
const KNOWN_MAC = "GiSyr/kIWHgkCEDl0ji5xRAFXXI91e18YxmKE5jWprs=";

async function checkProtection({ device: { cipher, files } }) {
  const content = Uint8Array.from({ length: 70000 }, (_, at) => at % 251);
  const output = await files.openTemporary("check.age");
  const startedAt = Date.now();
  const withoutChance = { ...cipher, random: (length) => new Uint8Array(length).fill(7) };
  const ageFile = await startAgeFile(withoutChance, await createAgeKey(withoutChance, PASSWORD), output.write);
  const seconds = (Date.now() - startedAt) / 1000;
  await ageFile.write(content);
  await ageFile.end();

  const uri = await output.close();
  const bytes = await files.read(uri);
  expectSame("The file's signature", btoa(String.fromCharCode(...cipher.hmac(Uint8Array.of(1), bytes))), KNOWN_MAC);
  const open = async (place) => (await ageOpenerOf(cipher, await openFile(files, place)))(PASSWORD);
  expectSame("Bytes across two chunks", [...(await (await open(uri)).read(65535, 2))], [24, 25]);
  bytes[1000] ^= 1;
  const changed = await open(await files.writeTemporary("changed.age", bytes));
  expectThat(await fails(changed.read(0, 1)), "A changed file was accepted.");
  expectThat(new Set([...cipher.random(16), ...cipher.random(16)]).size > 16, "Random bytes repeat.");
  return `Byte for byte as expected. The password took ${seconds.toFixed(1)} s`;
}

export default [
  { title: "Files", about: "Writing, moving and reading in parts", run: checkFiles },
  { title: "Database", about: "A record through a rollback, a reopening and its deletion", run: checkDatabase },
  { title: "Upright resizing", about: "A photo in each orientation that a camera writes", run: checkResizing },
  { title: "Pose model", about: "The drawn figure's joints, and an empty room", run: checkModel },
  { title: "Video frames", about: "Exact frames of a clip that shows their numbers", run: checkFrames },
  { title: "Flattened image", about: "The pixels of lines and face covers", run: checkFlattening },
  { title: "PDF pages", about: "One page a measurement", run: checkPdf },
  {
    title: "Backup protection",
    about: "A known file is written, opened, and refused once changed",
    run: checkProtection,
  },
];

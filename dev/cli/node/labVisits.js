import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { groups, sort } from "d3-array";
import { addWeeks } from "date-fns/addWeeks";
import { landmarksByName } from "../../../src/body/landmarks";
import { trialOf } from "../../../src/bodyTests/catalog";
import { STANDING_POSTURE, TESTS } from "../../../src/bodyTests/table";
import { changeBetween } from "../../../src/change/changeBetween";
import { visitChanges } from "../../../src/change/history";
import { shownValue } from "../../../src/measure/format";
import { levelFromRoll } from "../../../src/measure/level";
import { isFarLimb, namedMeasurement, namingsFor } from "../../../src/measure/named/catalog";
import { landmarkNamesOf } from "../../../src/measure/named/proposals";
import { shiftChangeOf, shiftOf, SHIFTS } from "../../../src/measure/shifts";
import analyzePhoto from "../../../src/state/visits/analyzePhoto";
import { readReview } from "../../../src/state/visits/readVisit";
import { placeOf } from "../../../src/visits/places";
import createTestStorage from "../../../test/createTestStorage";

const DECIMALS = 1;
const FIRST_DAY = new Date(2020, 0, 1, 12);

/** Gives the landmarks that a visit finds in a photo's bytes. Each is looked at once, however often it is stored. */
export function createDetector(pose) {
  const known = new Map();
  return async (bytes) => {
    const key = hash("sha1", bytes);
    const landmarks = known.get(key) ?? (await pose.detectPose(bytes, { everyLook: true }));
    if (!landmarks.some(({ rough }) => rough)) known.set(key, landmarks);
    return landmarks;
  };
}

/** Replaces a photo's measurements with all that `pixels`, by landmark, allow, as if each were a sticker. */
async function placeStickers(storage, photo, pixels = {}) {
  const { id, view, width, height, analysis } = photo;
  const stickers = landmarksByName(
    Object.entries(pixels).map(([landmark, [x, y]]) => ({ landmark, x: x / width, y: y / height })),
  );
  const placed = namingsFor(view)
    .filter((naming) => !isFarLimb(naming) && landmarkNamesOf(naming).every((name) => stickers[name]))
    .map((naming) => ({
      ...namedMeasurement(naming),
      mediaId: id,
      viewpoint: analysis.viewpoint,
      points: landmarkNamesOf(naming).map((name) => {
        const { x, y } = stickers[name];
        return { x, y, source: "manual", sticker: true };
      }),
    }));
  const detected = await storage.measurements.forMedia(id);
  const idOf = (one) => detected.find(({ name, side }) => name === one.name && side === one.side)?.id;
  await storage.measurements.save(placed.map((one) => ({ ...one, id: idOf(one) })));
}

async function shownValues(storage, visitId) {
  const { measured } = await readReview(storage, visitId);
  const cellsOf = ({ value, wraps }, { plusMinus }) => ({
    value: shownValue(value, DECIMALS, wraps),
    changePlusMinus: shownValue(plusMinus, 2),
  });
  const rows = visitChanges(measured, visitId, DECIMALS).flatMap(({ value, sincePrevious }) => {
    // A first visit has nothing to differ from, so it gives what a like visit would have to.
    const withItself = changeBetween(value, value, DECIMALS);
    const change = sincePrevious ?? withItself;
    const key = value.isResult ? value.test : [value.name, value.side, value.index].filter(Boolean).join(".");
    const shift = shiftOf(value) && cellsOf(shiftOf(value), shiftChangeOf(change) ?? shiftChangeOf(withItself));
    return [[key, cellsOf(value, change)], ...(shift ? [[SHIFTS[value.name], shift]] : [])];
  });
  return Object.fromEntries(rows);
}

function placeFor({ file, test = STANDING_POSTURE, side, view }) {
  if (!TESTS[test]) throw new Error(`${file}: there is no test called ${test}.`);
  return placeOf({ ...trialOf(test, side), view });
}

async function readPerson(person, shots, { folder, detector, points }) {
  const { device, storage } = await createTestStorage();
  const fileAt = new Map();
  const pose = { detectPose: async (uri) => detector(await device.files.read(uri), fileAt.get(uri)) };
  const heights = shots[0].heightCm && [{ cm: shots[0].heightCm }];
  const { id: personId } = await storage.people.add({ name: String(person), heights });
  const visits = groups(
    sort(shots, ({ visit }) => visit),
    ({ visit }) => visit,
  );
  const readings = [];
  for (const [week, [visit, own]] of visits.entries()) {
    let id;
    const plan = own.map(placeFor);
    for (const [index, { file, rollDeg, pitchDeg, fovDeg }] of own.entries()) {
      const camera = { camera: "back", deviceRollDeg: rollDeg, pitchDeg, fovDeg };
      const photo = await storage.media.addPhoto(
        { uri: await device.files.writeTemporary(path.basename(file), await readFile(path.resolve(folder, file))) },
        { ...camera, ...levelFromRoll(camera), personId, capturedAt: addWeeks(FIRST_DAY, week) },
      );
      id = await storage.visits.place({ id, personId, plan, skipped: [] }, photo.id, plan[index]);
      fileAt.set(photo.uri, file);
      const { outcome, rough, cause } = await analyzePhoto({ storage, pose }, photo.id);
      if (outcome !== "found" || rough) console.error(`${file}: ${cause ?? "No full pose was found."}`);
      if (points) await placeStickers(storage, await storage.media.get(photo.id), points[file]);
    }
    readings.push({ person, visit, values: await shownValues(storage, id) });
  }
  return readings;
}

/**
 * Takes a lab set's `shots` through the app's storage and visit analysis, a week between visits, and gives what each
 * review shows. `points` are pixels by file and landmark.
 */
export async function readLabVisits(shots, options) {
  const readings = [];
  for (const [person, own] of groups(shots, (shot) => shot.person))
    readings.push(...(await readPerson(person, own, options)));
  return readings;
}

import fc from "fast-check";
import Papa from "papaparse";
import trialScene, { kneeBend } from "../../dev/figure/trialScene";
import { changesAt, historyOf } from "../../src/change/history";
import { VERDICTS } from "../../src/change/phrases";
import { progressCharts } from "../../src/change/progressCharts";
import { formatNumber } from "../../src/measure/format";
import measurementsCsv from "../../src/reports/measurementsCsv";
import readContents from "../../src/reports/visit/readContents";
import addToVisit from "../../src/state/visits/addToVisit";
import assignRecords from "../../src/state/visits/assignRecords";
import { isInRound, placeOf, PLACES, ROUND } from "../../src/visits/places";
import createVisitApp, { onDay, setDay } from "../createVisitApp";
import { backUp, restoreZip } from "../storage/backupFiles";
import expectVisitsWhole from "../storage/expectVisitsWhole";
import { expectWhole } from "../storage/inspectStorage";

// The model is the world: what each photo truly shows and when it was taken, and what the user has agreed to.
// The person improves from day to day, and is often not standing as asked.
const poseOn = (day) => ({ shoulderLevel: 14 - day / 3, forwardHead: 34 - day });
const KNEE = ["knee_flexion.right:right", "knee_extension.right:right", "knee_flexion.left:left"];
const kneeOn = (day, place) => (place === KNEE[1] ? 15 - day / 2 : 70 + 2 * day);
const PLANS = [undefined, undefined, ROUND, KNEE, ["right", ...KNEE]];
const MISHAPS = [0, 0, 0, 0, 0, 1, 2, 2, "nobody", "failure"];

const pick = (list, n) => list[n % list.length];
const dayOf = (time) => new Date(time).getDate();
const allPhotos = async ({ storage }) => (await storage.library.page({ limit: 1000 })).items;

const sceneOf = (place, day) => ({
  ...(isInRound(place) ? { view: place, pose: poseOn(day) } : trialScene(PLACES[place], kneeBend(kneeOn(day, place)))),
  place,
});

function sceneFor(place, day, n) {
  const mishap = pick(MISHAPS, n);
  if (mishap === "nobody") return { person: false };
  if (mishap === "failure") return { failure: "No model" };
  const alike = isInRound(place) ? ROUND : KNEE;
  return sceneOf(pick(alike, alike.indexOf(place) + mishap), day);
}

async function atCamera(world, params, shots, day = world.day) {
  const { app, next, takenOn } = world;
  const camera = await app.open(params);
  for (let shot = 0; shot < shots && camera?.state().place; shot += 1) {
    const known = new Set(app.scenes.keys());
    const scene = sceneFor(camera.state().place, day, next());
    await (day === world.day ? camera.take(scene) : camera.import(scene, { capturedAt: onDay(day) }));
    for (const id of app.scenes.keys()) if (!known.has(id)) takenOn.set(id, day);
  }
}

const placesOf = (visits) =>
  visits.flatMap(({ id, photos }) => photos.map((photo) => `${id} ${placeOf(photo)} ${photo.id}`));

const ACTIONS = {
  visit: (world, { personId, n }) => atCamera(world, { personId, plan: pick(PLANS, n) }, pick([2, 4, 4], n)),
  resume: (world, { visit }) => atCamera(world, { visitId: visit?.id }, 2),
  retake: (world, { visit, place }) => atCamera(world, { visitId: visit?.id, place }, 1),
  import: (world, { visit, place, day }) => atCamera(world, { visitId: visit?.id, place }, 1, day),

  async takeFromLibrary({ app }, { visit, place, photo }) {
    // Moving a photo within its visit is the user's word on its place, which `answer` gives truthfully.
    if (!visit || !photo || photo.visitId === visit.id) return;
    await (
      await addToVisit(app, { visit, place, photo, source: "library" })
    ).analyzed;
  },

  async answer({ app }, { visit, n }) {
    const photo = visit && pick(visit.photos, n);
    const { place } = app.scenes.get(photo?.id) ?? {};
    if (place) await app.stores.analysis.getState().answer(photo, { action: "confirm", place });
  },

  async redate(world, { visit, photo, day, n }) {
    world.datesAreTrue = false;
    if (n % 2 && visit) await world.app.storage.visits.update(visit.id, { startedAt: onDay(day) });
    else if (photo) await world.app.storage.media.update(photo.id, { capturedAt: onDay(day) });
  },

  async assign({ app: { storage, stores } }, { visit, photo, personId, n }) {
    const update = ([{ id }], patch) => storage.media.update(id, patch);
    if (n % 2 && visit) await storage.visits.update(visit.id, { personId });
    else if (photo)
      await assignRecords({ storage, update, dialogs: stores.dialogs.getState().actions }, [photo], personId);
  },

  wait(world, { n }) {
    world.day = Math.min(world.day + 1 + (n % 7), 28);
    setDay(world.day);
  },

  async restart(world, { personId, n }) {
    const { app } = world;
    const camera = n % 2 && (await app.open({ personId }));
    if (camera) {
      // The power goes while a photo is being measured.
      app.device.pose.detectPose = () => new Promise(() => {});
      const scene = sceneOf(camera.state().place, world.day);
      await camera.state().fill((fields) => app.shoot(scene, fields), "camera");
    }
    const before = await app.storage.visits.list();
    world.app = Object.assign(await app.restart(), { reply: app.reply });
    expect(await world.app.storage.visits.list()).toEqual(before);
  },

  async backUp(world) {
    world.backups.push(...(await backUp(world.app)));
  },

  async restore({ app, backups }, { n }) {
    const before = placesOf(await app.storage.visits.list());
    await restoreZip(app, pick(backups, n));
    expect(placesOf(await app.storage.visits.list())).toEqual(expect.arrayContaining(before));
  },
};

function lineOf({ name, side, value }, change) {
  const difference = change && change.verdict !== "otherMethod" ? formatNumber(change.difference, 1) : null;
  return [name, side, formatNumber(value, 1), VERDICTS[change?.verdict], difference].join(" | ");
}

/** Each visit's values and changes, which its review, its person's charts, its report and the CSV must agree on. */
async function expectOneAnswer(app, visits) {
  const { storage } = app;
  const ids = (await storage.measurements.outline()).map(({ id }) => id);
  const csv = await measurementsCsv(storage, ids, { layout: "angles", decimals: 1 });
  const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data.filter((row) => row.visit_angle_deg);
  const answers = {};
  for (const { id, personId } of visits) {
    const { values } = await app.review(id);
    answers[id] = values.map(({ value, sincePrevious }) => lineOf(value, sincePrevious)).sort();

    const { sections } = await readContents(storage, id, 1);
    const report = sections.flatMap((section) => section.rows.map(({ value, change }) => lineOf(value, change)));
    expect(report.sort()).toEqual(answers[id]);

    const cells = ["name", "side", "visit_angle_deg", "change_verdict", "change_deg"];
    const exported = rows.filter((row) => row.visit_id === id).map((row) => cells.map((cell) => row[cell]).join(" | "));
    expect([...new Set(exported)].sort()).toEqual(answers[id]);

    if (!personId) continue;
    const charted = progressCharts(historyOf(await storage.measurements.withPhotos({ personId })))
      .flatMap(({ lines }) => lines)
      .flatMap((line) =>
        line.values.flatMap((value, at) => (value.visitId === id ? changesAt(line.values, at, 1) : [])),
      );
    expect(charted.map(({ value, sincePrevious }) => lineOf(value, sincePrevious)).sort()).toEqual(answers[id]);
  }
  return answers;
}

/** What counts is what the photo truly shows, and each change runs from an earlier day or visit. */
async function expectTrue({ app, takenOn, datesAreTrue }, visits) {
  for (const { id } of visits) {
    const { values, places } = await app.review(id);
    for (const { photo, measurements, problems } of places.filter((one) => one.photo)) {
      expect(measurements.length + problems.length).toBeGreaterThan(0);
      if (datesAreTrue && takenOn.has(photo.id)) expect(dayOf(photo.capturedAt)).toBe(takenOn.get(photo.id));
    }
    for (const { value, sincePrevious } of values) {
      expect(sincePrevious?.earlier.visitId).not.toBe(id);
      for (const { photo, reading } of value.sources) {
        const { place, pose } = app.scenes.get(photo.id);
        expect(placeOf(photo)).toBe(place);
        if (value.isResult) expect(reading.value).toBeCloseTo(pose.kneeFlexion[value.side], 0);
        if (value.name === "shoulder_level") expect(Math.abs(reading.value - pose.shoulderLevel)).toBeLessThan(3);
      }
    }
  }
}

const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS)),
  dice: fc.array(fc.nat(999), { minLength: 12, maxLength: 12 }),
});
const OPENING = ["visit", "backUp", "wait", "visit"].map((action) => ({ action, dice: Array(12).fill(44) }));

test("retakes, imports, other days and people, restarts and restores leave visits whole, with one true answer", async () => {
  const seen = new Set();
  const property = fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 8, maxLength: 12 })), async (steps) => {
    setDay(1);
    const world = { app: await createVisitApp(), day: 1, takenOn: new Map(), datesAreTrue: true, backups: [] };
    const [maya, tom] = await Promise.all(["Maya", "Tom"].map((name) => world.app.storage.people.add({ name })));
    world.app.reply = (labels) => {
      const label = pick([...labels, ...labels.slice(0, -1), undefined], world.next());
      if (label?.startsWith("All from")) world.datesAreTrue = false;
      world.mayDelete ||= label === "Delete it";
      return label;
    };

    let answers;
    for (const { action, dice } of [...OPENING, ...steps]) {
      let thrown = 0;
      const next = () => pick(dice, thrown++);
      Object.assign(world, { next, mayDelete: false });
      const photos = await allPhotos(world.app);
      await ACTIONS[action](world, {
        visit: pick(await world.app.storage.visits.list(), next()),
        photo: pick(photos, next()),
        personId: pick([maya.id, maya.id, tom.id, null], next()),
        place: pick([...ROUND, ...KNEE], next()),
        day: 1 + (next() % world.day),
        n: next(),
      });

      const { app } = world;
      // As opening each review does.
      await Promise.all((await app.storage.visits.list()).map(app.stores.analysis.getState().catchUp));
      await app.idle();
      expect(app.asked.filter((title) => title.startsWith("Could not"))).toEqual([]);
      const kept = (await expectWhole(app)).media.map(({ id }) => id);
      const older = photos.filter(({ createdAt }) => dayOf(createdAt) < world.day).map(({ id }) => id);
      if (!world.mayDelete) expect(kept).toEqual(expect.arrayContaining(older));
      const visits = await expectVisitsWhole(app.storage);
      await expectTrue(world, visits);
      answers = await expectOneAnswer(app, visits);
      for (const words of [
        ...app.asked,
        ...Object.values(answers)
          .flat()
          .map((line) => line.split(" | ")[3]),
      ])
        seen.add(words);
    }

    const other = await createVisitApp({ scenes: world.app.scenes });
    await restoreZip(other, (await backUp(world.app))[0]);
    expect(await expectOneAnswer(other, await expectVisitsWhole(other.storage))).toEqual(answers);
  });
  await fc.assert(property, { numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true });
  expect([...seen]).toEqual(expect.arrayContaining(["Which day is right?", "Start a new visit?", VERDICTS.changed]));
}, 900000);

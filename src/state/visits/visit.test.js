import { drawFigure } from "../../../dev/figure";
import createTestStorage from "../../../test/createTestStorage";
import earlierViews from "../../visits/earlierViews";
import readReview from "../../visits/readReview";
import createAnalysisStore from "./createAnalysisStore";
import createVisitStore from "./createVisitStore";
import runHandsFree from "./runHandsFree";
import visitToOpen from "./visitToOpen";

/** A visit on real storage, in which the person shows the given sides in turn; null is an empty room. */
async function visitShowing(...shown) {
  const { storage, addPhoto } = await createTestStorage();
  async function detectPose() {
    const view = shown.shift();
    if (view === "late") jest.setSystemTime(Date.now() + 10000);
    return view && view !== "late" ? drawFigure({ view }).landmarks : [];
  }
  const analysis = createAnalysisStore({ device: { pose: { detectPose } }, storage });
  const session = createVisitStore({ storage, stores: { analysis } });
  const { open, fill, advance } = session.getState();
  await open({});

  return {
    ...{ storage, addPhoto, analysis, open, advance },
    take: async () => (await fill(addPhoto)).analysis,
    retake: async (view) => open({ visit: await storage.visits.get(session.getState().visit.id), view }),
    async handsFree() {
      const heard = [];
      const camera = { getState: () => ({ countDown: (seconds, signal, cues) => heard.push(...cues, "go") }) };
      await runHandsFree({ camera, session, shoot: addPhoto, sounds: { play: (name) => heard.push(name) } });
      return heard.join(" ");
    },
    async review() {
      const { slots } = await readReview(storage, session.getState().visit.id);
      return slots.map(({ view, progress, measurements }) => `${view} ${measurements.length ? "measured" : progress}`);
    },
  };
}

const ALL_MEASURED = ["front measured", "right measured", "back measured", "left measured"];

test("hands-free works whichever way the person turns", async () => {
  const { handsFree, review } = await visitShowing("front", "left", "back", "right");
  expect(await handsFree()).toBe("go turn go turn go turn go done");
  expect(await review()).toEqual(ALL_MEASURED);
});

test("hands-free takes a view again when it missed the person, and keeps only the good photo", async () => {
  const { handsFree, review, storage } = await visitShowing(null, "front", "front", "right", "back", "left");
  expect(await handsFree()).toBe("go again go turn go again go turn go turn go done");
  expect(await review()).toEqual(ALL_MEASURED);
  expect(await storage.library.count({ type: "photo" })).toBe(4);
});

test("hands-free ends, with its photos, even if it never finds anybody", async () => {
  const { handsFree, review } = await visitShowing();
  expect(await handsFree()).toMatch(/done$/);
  expect(await review()).toEqual(["front taken", "right taken", "back taken", "left taken"]);
});

test("a visit is stored from its first photo on, with the views skipped before it", async () => {
  const { storage, advance, take, review } = await visitShowing("right");
  await advance();
  expect(await storage.visits.list()).toEqual([]);
  await take();
  expect(await review()).toEqual(["front skipped", "right measured", "back open", "left open"]);
  expect(await storage.visits.list({ unfinished: true })).toHaveLength(1);
});

test("a detection that ran out of time is tried once more", async () => {
  const { take, review } = await visitShowing("late", "front");
  jest.useFakeTimers({ advanceTimers: true });
  await take();
  jest.useRealTimers();
  expect((await review())[0]).toBe("front measured");
});

test("a retake that shows nobody does not cost the measured photo", async () => {
  const { take, retake, review } = await visitShowing("front", null, "front");
  await take();
  await retake("front");
  await take();
  expect((await review()).slice(0, 2)).toEqual(["front taken", "front measured"]);
  await take();
  expect((await review()).slice(0, 2)).toEqual(["front measured", "right open"]);
});

test("a retake keeps the label and the note of the photo that it replaces", async () => {
  const { storage, take, retake } = await visitShowing("front", "front");
  const photos = async () => (await storage.library.page({})).items;
  const words = { label: "Barefoot", note: "Left heel hurts" };
  await take();
  await storage.media.update((await photos())[0].id, words);
  await retake("front");
  await take();
  expect(await photos()).toMatchObject([words]);
});

test("resuming measures and finishes a visit that the app was closed on after its last shot", async () => {
  const { storage, addPhoto, analysis, open, review } = await visitShowing("front");
  const { id } = await storage.visits.add({ skipped: ["right", "back", "left"] });
  const photo = await addPhoto({ visitId: id, view: "front" });
  const measured = new Promise((resolve) =>
    analysis.subscribe(({ findings }) => findings[photo.id].usable && resolve()),
  );
  await open({ visit: await storage.visits.get(id) });
  await measured;
  expect(await storage.visits.list({ unfinished: true })).toEqual([]);
  expect((await review())[0]).toBe("front measured");
});

test("each view looks back to the person's latest earlier visit that has it", async () => {
  const { storage, addPhoto } = await createTestStorage();
  const [maya, tom] = [await storage.people.add({ name: "Maya" }), await storage.people.add({ name: "Tom" })];
  async function addVisit(person, day, views) {
    const visit = await storage.visits.add({ personId: person.id, startedAt: `2026-03-${day}` });
    for (const view of views) await addPhoto({ visitId: visit.id, view, label: day });
    return visit;
  }
  await addVisit(maya, "01", ["front", "back"]);
  const second = await addVisit(maya, "08", ["front"]);
  await addVisit(tom, "09", ["front", "left"]);

  const daysBefore = async (visit) =>
    Object.entries(await earlierViews(storage, visit)).map(([view, { photo }]) => `${view} ${photo.label}`);
  expect(await daysBefore({ personId: maya.id })).toEqual(["front 08", "back 01"]);
  expect(await daysBefore(second)).toEqual(["front 01", "back 01"]);
  expect(await daysBefore({ personId: null })).toEqual([]);

  const answering = (resume) => visitToOpen({ storage, dialogs: { confirm: () => resume } }, { personId: maya.id });
  expect((await answering(true)).id).toBe(second.id);
  expect(await answering(false)).toBeUndefined();
});

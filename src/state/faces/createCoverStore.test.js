import fc from "fast-check";
import { drawFigure } from "../../../dev/figure";
import { PHOTO } from "../../../test/measurements";
import { coverAt } from "../../faces/covers";
import createCoverStore, { coversOf } from "./createCoverStore";

const PHOTOS = ["a", "b", "c"].map((id) => ({ ...PHOTO, id, uri: `file:///${id}.jpg` }));
const [A, B, C] = PHOTOS;
const { landmarks } = drawFigure({ view: "front" });
const working = () => ({ detectPose: async () => landmarks, detectFaces: async () => [] });
const broken = () => Promise.reject(new Error("No model"));

/** Gives the drafts as they were when the review ended. */
async function review(store, photos, { edits = [], done }) {
  const { prepareReview, awaitReview, setDraft, endReview } = store.getState();
  await prepareReview(photos);
  const answer = awaitReview(photos);
  edits.forEach((covers, index) => covers && photos[index] && setDraft(photos[index], covers));
  if (done) endReview(true);
  // The screen's closing answers as well.
  endReview(false);
  expect(await answer).toBe(done);
  return Object.fromEntries(photos.map(({ id }) => [id, store.getState().drafts[id].covers]));
}

test("a cover that is removed and then left by Back still hides its face, in every export", async () => {
  const store = createCoverStore({ pose: working() });
  const approved = await review(store, [A, B], { done: true });
  await review(store, [A, C], { edits: [[]], done: false });
  expect(approved.a).toHaveLength(1);
  expect(coversOf(store.getState(), [A, B])).toEqual(approved);
  expect(coversOf(store.getState(), [A, C])).toEqual({ a: approved.a });
});

test("after any reviews and switches, exports draw what was last approved", async () => {
  const covers = fc.array(
    fc.nat(10).map((x) => coverAt({ x: x / 10, y: 0.5 })),
    { maxLength: 2 },
  );
  const step = fc.record({
    action: fc.constantFrom("done", "back", "switchOff"),
    photos: fc.shuffledSubarray(PHOTOS, { minLength: 1 }),
    edits: fc.array(fc.option(covers), { maxLength: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async (steps) => {
      const store = createCoverStore({ pose: working() });
      const expected = {};
      for (const { action, photos, edits } of steps) {
        if (action === "back") await review(store, photos, { edits, done: false });
        if (action === "done") Object.assign(expected, await review(store, photos, { edits, done: true }));
        if (action === "switchOff") {
          store.getState().switchOff(photos);
          for (const { id } of photos) delete expected[id];
        }
        expect(coversOf(store.getState(), PHOTOS)).toEqual(expected);
      }
    }),
  );
});

test.each(["detectPose", "detectFaces"])("a failure of %s is not taken for a photo without faces", async (call) => {
  const pose = { detectPose: async () => [], detectFaces: async () => [] };
  const store = createCoverStore({ pose });
  await store.getState().prepareReview([A]);
  expect(store.getState().drafts.a).toEqual({ covers: [], nobody: true, cause: null });
  pose[call] = broken;
  await store.getState().prepareReview([A]);
  expect(store.getState().drafts.a).toEqual({ covers: [], nobody: false, cause: expect.stringContaining("No model") });
});

test("trying again keeps the covers placed by hand, and covers no face twice", async () => {
  const pose = { ...working(), detectPose: broken };
  const store = createCoverStore({ pose });
  const byHand = coverAt({ x: 0.9, y: 0.9 });
  await review(store, [A], { edits: [[byHand]], done: false });
  Object.assign(pose, working());
  await store.getState().search(A);
  await store.getState().search(A);
  expect(store.getState().drafts.a).toMatchObject({ covers: [byHand, { x: expect.closeTo(0.5, 1) }], cause: null });
});

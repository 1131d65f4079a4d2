import { CancelledError } from "../utils/errors";
import detect, { withTimeLimit } from "./detect";

const never = new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("the quick result is reported at once, and the refined one returned", async () => {
  const onFirst = jest.fn();
  const detectPose = withTimeLimit(async (uri, progress) => {
    progress.onFirst(["quick"]);
    return ["refined"];
  });
  expect(await detectPose("photo", { onFirst })).toEqual(["refined"]);
  expect(onFirst.mock.calls).toEqual([[["quick"]]]);
});

const [quick, partial] = [{ landmark: "nose" }, { landmark: "left_ear" }];
const roughly = (landmark) => ({
  outcome: "found",
  rough: true,
  landmarks: [{ ...landmark, rough: true }],
  cause: null,
});

test.each([
  ["found", async () => [quick], { landmarks: [quick], cause: null }],
  ["nobody", async () => [], { landmarks: [], cause: null }],
  [
    "failed",
    () => Promise.reject(new Error("no model")),
    { landmarks: [], cause: "Detection could not run (no model)." },
  ],
])("a detection can end as %s", async (outcome, search, expected) => {
  expect(await detect({ detectPose: withTimeLimit(search) }, "photo")).toEqual({ outcome, rough: false, ...expected });
});

test.each([
  [
    "the cause",
    {},
    { outcome: "timedOut", rough: false, landmarks: [], cause: "Detection took longer than 10 seconds." },
  ],
  ["the quick result", { first: [quick] }, roughly(quick)],
  ["the looks so far", { first: [quick], better: [partial] }, roughly(partial)],
  ["the quick result while the looks are undecided", { first: [quick], better: [] }, roughly(quick)],
])("a slow detector gives %s within 10 s, and is stopped", async (_, { first, better }, expected) => {
  let work;
  const onAnswer = jest.fn();
  const detectPose = withTimeLimit((uri, { onFirst, onBetter, signal }) => {
    work = signal;
    if (first) onFirst(first);
    if (better) onBetter(() => better);
    return never;
  });
  detect({ detectPose }, "photo").then(onAnswer);

  await jest.advanceTimersByTimeAsync(9000);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(999);
  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(work.aborted).toBe(true);
});

test("a cancel rejects at once, and nothing is reported after it", async () => {
  const [controller, onFirst] = [new AbortController(), jest.fn()];
  const search = jest.fn(() => never);
  const answer = withTimeLimit(search)("photo", { onFirst, signal: controller.signal });
  controller.abort();
  await expect(answer).rejects.toThrow(CancelledError);
  search.mock.calls[0][1].onFirst(["late"]);
  expect(onFirst).not.toHaveBeenCalled();
});

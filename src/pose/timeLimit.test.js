import { CancelledError } from "../utils/errors";
import { withTimeLimit } from "./timeLimit";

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

test.each([
  ["nothing", {}, []],
  ["the quick result", { first: ["quick"] }, ["quick"]],
  ["the views so far", { first: ["quick"], better: ["partial"] }, ["partial"]],
  ["the quick result while the views are undecided", { first: ["quick"], better: [] }, ["quick"]],
])("a slow detector gives %s within 10 s, and is stopped", async (_, { first, better }, expected) => {
  let work;
  const onAnswer = jest.fn();
  withTimeLimit((uri, { onFirst, onBetter, signal }) => {
    work = signal;
    if (first) onFirst(first);
    if (better) onBetter(() => better);
    return never;
  })("photo").then(onAnswer);

  await jest.advanceTimersByTimeAsync(9000);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(999);
  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(work.aborted).toBe(true);
});

test("a cancel rejects at once, and nothing is reported after it", async () => {
  const [controller, onFirst] = [new AbortController(), jest.fn()];
  const detect = jest.fn(() => never);
  const answer = withTimeLimit(detect)("photo", { onFirst, signal: controller.signal });
  controller.abort();
  await expect(answer).rejects.toThrow(CancelledError);
  detect.mock.calls[0][1].onFirst(["late"]);
  expect(onFirst).not.toHaveBeenCalled();
});

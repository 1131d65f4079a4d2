import { max, sum } from "d3-array";
import { CancelledError } from "../../utils/errors";
import { createModels } from "./createModels";

/** Interpreters that note the most runs that each has had at once. */
function createLoader() {
  const interpreters = [];
  const loadModel = jest.fn(async (name) => {
    const own = interpreters[interpreters.push({ name, running: 0, most: 0 }) - 1];
    return {
      async run(input) {
        own.most = Math.max(own.most, ++own.running);
        await new Promise(setImmediate);
        own.running -= 1;
        return input;
      },
    };
  });
  return { interpreters, loadModel };
}

test("models load at their first use, and each interpreter takes one run at a time", async () => {
  const { interpreters, loadModel } = createLoader();
  const { run } = createModels(loadModel).openSession();
  expect(loadModel).not.toHaveBeenCalled();

  const names = ["full", "heavy", "full", "heavy", "heavy", "heavy"];
  expect(await Promise.all(names.map((name, index) => run(name, () => index)))).toEqual([0, 1, 2, 3, 4, 5]);
  expect(interpreters).toEqual(["full", "heavy", "full", "heavy"].map((name) => ({ name, running: 0, most: 1 })));
});

test("three runs work at once and no more, whichever models they need", async () => {
  const { interpreters, loadModel } = createLoader();
  const { run } = createModels(loadModel).openSession();
  const othersRunning = () => sum(interpreters, ({ running }) => running);
  const mostAtOnce = async (names) => 1 + max(await Promise.all(names.map((name) => run(name, othersRunning))));
  expect(await mostAtOnce(["full", "full", "full", "full"])).toBe(3);
  expect(await mostAtOnce(["heavy", "heavy", "full", "full", "full", "detector"])).toBe(3);
});

test("a queued run's input is made once, while the run before it is still at work", async () => {
  let finish;
  const busy = new Promise((resolve) => (finish = resolve));
  const { run } = createModels(async () => ({ run: (input) => busy.then(() => input) })).openSession();
  const makeSecond = jest.fn(() => (finish(), "second"));
  expect(await Promise.all([run("detector", () => "first"), run("detector", makeSecond)])).toEqual(["first", "second"]);
  expect(makeSecond).toHaveBeenCalledTimes(1);
});

test("a cancelled photo's queued runs read no pixels, and the next photo waits for the one under way", async () => {
  const { interpreters, loadModel } = createLoader();
  const [models, controller, readPixels] = [createModels(loadModel), new AbortController(), jest.fn()];
  const { run } = models.openSession(controller.signal);
  run("detector", () => controller.abort());
  const queued = run("detector", readPixels);
  const next = models.openSession().run("detector", () => "next");

  await expect(queued).rejects.toThrow(CancelledError);
  expect(readPixels).not.toHaveBeenCalled();
  expect(await next).toBe("next");
  expect(interpreters).toEqual([{ name: "detector", running: 0, most: 1 }]);
});

test("a model that failed to load is tried again", async () => {
  const { loadModel } = createLoader();
  loadModel.mockRejectedValueOnce(new Error("out of memory"));
  const models = createModels(loadModel);
  await expect(models.openSession().run("full", () => 1)).rejects.toThrow("out of memory");
  expect(await models.openSession().run("full", () => 2)).toBe(2);
});

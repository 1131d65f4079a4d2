import { Asset } from "expo-asset";
import fc from "fast-check";
import { bundledAsset, disk, unpacked } from "../../test/phone/fastTflite";
import { createModels } from "../pose/blazePose/createModels";
import { loadModel } from "./loadModel";

jest.mock("react-native-fast-tflite", () => require("../../test/phone/fastTflite").fastTflite);

afterEach(() => {
  jest.restoreAllMocks();
  unpacked.clear();
});

describe.each(["ios", "android"])("the model runner on %s", (platform) => {
  beforeEach(() => jest.spyOn(Asset, "fromModule").mockImplementation(() => bundledAsset(platform)));

  test("keeps a result when the next run overwrites the library's buffer", async () => {
    const model = await loadModel("full");
    const first = await model.run(Float32Array.of(1, 2, 3));
    await model.run(Float32Array.of(7, 8, 9));
    expect(first).toEqual([Float32Array.of(2, 4, 6)]);
  });

  test("gives each of several queued runs its own answer", async () => {
    const models = createModels(loadModel).openSession();
    const runs = [1, 2, 3].map((value) => models.run("heavy", () => Float32Array.of(value, 0, 0)));
    expect((await Promise.all(runs)).map(([output]) => output[0])).toEqual([2, 4, 6]);
  });
});

describe("unpacking a model on Android", () => {
  const loadTwo = () => Promise.allSettled([loadModel("heavy"), loadModel("heavy")]);
  const failuresOf = (loads) => loads.map(({ reason }) => reason?.message);
  beforeEach(() => jest.spyOn(Asset, "fromModule").mockImplementation(() => bundledAsset("android")));

  test("gives both interpreters the whole file, in whatever order a slow disk answers", () =>
    fc.assert(
      fc.asyncProperty(fc.scheduler(), async (scheduler) => {
        unpacked.clear();
        jest.spyOn(disk, "wait").mockImplementation(() => scheduler.schedule(Promise.resolve()));
        expect(failuresOf(await scheduler.waitFor(loadTwo()))).toEqual([undefined, undefined]);
      }),
    ));

  test("starts afresh after a copy that stopped halfway", async () => {
    jest.spyOn(disk, "wait").mockResolvedValueOnce().mockRejectedValueOnce(new Error("ENOSPC"));
    expect(failuresOf(await loadTwo())).toEqual(["ENOSPC", undefined]);
  });
});

import { Asset } from "expo-asset";
import { bundledAsset } from "../../test/phone/fastTflite";
import { createModels } from "../pose/blazePose/createModels";
import { loadModel } from "./loadModel";

jest.mock("react-native-fast-tflite", () => require("../../test/phone/fastTflite").fastTflite);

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

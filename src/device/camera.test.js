import { act, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform } from "react-native";
import { lens, resetLens, whiteCornerIn } from "../../test/phone/expoCamera";
import { camera } from "./camera";

jest.mock("expo-camera", () => require("../../test/phone/expoCamera"));
jest.mock("expo-file-system", () => require("../../test/phone/expoFileSystem"));
jest.mock("expo-sensors", () => require("../../test/phone/expoSensors"));
jest.useFakeTimers();

const nextFrame = () => act(() => jest.runOnlyPendingTimers());

function mount(props) {
  const [ref, onReady] = [createRef(), jest.fn()];
  render(<camera.Preview ref={ref} mode="photo" facing="back" onReady={onReady} {...props} />);
  nextFrame();
  expect(onReady).toHaveBeenCalledTimes(1);
  return ref.current;
}

describe.each(["ios", "android"])("the camera on %s", (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", os);
    resetLens();
  });

  test.each(["back", "front"])("the %s photo is upright, unmirrored and previewed in its own shape", async (facing) => {
    const photo = await mount({ facing }).takePhoto();
    expect(await whiteCornerIn(photo.uri)).toBe("top left");
    expect(await camera.listFiles()).toContain(photo.uri);
    expect(lens.mounted.props).toMatchObject({ ratio: "4:3", responsiveOrientationWhenOrientationLocked: true });
  });

  test("a preview that replaces another gets the camera", () => {
    const onReady = jest.fn();
    mount();
    screen.rerender(<camera.Preview key="front" mode="photo" facing="front" onReady={onReady} />);
    nextFrame();
    expect(onReady).toHaveBeenCalledTimes(1);
    expect(lens.mounted.props.facing).toBe("front");
  });

  test("a photo that could not be written is a failure", async () => {
    lens.diskFull = true;
    await expect(mount().takePhoto()).rejects.toThrow(/storage/i);
  });

  test("video is recorded without the microphone, uncropped, however much room there is", async () => {
    const preview = mount({ mode: "video" });
    const recording = preview.record({ maxBytes: 200e9 });
    preview.stopRecording();
    expect((await recording).uri).toMatch(/\.(mov|mp4)$/);
    expect(lens.mounted.props).toMatchObject({ ratio: "16:9", videoStabilizationMode: "off" });
  });

  test("permission follows the system's answers, and a change made in Settings", async () => {
    expect(await camera.getPermission()).toBe("askable");
    lens.userAllows = false;
    expect(await camera.requestPermission()).toBe(os === "android" ? "askable" : "denied");
    expect(await camera.requestPermission()).toBe("denied");
    lens.granted = true;
    expect(await camera.getPermission()).toBe("granted");
  });
});

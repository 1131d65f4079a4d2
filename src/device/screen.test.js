import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getOrientationLockAsync, lockAsync, OrientationLock } from "expo-screen-orientation";
import { Linking, Platform } from "react-native";
import { openSettings } from "./openSettings";
import { screen } from "./screen";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-screen-orientation", () => ({
  ...jest.requireActual("expo-screen-orientation"),
  getOrientationLockAsync: jest.fn(),
  lockAsync: jest.fn(async () => {}),
}));
beforeEach(() => jest.clearAllMocks());

test.each([
  ["an iPad", OrientationLock.ALL],
  ["an Android phone", OrientationLock.PORTRAIT_UP],
])("on %s, portrait is locked and the app's own orientations come back", async (_, own) => {
  getOrientationLockAsync.mockResolvedValue(own);
  await screen.lockPortrait()();
  expect(lockAsync.mock.calls).toEqual([[OrientationLock.PORTRAIT_UP], [own]]);
});

test("a refused lock, or an Android activity that has gone, is no failure", async () => {
  getOrientationLockAsync.mockRejectedValue(new Error("The current activity is no longer available"));
  deactivateKeepAwake.mockRejectedValueOnce(new Error("Unable to deactivate keep awake"));
  await expect(screen.lockPortrait()()).resolves.toBeUndefined();
  await expect(screen.keepAwake()()).resolves.toBeUndefined();
});

test("one screen's release does not let the phone sleep under another", async () => {
  const release = screen.keepAwake();
  screen.keepAwake();
  await release();
  const [first, second] = activateKeepAwakeAsync.mock.calls;
  expect(first).not.toEqual(second);
  expect(deactivateKeepAwake.mock.calls).toEqual([first]);
});

test.each(["ios", "android"])("Open Settings reaches the app's page on %s", async (os) => {
  jest.replaceProperty(Platform, "OS", os);
  await openSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

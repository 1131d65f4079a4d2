// Import first. The real index.js and phone services, over mocks of the native libraries. Each test has a fresh install.
import { render, screen, waitFor } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { cloneElement } from "react";
import "../../index";
import routes from "../../src/screens/routes";
import { resetDisk } from "./expoFileSystem";
import { resetPhoneLock } from "./expoLock";
import { databases } from "./expoSqlite";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-audio", () => require("./expoAudio"));
jest.mock("expo-speech", () => require("./expoSpeech"));
jest.mock("expo-camera", () => require("./expoCamera"));
jest.mock("expo-clipboard", () => require("./expoClipboard"));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-file-system", () => require("./expoFileSystem"));
jest.mock("expo-image", () => require("./expoImage"));
jest.mock("expo-image-manipulator", () => require("./expoImageManipulator"));
jest.mock("expo-image-picker", () => require("./expoImagePicker"));
jest.mock("expo-local-authentication", () => require("./expoLock"));
jest.mock("expo-screen-capture", () => require("./expoLock"));
jest.mock("expo-media-library", () => require("./expoMediaLibrary"));
jest.mock("expo-sensors", () => require("./expoSensors"));
jest.mock("expo-sqlite", () => require("./expoSqlite"));
jest.mock("expo-video", () => require("./expoVideo"));
jest.mock("expo-video-thumbnails", () => require("./expoVideo"));
jest.mock("react-native-quick-crypto", () => require("./quickCrypto"));
jest.mock("react-native-fast-tflite", () => require("./fastTflite").fastTflite);
jest.mock("react-native-webview", () => require("./webView"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// With a cold cache, compiling a screen at its first use can outlast the wait for it.
for (const route of Object.values(routes)) route.getComponent();

const [[Root]] = registerRootComponent.mock.calls;

export const PATIENT = { timeout: 30000 };
/** What the app has logged as errors. Any that a test leaves here fail it. */
export const errors = [];

beforeEach(() => {
  resetDisk();
  resetPhoneLock();
  databases.clear();
  // Reads of the records settle on their own, outside act().
  jest
    .spyOn(console, "error")
    .mockImplementation((...words) => /not wrapped in act/.test(words[0]) || errors.push(words));
});
afterEach(() => expect(errors.splice(0)).toEqual([]));

/** Starts the app, with any `services` in place of the phone's. Gives `{ device, storage, stores, navigation }`. */
export default async function launch(services) {
  const onStart = jest.fn();
  const app = Root();
  const device = { ...app.props.device, ...services };
  render(cloneElement(app, { onStart, device }));
  await waitFor(() => expect(onStart).toHaveBeenCalled(), { ...PATIENT, interval: 5 });
  const library = screen.UNSAFE_queryByType(routes.Library.getComponent());
  return { ...onStart.mock.lastCall[0], device, navigation: library?.props.navigation };
}

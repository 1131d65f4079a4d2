import { renderHook, waitFor } from "@testing-library/react-native";
import { createTestDevice } from "../../test/createTestStorage";
import withFaults from "../../test/faults/withFaults";
import { resetAppState, sendAppTo } from "../../test/phone/appState";
import { lock } from "../device/lock";
import useStartup from "./useStartup";

jest.mock("expo-local-authentication", () => require("../../test/phone/expoLock"));
jest.mock("expo-screen-capture", () => require("../../test/phone/expoLock"));

test("leaving the app after a deletion rewrites the database at once", async () => {
  resetAppState();
  const { device, arm, steps } = withFaults(createTestDevice());
  arm(Infinity);
  const services = { ...device, lock, picker: {}, sharing: {}, camera: { listFiles: async () => [] } };
  const { result } = renderHook(() => useStartup(services));
  await waitFor(() => expect(result.current.app?.storage).toBeTruthy(), { timeout: 20000 });
  const { people } = result.current.app.storage;

  await people.remove((await people.add({ name: "Ana" })).id);
  expect(steps).not.toContain("exec VACUUM");
  sendAppTo("background");
  await people.count();
  expect(steps).toContain("exec VACUUM");
});

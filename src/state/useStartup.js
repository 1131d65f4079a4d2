import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import openStorage from "../storage/openStorage";
import createDialogStore from "./createDialogStore";
import createStores from "./createStores";
import createLockStore, { withErrands } from "./lock/createLockStore";

async function openRecords(services) {
  const dialogs = createDialogStore();
  const lock = await createLockStore(services, dialogs.getState().actions);
  const device = withErrands(services, lock.getState());
  try {
    const storage = await openStorage(device);
    return { device, storage, stores: { ...(await createStores({ device, storage }, dialogs)), lock } };
  } catch (startupError) {
    // Recovery reaches everyone's files, so it is not for a client.
    if (lock.getState().clientId) lock.setState({ isLocked: true });
    return { device, storage: null, stores: { dialogs, lock }, startupError };
  }
}

// In the background nobody waits for a query, and no timer runs.
function watchCompaction({ watch, run }) {
  const stop = watch();
  const listener = AppState.addEventListener("change", (state) => state === "background" && run());
  return () => {
    stop();
    listener.remove();
  };
}

/** Opens the records and loads the fonts. `app` is null until both are done; `restart` tries again. */
export default function useStartup(device) {
  const [app, setApp] = useState(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const fonts = loadAsync({ Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font });
    // The app still works in the system's font.
    Promise.allSettled([openRecords(device), fonts]).then(([records]) => setApp(records.value));
  }, [device, attempt]);

  useEffect(() => app?.stores.shots?.getState().watch(), [app]);
  useEffect(() => app?.stores.lock.getState().watch(), [app]);
  useEffect(() => (app?.storage ? watchCompaction(app.storage.compaction) : undefined), [app]);

  // After a failure it is tried again at the next start, and before any backup.
  useEffect(() => void app?.storage?.cleanOlderVideos().catch(() => {}), [app]);

  return { app, restart: () => setAttempt(attempt + 1) };
}

import { useFocusEffect, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import { useApp } from "../AppContext";
import createCameraStore from "./createCameraStore";

/** A camera store that lives as long as the screen, and holds the phone's services while the screen is in front. */
export default function useCamera() {
  const { device, storage, stores } = useApp();
  const [camera] = useState(() => createCameraStore(device, stores));

  useEffect(() => {
    const { requestPermission, checkPermission, interrupt } = camera.getState();
    requestPermission();
    // Coming back may be from the system's Settings.
    const listener = AppState.addEventListener("change", (state) =>
      state === "active" ? checkPermission() : interrupt(),
    );
    return () => listener.remove();
  }, [camera]);

  useFocusEffect(
    useCallback(() => {
      const { watchAttitude, interrupt } = camera.getState();
      const releases = [device.screen.lockPortrait(), device.screen.keepAwake(), watchAttitude(), interrupt];
      return () => releases.forEach((release) => release());
    }, [camera, device]),
  );

  // Lining up a shot is no pause: its record would have to wait for the rewrite.
  useFocusEffect(storage.compaction.hold);

  return camera;
}

/** Makes Back wait, since iOS throws away a photo or recording whose preview goes before it is finished. */
export function useStayWhileCapturing(camera) {
  const navigation = useNavigation();
  const capturing = useStore(camera, ({ phase }) => phase === "shooting" || phase === "recording");
  usePreventRemove(capturing, async ({ data }) => {
    if (camera.getState().leaving) return;
    camera.setState({ leaving: true });
    await camera.getState().interrupt();
    navigation.dispatch(data.action);
  });
}

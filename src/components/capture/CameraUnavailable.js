import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";
import useDialogs from "../../state/useDialogs";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";

const NO_PERMISSION = {
  icon: "camera-outline",
  title: "Camera access is off",
  message:
    "Stanceline needs your permission to use the camera. What you capture stays on this device. " +
    "Allow the camera in Settings, or import from your library.",
};

const FAILED = {
  icon: "alert-circle-outline",
  title: "The camera did not start",
  message: "Another app may be using it. Close that app and try again, or import from your library.",
};

/** Takes the preview's place when there can be none. Children are further buttons. */
export default function CameraUnavailable({ camera, onImport, children }) {
  const { device } = useApp();
  const dialogs = useDialogs();
  const permission = useStore(camera, (state) => state.permission);
  const { restart, requestPermission } = camera.getState();
  const openSettings = () => dialogs.run({ failure: "Could not open Settings" }, () => device.openSettings());
  return (
    <EmptyState onBlack {...(permission === "granted" ? FAILED : NO_PERMISSION)}>
      {permission === "granted" ? (
        <Button label="Try again" icon="refresh" onPress={restart} />
      ) : (
        <Button label="Open Settings" icon="settings-outline" onPress={openSettings} />
      )}
      {permission === "askable" && <Button label="Ask again" icon="camera" tone="dark" onPress={requestPermission} />}
      <Button label="Import" icon="images" tone="dark" onPress={onImport} />
      {children}
    </EmptyState>
  );
}

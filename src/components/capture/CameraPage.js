import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { previewSize } from "../../capture/framing";
import { useApp } from "../../state/AppContext";
import useDialogs from "../../state/useDialogs";
import useLayoutSize from "../../state/useLayoutSize";
import { colors, space } from "../../theme";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import StagePage from "../ui/StagePage";
import ShutterRow from "./ShutterRow";
import Viewfinder from "./Viewfinder";

const NO_PERMISSION = {
  icon: "camera-outline",
  title: "Camera access is off",
  message: "Stanceline needs your permission to use the camera. Photos stay on this device.",
};

const FAILED = {
  icon: "alert-circle-outline",
  title: "The camera did not start",
  message: "Another app may be using it. Close that app and try again.",
};

/** Takes the preview's place when there can be none. Children are further buttons. */
function CameraUnavailable({ camera, onImport, children }) {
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
      {onImport && <Button label="Import" icon="images" tone="dark" onPress={onImport} />}
      {children}
    </EmptyState>
  );
}

/**
 * A camera screen: the viewfinder, a `header` (Header props) above it, and the children over the shutter.
 * `renderOverlay(size)` draws on the picture and a `tip` lies over it; `fallback` adds buttons for when there is no camera.
 */
export default function CameraPage({
  camera,
  mode = "photo",
  header,
  renderOverlay,
  tip,
  fallback,
  children,
  ...shutter
}) {
  const permission = useStore(camera, (state) => state.permission);
  const failed = useStore(camera, (state) => state.status === "failed");
  const focused = useIsFocused();
  const { width, height } = useWindowDimensions();
  const [page, measurePage] = useLayoutSize();
  const [top, measureTop] = useLayoutSize();
  const [controls, measureControls] = useLayoutSize();

  if (permission !== "granted" || failed) {
    return (
      <StagePage title={header.title ?? "Capture"} subtitle={header.subtitle}>
        {permission && (
          <CameraUnavailable camera={camera} onImport={shutter.onImport}>
            {fallback}
          </CameraUnavailable>
        )}
      </StagePage>
    );
  }

  function renderViewfinder() {
    // A photo stays clear of the controls, so that they hide nobody's feet. A video is as tall as the screen.
    const bottom = page.height - (mode === "photo" ? controls.height : 0);
    // Round buttons may float over the picture, but a title would not be readable there.
    const room = { width: page.width, height: bottom - (header.title ? top.height : 0) };
    const size = previewSize(mode, room, { landscape: width > height });
    const spare = bottom - size.height;
    const underHeader = Math.min(spare, top.height);
    return (
      <View style={[styles.picture, { top: mode === "photo" ? (spare + underHeader) / 2 : spare }]}>
        <Viewfinder camera={camera} mode={mode} size={size}>
          {renderOverlay?.(size)}
        </Viewfinder>
        {tip && <Chip icon="phone-portrait-outline" label={tip} style={styles.tip} />}
      </View>
    );
  }

  return (
    <SafeAreaView style={styles.page}>
      {focused && <StatusBar style="light" />}
      <View style={styles.inside} onLayout={measurePage}>
        {page && top && controls && renderViewfinder()}
        <View onLayout={measureTop}>
          <Header onBlack {...header} />
        </View>
        <View style={styles.controls} onLayout={measureControls}>
          {children}
          <ShutterRow camera={camera} mode={mode} {...shutter} />
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.black },
  inside: { flex: 1, justifyContent: "space-between" },
  picture: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  tip: { position: "absolute", top: space.s, left: space.m, right: space.m, alignItems: "center" },
  controls: { alignItems: "center", gap: space.m, padding: space.m },
});

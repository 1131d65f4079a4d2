import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import CameraPage from "../components/capture/CameraPage";
import ElapsedTime from "../components/capture/ElapsedTime";
import TimerButton from "../components/capture/TimerButton";
import HelpButton from "../components/help/HelpButton";
import IconButton from "../components/ui/IconButton";
import Pills from "../components/ui/Pills";
import useCamera from "../state/capture/useCamera";
import useShutter from "../state/capture/useShutter";
import { scaled } from "../theme";

const MODES = [
  { value: "photo", label: "Photo" },
  { value: "video", label: "Video" },
];

export default function CaptureScreen({ navigation, route }) {
  const [mode, setMode] = useState("photo");
  const camera = useCamera();
  const phase = useStore(camera, (state) => state.phase);
  const phaseStartedAt = useStore(camera, (state) => state.phaseStartedAt);
  const { shoot, importInstead } = useShutter(camera, { mode, personId: route.params?.personId ?? null });
  const disabled = phase !== "idle";

  const actions = (
    <>
      <TimerButton disabled={disabled} />
      <HelpButton tone="dark" disabled={disabled} />
      <IconButton
        label="Capture settings"
        icon="settings-outline"
        tone="dark"
        disabled={disabled}
        onPress={() => navigation.navigate("Settings")}
      />
    </>
  );

  return (
    <CameraPage
      camera={camera}
      mode={mode}
      header={{ actions }}
      label={mode === "photo" ? "Take photo" : "Record video"}
      onShoot={shoot}
      onImport={importInstead}
    >
      {phase === "recording" ? (
        <ElapsedTime since={phaseStartedAt} />
      ) : (
        <Pills
          onBlack
          label="Mode"
          options={MODES}
          value={mode}
          onChange={setMode}
          disabled={disabled}
          style={styles.modes}
        />
      )}
    </CameraPage>
  );
}

const styles = StyleSheet.create({ modes: { width: scaled(208) } });

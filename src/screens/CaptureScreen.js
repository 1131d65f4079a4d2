import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import CameraPage from "../components/capture/CameraPage";
import HelpButton from "../components/shell/HelpButton";
import Icon from "../components/ui/Icon";
import IconButton from "../components/ui/IconButton";
import Pills from "../components/ui/Pills";
import Text from "../components/ui/Text";
import Touchable from "../components/ui/Touchable";
import useCamera from "../state/capture/useCamera";
import useShutter from "../state/capture/useShutter";
import useSettings from "../state/useSettings";
import { colors, scaled, space, TARGET } from "../theme";
import { formatDuration } from "../video/formatClock";

const NEXT_SECONDS = { 0: 3, 3: 10, 10: 0 };

/** Steps the self-timer through off, 3 s and 10 s. */
function TimerButton({ disabled }) {
  const { timerSeconds, update } = useSettings();
  const on = timerSeconds > 0;
  return (
    <Touchable
      label={on ? `Timer: ${timerSeconds} s` : "Timer: off"}
      disabled={disabled}
      onPress={() => update({ timerSeconds: NEXT_SECONDS[timerSeconds] })}
      style={[styles.disc, on && styles.on]}
    >
      <Icon name="timer-outline" size={on ? 16 : 22} color={on ? colors.ink : colors.white} />
      {on && (
        <Text variant="small" color={colors.ink} maxFontSizeMultiplier={1.2}>
          {timerSeconds} s
        </Text>
      )}
    </Touchable>
  );
}

function ElapsedTime({ since }) {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(Math.floor((Date.now() - since) / 1000)), 200);
    return () => clearInterval(timer);
  }, [since]);

  return (
    <View style={styles.capsule}>
      <Icon name="ellipse" size={12} color={colors.danger} />
      <Text role="timer" variant="title" color={colors.white} figures>
        {formatDuration(seconds * 1000)}
      </Text>
      <Icon name="mic-off" size={16} color={colors.mutedOnBlack} />
    </View>
  );
}

const MODES = [
  { value: "photo", label: "Photo" },
  { value: "video", label: "Video" },
];

export default function CaptureScreen({ navigation, route }) {
  const [mode, setMode] = useState(route.params?.mode ?? "photo");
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

const styles = StyleSheet.create({
  disc: {
    width: TARGET,
    height: TARGET,
    borderRadius: TARGET / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.fillOnBlack,
  },
  on: { backgroundColor: colors.white },
  capsule: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    borderRadius: TARGET / 2,
    backgroundColor: colors.toast,
  },
  modes: { width: scaled(208) },
});

import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useStayWhileCapturing } from "../../state/capture/useCamera";
import useSettings from "../../state/useSettings";
import { colors, radius, scaled } from "../../theme";
import IconButton from "../ui/IconButton";
import Touchable from "../ui/Touchable";

const STOP_LABELS = { counting: "Cancel timer", recording: "Stop recording" };

/** The import disc, the shutter and the camera switch. The shutter also stops what it started. */
export default function ShutterRow({ camera, mode, label, waiting, onShoot, onImport }) {
  // Here and not in the screen, all of which it would render twice more at each shot.
  useStayWhileCapturing(camera);
  const phase = useStore(camera, (state) => state.phase);
  const ready = useStore(camera, (state) => state.status === "ready");
  const { cameraFacing, update } = useSettings();
  const otherFacing = cameraFacing === "back" ? "front" : "back";
  const stopLabel = STOP_LABELS[phase];
  const working = phase === "shooting" || phase === "saving" || (waiting && phase === "idle");
  const disc = { tone: "dark", size: 64, disabled: waiting || phase !== "idle" };

  return (
    <View style={styles.row}>
      {onImport ? (
        <IconButton {...disc} label="Import" icon="images-outline" onPress={onImport} />
      ) : (
        <View style={circle(disc.size)} />
      )}
      <Touchable
        label={stopLabel ?? label}
        haptic="medium"
        aria-busy={working}
        disabled={!ready || working}
        onPress={stopLabel ? camera.getState().stop : onShoot}
        style={styles.ring}
      >
        <View style={[styles.core, mode === "video" && styles.red, stopLabel && styles.square]}>
          {working && <ActivityIndicator aria-hidden color={mode === "video" ? colors.white : colors.ink} />}
        </View>
      </Touchable>
      <IconButton
        {...disc}
        label={`Switch to ${otherFacing} camera`}
        icon="camera-reverse-outline"
        onPress={() => update({ cameraFacing: otherFacing })}
      />
    </View>
  );
}

const circle = (side) => ({
  width: scaled(side),
  height: scaled(side),
  borderRadius: scaled(side) / 2,
  alignItems: "center",
  justifyContent: "center",
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: scaled(36) },
  ring: { ...circle(80), borderWidth: scaled(4), borderColor: colors.white, backgroundColor: colors.scrim },
  core: { ...circle(64), backgroundColor: colors.white },
  red: { backgroundColor: colors.danger },
  square: { width: scaled(30), height: scaled(30), borderRadius: radius.chip },
});

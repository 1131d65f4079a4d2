import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { scaled, space } from "../../theme";
import IconButton from "../ui/IconButton";
import Pills from "../ui/Pills";

const SPEEDS = [
  { value: 0.25, label: "¼×", name: "¼× speed" },
  { value: 0.5, label: "½×", name: "½× speed" },
  { value: 1, label: "1×", name: "1× speed" },
];

export default function Transport({ playback }) {
  const playing = useStore(playback.store, ({ motion }) => motion === "playing");
  const speed = useStore(playback.store, (state) => state.speed);
  const atStart = useStore(playback.store, ({ frame }) => frame === 0);
  const atEnd = useStore(playback.store, ({ frame }) => frame === playback.clip.timeline.last);

  return (
    <View style={styles.row}>
      <IconButton
        label="Previous frame"
        icon="play-skip-back"
        tone="neutral"
        disabled={atStart}
        onPress={() => playback.step(-1)}
      />
      <IconButton
        label={playing ? "Pause" : "Play"}
        icon={playing ? "pause" : "play"}
        tone="dark"
        onPress={playing ? playback.pause : playback.play}
      />
      <IconButton
        label="Next frame"
        icon="play-skip-forward"
        tone="neutral"
        disabled={atEnd}
        onPress={() => playback.step(1)}
      />
      <Pills label="Speed" options={SPEEDS} value={speed} onChange={playback.setSpeed} style={styles.speeds} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: scaled(6) },
  speeds: { flex: 1, marginLeft: space.s },
});

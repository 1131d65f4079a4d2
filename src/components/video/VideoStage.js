import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";

/** The player, covered at rest by the extracted frame. Children draw on top of both. */
export default function VideoStage({ playback, children }) {
  const { PlayerView } = useApp().device.player;
  const still = useStore(playback.store, (state) => state.still);

  return (
    <View testID="video" style={styles.stage}>
      <PlayerView opened={playback.player} style={styles.layer} />
      {still && (
        <Image
          accessible
          accessibilityLabel={`Frame ${still.frame + 1}`}
          source={{ uri: still.picture.uri }}
          contentFit="contain"
          cachePolicy="none"
          style={styles.layer}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  layer: { position: "absolute", width: "100%", height: "100%" },
});

import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { boxShowing, regionAround } from "../../overlay/framing";
import { useApp } from "../../state/AppContext";
import useLayoutSize from "../../state/useLayoutSize";
import { clamp } from "../../utils/clamp";
import { turnedFill } from "../../video/turn";

// Landmarks stop at the ears and wrists; the margin holds the rest of the head and the hands.
const MARGIN = 0.14;
const MAX_ZOOM = 2.5;

/** The region that the tracked person moves in. */
function reachOf({ samples }) {
  const region = regionAround(samples.flatMap(({ joints }) => Object.values(joints ?? {}).map(([x, y]) => ({ x, y }))));
  const padded = (size) => clamp(size * (1 + 2 * MARGIN), 1 / MAX_ZOOM, 1);
  return { ...region, width: padded(region.width), height: padded(region.height) };
}

const asStyle = ({ x, y, ...size }) => ({ left: x, top: y, ...size });

/**
 * The player, covered at rest by the extracted frame. `children(box)` lies exactly over the picture.
 * With a `track` it closes in on that person, since their curve takes much of the screen.
 */
export default function VideoStage({ video, playback, track, children }) {
  const { PlayerView } = useApp().device.player;
  const still = useStore(playback.store, (state) => state.still);
  const [room, onLayout] = useLayoutSize();
  const reach = useMemo(() => track && reachOf(track), [track]);
  const box = room && asStyle(boxShowing(video, room, reach));

  return (
    <View testID="video" style={styles.stage} onLayout={onLayout}>
      <View style={[styles.layer, box]}>
        <View style={turnedFill(video, video.turnDeg)}>
          <PlayerView opened={playback.player} style={styles.layer} />
        </View>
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
        {box && children(box)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  layer: { position: "absolute", width: "100%", height: "100%" },
});

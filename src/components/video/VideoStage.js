import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { annotationsOf } from "../../overlay/annotations";
import { boxShowing, regionAround } from "../../overlay/framing";
import { useApp } from "../../state/AppContext";
import useLayoutSize from "../../state/useLayoutSize";
import useSettings from "../../state/useSettings";
import { colors, scaled, shadows } from "../../theme";
import { clamp } from "../../utils/clamp";
import { turnedFill } from "../../video/turn";
import Overlay from "../stage/Overlay";
import Icon from "../ui/Icon";

// Landmarks stop at the ears and wrists; the margin holds the rest of the head and the hands.
const MARGIN = 0.14;
const MAX_ZOOM = 2.5;
const MARK = scaled(36);

/** The region that the tracked person moves in. */
function reachOf({ samples }) {
  const region = regionAround(samples.flatMap(({ joints }) => Object.values(joints ?? {}).map(([x, y]) => ({ x, y }))));
  const padded = (size) => clamp(size * (1 + 2 * MARGIN), 1 / MAX_ZOOM, 1);
  return { ...region, width: padded(region.width), height: padded(region.height) };
}

/** Lies over the picture, and marks the person who was tapped. */
export function PersonPicker({ box, near, onPick }) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }) => onPick({ x: x / box.width, y: y / box.height }));
  return (
    <GestureDetector gesture={tap}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {near && (
          <View
            accessible
            role="img"
            aria-label="Person to follow"
            style={[styles.mark, { left: near.x * box.width - MARK / 2, top: near.y * box.height - MARK / 2 }]}
          >
            <Icon name="body" size={20} color={colors.black} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

/** A curve's lines and value on the frame that is showing. Nothing is drawn in a gap. */
export function CurveLines({ video, playback, curve, box: { width, height, bounds } }) {
  const frame = useStore(playback.store, (state) => state.still?.frame ?? state.frame);
  const decimals = useSettings((settings) => settings.decimals);
  const seen = curve.at(playback.clip.timeline.startOf(frame));
  if (!seen) return null;
  const entries = annotationsOf([seen.measurement]).map((entry) => ({ ...entry, color: curve.color }));
  return <Overlay {...{ entries, width, height, bounds, decimals }} photo={video} pointNumbers={false} />;
}

/** The player, covered at rest by the extracted frame. It fills its parent, which has the video's shape. */
export function VideoPicture({ video, playback }) {
  const { PlayerView } = useApp().device.player;
  const still = useStore(playback.store, (state) => state.still);
  return (
    <>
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
    </>
  );
}

/** The part of a box that lies inside the room, in the box's own points. */
const visibleOf = ({ left, top, width, height }, room) => ({
  ...{ x: Math.max(0, -left), y: Math.max(0, -top) },
  ...{ width: Math.min(width, room.width), height: Math.min(height, room.height) },
});

const asStyle = ({ x, y, ...size }) => ({ left: x, top: y, ...size });

/**
 * A video, with `children(box)` lying exactly over it. With a `track` it closes in on that person, since their curve
 * takes much of the screen.
 */
export default function VideoStage({ video, playback, track, children }) {
  const [room, onLayout] = useLayoutSize();
  const reach = useMemo(() => (track ? reachOf(track) : undefined), [track]);
  const box = room && asStyle(boxShowing(video, room, reach));

  return (
    <View testID="video" style={styles.stage} onLayout={onLayout}>
      <View style={[styles.layer, box]}>
        <VideoPicture video={video} playback={playback} />
        {box && children({ ...box, bounds: visibleOf(box, room) })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  layer: { position: "absolute", width: "100%", height: "100%" },
  mark: {
    position: "absolute",
    width: MARK,
    height: MARK,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: MARK / 2,
    backgroundColor: colors.level,
    boxShadow: shadows.glow(colors.level),
  },
});

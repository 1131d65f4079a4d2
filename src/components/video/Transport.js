import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, scaled, SHORT_SCREEN, space, TARGET, tint } from "../../theme";
import formatClock from "../../video/formatClock";
import IconButton from "../ui/IconButton";
import Pills from "../ui/Pills";
import Slider, { KNOB, SliderTrack, TRACK_INSETS } from "../ui/Slider";
import Text from "../ui/Text";

export const SPEEDS = [
  { value: 0.25, label: "¼×", name: "¼× speed" },
  { value: 0.5, label: "½×", name: "½× speed" },
  { value: 1, label: "1×", name: "1× speed" },
];

/** Whether the panel lies under the video, and must give up a row for it. */
export function useIsShort() {
  const { width, height } = useWindowDimensions();
  return width < height && height < SHORT_SCREEN;
}

/** Makes its children, which draw `fromMs` to `toMs` between the two `insets`, move the video under a finger. */
export function Scrubber({ playback, fromMs, toMs, ...area }) {
  const { timeline } = playback.clip;
  const frame = useStore(playback.store, (state) => state.frame);
  return (
    <Slider
      aria-label="Video position"
      aria-valuemin={1}
      aria-valuemax={timeline.last + 1}
      aria-valuenow={frame + 1}
      aria-valuetext={`${formatClock(timeline.startOf(frame))}, frame ${frame + 1}`}
      onSlide={(share) => playback.scrubTo(timeline.frameAt(fromMs + share * (toMs - fromMs)))}
      onRelease={() => playback.step(0)}
      onStep={playback.step}
      {...area}
    />
  );
}

/** The whole video as a bar to scrub, with the time, and either the frame number or a marked `stretch`. */
export function TimeBar({ playback, stretch }) {
  const { timeline } = playback.clip;
  const frame = useStore(playback.store, (state) => state.frame);
  const timeMs = timeline.startOf(frame);
  const toMs = timeline.startOf(timeline.last);
  const shareAt = (ms) => Math.min(1, ms / (toMs || 1));
  const marked = stretch && {
    left: `${100 * shareAt(stretch.fromMs)}%`,
    right: `${100 - 100 * shareAt(stretch.toMs)}%`,
  };

  return (
    <Scrubber playback={playback} fromMs={0} toMs={toMs} insets={TRACK_INSETS}>
      <View style={styles.bar}>
        <View style={styles.figures}>
          <Text variant="label" figures>
            {formatClock(timeMs)}
            <Text variant="caption" figures>{` / ${formatClock(timeline.durationMs)}`}</Text>
          </Text>
          {!stretch && <Text variant="caption" figures>{`Frame ${frame + 1} of ${timeline.last + 1}`}</Text>}
        </View>
        <View>
          {marked && <View style={[styles.stretch, marked]} />}
          <SliderTrack share={shareAt(timeMs)} />
        </View>
      </View>
    </Scrubber>
  );
}

/** Step, play and speed. `children` take the speed's place where there is no room for both. */
export default function Transport({ playback, children }) {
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
      <View style={styles.rest}>
        {children || <Pills label="Speed" options={SPEEDS} value={speed} onChange={playback.setSpeed} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.xs },
  rest: { flex: 1 },
  bar: { minHeight: TARGET, paddingHorizontal: KNOB / 2 },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
  stretch: {
    position: "absolute",
    top: scaled(3),
    bottom: scaled(3),
    borderRadius: radius.chip,
    borderWidth: 2,
    borderColor: colors.success,
    backgroundColor: tint(colors.success),
  },
});

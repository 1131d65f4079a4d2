import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, radius, scaled, TARGET, tint } from "../../theme";
import formatClock from "../../video/formatClock";
import { KNOB, SliderTrack, TRACK_INSETS } from "../ui/Slider";
import Text from "../ui/Text";
import Scrubber from "./Scrubber";

/** The whole video as a bar to scrub, with the time and frame number. A `stretch` is marked on it. */
export default function TimeBar({ playback, stretch }) {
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
          <Text variant="caption" figures>{`Frame ${frame + 1} of ${timeline.last + 1}`}</Text>
        </View>
        <View>
          {marked && <View style={[styles.stretch, marked]} />}
          <SliderTrack share={shareAt(timeMs)} />
        </View>
      </View>
    </Scrubber>
  );
}

const styles = StyleSheet.create({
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

import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, scaled, shadows, TARGET } from "../../theme";
import formatClock from "../../video/formatClock";
import Text from "../ui/Text";
import Scrubber from "./Scrubber";

const KNOB = scaled(22);
const INSETS = { left: KNOB / 2, right: KNOB / 2 };

/** The whole video as a bar to scrub, with the time and frame number. */
export default function TimeBar({ playback }) {
  const { timeline } = playback.clip;
  const frame = useStore(playback.store, (state) => state.frame);
  const timeMs = timeline.startOf(frame);
  const toMs = timeline.startOf(timeline.last);
  const played = `${toMs && (100 * timeMs) / toMs}%`;

  return (
    <Scrubber playback={playback} fromMs={0} toMs={toMs} insets={INSETS}>
      <View style={styles.bar}>
        <View style={styles.figures}>
          <Text variant="label" figures>
            {formatClock(timeMs)}
            <Text variant="caption" figures>{` / ${formatClock(timeline.durationMs)}`}</Text>
          </Text>
          <Text variant="caption" figures>{`Frame ${frame + 1} of ${timeline.last + 1}`}</Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.played, { width: played }]} />
          <View style={[styles.knob, { left: played }]} />
        </View>
      </View>
    </Scrubber>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TARGET, paddingHorizontal: KNOB / 2 },
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between" },
  track: {
    height: scaled(6),
    marginVertical: scaled(13),
    justifyContent: "center",
    borderRadius: scaled(3),
    backgroundColor: colors.track,
  },
  played: { height: "100%", borderRadius: scaled(3), backgroundColor: colors.action },
  knob: {
    position: "absolute",
    width: KNOB,
    height: KNOB,
    marginLeft: -KNOB / 2,
    borderRadius: KNOB / 2,
    borderWidth: scaled(3),
    borderColor: colors.white,
    backgroundColor: colors.action,
    boxShadow: shadows.raised,
  },
});

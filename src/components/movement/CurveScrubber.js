import { useMemo } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { PLOT_INSETS } from "../../charts/chartShapes";
import { choiceTitle } from "../../movement/choices";
import { chartOf } from "../../movement/summary";
import { colors } from "../../theme";
import { clamp } from "../../utils/clamp";
import Chart from "../chart/Chart";
import Text from "../ui/Text";
import Scrubber from "../video/Scrubber";

// Apart from the chart, which would otherwise be drawn again for every frame played.
function Playhead({ playback, track: { fromMs, toMs } }) {
  const timeMs = useStore(playback.store, ({ frame }) => playback.clip.timeline.startOf(frame));
  return <View style={[styles.playhead, { left: `${100 * clamp((timeMs - fromMs) / (toMs - fromMs), 0, 1)}%` }]} />;
}

export default function CurveScrubber({ playback, movement: { track, curves } }) {
  const height = clamp(useWindowDimensions().height * 0.15, 96, 180);
  const chart = useMemo(() => curves && chartOf(track, curves), [track, curves]);

  if (!chart) {
    return (
      <View style={[styles.waiting, { height }]}>
        <Text variant="caption">Looking for the person</Text>
      </View>
    );
  }
  return (
    <Scrubber playback={playback} fromMs={track.fromMs} toMs={track.toMs} insets={PLOT_INSETS}>
      <View style={styles.plot}>
        <Playhead playback={playback} track={track} />
      </View>
      <Chart label={`${choiceTitle(curves[0].choice)} over time`} height={height} {...chart} />
    </Scrubber>
  );
}

const styles = StyleSheet.create({
  waiting: { alignItems: "center", justifyContent: "center" },
  plot: { position: "absolute", ...PLOT_INSETS, top: 0 },
  playhead: { width: 2, height: "100%", marginLeft: -1, borderRadius: 1, backgroundColor: colors.action },
});

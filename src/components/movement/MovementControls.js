import { useMemo } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { PLOT_INSETS } from "../../charts/chartShapes";
import { curveTitle } from "../../movement/namings";
import { chartOf, turnText } from "../../movement/summary";
import useSettings from "../../state/useSettings";
import { colors, radius, scaled, space, TARGET } from "../../theme";
import { clamp } from "../../utils/clamp";
import formatClock from "../../video/formatClock";
import Chart from "../chart/Chart";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Scrubber from "../video/Scrubber";
import TimeBar from "../video/TimeBar";
import Transport from "../video/Transport";

// Apart from the chart, which would otherwise be drawn again for every frame played.
function Playhead({ playback, track: { fromMs, toMs } }) {
  const timeMs = useStore(playback.store, ({ frame }) => playback.clip.timeline.startOf(frame));
  return <View style={[styles.playhead, { left: `${100 * clamp((timeMs - fromMs) / (toMs - fromMs), 0, 1)}%` }]} />;
}

function CurveScrubber({ playback, movement: { track, curves } }) {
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
      <Chart label={`${curveTitle(curves[0].naming)} over time`} height={height} {...chart} />
    </Scrubber>
  );
}

function turnsOf({ repetitions, minimum, maximum }) {
  if (repetitions.length > 0) {
    return repetitions.map((turn, index) => ({ ...turn, title: `Rep ${index + 1}`, name: `Repetition ${index + 1}` }));
  }
  return Object.entries({ Minimum: minimum, Maximum: maximum }).map(([name, turn]) => ({ ...turn, title: name, name }));
}

/** One tap to each repetition's extreme, or to the curve's two extremes where nothing repeats. */
function RepetitionRow({ playback, curve }) {
  const decimals = useSettings((settings) => settings.decimals);
  const turns = turnsOf(curve);
  const current = useStore(playback.store, ({ frame }) => turns.findIndex((turn) => turn.frame === frame));

  return (
    <ScrollView horizontal contentContainerStyle={styles.row}>
      {turns.map((turn, index) => {
        const selected = index === current;
        const text = turnText(turn, decimals);
        return (
          <Touchable
            key={turn.name}
            label={`${turn.name}, ${text}`}
            selected={selected}
            onPress={() => playback.goTo(turn.frame)}
            style={[styles.turn, selected && styles.selected]}
          >
            <Text variant="small" color={selected ? colors.white : colors.body}>
              {turn.title}
            </Text>
            <Text variant="label" figures color={selected ? colors.white : colors.ink}>
              {text}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function StretchControls({ playback, movement }) {
  const { stretch } = movement;
  return (
    <>
      <Hint tone="placing">
        {`From ${formatClock(stretch.fromMs)} to ${formatClock(stretch.toMs)} (60 s at most).\n`}
        Several people? Tap the one to follow.
      </Hint>
      <TimeBar playback={playback} stretch={stretch} />
      <ActionRow>
        <Button label="Start here" icon="log-out-outline" tone="neutral" size="compact" onPress={movement.startHere} />
        <Button label="End here" icon="log-in-outline" tone="neutral" size="compact" onPress={movement.endHere} />
      </ActionRow>
      <ActionRow>
        <Button label="Cancel" tone="neutral" size="compact" onPress={movement.cancel} />
        <Button label="Analyze" icon="pulse" size="compact" onPress={movement.start} />
      </ActionRow>
    </>
  );
}

export function ProgressControls({ playback, movement }) {
  return (
    <>
      <CurveScrubber playback={playback} movement={movement} />
      <Text variant="label" centered figures>{`Analyzing movement ${Math.round(movement.progress * 100)}%`}</Text>
      <ProgressBar label="Analyzing movement" value={movement.progress} />
      <Button label="Cancel" tone="neutral" size="compact" onPress={movement.cancel} />
    </>
  );
}

export function CurveControls({ playback, movement, keepFrame }) {
  const [curve] = movement.curves;
  const inGap = useStore(playback.store, ({ frame }) => !curve.at(playback.clip.timeline.startOf(frame)));
  return (
    <>
      <CurveScrubber playback={playback} movement={movement} />
      {curve.maximum && <RepetitionRow playback={playback} curve={curve} />}
      <Transport playback={playback} />
      <ActionRow>
        <Button label="Use this frame" icon="scan" tone="neutral" size="compact" onPress={() => keepFrame()} />
        <Button
          label="Save this angle"
          icon="checkmark"
          size="compact"
          disabled={inGap}
          onPress={() => keepFrame(movement)}
        />
      </ActionRow>
    </>
  );
}

const styles = StyleSheet.create({
  waiting: { alignItems: "center", justifyContent: "center" },
  plot: { position: "absolute", ...PLOT_INSETS, top: 0 },
  playhead: { width: 2, height: "100%", marginLeft: -1, borderRadius: 1, backgroundColor: colors.action },
  row: { flexGrow: 1, gap: scaled(6) },
  turn: {
    flexGrow: 1,
    minWidth: scaled(66),
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.s,
    borderRadius: radius.button,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.ink },
});

import { useEffect, useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { PLOT_INSETS } from "../../charts/chartShapes";
import { curveTitle } from "../../movement/namings";
import { MAX_STRETCH_MS } from "../../movement/stretch";
import { chartOf, momentsOf } from "../../movement/summary";
import { useApp } from "../../state/AppContext";
import useLayoutSize from "../../state/useLayoutSize";
import useSettings from "../../state/useSettings";
import useTextScale from "../../state/useTextScale";
import { colors, radius, scaled, TARGET, textScales } from "../../theme";
import { clamp } from "../../utils/clamp";
import formatClock from "../../video/formatClock";
import Chart from "../chart/Chart";
import ActionRow from "../ui/ActionRow";
import Button from "../ui/Button";
import Hint from "../ui/Hint";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import Transport, { Scrubber, TimeBar } from "../video/Transport";

// Apart from the chart, which would otherwise be drawn again for every frame played.
function Playhead({ playback, track: { fromMs, toMs } }) {
  const timeMs = useStore(playback.store, ({ frame }) => playback.clip.timeline.startOf(frame));
  return <View style={[styles.playhead, { left: `${100 * clamp((timeMs - fromMs) / (toMs - fromMs), 0, 1)}%` }]} />;
}

/** The `curves` from the `track`'s start to its end, as the video's scrubber. */
export function CurveScrubber({ playback, track, curves }) {
  const height = clamp((useWindowDimensions().height - 220) * 0.2, 72, 180);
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

/** One tap to each moment of the curve. The one on screen is brought into view. */
function RepetitionRow({ playback, curve }) {
  const decimals = useSettings((settings) => settings.decimals);
  const moments = momentsOf(curve, decimals);
  const current = useStore(playback.store, ({ frame }) => moments.findIndex((moment) => moment.frame === frame));
  const row = useRef(null);
  const [room, onLayout] = useLayoutSize();
  const [middles, setMiddles] = useState({});
  const x = Math.max(0, middles[current] - room?.width / 2);
  useEffect(() => {
    if (x >= 0) row.current.scrollTo({ x, animated: false });
  }, [x]);
  const noteMiddle = (index, box) => setMiddles((known) => ({ ...known, [index]: box.x + box.width / 2 }));

  return (
    <ScrollView ref={row} horizontal onLayout={onLayout} contentContainerStyle={styles.row}>
      {moments.map(({ name, title, lines, details = [], frame }, index) => {
        const selected = index === current;
        return (
          <Touchable
            key={name}
            label={[name, ...lines, ...details].join(", ")}
            selected={selected}
            onPress={() => playback.goTo(frame)}
            onLayout={({ nativeEvent }) => noteMiddle(index, nativeEvent.layout)}
            style={[styles.turn, selected && styles.selected]}
          >
            {[title, ...lines].map((line, at) => (
              <Text
                key={at}
                variant={at === 1 ? "label" : "small"}
                figures
                maxFontSizeMultiplier={textScales.bar}
                color={selected ? colors.white : undefined}
              >
                {line}
              </Text>
            ))}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

export function StretchControls({ playback, movement }) {
  const { stretch } = movement;
  const limit = playback.clip.timeline.durationMs > MAX_STRETCH_MS ? " (60 s at most)" : "";
  return (
    <>
      <Hint tone="placing">
        {`From ${formatClock(stretch.fromMs)} to ${formatClock(stretch.toMs)}${limit}.\n`}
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
      <CurveScrubber playback={playback} track={movement.track} curves={movement.curves} />
      <Text variant="label" centered figures>{`Analyzing movement ${Math.round(movement.progress * 100)}%`}</Text>
      <ProgressBar label="Analyzing movement" value={movement.progress} />
      <Button label="Cancel" tone="neutral" size="compact" onPress={movement.cancel} />
    </>
  );
}

export function CurveControls({ playback, movement, keepFrame, isShort }) {
  const { clientId } = useApp();
  const [curve] = movement.curves;
  const inGap = useStore(playback.store, ({ frame }) => !curve.at(playback.clip.timeline.startOf(frame)));
  // In large text each button would take a row, and leave the video none. The one that applies joins the transport.
  const isCramped = useTextScale() > 1 && isShort;
  const repetitions = curve.maximum && <RepetitionRow playback={playback} curve={curve} />;
  const frameButton = (
    <Button
      label="Use this frame"
      icon={!isShort && "scan"}
      tone="neutral"
      size="compact"
      onPress={() => keepFrame()}
    />
  );
  const angleButton = (
    <Button
      label="Save this angle"
      icon={!isShort && "checkmark"}
      size="compact"
      disabled={inGap}
      onPress={() => keepFrame(movement)}
    />
  );
  const beside = isCramped ? !clientId && (inGap ? frameButton : angleButton) : isShort && repetitions;
  return (
    <>
      <CurveScrubber playback={playback} track={movement.track} curves={movement.curves} />
      {beside !== repetitions && repetitions}
      <Transport playback={playback}>{beside}</Transport>
      {!clientId && !isCramped && (
        <ActionRow>
          {frameButton}
          {angleButton}
        </ActionRow>
      )}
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
    paddingHorizontal: scaled(6),
    borderRadius: radius.button,
    backgroundColor: colors.white,
  },
  selected: { backgroundColor: colors.ink },
});

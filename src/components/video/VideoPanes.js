import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space, textScales } from "../../theme";
import { formatTaken } from "../../utils/dates";
import { percentBox } from "../../utils/percentBox";
import EmptyPane from "../compare/EmptyPane";
import OwnerChip from "../stage/OwnerChip";
import Chip from "../ui/Chip";
import TextScaleLimit from "../ui/TextScaleLimit";
import VideoStage, { CurveLines, VideoPicture } from "./VideoStage";

export const SLOTS = [
  {
    side: "left",
    video: "Left video",
    choose: "Choose left video",
    change: "Change left video",
    analyze: "Analyze left video",
    lineUp: "Line up the left video at",
  },
  {
    side: "right",
    video: "Right video",
    choose: "Choose right video",
    change: "Change right video",
    analyze: "Analyze right video",
    lineUp: "Line up the right video at",
  },
];

function Pane({ words, slot: { video, playback, clip, loading }, curve, onPick }) {
  if (loading) return <ActivityIndicator aria-label="Opening video" color={colors.white} style={styles.fill} />;
  if (playback) {
    return (
      <VideoStage video={video} playback={playback} track={clip.track}>
        {(box) => curve && <CurveLines {...{ video, playback, curve, box }} />}
      </VideoStage>
    );
  }
  const problem = video && (video.missing ? "This video’s file is missing" : "This video cannot be played");
  return <EmptyPane label={words.choose} problem={problem} onPress={onPick} />;
}

/** Two videos side by side, or the right one over the left at `overlay`. With `named`, each shows whose it is. */
export default function VideoPanes({ slots, curves, overlay, named, onPick }) {
  const [left, right] = slots;
  return (
    <View style={styles.panes}>
      {overlay ? (
        <VideoStage video={left.video} playback={left.playback} track={left.clip.track}>
          {() => (
            <View
              testID="overlaid"
              style={[percentBox(overlay), { opacity: overlay.fade }, overlay.mirrored && styles.mirrored]}
            >
              <VideoPicture video={right.video} playback={right.playback} />
            </View>
          )}
        </VideoStage>
      ) : (
        SLOTS.map((words, index) => (
          <View key={slots[index].key} testID={`${words.side}-pane`} style={styles.fill}>
            <Pane words={words} slot={slots[index]} curve={curves?.[index]} onPick={() => onPick(index)} />
          </View>
        ))
      )}
      <TextScaleLimit most={textScales.bar}>
        {SLOTS.map(({ side, change }, index) => {
          const { video, playback } = slots[index];
          const date = playback && formatTaken(video);
          return (
            playback && (
              <View key={side} style={[styles.slot, styles[side]]}>
                <Chip
                  label={date}
                  aria-label={`${change}, ${date}`}
                  endIcon="chevron-down"
                  onPress={() => onPick(index)}
                />
                {named && <OwnerChip personId={video.personId} />}
              </View>
            )
          );
        })}
      </TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: "row", gap: 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
  slot: { position: "absolute", top: 0, maxWidth: "48%" },
  left: { left: space.xs },
  right: { right: space.xs, alignItems: "flex-end" },
});

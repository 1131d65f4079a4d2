import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radius, space, textScales } from "../../theme";
import { formatTaken } from "../../utils/dates";
import { percentBox } from "../../utils/percentBox";
import OwnerChip from "../stage/OwnerChip";
import Chip from "../ui/Chip";
import IconTile from "../ui/IconTile";
import Text from "../ui/Text";
import TextScaleLimit from "../ui/TextScaleLimit";
import Touchable from "../ui/Touchable";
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
  return (
    <Touchable label={words.choose} onPress={onPick} style={styles.empty}>
      <IconTile round icon={video ? "warning" : "add"} color={video ? colors.amber : colors.white} />
      <Text variant="label" color={colors.white} centered>
        {words.choose}
      </Text>
      {video && (
        <Text variant="caption" color={colors.mutedOnBlack} centered maxFontSizeMultiplier={textScales.table}>
          {video.missing ? "This video’s file is missing" : "This video cannot be played"}
        </Text>
      )}
    </Touchable>
  );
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
          <View key={words.side} testID={`${words.side}-pane`} style={styles.fill}>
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
  empty: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    marginHorizontal: space.xs,
    padding: space.s,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
});

import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, space, TARGET, textScales } from "../../theme";
import { clamp } from "../../utils/clamp";
import Hint from "../ui/Hint";
import HintWithAction from "../ui/HintWithAction";
import IconButton from "../ui/IconButton";
import Pills from "../ui/Pills";
import Slider, { KNOB, SliderTrack, TRACK_INSETS } from "../ui/Slider";
import Text from "../ui/Text";

const STYLES = [
  { value: "fade", label: "Fade" },
  { value: "wipe", label: "Wipe" },
];
const BLEND_STEP = 0.1;
const SIZE_PERCENT = { least: 50, most: 200 };

// From half to double. The middle is stretched, since most corrections are a few percent.
const percentAt = (share) => 100 * 2 ** (Math.sign(share - 0.5) * (2 * share - 1) ** 2);
const shareOf = (size) => (1 + Math.sign(size - 1) * Math.sqrt(Math.abs(Math.log2(size)))) / 2;

function AlignmentHint({ alignment: { caution, byEdges }, detection }) {
  if (detection.running) return <Hint>Finding the body in each photo…</Hint>;
  if (detection.cause) {
    return (
      <HintWithAction tone="caution" label="Try again" icon="refresh" onPress={detection.retry}>
        {byEdges
          ? caution
          : [detection.cause, "The photos are lined up by their measured joints.", caution].filter(Boolean).join(" ")}
      </HintWithAction>
    );
  }
  return <Hint tone={caution ? "caution" : "editing"}>{caution ?? "Moved and sized to fit, never rotated."}</Hint>;
}

function SizeRow({ size, onResize }) {
  const percent = Math.round(100 * size);
  const resizeTo = (wanted) => onResize(clamp(Math.round(wanted), SIZE_PERCENT.least, SIZE_PERCENT.most) / 100);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.size}>
        <Text variant="small" maxFontSizeMultiplier={textScales.bar}>
          Size
        </Text>
        <Text variant="label" figures maxFontSizeMultiplier={textScales.bar}>{`${percent}%`}</Text>
      </View>
      <Slider
        aria-label="Size of the right photo"
        aria-valuemin={SIZE_PERCENT.least}
        aria-valuemax={SIZE_PERCENT.most}
        aria-valuenow={percent}
        aria-valuetext={`${percent}%`}
        insets={TRACK_INSETS}
        onSlide={(share) => resizeTo(percentAt(share))}
        onStep={(direction) => resizeTo(percent + direction)}
        style={styles.slider}
      >
        <SliderTrack share={shareOf(size)} />
      </Slider>
      <IconButton
        label="Reset size"
        icon="arrow-undo"
        tone="plain"
        color={colors.actionText}
        disabled={size === 1}
        onPress={() => onResize(1)}
      />
    </View>
  );
}

export default function BlendControls({ store, alignment, size, detection, onResize }) {
  const { blend, setBlend } = useStore(store);
  return (
    <>
      <AlignmentHint {...{ alignment, detection }} />
      <SizeRow size={size} onResize={onResize} />
      <View style={styles.row}>
        <Pills fitted label="Blend" options={STYLES} value={blend.style} onChange={(style) => setBlend({ style })} />
        <Slider
          aria-label={blend.style === "fade" ? "Fade to the right photo" : "Wipe position"}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(blend.amount * 100)}
          insets={TRACK_INSETS}
          onSlide={(amount) => setBlend({ amount })}
          onStep={(direction) => setBlend({ amount: clamp(blend.amount + direction * BLEND_STEP, 0, 1) })}
          style={styles.slider}
        >
          <SliderTrack share={blend.amount} />
        </Slider>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  size: { minWidth: TARGET + space.m, paddingLeft: space.xs },
  slider: { flex: 1, minHeight: TARGET, justifyContent: "center", paddingHorizontal: KNOB / 2 },
});

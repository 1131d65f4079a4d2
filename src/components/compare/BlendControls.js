import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { space, TARGET } from "../../theme";
import { clamp } from "../../utils/clamp";
import Hint from "../ui/Hint";
import Pills from "../ui/Pills";
import Slider, { KNOB, SliderTrack, TRACK_INSETS } from "../ui/Slider";

const STYLES = [
  { value: "fade", label: "Fade" },
  { value: "wipe", label: "Wipe" },
];
const STEP = 0.1;

export default function BlendControls({ store, caution, detecting }) {
  const { blend, setBlend } = useStore(store);
  return (
    <>
      <Hint tone={caution && !detecting ? "caution" : "editing"}>
        {detecting ? "Finding the body in each photo…" : (caution ?? "Lined up by position and size, never rotated.")}
      </Hint>
      <View style={styles.row}>
        <Pills fitted label="Blend" options={STYLES} value={blend.style} onChange={(style) => setBlend({ style })} />
        <Slider
          aria-label={blend.style === "fade" ? "Fade to the right photo" : "Wipe position"}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(blend.amount * 100)}
          insets={TRACK_INSETS}
          onSlide={(amount) => setBlend({ amount })}
          onStep={(direction) => setBlend({ amount: clamp(blend.amount + direction * STEP, 0, 1) })}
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
  slider: { flex: 1, minHeight: TARGET, justifyContent: "center", paddingHorizontal: KNOB / 2 },
});

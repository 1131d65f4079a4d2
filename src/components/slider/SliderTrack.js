import { StyleSheet, View } from "react-native";
import { colors, scaled, shadows } from "../../theme";

export const KNOB = scaled(22);
/** The room to leave at each end for the knob. */
export const TRACK_INSETS = { left: KNOB / 2, right: KNOB / 2 };

/** A slider's bar, with its knob at `share` of the way along. */
export default function SliderTrack({ share }) {
  const along = `${100 * share}%`;
  return (
    <View style={styles.track}>
      <View style={[styles.filled, { width: along }]} />
      <View style={[styles.knob, { left: along }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: scaled(6),
    marginVertical: scaled(13),
    justifyContent: "center",
    borderRadius: scaled(3),
    backgroundColor: colors.track,
  },
  filled: { height: "100%", borderRadius: scaled(3), backgroundColor: colors.action },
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

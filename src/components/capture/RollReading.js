import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { leanHint } from "../../capture/attitude";
import { formatSigned } from "../../measure/format";
import useSettings from "../../state/useSettings";
import { colors, scaled, shadows, space } from "../../theme";
import Chip from "../ui/Chip";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

const LOOKS = {
  level: { words: "Level", icon: "checkmark-circle", color: colors.level },
  tilted: { words: "Tilted", icon: "sync", color: colors.amber },
  notUpright: { words: "Hold upright", icon: "phone-portrait-outline", color: colors.amber },
};

/** The roll in degrees and words, just under the cross so that the eye need not leave it. */
export default function RollReading({ camera, status }) {
  const decimals = useSettings((settings) => settings.decimals);
  const degrees = useStore(camera, ({ attitude }) => formatSigned(attitude?.rollDeg ?? 0, decimals));
  const lean = useStore(camera, ({ attitude }) => attitude && leanHint(attitude));
  const { words, icon, color } = LOOKS[status];
  return (
    <View style={styles.place}>
      <View accessible testID="guide" style={[styles.reading, { backgroundColor: color }]}>
        <Icon name={icon} size={16} color={colors.black} />
        {status !== "notUpright" && (
          <Text variant="subtitle" color={colors.black} figures centered style={styles.degrees}>
            {degrees}
          </Text>
        )}
        <Text aria-live="polite" variant="label" color={colors.black}>
          {words}
        </Text>
      </View>
      {lean && <Chip live icon="swap-vertical" label={lean} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", top: "50%", left: 0, right: 0, padding: space.l, gap: space.s, alignItems: "center" },
  reading: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingVertical: scaled(5),
    borderRadius: scaled(20),
    boxShadow: shadows.raised,
  },
  degrees: { minWidth: scaled(46) },
});

import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { colors, fonts } from "../../theme";
import Text from "../ui/Text";

/** Digits large enough to read from across a room. */
export default function Countdown({ camera, size }) {
  const secondsLeft = useStore(camera, (state) => state.secondsLeft);
  if (secondsLeft === null) return null;
  const side = Math.min(size.width, size.height) * 0.42;
  return (
    <View style={styles.upperHalf}>
      <View style={[styles.disc, { width: side, height: side, borderRadius: side / 2 }]}>
        <Text
          role="timer"
          aria-live="assertive"
          allowFontScaling={false}
          color={colors.white}
          style={{ fontFamily: fonts.bold, fontSize: side * 0.68, lineHeight: side * 0.85 }}
        >
          {secondsLeft}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  upperHalf: { position: "absolute", left: 0, right: 0, bottom: "50%", alignItems: "center" },
  disc: { alignItems: "center", justifyContent: "center", backgroundColor: colors.legend, opacity: 0.85 },
});

import { StyleSheet, View } from "react-native";
import { coverBox } from "../../faces/covers";
import { colors } from "../../theme";
import { percentBox } from "../../utils/percentBox";

/** Discs over a photo that fills the parent. They are solid, because a blurred or pixelated face can be recovered. */
export default function Covers({ covers = [], photo }) {
  return covers.map((cover, index) => (
    <View key={index} testID="cover" style={[styles.cover, percentBox(coverBox(cover, photo))]} />
  ));
}

const styles = StyleSheet.create({
  cover: { borderRadius: 9999, backgroundColor: colors.muted, pointerEvents: "none" },
});

import { StyleSheet, View } from "react-native";
import { colors, scaled } from "../../theme";
import Text from "../ui/Text";

/** A measurement's number in a ring of its colour, as on its badge. */
export default function NumberDisc({ number, color }) {
  return (
    <View style={[styles.disc, { borderColor: color }]}>
      <Text variant="small" color={colors.white} maxFontSizeMultiplier={1} figures>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: scaled(26),
    height: scaled(26),
    alignItems: "center",
    justifyContent: "center",
    borderRadius: scaled(13),
    borderWidth: 2.5,
    backgroundColor: colors.black,
  },
});

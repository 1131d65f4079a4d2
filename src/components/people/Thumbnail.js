import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { colors, radius } from "../../theme";
import Icon from "../ui/Icon";

export default function Thumbnail({ photo, style }) {
  return (
    <View style={[styles.frame, style]}>
      {photo.thumbnailUri ? (
        <Image source={photo.thumbnailUri} cachePolicy="none" accessibilityLabel="" style={styles.picture} />
      ) : (
        <Icon name="image-outline" color={colors.muted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 3 / 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.hint,
    backgroundColor: colors.fill,
    overflow: "hidden",
  },
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
});

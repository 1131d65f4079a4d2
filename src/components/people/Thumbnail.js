import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useWithFiles } from "../../state/useStored";
import { colors, radius } from "../../theme";
import Icon from "../ui/Icon";

function Framed({ photo, style }) {
  return (
    <View style={[styles.frame, style]}>
      {photo?.thumbnailUri ? (
        <Image
          source={photo.thumbnailUri}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel=""
          style={styles.picture}
        />
      ) : (
        photo && <Icon name="image-outline" color={colors.muted} />
      )}
    </View>
  );
}

function LookedFor({ photo, style }) {
  const [found] = useWithFiles([photo]) ?? [];
  return <Framed photo={found} style={style} />;
}

export const isLandscape = (photo) => photo?.width > photo?.height;

/** The whole of a photo, so that someone who lies across it keeps their head and feet. */
export default function Thumbnail({ photo, style }) {
  const Frame = photo.thumbnailUri === undefined ? LookedFor : Framed;
  return <Frame photo={photo} style={[{ aspectRatio: isLandscape(photo) ? 4 / 3 : 3 / 4 }, style]} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.hint,
    backgroundColor: colors.fill,
    overflow: "hidden",
  },
  picture: { position: "absolute", inset: 0, pointerEvents: "none" },
});

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { useWithFiles } from "../../state/useStored";
import { colors, radius } from "../../theme";
import Icon from "../ui/Icon";

function Framed({ photo, style }) {
  return (
    <View style={[styles.frame, style]}>
      {photo?.thumbnailUri ? (
        <Image source={photo.thumbnailUri} cachePolicy="none" accessibilityLabel="" style={styles.picture} />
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

export default function Thumbnail(props) {
  return props.photo.thumbnailUri === undefined ? <LookedFor {...props} /> : <Framed {...props} />;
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

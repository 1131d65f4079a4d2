import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

const LAYOUT_SIDE = 480;

/** The photo, filling the shared `box`. It is laid out once and only transformed, so zooming needs no layout. */
export default function StagePhoto({ photo, box, onDisplay, onError, children, ...rest }) {
  const shrink = LAYOUT_SIDE / Math.max(photo.width, photo.height);
  const width = Math.ceil(photo.width * shrink);
  const height = Math.ceil(photo.height * shrink);

  const placement = useAnimatedStyle(() => {
    const now = box.get();
    return {
      transform: [
        { translateX: now.x + (now.width - width) / 2 },
        { translateY: now.y + (now.height - height) / 2 },
        { scaleX: now.width / width },
        { scaleY: now.height / height },
      ],
    };
  });

  return (
    <Animated.View style={[styles.photo, { width, height }, placement]} {...rest}>
      <Image
        source={photo.uri}
        accessibilityLabel=""
        contentFit="fill"
        cachePolicy="memory"
        allowDownscaling={false}
        onDisplay={onDisplay}
        onError={onError}
        style={styles.image}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: { position: "absolute", left: 0, top: 0 },
  // Keeps a mouse from picking the picture up.
  image: { position: "absolute", inset: 0, pointerEvents: "none" },
});

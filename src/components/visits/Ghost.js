import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** An earlier photo, faint, and turned as a level phone would have seen it. */
export default function Ghost({ photo }) {
  return (
    <Image
      accessibilityLabel=""
      testID="ghost"
      source={{ uri: photo.uri }}
      contentFit="contain"
      cachePolicy="none"
      style={[StyleSheet.absoluteFill, { opacity: 0.4, transform: [{ rotate: `${photo.levelDeg ?? 0}deg` }] }]}
    />
  );
}

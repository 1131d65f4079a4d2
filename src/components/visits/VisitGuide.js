import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import StandingOutline from "./StandingOutline";

/** Over the preview: where to stand and, as a `ghost`, an earlier photo as a level phone would have seen it. */
export default function VisitGuide({ size, view, ghost }) {
  return (
    <>
      {ghost && (
        <Image
          key={ghost.id}
          accessibilityLabel=""
          testID="ghost"
          source={{ uri: ghost.uri }}
          contentFit="contain"
          cachePolicy="none"
          style={[StyleSheet.absoluteFill, { opacity: 0.4, transform: [{ rotate: `${ghost.levelDeg ?? 0}deg` }] }]}
        />
      )}
      <StandingOutline {...size} view={view} faint={Boolean(ghost)} />
    </>
  );
}

import { Image } from "expo-image";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { bodyDrawing } from "../../diagram/bodyDrawing";
import trialOutline from "../../diagram/trialOutline";
import { colors } from "../../theme";
import { isInRound, PLACES } from "../../visits/places";

// In the drawing's centimetres: a standing body of 170, with room above the head and below the feet.
const STANDING_BOX = { x: -40, y: 0, width: 80, height: 170 };
const [ABOVE, BELOW, BESIDE] = [28, 20, 5];
// Someone who lies is just above the middle, where the lens is truest and the level's reading does not cover them.
const COUCH_BELOW_MIDDLE = 6;

function viewBoxOf({ x, y, width, height }, position) {
  const floor = y + height;
  const tall = Math.max(height, STANDING_BOX.height);
  const [top, span] =
    position === "lying"
      ? [floor - COUCH_BELOW_MIDDLE - height, 2 * height]
      : [floor - tall - ABOVE, tall + ABOVE + BELOW];
  return [x - BESIDE, top, width + 2 * BESIDE, span].join(" ");
}

/** Where to stand, sit or lie for a place, as the saved photo will show it. */
function Outline({ place, size, faint }) {
  const { path, fine, tested, box } = useMemo(() => {
    if (isInRound(place)) {
      const { outline, hair } = bodyDrawing(place);
      return { path: outline, fine: hair, box: STANDING_BOX };
    }
    const outline = trialOutline(PLACES[place], PLACES[place].view);
    return { ...outline, fine: outline.hair + outline.supports };
  }, [place]);
  return (
    <Svg
      aria-hidden
      testID={`outline-${place}`}
      {...size}
      viewBox={viewBoxOf(box, PLACES[place].position)}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinejoin="round" opacity={faint ? 0.5 : 1}>
        {tested ? <Path d={tested} fill={colors.action} fillOpacity={0.25} /> : null}
        <Path d={path} stroke={colors.action} strokeOpacity={0.2} strokeWidth={4} />
        <Path d={path} stroke={colors.action} strokeOpacity={0.8} strokeWidth={1.8} />
        <Path d={path} stroke={colors.white} strokeWidth={0.7} />
        <Path d={fine} stroke={colors.white} strokeOpacity={0.6} strokeWidth={0.4} />
      </G>
    </Svg>
  );
}

/** Over the preview: a place's outline and, as a `ghost`, an earlier photo as a level phone would have seen it. */
export default function VisitGuide({ size, place, ghost }) {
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
      <Outline place={place} size={size} faint={Boolean(ghost)} />
    </>
  );
}

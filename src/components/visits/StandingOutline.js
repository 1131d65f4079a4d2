import { StyleSheet } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { bodyDrawing } from "../../diagram/bodyDrawing";
import { colors } from "../../theme";

// In the drawing's centimetres: a body of 170 with room above the head and below the feet.
const VIEW_BOX = "-40 -28 80 218";

/** Where to stand for a view, as the saved photo will show it. */
export default function StandingOutline({ view, width, height, faint }) {
  const { outline, hair, arm } = bodyDrawing(view);
  return (
    <Svg
      aria-hidden
      testID={`outline-${view}`}
      width={width}
      height={height}
      viewBox={VIEW_BOX}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinejoin="round" opacity={faint ? 0.5 : 1}>
        <Path d={outline} stroke={colors.action} strokeOpacity={0.2} strokeWidth={4} />
        <Path d={outline} stroke={colors.action} strokeOpacity={0.8} strokeWidth={1.8} />
        <Path d={outline} stroke={colors.white} strokeWidth={0.7} />
        <Path d={hair + (arm ?? "")} stroke={colors.white} strokeOpacity={0.6} strokeWidth={0.4} />
      </G>
    </Svg>
  );
}

import isEqual from "lodash/isEqual";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg, { G, Line } from "react-native-svg";
import { colors } from "../../theme";

const LOOKS = {
  grid: { stroke: colors.white, strokeOpacity: 0.7, thickness: 1 },
  reference: { stroke: colors.mutedOnBlack, strokeOpacity: 0.7, thickness: 1.5 },
  level: { stroke: colors.level, thickness: 2 },
  // Dashes tell it from level without the colour.
  tilted: { stroke: colors.amber, thickness: 2, dashes: [10, 7] },
};

/** Lines over the camera's picture. Their dark edge keeps them visible on a white wall. */
function GuideLines({ width, height, lines, look, scale = 1 }) {
  const { thickness, dashes, ...paint } = LOOKS[look];
  const shapes = lines.map((line, index) => <Line key={index} {...line} />);
  return (
    <Svg aria-hidden testID={`lines-${look}`} width={width} height={height} style={StyleSheet.absoluteFill}>
      <G strokeDasharray={dashes?.map((length) => length * scale)}>
        <G stroke={colors.black} strokeOpacity={0.18} strokeWidth={(thickness + 1.5) * scale}>
          {shapes}
        </G>
        <G {...paint} strokeWidth={thickness * scale}>
          {shapes}
        </G>
      </G>
    </Svg>
  );
}

export default memo(GuideLines, isEqual);

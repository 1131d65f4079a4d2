import { memo } from "react";
import Svg, { Path, Text } from "react-native-svg";
import { fonts } from "../../theme";

function ChartMarks({ marks, width, height }) {
  return (
    <Svg width={width} height={height}>
      {marks.map(({ tag, text, ...props }, index) =>
        tag === "text" ? (
          <Text key={index} fontFamily={fonts.medium} {...props}>
            {text}
          </Text>
        ) : (
          <Path key={index} {...props} />
        ),
      )}
    </Svg>
  );
}

export default memo(ChartMarks);

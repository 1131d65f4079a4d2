import { G, Rect, Text } from "react-native-svg";
import { fonts } from "../../theme";

/** A badge or point number from `overlayShapes`, with its corner at `x` and `y`. */
export default function LabelShape({ label, x = 0, y = 0 }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      {label.plates.map((plate, index) => (
        <Rect key={index} {...plate} />
      ))}
      {label.texts.map(({ text, ...place }, index) => (
        <Text key={index} {...place} fontFamily={fonts.bold} textAnchor="middle">
          {text}
        </Text>
      ))}
    </G>
  );
}

import { memo } from "react";
import { Rect, Text } from "react-native-svg";
import { fonts } from "../../theme";

const Plate = memo(Rect);
const Figures = memo(Text);

/** The parts of a badge or point number, from its own corner. */
export default function LabelShape({ plates, texts }) {
  return (
    <>
      {plates.map((plate, index) => (
        <Plate key={index} {...plate} />
      ))}
      {texts.map(({ text, ...place }, index) => (
        <Figures key={index} {...place} fontFamily={fonts.bold} textAnchor="middle">
          {text}
        </Figures>
      ))}
    </>
  );
}

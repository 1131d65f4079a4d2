import Svg, { Path } from "react-native-svg";
import { scaled } from "../../theme";

// A bold line and a faint one for each, on a grid of 24 by 20.
const GLYPHS = {
  angle: ["M15 3 4 17h17", "M9.5 10a9 9 0 0 1 3.5 7"],
  consecutive: ["M2 16 8 4l7 12 7-11", "M5.7 9a5.5 5.5 0 0 0 5 0"],
  tilt: ["M7 18 18 3", "M7 18V2M7 7a11 11 0 0 1 6.5 2"],
  named: ["M12 1.8a1.6 1.6 0 1 0 .01 0M6 8h12M12 8v5l-3 5.5M12 13l3 5.5", "M12 3.4h.01"],
  distance: ["M4 15 20 5M2.4 12.5l3.2 5M18.4 2.5l3.2 5", "M8 12.5l1 1.6M12 10l1 1.6M16 7.5l1 1.6"],
  horizontal: ["M3 10h18", "M3 7v6M21 7v6"],
  vertical: ["M12 2v16", "M9 2h6M9 18h6"],
};

export default function Glyph({ name, color }) {
  const [bold, faint] = GLYPHS[name];
  const paint = { fill: "none", stroke: color, strokeLinecap: "round", strokeLinejoin: "round" };
  return (
    <Svg width={scaled(24)} height={scaled(20)} viewBox="0 0 24 20">
      <Path d={faint} strokeWidth={1.25} opacity={0.65} {...paint} />
      <Path d={bold} strokeWidth={2} {...paint} />
    </Svg>
  );
}

import { useMemo } from "react";
import Svg, { G, Path } from "react-native-svg";
import { bodyDrawing } from "../../diagram/bodyDrawing";
import { colors, scaled } from "../../theme";

/** A square `frame` (its centre and side, in centimetres) of the drawn body. Children are drawn over it. */
export default function BodyPicture({ view, frame: { x, y, side }, size = 64, children }) {
  const { outline, hair, lines, arm } = useMemo(() => bodyDrawing(view), [view]);
  const point = side / size;
  return (
    <Svg width={scaled(size)} height={scaled(size)} viewBox={`${x - side / 2} ${y - side / 2} ${side} ${side}`}>
      <G stroke={colors.muted} strokeWidth={point} strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} fill={colors.white} />
        <Path d={hair} fill={colors.muted} />
        <Path d={lines} fill="none" strokeWidth={0.8 * point} strokeOpacity={0.7} />
        {arm && <Path d={arm} fill={colors.white} />}
      </G>
      {children}
    </Svg>
  );
}

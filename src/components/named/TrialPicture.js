import { useMemo } from "react";
import Svg, { G, Path } from "react-native-svg";
import { viewsOfTrial } from "../../bodyTests/catalog";
import trialOutline, { squareOn } from "../../diagram/trialOutline";
import { colors, scaled } from "../../theme";

/** A drawn body that does a test, with the tested limb in colour. Without a `view` it is seen as the test is taught. */
export default function TrialPicture({ trial: { test, testSide, position }, view, size = 64 }) {
  const { still, tested, hair, supports, square } = useMemo(() => {
    const trial = { test, testSide, position };
    const views = test ? viewsOfTrial(trial) : ["right", "left"];
    const outline = trialOutline(trial, views.includes(view) ? view : views[0]);
    return { ...outline, square: squareOn(outline, test) };
  }, [test, testSide, position, view]);
  const point = square.side / size;
  return (
    <Svg
      aria-hidden
      width={scaled(size)}
      height={scaled(size)}
      viewBox={`${square.x} ${square.y} ${square.side} ${square.side}`}
    >
      <G stroke={colors.muted} strokeWidth={point} strokeLinecap="round" strokeLinejoin="round">
        <Path d={supports} fill="none" strokeOpacity={0.6} />
        {still.map((path) => (
          <Path key={path} d={path} fill={colors.white} />
        ))}
        <Path d={hair} fill={colors.muted} />
        {tested !== "" && <Path d={tested} fill={colors.action} stroke={colors.action} />}
      </G>
    </Svg>
  );
}

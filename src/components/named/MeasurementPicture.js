import { Circle, G, Path } from "react-native-svg";
import { spotsOf, windowOn } from "../../diagram/bodyDrawing";
import { segmentsOf } from "../../measure/kinds";
import { NAMED } from "../../measure/named/table";
import { colors } from "../../theme";
import Icon from "../ui/Icon";
import BodyPicture from "./BodyPicture";

/** A named measurement on the drawn body, or a tag for the user's own. With `index`, that point is marked and in view. */
export default function MeasurementPicture({ choice, index, size = 64 }) {
  if (!choice.name) return <Icon name="pricetag" size={size / 2} color={colors.action} />;
  const spots = spotsOf(choice);
  const frame = windowOn(spots, index);
  const point = frame.side / size;
  const marked = spots[index];
  const lines = segmentsOf({ kind: NAMED[choice.name].kind, points: spots }).map(
    ([from, to]) => `M${spots[from].x} ${spots[from].y}L${spots[to].x} ${spots[to].y}`,
  );
  return (
    <BodyPicture view={choice.view} frame={frame} size={size}>
      <G opacity={marked ? 0.55 : 1} fill={colors.action}>
        <Path d={lines.join("")} stroke={colors.action} strokeWidth={1.6 * point} />
        {spots.map(({ x, y }, order) => (
          <Circle key={order} cx={x} cy={y} r={2.2 * point} />
        ))}
      </G>
      {marked && (
        <G fill={colors.danger}>
          <Circle cx={marked.x} cy={marked.y} r={8 * point} opacity={0.22} />
          <Circle cx={marked.x} cy={marked.y} r={3.6 * point} stroke={colors.white} strokeWidth={point} />
        </G>
      )}
    </BodyPicture>
  );
}

import { View } from "react-native";
import { promptsOf } from "../../measure/named/catalog";
import { VIEWS } from "../../measure/named/views";
import IconTile from "../ui/IconTile";
import EarlierPoint from "./EarlierPoint";
import MeasurementPicture from "./MeasurementPicture";

/** Where on the body a measurement's point belongs; the next one to place, unless `index` says another. */
export default function PointDiagram({ measurement, index = measurement.points.length, size = 72 }) {
  if (!measurement.name)
    return measurement.earlier && <EarlierPoint {...measurement.earlier} index={index} size={size} />;
  const prompt = promptsOf(measurement)[index];
  if (!prompt) return null;
  return (
    <View accessible role="img" aria-label={`${prompt.label}, ${VIEWS[measurement.view].phrase}`}>
      <IconTile size={size}>
        <MeasurementPicture choice={measurement} index={index} size={size} />
      </IconTile>
    </View>
  );
}

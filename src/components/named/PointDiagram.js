import { View } from "react-native";
import { promptsOf } from "../../measure/named/catalog";
import { VIEWS } from "../../measure/named/views";
import IconTile from "../ui/IconTile";
import MeasurementPicture from "./MeasurementPicture";

/** Where on the body a named measurement's point belongs; the next one to place, unless `index` says another. */
export default function PointDiagram({ measurement, index = measurement.points.length, size = 72 }) {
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

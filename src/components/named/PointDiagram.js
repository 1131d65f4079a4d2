import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { promptsOf } from "../../measure/named/catalog";
import { VIEWS } from "../../measure/named/views";
import { colors, scaled } from "../../theme";
import IconTile from "../ui/IconTile";
import MeasurementPicture from "./MeasurementPicture";

// Of the photo's long side: enough around a point to tell the body part.
const SHOWN_SHARE = 0.25;

/** A close look at where a point lay on an earlier photo. */
function EarlierPoint({ photo, points, index, size }) {
  const point = points[index];
  if (!point || !photo.uri) return null;
  const side = scaled(size);
  const zoom = side / (SHOWN_SHARE * Math.max(photo.width, photo.height));
  const [width, height] = [photo.width * zoom, photo.height * zoom];
  const box = { width, height, left: side / 2 - point.x * width, top: side / 2 - point.y * height };
  return (
    <View accessible role="img" aria-label={`Point ${index + 1} at the last visit`}>
      <IconTile size={size}>
        <Image accessibilityLabel="" source={{ uri: photo.uri }} cachePolicy="none" style={[styles.photo, box]} />
        <View style={styles.dot} />
      </IconTile>
    </View>
  );
}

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

const styles = StyleSheet.create({
  photo: { position: "absolute" },
  dot: {
    width: scaled(9),
    height: scaled(9),
    borderRadius: scaled(5),
    borderWidth: scaled(1.5),
    borderColor: colors.white,
    backgroundColor: colors.action,
  },
});

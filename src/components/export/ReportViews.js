import { sum } from "d3-array";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import useTextScale from "../../state/useTextScale";
import { colors, radius, space, textScales } from "../../theme";
import counted from "../../utils/counted";
import Covers from "../faces/Covers";
import Text from "../ui/Text";

/** The photos that go into a report, each whole, under the face `covers` that they will have there. */
export default function ReportViews({ views, covers }) {
  const width = useTextScale() > textScales.bar ? "50%" : "25%";
  return (
    <View style={styles.views}>
      {views.map(({ title, photo, annotations }) => (
        <View key={photo.id} style={[styles.view, { width }]}>
          <View style={[styles.picture, { aspectRatio: photo.width / photo.height }]}>
            <Image
              accessibilityLabel=""
              source={photo.thumbnailUri}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
            <Covers covers={covers[photo.id]} photo={photo} />
          </View>
          <Text variant="small" centered color={colors.ink}>
            {title}
          </Text>
          <Text variant="small" centered color={colors.muted}>
            {counted(
              sum(annotations, ({ valueCount }) => valueCount),
              "angle",
            )}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  views: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", margin: -space.xs / 2 },
  view: { padding: space.xs / 2 },
  picture: { marginBottom: space.xs, borderRadius: radius.hint, overflow: "hidden", backgroundColor: colors.fill },
});

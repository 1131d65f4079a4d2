import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { annotationsOf } from "../../overlay/annotations";
import { boxShowing } from "../../overlay/framing";
import { overlayShapes } from "../../overlay/shapes";
import useLayoutSize from "../../state/useLayoutSize";
import { colors } from "../../theme";

/** A photo, or a `region` of it, on black under its measurements' lines. It is too small for their numbers. */
export default function LinedPhoto({ photo, uri, measurements, region, scale, style, children }) {
  const [size, onLayout] = useLayoutSize();
  const box = size && uri && boxShowing(photo, size, region);
  const shapes = box ? overlayShapes(annotationsOf(measurements), photo, { box, scale, pointNumbers: false }) : [];
  return (
    <View style={[styles.frame, style]} onLayout={onLayout}>
      {box && (
        <View aria-hidden style={styles.layers}>
          <Image
            accessibilityLabel=""
            source={{ uri }}
            cachePolicy="none"
            style={{ position: "absolute", left: box.x, top: box.y, width: box.width, height: box.height }}
          />
          <Svg {...size} style={StyleSheet.absoluteFill}>
            {shapes.flatMap(({ strokes }) => strokes.map(({ key, d, paint }) => <Path key={key} d={d} {...paint} />))}
          </Svg>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: colors.black },
  layers: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
});

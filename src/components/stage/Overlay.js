import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { overlayShapes } from "../../overlay/shapes";
import { PlacedLabels } from "./Labels";

/**
 * Measurements (`annotationsOf`) over a picture of `width` by `height` that does not zoom: a saved image, a video or
 * a preview. The other props (`scale`, `decimals`, `pointNumbers`) are the options of `overlayShapes`.
 */
export default function Overlay({ entries, photo, width, height, style, ...options }) {
  const shapes = overlayShapes(entries, photo, { box: { width, height }, ...options });
  return (
    <View aria-hidden style={[styles.overlay, style]}>
      <Svg width={width} height={height}>
        {shapes.flatMap(({ strokes }) => strokes.map(({ key, d, paint }) => <Path key={key} d={d} {...paint} />))}
        <PlacedLabels labels={shapes.flatMap(({ labels }) => labels)} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", left: 0, top: 0, pointerEvents: "none" },
});

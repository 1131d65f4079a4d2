import { StyleSheet, View } from "react-native";
import { toPoints } from "../flatten/toPoints";
import Covers from "../faces/Covers";
import FlatPhoto from "../flatten/FlatPhoto";
import Overlay from "../stage/Overlay";

// Exported images are designed in their own pixels, so they look the same from every device.
export const RENDER_PIXELS = 2000;
// Lines and labels keep the proportions that they have on a photo whose diagonal is this long on screen.
const SCREEN_DIAGONAL = 720;
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

/**
 * A photo for flattening, `width` by `height` pixels: its `crop` (in fractions), then `covers`, then `children` and the
 * measurements. Covers lie under the lines, so a measurement of the head stays readable.
 */
export default function RenderPhoto({ photo, width, height, crop = WHOLE, covers, entries, children, ...options }) {
  const bounds = { x: 0, y: 0, width: toPoints(width), height: toPoints(height) };
  const size = { width: bounds.width / crop.width, height: bounds.height / crop.height };
  const box = { x: -crop.x * size.width, y: -crop.y * size.height, ...size };
  const scale = Math.hypot(bounds.width, bounds.height) / SCREEN_DIAGONAL;
  return (
    <View style={[styles.window, { width: bounds.width, height: bounds.height }]}>
      <View style={[styles.photo, size, { left: box.x, top: box.y }]}>
        <FlatPhoto uri={photo.uri} style={StyleSheet.absoluteFill} />
        <Covers covers={covers} photo={photo} />
        {children}
      </View>
      {entries && (
        <Overlay {...{ entries, photo, box, bounds, scale }} width={bounds.width} height={bounds.height} {...options} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: "hidden" },
  photo: { position: "absolute" },
});

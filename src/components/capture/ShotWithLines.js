import { StyleSheet, View } from "react-native";
import { guideStatus } from "../../capture/attitude";
import { crossLines, gridLines } from "../../capture/framing";
import { toPoints } from "../flatten/toPoints";
import FlatPhoto from "../flatten/FlatPhoto";
import GuideLines from "./GuideLines";

// iOS can return a blank picture of a much larger view.
const LONG_SIDE_PX = 2400;
// The lines are as thick as in a preview with this long side.
const PREVIEW_LONG_SIDE = 800;

/** A shot with its saved overlays, for flattening. It has no digits, so an export of photos only holds no text. */
export default function ShotWithLines({ uri, width, height, levelDeg, overlaysBaked }) {
  const shrink = Math.min(1, LONG_SIDE_PX / Math.max(width, height));
  const size = { width: toPoints(Math.round(width * shrink)), height: toPoints(Math.round(height * shrink)) };
  const drawing = { ...size, scale: Math.max(size.width, size.height) / PREVIEW_LONG_SIDE };
  return (
    <View style={size}>
      <FlatPhoto uri={uri} style={StyleSheet.absoluteFill} />
      {overlaysBaked.grid && <GuideLines {...drawing} look="grid" lines={gridLines(size)} />}
      {overlaysBaked.guide && (
        <GuideLines {...drawing} look={guideStatus({ rollDeg: levelDeg })} lines={crossLines(size, -levelDeg)} />
      )}
    </View>
  );
}

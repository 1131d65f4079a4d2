import isEqual from "lodash/isEqual";
import { memo } from "react";
import Svg from "react-native-svg";
import LabelShape from "./LabelShape";
import Pinned from "./Pinned";

const Face = memo(function Face({ width, height, ...label }) {
  return (
    <Svg width={Math.ceil(width)} height={Math.ceil(height)}>
      <LabelShape {...label} />
    </Svg>
  );
}, isEqual);

/** A label from `overlayShapes` that rides on the photo through every zoom and drag. */
function LiveLabel({ label: { role, anchor, dx, dy, width, height, plates, texts } }) {
  return (
    <Pinned testID={`label-${role}`} anchor={anchor} dx={dx} dy={dy}>
      <Face width={width} height={height} plates={plates} texts={texts} />
    </Pinned>
  );
}

export default memo(LiveLabel, isEqual);

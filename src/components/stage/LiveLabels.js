import { memo } from "react";
import Svg from "react-native-svg";
import LabelShape from "./LabelShape";
import Pinned from "./Pinned";

function LiveLabels({ labels, still }) {
  return labels.map((label) => (
    <Pinned
      key={label.key}
      testID={`label-${label.role}`}
      anchor={label.anchor}
      dx={label.dx}
      dy={label.dy}
      still={still}
    >
      <Svg width={Math.ceil(label.width)} height={Math.ceil(label.height)}>
        <LabelShape label={label} />
      </Svg>
    </Pinned>
  ));
}

export default memo(LiveLabels);

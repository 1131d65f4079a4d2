import { G } from "react-native-svg";
import LabelShape from "./LabelShape";

/** Labels from `overlayShapes`, each where it was placed, inside an Svg. */
export default function PlacedLabels({ labels }) {
  return labels.map(({ key, role, x, y, plates, texts }) => (
    <G key={key} testID={`label-${role}`} transform={`translate(${x} ${y})`}>
      <LabelShape plates={plates} texts={texts} />
    </G>
  ));
}

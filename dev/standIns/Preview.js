import { View } from "react-native";
import useLayoutSize from "../../src/state/useLayoutSize";

/** A frame in place of the phone's web view, scaled as that would be. */
export function Preview({ label, html, width }) {
  const [size, onLayout] = useLayoutSize();
  const scale = size?.width / width;
  const frame = { position: "absolute", border: 0, transformOrigin: "0 0", transform: `scale(${scale})` };
  return (
    <View style={{ flex: 1, overflow: "hidden" }} onLayout={onLayout}>
      {size && <iframe title={label} srcDoc={html} style={{ ...frame, width, height: size.height / scale }} />}
    </View>
  );
}

import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";
import LivePath from "./LivePath";

/** Strokes ({ key, steps, paint }) on a canvas the size of its parent, never of the zoomed photo: Android would blur it. */
function LiveStrokes({ strokes, box, drag }) {
  if (strokes.length === 0) return null;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {strokes.map(({ key, steps, paint }) => (
        <LivePath key={key} steps={steps} paint={paint} box={box} drag={drag} />
      ))}
    </Svg>
  );
}

export default memo(LiveStrokes);

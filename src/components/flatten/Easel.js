import { createContext, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../theme";
import { UserError } from "../../utils/errors";
import { toPoints } from "./toPoints";

// At four bytes each. Android will not draw a bitmap of 100 MB.
const MAX_PIXELS = 20e6;

export const EaselContext = createContext(null);

/** Mounts a job's element, and hands back its view once it is laid out and every FlatPhoto in it is on display. */
export default function Easel({ job: { element, onDrawn, onFailure } }) {
  const view = useRef(null);
  const [laidOut, setLaidOut] = useState(false);
  const [awaited, setAwaited] = useState(0);

  useEffect(() => {
    if (!laidOut || awaited > 0) return undefined;
    const frame = requestAnimationFrame(() => onDrawn(view.current));
    return () => cancelAnimationFrame(frame);
  }, [laidOut, awaited, onDrawn]);

  function checkSize({ nativeEvent: { layout } }) {
    if ((layout.width * layout.height) / toPoints(1) ** 2 <= MAX_PIXELS) setLaidOut(true);
    else onFailure(new UserError("There are too many measurements to fit in one image."));
  }

  return (
    <View ref={view} testID="easel" collapsable={false} onLayout={checkSize} style={styles.easel}>
      <EaselContext value={{ setAwaited, onFailure }}>{element}</EaselContext>
    </View>
  );
}

const styles = StyleSheet.create({
  easel: { position: "absolute", left: 0, top: 0, backgroundColor: colors.black },
});

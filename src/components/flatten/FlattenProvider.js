import { createContext, createElement, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";
import { colors } from "../../theme";
import { UserError } from "../../utils/errors";
import renders from "./renders";
import { toPoints } from "./toPoints";

// At four bytes each. Android will not draw a bitmap of 100 MB.
const MAX_PIXELS = 20e6;

export const EaselContext = createContext(null);

/** Mounts a job's render, and hands back its view once it is laid out and every FlatPhoto in it is on display. */
function Easel({ job: { name, props, onDrawn, onFailure } }) {
  const view = useRef(null);
  const [element] = useState(() => createElement(renders[name](), props));
  const [size, setSize] = useState(null);
  const [awaited, setAwaited] = useState(0);

  useEffect(() => {
    if (!size || awaited > 0) return undefined;
    const frame = requestAnimationFrame(() => onDrawn({ view: view.current, ...size }));
    return () => cancelAnimationFrame(frame);
  }, [size, awaited, onDrawn]);

  function checkSize({ nativeEvent: { layout } }) {
    const [width, height] = [layout.width, layout.height].map((points) => Math.round(points / toPoints(1)));
    if (width * height <= MAX_PIXELS) setSize({ width, height });
    else onFailure(new UserError("There are too many measurements to fit in one image."));
  }

  return (
    <View ref={view} testID="easel" collapsable={false} onLayout={checkSize} style={styles.easel}>
      <EaselContext value={{ setAwaited, onFailure }}>{element}</EaselContext>
    </View>
  );
}

function CurrentJob({ store }) {
  const job = useStore(store, (state) => state.job);
  return job && <Easel key={job.id} job={job} />;
}

/** Draws the flatten store's jobs. Views outside the window may not be drawn, so the easel stands behind the app. */
export default function FlattenProvider({ children }) {
  const { flatten } = useApp().stores;
  return (
    <>
      <View aria-hidden style={styles.behind}>
        {flatten && <CurrentJob store={flatten} />}
      </View>
      <View style={styles.app}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  easel: { position: "absolute", left: 0, top: 0, backgroundColor: colors.black },
  behind: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  app: { flex: 1, backgroundColor: colors.page },
});

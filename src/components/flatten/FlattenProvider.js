import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";
import { colors } from "../../theme";
import Easel from "./Easel";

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
  behind: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  app: { flex: 1, backgroundColor: colors.page },
});

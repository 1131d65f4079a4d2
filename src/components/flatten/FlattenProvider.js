import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useApp } from "../../state/AppContext";
import createFlattenStore from "../../state/flatten/createFlattenStore";
import { FlattenContext } from "../../state/flatten/useFlatten";
import { colors } from "../../theme";
import Easel from "./Easel";

/** Serves useFlatten. Views outside the window may not be drawn, so the easel stands inside it, behind the app. */
export default function FlattenProvider({ children }) {
  const { device } = useApp();
  const [store] = useState(() => createFlattenStore(device));
  const { job, flatten } = useStore(store);

  return (
    <FlattenContext value={flatten}>
      <View aria-hidden style={styles.behind}>
        {job && <Easel key={job.id} job={job} />}
      </View>
      <View style={styles.app}>{children}</View>
    </FlattenContext>
  );
}

const styles = StyleSheet.create({
  behind: { position: "absolute", inset: 0, overflow: "hidden", pointerEvents: "none" },
  app: { flex: 1, backgroundColor: colors.page },
});

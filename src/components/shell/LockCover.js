import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import useLock from "../../state/lock/useLock";
import useAndroidBack from "../../state/useAndroidBack";
import { colors } from "../../theme";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import AppIcon from "./AppIcon";

/** Covers the app while it is locked or in the app switcher. The screens stay as they are, with any unsaved work. */
export default function LockCover({ children }) {
  const { isOn, isLocked, isAway, failure, unlock } = useLock();
  const covered = isLocked || (isOn && isAway);

  useAndroidBack(isLocked && BackHandler.exitApp);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <>
      <View collapsable={false} aria-hidden={covered} inert={covered} style={[styles.fill, covered && styles.hidden]}>
        {children}
      </View>
      {covered && (
        <SafeAreaView testID="lock cover" accessibilityViewIsModal style={styles.cover}>
          <StatusBar style="dark" />
          {isLocked ? (
            <EmptyState
              picture={<AppIcon />}
              title="Stanceline is locked"
              message={failure ?? "Unlock it as you unlock this device."}
            >
              <Button label="Unlock" icon="lock-open" onPress={unlock} />
            </EmptyState>
          ) : (
            <View style={styles.centre}>
              <AppIcon />
            </View>
          )}
        </SafeAreaView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flex: 1, alignItems: "center", justifyContent: "center" },
  hidden: { opacity: 0 },
  cover: { position: "absolute", inset: 0, backgroundColor: colors.page },
});

import { BlurView } from "expo-blur";
import { createContext, useContext, useId, useLayoutEffect, useState } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import useAndroidBack from "../../state/useAndroidBack";
import { colors, space } from "../../theme";
import FadeIn from "./FadeIn";

const SetLayersContext = createContext(null);

/**
 * Shows the newest ModalLayer over the app. React Native's Modal is not used because iOS drops one that opens while
 * another modal, the picker or the share sheet is still closing.
 */
export default function ModalHost({ children }) {
  const [layers, setLayers] = useState(() => new Map());
  const top = [...layers.values()].pop();

  useAndroidBack(top && (() => top.onClose?.()));

  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={Boolean(top)} inert={Boolean(top)} style={styles.fill}>
        {children}
      </View>
      {top && (
        <View accessibilityViewIsModal onAccessibilityEscape={top.onClose} style={StyleSheet.absoluteFill}>
          <FadeIn delay={top.delay} style={styles.fill}>
            <BlurView intensity={30} tint="dark" style={StyleSheet.absoluteFill} />
            <Pressable aria-hidden tabIndex={-1} onPress={() => top.onBackdrop?.()} style={styles.scrim} />
            {[...layers].map(([id, layer]) => (
              <KeyboardAvoidingView key={id} behavior="padding" style={[styles.layer, layer !== top && styles.covered]}>
                <SafeAreaView style={styles.margins}>{layer.children}</SafeAreaView>
              </KeyboardAvoidingView>
            ))}
          </FadeIn>
        </View>
      )}
    </SetLayersContext>
  );
}

/** While mounted, shows its children in the ModalHost. `onClose` answers Android's Back and a tap outside. */
export function ModalLayer({ onClose, onBackdrop = onClose, delay, children }) {
  const setLayers = useContext(SetLayersContext);
  const id = useId();

  // A layer makes room only for a keyboard that opens after it; one that is already up would hide its buttons.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, { onClose, onBackdrop, delay, children }));
  }, [setLayers, id, onClose, onBackdrop, delay, children]);

  useLayoutEffect(
    () => () => setLayers((layers) => new Map([...layers].filter(([other]) => other !== id))),
    [setLayers, id],
  );

  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: "absolute", inset: 0, backgroundColor: colors.scrim, cursor: "auto" },
  layer: { flex: 1, pointerEvents: "box-none" },
  covered: { display: "none" },
  margins: { flex: 1, paddingVertical: space.l, paddingHorizontal: space.s, pointerEvents: "box-none" },
});

import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

function subscribe(onChange) {
  const listeners = ["keyboardDidShow", "keyboardDidHide"].map((event) => Keyboard.addListener(event, onChange));
  return () => listeners.forEach((listener) => listener.remove());
}

export default function useKeyboardShown() {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}

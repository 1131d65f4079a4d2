import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** While there is a `handler`, Android's Back calls it and does not leave the screen. */
export default function useAndroidBack(handler) {
  useEffect(() => {
    if (!handler || Platform.OS !== "android") return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      handler();
      return true;
    });
    return () => listener.remove();
  }, [handler]);
}

import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** While there is a `handler`, Android's Back calls it and does not leave the screen. A covered screen lets Back pass. */
export default function useAndroidBack(handler) {
  const screen = useContext(NavigationContext);
  const wanted = Boolean(handler) && Platform.OS === "android";

  const answer = useEffectEvent(() => {
    if (!handler || screen?.isFocused() === false) return false;
    handler();
    return true;
  });

  // The newest listener is asked first, so listening anew on each render would take Back from an open dialog.
  useEffect(() => {
    if (!wanted) return undefined;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => answer());
    return () => listener.remove();
  }, [wanted]);
}

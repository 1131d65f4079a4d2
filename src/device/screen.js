import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getOrientationLockAsync, lockAsync, OrientationLock } from "expo-screen-orientation";
import { useWindowDimensions } from "react-native";

let holds = 0;

// Each call gives a function that undoes it. The system may refuse either, as large tablets do, and capture goes on.
const carryOn = () => {};

export const screen = {
  useFontScale: () => useWindowDimensions().fontScale,

  lockPortrait() {
    // unlockAsync would allow every orientation, not go back to the app's own.
    const previous = getOrientationLockAsync();
    const locked = previous.then(() => lockAsync(OrientationLock.PORTRAIT_UP)).catch(carryOn);
    return () => locked.then(async () => lockAsync(await previous)).catch(carryOn);
  },

  keepAwake() {
    const tag = `stanceline-${++holds}`;
    const held = activateKeepAwakeAsync(tag).catch(carryOn);
    return () => held.then(() => deactivateKeepAwake(tag)).catch(carryOn);
  },
};

import { Accelerometer } from "expo-sensors";
import { Platform } from "react-native";

const SAMPLE_INTERVAL_MS = 33;

export const motion = {
  /** Reports which way is down, as { x, y, z, timeMs } with y at −1 on an upright phone. Gives a function that stops. */
  watchGravity(listener) {
    // iOS reports gravity; Android reports the force that holds the phone up against it.
    const sign = Platform.OS === "android" ? -1 : 1;
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
    const subscription = Accelerometer.addListener(({ x, y, z, timestamp }) =>
      listener({ x: sign * x, y: sign * y, z: sign * z, timeMs: timestamp * 1000 }),
    );
    return () => subscription.remove();
  },
};

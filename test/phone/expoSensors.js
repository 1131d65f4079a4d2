// expo-sensors. `emit` takes a sample as the platform sends it: in g, with the time in seconds.
import { Platform } from "react-native";
import { gravityAt } from "../../dev/standIns/gravityAt";

/** How the device's body is held, and how far Android has turned the screen on it (90 on a tablet built landscape). */
export const hand = { rollDeg: 0, pitchDeg: 0, screenRotation: 0 };

function createSensor(onListen) {
  const listeners = new Set();
  const sensor = {
    setUpdateInterval: jest.fn(),
    addListener(listener) {
      listeners.add(listener);
      onListen?.(sensor);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (sample) => listeners.forEach((listener) => listener(sample)),
  };
  return sensor;
}

export const Accelerometer = createSensor();
export const DeviceMotion = createSensor(({ emit }) =>
  Promise.resolve({ orientation: hand.screenRotation }).then(emit),
);

let timestamp = 0;

/** Holds the device still for some seconds. */
export function hold(rollDeg, pitchDeg = 0) {
  Object.assign(hand, { rollDeg, pitchDeg });
  const { x, y, z } = gravityAt(hand);
  const sign = Platform.OS === "android" ? -1 : 1;
  Accelerometer.emit({ x: sign * x, y: sign * y, z: sign * z, timestamp: (timestamp += 5) });
}

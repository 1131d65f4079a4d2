import { act } from "@testing-library/react-native";
import { lens, resetLens } from "../../phone/expoCamera";
import { Accelerometer } from "../../phone/expoSensors";

export async function camera({ press, see }) {
  await press("Capture", "Help", "Distance", "Done", "Video", "Timer: off");
  act(() => Accelerometer.emit({ x: 0, y: 0, z: 1, timestamp: 1 }));
  await see("Hold upright");
}

export async function refused({ press, see }) {
  resetLens();
  lens.userAllows = false;
  await press("Capture");
  await see(/camera/i);
  resetLens();
}

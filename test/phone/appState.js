// Whether the app is in front. Mocks of decoders read it, since the systems take those away in the background.
import { AppState } from "react-native";

const listeners = new Set();

export function resetAppState() {
  listeners.clear();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export function sendAppTo(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

export const isInBackground = () => AppState.currentState === "background";

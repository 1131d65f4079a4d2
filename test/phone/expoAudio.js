// expo-audio on a phone whose ringer is off.
import { Platform } from "react-native";

export const speaker = { heard: [], inCall: false, mode: {} };

export async function setAudioModeAsync(mode) {
  speaker.mode = mode;
}

export function createAudioPlayer(source) {
  let atEnd = false;
  return {
    async seekTo(seconds) {
      atEnd = seconds > 0;
    },
    play() {
      if (speaker.inCall) throw new Error("Session activation failed");
      const audible = speaker.mode.playsInSilentMode ?? Platform.OS === "android";
      // A player that has finished stays at its end.
      if (audible && !atEnd) speaker.heard.push(source);
      atEnd = true;
    },
  };
}

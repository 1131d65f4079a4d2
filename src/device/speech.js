import { speak, stop } from "expo-speech";

/** The system's voice. On iOS it shares the beeps' audio session, and so is heard with the ringer off. */
export const speech = {
  // Android takes the whole tag for a language, so it cannot name a region.
  say: (words) => speak(words, { language: "en" }),
  stop: () => stop().catch(() => {}),
};

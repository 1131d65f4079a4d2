import { greatest } from "d3-array";
import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import { Platform } from "react-native";

// All that iOS lists is installed. On Android expo-speech hides whether a voice needs the network, and only the names
// that Google's engine gives tell: "en-us-x-iob-local" beside "en-us-x-iob-network".
const worksOffline = ({ identifier }) => Platform.OS === "ios" || identifier.endsWith("-local");

async function offlineVoice() {
  const voices = await getAvailableVoicesAsync().catch(() => []);
  const english = voices.filter((voice) => voice.language.startsWith("en") && worksOffline(voice));
  // Android also lists voices that are yet to be downloaded. The phone's own is likeliest there, and then the American.
  const liked = ["en-US", Intl.DateTimeFormat().resolvedOptions().locale];
  const voice = greatest(english, ({ language }) => liked.indexOf(language));
  if (!voice) return null;
  // By language, iOS takes the user's choice and none of its novelty voices. Android takes no region there.
  return Platform.OS === "ios" ? { language: voice.language } : { language: "en", voice: voice.identifier };
}

let stops = 0;

/**
 * An English voice that needs no network, and silence where there is none. On iOS it shares the beeps' audio session,
 * and so is heard with the ringer off.
 */
export const speech = {
  /** Gives whether it spoke. */
  async say(words) {
    const before = stops;
    const options = await offlineVoice();
    if (!options || stops > before) return false;
    speak(words, options);
    return true;
  },

  stop() {
    stops += 1;
    return stop().catch(() => {});
  },
};

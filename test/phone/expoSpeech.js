import { Platform } from "react-native";

// expo-speech on a phone that is set to German.

const listed = (language, ...identifiers) =>
  identifiers.map((identifier) => ({ identifier, name: identifier, language }));
const VOICES = {
  ios: [
    ...listed("de-DE", "com.apple.voice.compact.de-DE.Anna"),
    ...listed("en-US", "com.apple.voice.compact.en-US.Samantha", "com.apple.speech.synthesis.voice.Bubbles"),
  ],
  android: [
    ...listed("de-DE", "de-de-x-dea-local"),
    ...listed("en-AU", "en-au-x-aua-network", "en-au-x-aua-local"),
    ...listed("en-US", "en-US-language", "en-us-x-iob-network", "en-us-x-iob-local"),
  ],
};

/** `installed` picks the voices that the phone has. */
export const voice = { queue: [], installed: () => true };

const voices = () => VOICES[Platform.OS].filter(voice.installed);

export const getAvailableVoicesAsync = async () => voices();

export function speak(text, options = {}) {
  // Android reads the whole tag as a language.
  const tagOf = ({ language }) => (Platform.OS === "android" ? language.split("-")[0] : language);
  const named = voices().find(({ identifier }) => identifier === options.voice);
  const { identifier } = named ?? voices().find((one) => tagOf(one) === options.language) ?? voices()[0];
  voice.queue.push({ text, identifier });
}

export async function stop() {
  voice.queue = [];
}

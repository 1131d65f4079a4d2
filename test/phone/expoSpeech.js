// expo-speech on a phone that is set to German. Android reads the whole tag as a language, and else uses the phone's.
const LANGUAGES = ["de", "en"];

export const voice = { queue: [] };

export function speak(text, { language } = {}) {
  voice.queue.push({ text, language: LANGUAGES.includes(language) ? language : "de" });
}

export async function stop() {
  voice.queue = [];
}

import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

const FILES = {
  tick: require("../../assets/sounds/tick.wav"),
  go: require("../../assets/sounds/go.wav"),
  turn: require("../../assets/sounds/turn.wav"),
  again: require("../../assets/sounds/again.wav"),
  done: require("../../assets/sounds/done.wav"),
};

let loading;

async function loadPlayers() {
  await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false, interruptionMode: "mixWithOthers" });
  // iOS would otherwise close the audio session after each beep, which can cut off the next one.
  const load = (file) => createAudioPlayer(file, { keepAudioSessionActive: true });
  return Object.fromEntries(Object.entries(FILES).map(([name, file]) => [name, load(file)]));
}

export const sounds = {
  /** Never rejects: during a phone call the system refuses sound, and the digits on screen carry on alone. */
  async play(name) {
    try {
      loading ??= loadPlayers().catch((error) => {
        loading = undefined;
        throw error;
      });
      const player = (await loading)[name];
      await player.seekTo(0);
      player.play();
    } catch {}
  },
};

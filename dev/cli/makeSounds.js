// Writes assets/sounds. Run with: node dev/cli/makeSounds.js
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const RATE = 16000;
const FADE_SECONDS = 0.008;

// [hertz, seconds] per note. Phone speakers are loudest, and ears keenest, between 1 and 3 kHz.
const TUNES = {
  tick: [[1760, 0.11]],
  go: [[2637, 0.35]],
  turn: [
    [1319, 0.2],
    [1976, 0.35],
  ],
  again: [
    [1175, 0.25],
    [831, 0.45],
  ],
  done: [
    [1319, 0.14],
    [1661, 0.14],
    [1976, 0.14],
    [2637, 0.45],
  ],
};

function note([hertz, seconds]) {
  return Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const fade = Math.min(1, time / FADE_SECONDS, (seconds - time) / (4 * FADE_SECONDS));
    return Math.round(31000 * fade * Math.sin(2 * Math.PI * hertz * time));
  });
}

function monoWav(samples) {
  const bytes = (Type, values) => Buffer.from(Type.from(values).buffer);
  const chunk = (name, ...parts) => {
    const body = Buffer.concat(parts);
    return Buffer.concat([Buffer.from(name), bytes(Uint32Array, [body.length]), body]);
  };
  const format = [bytes(Uint16Array, [1, 1]), bytes(Uint32Array, [RATE, RATE * 2]), bytes(Uint16Array, [2, 16])];
  return chunk("RIFF", Buffer.from("WAVE"), chunk("fmt ", ...format), chunk("data", bytes(Int16Array, samples)));
}

const folder = path.join(__dirname, "../../assets/sounds");
mkdirSync(folder, { recursive: true });
for (const [name, tune] of Object.entries(TUNES)) {
  writeFileSync(path.join(folder, `${name}.wav`), monoWav(tune.flatMap(note)));
}

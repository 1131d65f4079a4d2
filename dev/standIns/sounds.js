import { sounds as realSounds } from "../../src/device/sounds";
import { simulation } from "../simulation";

const KEPT = 100;

/** Plays the real sounds, and notes each for tests. */
export const sounds = {
  play(name) {
    simulation.setState(({ played }) => ({ played: [...played, name].slice(-KEPT) }));
    return realSounds.play(name);
  },
};

import { simulation } from "../simulation";

const KEPT = 100;

/** Only notes the words, since a browser's voices may run on a server. */
export const speech = {
  async say(words) {
    simulation.setState(({ said }) => ({ said: [...said, words].slice(-KEPT) }));
    return true;
  },
  async stop() {},
};

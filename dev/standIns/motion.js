import { simulation } from "../simulation";
import { gravityAt } from "./gravityAt";

export const motion = {
  watchGravity(listener) {
    const report = () => listener({ ...gravityAt(simulation.getState()), timeMs: performance.now() });
    const timer = setInterval(report, 33);
    return () => clearInterval(timer);
  },
};

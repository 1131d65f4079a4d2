import "./phoneFrame";
import { registerRootComponent } from "expo";
import App from "../App";
import createDevice from "./createDevice";
import showDrawer from "./drawer/showDrawer";
import simulatePhoneEdges from "./phoneEdges";
import { simulation } from "./simulation";
import { videoTools } from "./video/tools";

const device = createDevice();
simulatePhoneEdges();

function onStart(app) {
  // For browser tests, benchmarks and the console.
  window.stanceline = { ...app, simulation, videoTools };
  showDrawer(app);
}

registerRootComponent(() => <App device={device} onStart={onStart} />);

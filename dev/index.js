import "./phoneFrame";
import { registerRootComponent } from "expo";
import App from "../App";
import createDevice from "./createDevice";
import showDrawer from "./drawer/showDrawer";
import limitMouseToFingers from "./mouse";
import simulatePhoneEdges from "./phoneEdges";
import { simulation } from "./simulation";
import { holdFonts } from "./standIns/fonts";
import { videoTools } from "./video/tools";

const device = createDevice();
simulatePhoneEdges();
limitMouseToFingers();

function onStart(app) {
  holdFonts();
  // For browser tests, benchmarks and the console.
  window.stanceline = { ...app, simulation, videoTools };
  showDrawer(app);
}

if (new URLSearchParams(location.search).has("check")) require("./check").default(device, onStart);
else registerRootComponent(() => <App device={device} onStart={onStart} />);

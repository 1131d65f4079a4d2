import { registerRootComponent } from "expo";
import App from "./App";
import { device } from "./src/device";

registerRootComponent(() => <App device={device} />);

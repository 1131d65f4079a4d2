import { registerRootComponent } from "expo";
import App from "./App";
import { haptics } from "./src/device/haptics";

const device = {
  haptics,
};

registerRootComponent(() => <App device={device} />);

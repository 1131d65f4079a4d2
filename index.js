import { registerRootComponent } from "expo";
import App from "./App";
import { database } from "./src/device/database";
import { files } from "./src/device/files";
import { haptics } from "./src/device/haptics";
import { ids } from "./src/device/ids";
import { images } from "./src/device/images";
import { picker } from "./src/device/picker";

const device = {
  database,
  files,
  haptics,
  ids,
  images,
  picker,
};

registerRootComponent(() => <App device={device} />);

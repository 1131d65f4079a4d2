import { registerRootComponent } from "expo";
import App from "./App";
import { database } from "./src/device/database";
import { files } from "./src/device/files";
import { flatten } from "./src/device/flatten";
import { frames } from "./src/device/frames";
import { haptics } from "./src/device/haptics";
import { ids } from "./src/device/ids";
import { images } from "./src/device/images";
import { photoLibrary } from "./src/device/photoLibrary";
import { picker } from "./src/device/picker";
import { player } from "./src/device/player";
import { sharing } from "./src/device/sharing";

const device = {
  database,
  files,
  flatten,
  frames,
  haptics,
  ids,
  images,
  photoLibrary,
  picker,
  player,
  sharing,
};

registerRootComponent(() => <App device={device} />);

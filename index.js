import { registerRootComponent } from "expo";
import App from "./App";
import { camera } from "./src/device/camera";
import { database } from "./src/device/database";
import { files } from "./src/device/files";
import { flatten } from "./src/device/flatten";
import { frames } from "./src/device/frames";
import { haptics } from "./src/device/haptics";
import { ids } from "./src/device/ids";
import { resizer } from "./src/device/resizer";
import { motion } from "./src/device/motion";
import { openSettings } from "./src/device/openSettings";
import { photoLibrary } from "./src/device/photoLibrary";
import { loadModel } from "./src/device/loadModel";
import { createPhonePixels } from "./src/device/phonePixels";
import { picker } from "./src/device/picker";
import { player } from "./src/device/player";
import { print } from "./src/device/print";
import { screen } from "./src/device/screen";
import { sharing } from "./src/device/sharing";
import { sounds } from "./src/device/sounds";
import { createPose } from "./src/pose/blazePose/createPose";

const pixels = createPhonePixels({ files, resizer });

const device = {
  camera,
  database,
  files,
  flatten,
  frames,
  haptics,
  ids,
  resizer,
  motion,
  openSettings,
  photoLibrary,
  picker,
  pixels,
  pose: createPose({ pixels, loadModel }),
  player,
  print,
  screen,
  sharing,
  sounds,
};

registerRootComponent(() => <App device={device} />);

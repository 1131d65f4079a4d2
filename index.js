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
import { loadModel } from "./src/device/loadModel";
import { createPhonePixels } from "./src/device/phonePixels";
import { picker } from "./src/device/picker";
import { player } from "./src/device/player";
import { sharing } from "./src/device/sharing";
import { createPose } from "./src/pose/createPose";

const pixels = createPhonePixels({ files, images });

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
  pixels,
  pose: createPose({ pixels, loadModel }),
  player,
  sharing,
};

registerRootComponent(() => <App device={device} />);

import { createPose } from "../pose/blazePose/createPose";
import { camera } from "./camera";
import { cipher } from "./cipher";
import { clipboard } from "./clipboard";
import { database } from "./database";
import { documents } from "./documents";
import { files } from "./files";
import { flatten } from "./flatten";
import { frames } from "./frames";
import { haptics } from "./haptics";
import { ids } from "./ids";
import { loadModel } from "./loadModel";
import { lock } from "./lock";
import { motion } from "./motion";
import { openSettings } from "./openSettings";
import { createPhonePixels } from "./phonePixels";
import { photoLibrary } from "./photoLibrary";
import { picker } from "./picker";
import { player } from "./player";
import { Preview } from "./Preview";
import { print } from "./print";
import { resizer } from "./resizer";
import { screen } from "./screen";
import { sharing } from "./sharing";
import { sounds } from "./sounds";
import { speech } from "./speech";

const pixels = createPhonePixels({ files, resizer });

/** The phone's services. */
export const device = {
  camera,
  cipher,
  clipboard,
  database,
  documents,
  files,
  flatten,
  frames,
  haptics,
  ids,
  lock,
  motion,
  openSettings,
  photoLibrary,
  picker,
  pixels,
  player,
  pose: createPose({ pixels, loadModel }),
  Preview,
  print,
  resizer,
  screen,
  sharing,
  sounds,
  speech,
};
